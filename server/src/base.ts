import { EventEmitter } from 'node:events';
import { Registry } from 'prom-client';
import type { Base } from './context';
import { checkDatabase, createDb, createPool } from './db/database';
import { migrate } from './db/migrate';
import { addErrorContext } from './errorContext';
import { startJobs } from './jobs/jobs';
import { createLogger } from './logger';
import { createMailer } from './mail/mailer';
import type { Settings } from './settings';

interface BaseOptions {
  beforeMigration?(base: Omit<Base, 'jobs' | 'mailer'>): Promise<void>;
}

/** Connects to PostgreSQL, migrates it, and creates the job queue and the mailer. */
export async function openBase(
  settings: Settings,
  { beforeMigration }: BaseOptions = {},
): Promise<Base> {
  const log = createLogger(settings);
  const stopHandlers: (() => unknown)[] = [];
  let stopPromise: Promise<void> | undefined;

  async function runStopHandlers() {
    while (stopHandlers.length) {
      try {
        await stopHandlers.pop()?.();
      } catch (err) {
        log.error({ err }, 'a stop handler failed');
      }
    }
  }

  const runtime: Omit<Base, 'db' | 'jobs' | 'mailer'> = {
    settings,
    log,
    metrics: new Registry(),
    databaseEvents: new EventEmitter(),
    onStop: (handler) => void stopHandlers.push(handler),
    stop: () => (stopPromise ??= runStopHandlers()),
  };

  try {
    const db = createDb(createPool(runtime));
    runtime.onStop(() => db.destroy());
    await addErrorContext('Cannot use the database at DATABASE_URL', checkDatabase(db));
    await beforeMigration?.({ ...runtime, db });
    await addErrorContext('Cannot migrate the database', migrate(db));
    return { ...runtime, db, jobs: await startJobs(runtime), mailer: createMailer(runtime) };
  } catch (error) {
    await runtime.stop();
    throw error;
  }
}
