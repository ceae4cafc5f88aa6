import { messagesApi, type PageRequest } from '@kairan/contract';
import type { Http } from './http';

export const fetchMessages = (http: Http, roomId: string, query: Partial<PageRequest>) =>
  http.call(messagesApi.page, { params: { id: roomId }, query });

export const editMessage = (http: Http, id: string, text: string) =>
  http.call(messagesApi.edit, { params: { id }, body: { text } });

export const deleteMessage = (http: Http, id: string) =>
  http.call(messagesApi.remove, { params: { id } });
