import { wikiApi } from '@kairan/contract';

export const getWiki = (user, room) => user.call(wikiApi.get, { params: { id: room.id } });

export const saveWiki = (user, room, body, version = 0) =>
  user.call(wikiApi.save, { params: { id: room.id }, body: { body, version } });
