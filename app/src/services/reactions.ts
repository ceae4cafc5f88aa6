import { reactionsApi, type ReactionChange } from '@kairan/contract';
import type { Http } from './http';

export const setReaction = (http: Http, messageId: string, body: ReactionChange) =>
  http.call(reactionsApi.setReaction, { params: { id: messageId }, body });

export const fetchReactors = (http: Http, messageId: string, emoji?: string, cursor?: string) =>
  http.call(reactionsApi.listReactors, {
    params: { id: messageId },
    query: { emoji, cursor: cursor === undefined ? undefined : Number(cursor) },
  });

export const fetchReactions = (http: Http, roomId: string, fromSeq: number, toSeq: number) =>
  http.call(reactionsApi.listInRange, { params: { id: roomId }, query: { fromSeq, toSeq } });
