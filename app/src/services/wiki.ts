import {
  wikiApi,
  type WikiCheckboxUpdate,
  type WikiRestoreRequest,
  type WikiUpdate,
} from '@kairan/contract';
import type { Http } from './http';

export const fetchWiki = (http: Http, roomId: string) =>
  http.call(wikiApi.get, { params: { id: roomId } });

export const saveWiki = (http: Http, roomId: string, body: WikiUpdate) =>
  http.call(wikiApi.save, { params: { id: roomId }, body });

export const setWikiCheckbox = (http: Http, roomId: string, body: WikiCheckboxUpdate) =>
  http.call(wikiApi.setCheckbox, { params: { id: roomId }, body });

export const fetchWikiHistory = (http: Http, roomId: string, cursor: string | undefined) =>
  http.call(wikiApi.listVersions, {
    params: { id: roomId },
    query: { cursor: cursor ? Number(cursor) : undefined },
  });

export const fetchWikiVersion = (http: Http, roomId: string, version: number) =>
  http.call(wikiApi.getVersion, { params: { id: roomId, version } });

export const restoreWikiVersion = (http: Http, roomId: string, body: WikiRestoreRequest) =>
  http.call(wikiApi.restoreVersion, { params: { id: roomId }, body });
