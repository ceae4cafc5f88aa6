import { sql } from 'kysely';
import type { Db } from '../server/src/db/database';

/** Holds a table lock that blocks the indexer's writes during `task`. Searches are unaffected. */
export function runWithIndexerBlocked<Result>(
  db: Db,
  task: () => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    await sql`lock table search_blocks in share mode`.execute(trx);
    return task();
  });
}
