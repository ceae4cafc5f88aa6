import { sql } from 'kysely';
import {
  CIRCULAR_LIMITS,
  isCircularMessage,
  Refusal,
  type CircularBoard,
  type CircularMessage,
  type CircularRecipient,
  type CircularStatus,
  type RecipientState,
} from '@kairan/contract';
import { isReadOnlyFor } from '../../access/boundary';
import type { Caller } from '../../access/caller';
import { authorizeBoard, authorizeCircular } from '../../access/circulars';
import type { Db } from '../../db/database';
import { findMessages } from '../messages/queries';
import { selectPeople } from '../people/queries';

export const TOTALS_COLUMNS = [
  'circulars.messageId',
  'circulars.roomId',
  'circulars.rev',
  'circulars.recipientCount',
  'circulars.confirmedCount',
  'circulars.choiceCounts',
] as const;

/** For a query over `circulars`. `greatest` ignores the null of a circular without a reminder. */
export const REMINDER_DELAY_MS = sql<number>`greatest(0, ceil(
  ${sql.lit(CIRCULAR_LIMITS.reminderIntervalMs)} - 1000 * extract(epoch from now() - reminded_at)
))::integer`;

const UNAVAILABLE_REASON = sql<CircularRecipient['unavailableReason']>`case
  when users.status = 'removed' then 'removed'
  when users.status <> 'active' then 'suspended'
  when not exists (select from memberships where room_id = rooms.id and user_id = users.id)
    then 'left'
  when ${isReadOnlyFor(sql`users.municipality_id`)} then 'readOnly'
end`;

/** The recipients who have not answered and are able to. */
export function selectOutstandingRecipients(db: Db) {
  return db
    .selectFrom('circularRecipients')
    .innerJoin('users', 'users.id', 'circularRecipients.userId')
    .innerJoin('messages', 'messages.id', 'circularRecipients.messageId')
    .innerJoin('rooms', 'rooms.id', 'messages.roomId')
    .where('confirmedAt', 'is', null)
    .where(UNAVAILABLE_REASON, 'is', null);
}

export async function listPendingCirculars(db: Db, caller: Caller): Promise<CircularMessage[]> {
  const rows = await selectOutstandingRecipients(db)
    .select('messages.id')
    .where('users.id', '=', caller.id)
    .orderBy('messages.createdAt', 'desc')
    .limit(CIRCULAR_LIMITS.pendingCount)
    .execute();
  const messages = await findMessages(
    db,
    rows.map(({ id }) => id),
  );
  return messages
    .filter(isCircularMessage)
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt) || b.seq - a.seq);
}

/** Returns one result for each of `keys`, in order. The caller has authorized them. */
export async function findStatuses(
  db: Db,
  keys: { messageId: string; userId: string }[],
): Promise<(CircularStatus | undefined)[]> {
  const requested = sql<{ messageId: string; userId: string; index: number }>`(
    select "messageId" as message_id, "userId" as user_id, ordinality - 1 as index
    from rows from (json_to_recordset(${JSON.stringify(keys)}) as ("messageId" uuid, "userId" uuid))
    with ordinality
  )`;
  const rows = await db
    .selectFrom(requested.as('requested'))
    .innerJoin('circulars', 'circulars.messageId', 'requested.messageId')
    .leftJoin('circularRecipients as recipient', (join) =>
      join
        .onRef('recipient.messageId', '=', 'requested.messageId')
        .onRef('recipient.userId', '=', 'requested.userId'),
    )
    .select(TOTALS_COLUMNS)
    .select(['index', 'choice', 'confirmedAt', 'recipient.rev as recipientRev'])
    .execute();

  const statusesByIndex = new Map<number, CircularStatus>();
  for (const { index, choice, confirmedAt, recipientRev: rev, ...totals } of rows) {
    const isRecipient = rev !== null;
    const confirmation = isRecipient && confirmedAt ? { choice, confirmedAt, rev } : null;
    statusesByIndex.set(index, { totals, isRecipient, confirmation });
  }
  return keys.map((_, index) => statusesByIndex.get(index));
}

export async function getStatus(db: Db, caller: Caller, messageId: string) {
  await authorizeCircular(db, caller, messageId);
  const [status] = await findStatuses(db, [{ messageId, userId: caller.id }]);
  if (!status) throw new Refusal('message_deleted');
  return status;
}

function getRecipientState(confirmedAt: string | null, readAt: string | null): RecipientState {
  if (confirmedAt) return 'confirmed';
  return readAt ? 'read' : 'unread';
}

async function listRecipients(db: Db, messageId: string): Promise<CircularRecipient[]> {
  const readAt = sql<string | null>`(
    select read_at from read_advances
    where room_id = rooms.id and user_id = users.id and up_to_seq >= messages.seq
    order by up_to_seq limit 1
  )`;
  const rows = await selectPeople(db)
    .innerJoin('circularRecipients', 'circularRecipients.userId', 'users.id')
    .innerJoin('messages', 'messages.id', 'circularRecipients.messageId')
    .innerJoin('rooms', 'rooms.id', 'messages.roomId')
    .select([
      'choice',
      'confirmedAt',
      readAt.as('readAt'),
      UNAVAILABLE_REASON.as('unavailableReason'),
    ])
    .where('messages.id', '=', messageId)
    .orderBy('municipalities.name')
    .orderBy('users.department')
    .orderBy('users.searchKey')
    .orderBy('users.id')
    .execute();
  return rows.map(({ choice, confirmedAt, readAt, unavailableReason, ...user }) => ({
    user,
    state: getRecipientState(confirmedAt, readAt),
    choice,
    confirmedAt,
    readAt,
    unavailableReason,
  }));
}

export function getBoard(db: Db, caller: Caller, messageId: string): Promise<CircularBoard> {
  // One snapshot, so that the totals equal the rows while answers arrive.
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => {
      const { circular } = await authorizeBoard(trx, caller, messageId);
      const [message] = await findMessages(trx, [messageId]);
      if (!message) throw new Refusal('message_not_found');
      const { remindedAt, reminderDelayMs, ...totals } = await trx
        .selectFrom('circulars')
        .select(TOTALS_COLUMNS)
        .select(['remindedAt', REMINDER_DELAY_MS.as('reminderDelayMs')])
        .where('messageId', '=', messageId)
        .executeTakeFirstOrThrow();
      const recipients = await listRecipients(trx, messageId);
      return { message: { ...message, circular }, totals, recipients, remindedAt, reminderDelayMs };
    });
}
