import { bookmarksApi, type NewBookmark } from '@kairan/contract';
import type { Http } from './http';

export const fetchBookmarks = (http: Http, query: { messageId?: string; cursor?: string }) =>
  http.call(bookmarksApi.list, { query });

export const createBookmark = (http: Http, body: NewBookmark) =>
  http.call(bookmarksApi.create, { body });

export const deleteBookmark = (http: Http, id: string) =>
  http.call(bookmarksApi.remove, { params: { id } });
