import { searchApi } from '@kairan/contract';
import type { Http } from './http';

export const searchMessages = (
  http: Http,
  query: { q: string; roomId?: string; cursor?: string },
) => http.call(searchApi.messages, { query });

export const searchRooms = (http: Http, query: { q: string; cursor?: string }) =>
  http.call(searchApi.rooms, { query });
