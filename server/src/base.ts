import { pino } from 'pino';
import type { Base } from './context';
import { createDb, createPool } from './db/database';
import { migrate } from './db/migrate';
import { startJobs } from './jobs/jobs';
import { createMailer } from './mail/mailer';
import type { Settings } from './settings';

/** Connects to PostgreSQL, migrates it, and readies the job queue and the mailer. */
export async function openBase(settings: Settings): Promise<Base> {
  // PostgreSQL's errors quote the offending row, which may hold a message's text.
  const log = pino({
    level: settings.LOG_LEVEL,
    redact: { paths: ['err.detail', 'err.where', 'err.client'], remove: true },
  });
  const cleanUps: (() => unknown)[] = [];
  const onStop = (cleanUp: () => unknown) => void cleanUps.push(cleanUp);
  const stop = async () => {
    while (cleanUps.length) await cleanUps.pop()?.();
  };

  try {
    const db = createDb(createPool({ settings, log }));
    onStop(() => db.destroy());
    await migrate(db);
    const jobs = await startJobs({ settings, log, onStop });
    const mailer = createMailer({ settings, onStop });
    return { settings, log, db, jobs, mailer, onStop, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
