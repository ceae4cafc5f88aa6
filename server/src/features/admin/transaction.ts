import { sql } from 'kysely';
import { Refusal } from '@kairan/contract';
import type { Caller } from '../../access/caller';
import type { Db } from '../../db/database';

/** Who makes an administrative change, and in which municipality. */
export interface Actor {
  municipalityId: string;
  /** Null for the operator's commands. */
  actorId: string | null;
}

export function toActor({ id, municipalityId }: Caller): Actor {
  return { municipalityId, actorId: id };
}

/**
 * Runs `callback` in a transaction that is serialised with the municipality's other administrative
 * changes, so that a check such as "another active administrator exists" holds until the commit.
 * Lock order: this advisory lock, then rooms, then users.
 */
export function runAdminTransaction<Result>(
  db: Db,
  { municipalityId, actorId }: Actor,
  callback: (trx: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    const lockName = `admin:${municipalityId}`;
    await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(trx);
    // The actor may have been demoted or suspended while waiting for the lock.
    if (actorId !== null) {
      await selectActiveAdmins(trx, municipalityId)
        .where('id', '=', actorId)
        .executeTakeFirstOrThrow(() => new Refusal('admins_only'));
    }
    return callback(trx);
  });
}

export function selectActiveAdmins(db: Db, municipalityId: string) {
  return db
    .selectFrom('users')
    .select('id')
    .where('municipalityId', '=', municipalityId)
    .where('role', '=', 'admin')
    .where('status', '=', 'active');
}
