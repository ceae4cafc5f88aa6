import * as z from 'zod';
import { endpoint } from './common/endpoint';
import { byId, createCursorSchema, id, listOf, time } from './common/fields';
import { message } from './messages';
import { person } from './people';

export const BOOKMARK_PAGE_SIZE = 50;

const bookmark = z.object({ id, userId: id, messageId: id, roomId: id, createdAt: time, message });
export type Bookmark = z.infer<typeof bookmark>;

const bookmarkQuery = z.object({
  messageId: id.optional().describe('Returns only the bookmark of this message'),
  cursor: createCursorSchema(z.tuple([time, id])).optional(),
});
export type BookmarkQuery = z.infer<typeof bookmarkQuery>;

const newBookmark = z.object({
  messageId: id,
  createdAt: time.optional().describe('Restores a removed bookmark to its list position'),
});
export type NewBookmark = z.infer<typeof newBookmark>;

export const bookmarksApi = {
  list: endpoint({
    method: 'GET',
    path: '/bookmarks',
    summary: 'The caller’s bookmarks in their current rooms, latest saved first',
    access: 'user',
    query: bookmarkQuery,
    answer: listOf(bookmark).extend({ people: z.array(person).describe('The senders') }),
  }),
  create: endpoint({
    method: 'POST',
    path: '/bookmarks',
    summary: 'Bookmark a message. Repeating the request returns the same bookmark.',
    access: 'user',
    body: newBookmark,
    answer: bookmark,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/bookmarks/:id',
    summary: 'Remove one of the caller’s bookmarks',
    access: 'user',
    params: byId,
  }),
};
