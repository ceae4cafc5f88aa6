import { bookmarksApi } from '@kairan/contract';
import type { Mount } from '../../http/router';
import { createBookmark, deleteBookmark } from './actions';
import { listBookmarks } from './queries';

export const mountBookmarks: Mount = (route, context) => {
  route(bookmarksApi.list, ({ caller, query }) => listBookmarks(context.db, caller, query));
  route(bookmarksApi.create, ({ caller, body }) => createBookmark(context, caller, body));
  route(bookmarksApi.remove, ({ caller, params }) => deleteBookmark(context, caller, params.id));
};
