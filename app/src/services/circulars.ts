import { circularsApi, type ConfirmationRequest } from '@kairan/contract';
import type { Http } from './http';

export const fetchPendingCirculars = async (http: Http) =>
  (await http.call(circularsApi.listPending, {})).items;

export const fetchCircularStatus = (http: Http, messageId: string) =>
  http.call(circularsApi.getStatus, { params: { id: messageId } });

export const confirmCircular = (http: Http, messageId: string, body: ConfirmationRequest) =>
  http.call(circularsApi.confirm, { params: { id: messageId }, body });

export const fetchBoard = (http: Http, messageId: string) =>
  http.call(circularsApi.getBoard, { params: { id: messageId } });

export const sendReminder = (http: Http, messageId: string) =>
  http.call(circularsApi.sendReminder, { params: { id: messageId } });
