import { liveSessions } from '../../access/caller';
import type { Db } from '../../db/database';
import { anyOf } from '../../db/expressions';
import type { PushRecipient } from './gateway';

/** One `PushRecipient` per registered device of an active user. Callers add a filter on `users`. */
function selectPushRecipients(db: Db) {
  return liveSessions(db)
    .innerJoin('deviceTokens', 'deviceTokens.sessionId', 'sessions.id')
    .select([
      'users.id as userId',
      'deviceTokens.token',
      'deviceTokens.platform',
      'deviceTokens.language',
    ]);
}

/** The devices of the members of `roomIds`, excluding memberships that are muted. */
export async function findRoomRecipients(db: Db, roomIds: string[]) {
  const rows = await selectPushRecipients(db)
    .innerJoin('memberships', 'memberships.userId', 'users.id')
    .select('memberships.roomId')
    .where('memberships.roomId', '=', anyOf(roomIds))
    .where('memberships.muted', '=', false)
    .execute();
  const recipientsByRoomId = new Map<string, PushRecipient[]>(roomIds.map((id) => [id, []]));
  for (const { roomId, ...recipient } of rows) recipientsByRoomId.get(roomId)?.push(recipient);
  return recipientsByRoomId;
}

/** Maps each id in `messageIds` to its room's and sender's names. Deleted messages are omitted. */
export async function findMessageNames(db: Db, messageIds: string[]) {
  const rows = await db
    .selectFrom('messages')
    .innerJoin('rooms', 'rooms.id', 'messages.roomId')
    .innerJoin('users', 'users.id', 'messages.senderId')
    .select(['messages.id', 'rooms.name as roomName', 'users.displayName as senderName'])
    .where('messages.id', '=', anyOf(messageIds))
    .where('messages.deleted', '=', false)
    .execute();
  return new Map(rows.map(({ id, ...names }) => [id, names]));
}
