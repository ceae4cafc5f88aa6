import { BOOKMARK_PAGE_SIZE, type BookmarkQuery, type Message } from '@kairan/contract';
import type { Caller } from '../../access/caller';
import { roomsOf } from '../../access/rooms';
import type { Db } from '../../db/database';
import { pageOf } from '../../db/paging';
import { findMessages } from '../messages/queries';
import { findPeople } from '../people/queries';

/** A bookmark stores no text. Its message is read on each request, so deleted text cannot leak. */
export async function listBookmarks(db: Db, caller: Caller, { messageId, cursor }: BookmarkQuery) {
  let query = db
    .selectFrom('bookmarks')
    .selectAll()
    .where('userId', '=', caller.id)
    .where('roomId', 'in', roomsOf(db, caller).select('rooms.id'))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(BOOKMARK_PAGE_SIZE + 1);
  if (messageId) query = query.where('messageId', '=', messageId);
  if (cursor) {
    query = query.where((eb) => eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(...cursor)));
  }

  const rows = await query.execute();
  const { items, next } = pageOf(rows, BOOKMARK_PAGE_SIZE, (row) => `${row.createdAt}_${row.id}`);
  const messageIds = items.map((row) => row.messageId);
  const messages = await findMessages(db, messageIds);
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  const senderIds = messages.map((message) => message.senderId);
  return {
    items: items.map((row) => ({ ...row, message: messagesById.get(row.messageId) as Message })),
    next,
    people: await findPeople(db, senderIds),
  };
}
