import { sql } from 'kysely';
import { v7 as createUuidV7 } from 'uuid';
import { Refusal, type Bookmark, type Message, type NewBookmark } from '@kairan/contract';
import type { Caller } from '../../access/caller';
import { reachMessage } from '../../access/rooms';
import type { Context } from '../../context';
import { userChannel } from '../../realtime/channels';
import { findMessages } from '../messages/queries';

export async function createBookmark(
  { db, realtime }: Context,
  caller: Caller,
  { messageId, createdAt }: NewBookmark,
): Promise<Bookmark> {
  const { roomId, deleted } = (await reachMessage(db, caller, messageId)).message;
  if (deleted) throw new Refusal('message_deleted');

  const row = await db
    .insertInto('bookmarks')
    .values({
      id: createUuidV7(),
      userId: caller.id,
      messageId,
      roomId,
      // least() ignores null, so now() is both the default and the upper bound.
      createdAt: sql`least(${createdAt ?? null}, now())`,
    })
    // The no-op update makes `returning` yield the existing row.
    .onConflict((conflict) => conflict.columns(['userId', 'messageId']).doUpdateSet({ roomId }))
    .returningAll()
    .executeTakeFirstOrThrow();
  realtime.emit(userChannel(caller.id), 'bookmarks:changed', {});
  const [message] = await findMessages(db, [messageId]);
  return { ...row, message: message as Message };
}

export async function deleteBookmark(
  { db, realtime }: Context,
  caller: Caller,
  bookmarkId: string,
): Promise<void> {
  await db
    .deleteFrom('bookmarks')
    .where('id', '=', bookmarkId)
    .where('userId', '=', caller.id)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('bookmark_not_found'));
  realtime.emit(userChannel(caller.id), 'bookmarks:changed', {});
}
