import { messagesApi, type PageRequest, type TextWithMentions } from '@kairan/contract';
import type { Http } from './http';

export const fetchMessages = (http: Http, roomId: string, query: Partial<PageRequest>) =>
  http.call(messagesApi.page, { params: { id: roomId }, query });

export const editMessage = (http: Http, id: string, body: TextWithMentions) =>
  http.call(messagesApi.edit, { params: { id }, body });

export const deleteMessage = (http: Http, id: string) =>
  http.call(messagesApi.remove, { params: { id } });
