import { sql } from 'kysely';
import { operationsApi, Refusal } from '@kairan/contract';
import type { Mount } from '../../http/router';

export const mountOperations: Mount = (route, { db }) => {
  route(operationsApi.health, async () => {
    await sql`select 1`.execute(db).catch(() => Promise.reject(new Refusal('unreachable')));
    return { status: 'ok' as const };
  });
};
