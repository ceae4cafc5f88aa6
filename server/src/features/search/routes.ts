import { searchApi } from '@kairan/contract';
import type { Mount } from '../../http/router';
import { startIndexer } from './indexer';
import { searchMessages, searchRooms } from './queries';

export const mountSearch: Mount = (route, context) => {
  startIndexer(context);
  route(searchApi.messages, ({ caller, query }) => searchMessages(context.db, caller, query));
  route(searchApi.rooms, ({ caller, query }) => searchRooms(context.db, caller, query));
};
