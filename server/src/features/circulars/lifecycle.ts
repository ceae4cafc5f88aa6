/** Creating and erasing a circular, inside its message's transaction with the room locked. */

import { sql } from 'kysely';
import {
  normalizeCircular,
  type Circular,
  type Message,
  type OutgoingCircular,
} from '@kairan/contract';
import type { Caller } from '../../access/caller';
import type { Base } from '../../context';
import type { Db } from '../../db/database';
import { recordAuditEntry } from '../audit/actions';
import { deadlineReminderJob } from './reminders';

type MessageIds = Pick<Message, 'id' | 'roomId' | 'senderId'>;

/** Addresses the message to the room's other active members. */
export async function insertCircular(
  trx: Db,
  { id: messageId, roomId, senderId }: MessageIds,
  circular: Circular,
): Promise<void> {
  const recipients = await trx
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select('users.id')
    .where('roomId', '=', roomId)
    .where('users.id', '!=', senderId)
    .where('users.status', '=', 'active')
    .execute();

  await trx.updateTable('messages').set({ circular }).where('id', '=', messageId).execute();
  await trx
    .insertInto('circulars')
    .values({
      messageId,
      roomId,
      recipientCount: recipients.length,
      choiceCounts: circular.choices.map(() => 0),
    })
    .execute();
  await sql`
    insert into circular_recipients (message_id, user_id)
    select ${messageId}, unnest(${recipients.map(({ id }) => id)}::uuid[])
  `.execute(trx);
}

export async function createCircular(
  { jobs }: Base,
  trx: Db,
  message: MessageIds,
  outgoing: OutgoingCircular,
): Promise<void> {
  const circular = normalizeCircular(outgoing);
  await insertCircular(trx, message, circular);
  if (circular.dueAt)
    await jobs.enqueue(
      trx,
      deadlineReminderJob,
      [{ messageId: message.id }],
      new Date(circular.dueAt),
    );
}

/** Deletes the answers too. Queued reminders then find no recipient and send nothing. */
export async function eraseCircular(trx: Db, caller: Caller, messageId: string): Promise<void> {
  const details = await trx
    .deleteFrom('circulars')
    .where('messageId', '=', messageId)
    .returning(['messageId', 'recipientCount', 'confirmedCount'])
    .executeTakeFirstOrThrow();
  await trx.updateTable('messages').set({ circular: null }).where('id', '=', messageId).execute();
  await recordAuditEntry(trx, {
    municipalityId: caller.municipalityId,
    actorId: caller.id,
    action: 'circular_deleted',
    details,
  });
}
