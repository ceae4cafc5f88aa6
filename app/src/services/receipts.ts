import { receiptsApi } from '@kairan/contract';
import type { Http } from './http';

export const markRead = (http: Http, roomId: string, seq: number) =>
  http.call(receiptsApi.markRead, { params: { id: roomId }, body: { seq } });

export const fetchReadCounts = (http: Http, roomId: string, fromSeq: number, toSeq: number) =>
  http.call(receiptsApi.counts, { params: { id: roomId }, query: { fromSeq, toSeq } });

export const fetchReceipts = (http: Http, messageId: string) =>
  http.call(receiptsApi.ofMessage, { params: { id: messageId } });
