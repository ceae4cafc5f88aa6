import * as z from 'zod';
import { endpoint } from './common/endpoint';
import { counterInQuery, createCursorSchema, id, listOf, searchText } from './common/fields';
import { message } from './messages';
import { person } from './people';
import { roomDetails } from './rooms';

export const SEARCH_PAGE_SIZES = { messages: 20, rooms: 50 };

const excerpt = z.array(z.object({ text: z.string(), isMatch: z.boolean() }));
export type Excerpt = z.infer<typeof excerpt>;

const messageSearchResult = message.extend({
  excerpt: excerpt.describe('The text around the matches, split into matching and other spans'),
  fileNameExcerpts: z.array(excerpt).describe('The same for each file name that has a match'),
});
export type MessageSearchResult = z.infer<typeof messageSearchResult>;

const messageSearchQuery = z.object({
  q: searchText.default(''),
  roomId: id.optional(),
  cursor: createCursorSchema(z.tuple([z.coerce.number().int(), counterInQuery, id])).optional(),
});
export type MessageSearchQuery = z.infer<typeof messageSearchQuery>;

const roomSearchResult = roomDetails.extend({ hostMunicipalityName: z.string() });
export type RoomSearchResult = z.infer<typeof roomSearchResult>;

const roomSearchQuery = z.object({ q: searchText.default(''), cursor: id.optional() });
export type RoomSearchQuery = z.infer<typeof roomSearchQuery>;

export const searchApi = {
  messages: endpoint({
    method: 'GET',
    path: '/search/messages',
    summary:
      'Messages in the caller’s rooms that contain every word, newest first. A page may be short or empty and still have a next cursor.',
    access: 'user',
    query: messageSearchQuery,
    answer: listOf(messageSearchResult).extend({ people: z.array(person).describe('The senders') }),
  }),
  rooms: endpoint({
    method: 'GET',
    path: '/search/rooms',
    summary: 'Open rooms that the caller may join and has not, by name or description',
    access: 'user',
    query: roomSearchQuery,
    answer: listOf(roomSearchResult),
  }),
};
