import { sql } from 'kysely';
import { operationsApi, Refusal } from '@kairan/contract';
import type { Mount } from '../../http/router';
import { deleteExpiredCredentials } from './expiredCredentials';
import { startMetricsServer } from './metricsServer';

export const mountOperations: Mount = async (route, context) => {
  route(operationsApi.health, async () => {
    await sql`select 1`.execute(context.db).catch(() => Promise.reject(new Refusal('unreachable')));
    return { status: 'ok' as const };
  });
  await context.jobs.work(deleteExpiredCredentials, context);
  await startMetricsServer(context);
};
