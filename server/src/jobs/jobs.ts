/** Work that must happen even if it fails at first or the server restarts, queued in PostgreSQL. */

import { fromKysely, PgBoss, type Job as QueuedJob } from 'pg-boss';
import { Counter } from 'prom-client';
import type { Base } from '../context';
import type { Db } from '../db/database';

export interface Job<Data extends object, Needs = Base> {
  name: string;
  /** A cron expression in UTC, for a job that runs by itself. */
  schedule?: string;
  /** May run more than once for the same data. Throwing asks for a retry. */
  run(needs: Needs, data: Data): Promise<void>;
}

// From seconds up to five minutes apart, for about three days.
const RETRIES = {
  retryLimit: 900,
  retryDelay: 1,
  retryBackoff: true,
  retryDelayMax: 300,
  expireInSeconds: 300,
};
const BATCH_SIZE = 20;

export type Jobs = Awaited<ReturnType<typeof startJobs>>;

export async function startJobs({
  settings,
  log,
  metrics,
  onStop,
}: Pick<Base, 'settings' | 'log' | 'metrics' | 'onStop'>) {
  const failedAttempts = new Counter({
    name: 'kairan_job_failures_total',
    help: 'Failed attempts of background jobs, such as sending mail',
    labelNames: ['queue'],
    registers: [metrics],
  });
  const boss = new PgBoss({ connectionString: settings.DATABASE_URL, max: 2 });
  boss.on('error', (err) => log.warn({ err }, 'the job queue had an error'));
  await boss.start();
  onStop(() => boss.stop());

  const declared = new Set<string>();
  async function declare(name: string) {
    if (!declared.has(name)) await boss.createQueue(name, RETRIES);
    declared.add(name);
  }

  function createBatchRunner<Data extends object, Needs>(job: Job<Data, Needs>, needs: Needs) {
    const attempt = async ({ id, data }: QueuedJob<Data>) => {
      try {
        await job.run(needs, data);
        return { id, status: 'completed' as const };
      } catch (err) {
        failedAttempts.inc({ queue: job.name });
        log.warn({ err, job: job.name }, 'a job failed and will be retried');
        return { id, status: 'failed' as const };
      }
    };
    return (batch: QueuedJob<Data>[]) => Promise.all(batch.map(attempt));
  }

  return {
    /** The jobs exist only if the transaction commits. */
    async enqueue<Data extends object>(
      trx: Db,
      job: Job<Data, never>,
      items: Data[],
      startAfter?: Date,
    ) {
      if (!items.length) return;
      await declare(job.name);
      await boss.insert(
        job.name,
        items.map((data) => ({ data, startAfter })),
        { db: fromKysely(trx) },
      );
    },

    /** Makes this process a worker for the job until it stops. */
    async work<Data extends object, Needs>(job: Job<Data, Needs>, needs: Needs) {
      await declare(job.name);
      if (job.schedule) await boss.schedule(job.name, job.schedule);
      const pollingIntervalSeconds = job.schedule ? 30 : 0.5;
      const options = {
        batchSize: BATCH_SIZE,
        burstWhenBatchFull: true,
        perJobResults: true,
        pollingIntervalSeconds,
      } as const;
      await boss.work(job.name, options, createBatchRunner(job, needs));
    },

    /** Runs one batch of what is waiting now, for a command that is about to exit. */
    async runWaiting<Data extends object, Needs>(job: Job<Data, Needs>, needs: Needs) {
      const batch = await boss.fetch<Data>(job.name, { batchSize: BATCH_SIZE });
      for (const { id, status } of await createBatchRunner(job, needs)(batch)) {
        await (status === 'completed' ? boss.complete(job.name, id) : boss.fail(job.name, id));
      }
    },
  };
}
