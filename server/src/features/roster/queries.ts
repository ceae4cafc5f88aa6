import { sql } from 'kysely';
import type { MailProgress } from '@kairan/contract';
import type { Db } from '../../db/database';

/** `now()` is constant within `trx`, so this is the `createdAt` of every user that it inserts. */
export async function getTransactionTime(trx: Db): Promise<string> {
  const { time } = await trx
    .selectNoFrom(sql<string>`date_trunc('milliseconds', now())`.as('time'))
    .executeTakeFirstOrThrow();
  return time;
}

export function getMailProgress(
  db: Db,
  municipalityId: string,
  importedAt: string,
): Promise<MailProgress> {
  const countInvitees = (mailStatuses: string[]) =>
    sql<number>`count(*) filter (where status = 'invited' and mail_status = any(${mailStatuses}))`;
  return db
    .selectFrom('users')
    .innerJoin('invitations', 'invitations.userId', 'users.id')
    .select([
      sql<number>`count(*)`.as('totalCount'),
      countInvitees(['queued', 'failed']).as('unsentCount'),
      countInvitees(['failed']).as('failedCount'),
    ])
    .where('municipalityId', '=', municipalityId)
    .where(sql`date_trunc('milliseconds', users.created_at)`, '=', importedAt)
    .executeTakeFirstOrThrow();
}
