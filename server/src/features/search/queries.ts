import { sql } from 'kysely';
import {
  SEARCH_PAGE_SIZES,
  searchWords,
  type Message,
  type MessageSearchQuery,
  type MessageSearchResult,
  type RoomSearchQuery,
} from '@kairan/contract';
import { isJoinable } from '../../access/boundary';
import type { Caller } from '../../access/caller';
import { enterRoom, roomsOf } from '../../access/rooms';
import type { Db } from '../../db/database';
import { findMessages } from '../messages/queries';
import { listOwnMunicipalityFirst, matchesSearchKey } from '../people/nameSearch';
import { findPeople } from '../people/queries';
import { ROOM_DETAILS } from '../rooms/queries';
import { buildExcerpt } from './excerpt';
import { findMatches } from './matches';
import { decodeCursor } from './sortKey';

function addExcerpts(message: Message, words: string[]): MessageSearchResult {
  return {
    ...message,
    excerpt: buildExcerpt(message.text, words),
    fileNameExcerpts: message.attachments
      .map(({ fileName }) => buildExcerpt(fileName, words))
      .filter((excerpt) => excerpt.some(({ isMatch }) => isMatch)),
  };
}

export async function searchMessages(
  db: Db,
  caller: Caller,
  { q, roomId, cursor }: MessageSearchQuery,
) {
  if (roomId) await enterRoom(db, caller, roomId);
  const words = searchWords(q);
  if (!words.length) return { items: [], next: null, people: [] };

  const criteria = { caller, words, roomId, cursor: cursor && decodeCursor(cursor) };
  const { items: matches, next } = await findMatches(db, criteria);
  const messageIds = matches.map(({ id }) => id);
  const senderIds = matches.map(({ senderId }) => senderId);
  const [messages, people] = await Promise.all([
    findMessages(db, messageIds),
    findPeople(db, senderIds),
  ]);
  const items = messages
    // A message may have been deleted since it matched.
    .filter(({ deleted }) => !deleted)
    .sort((a, b) => messageIds.indexOf(a.id) - messageIds.indexOf(b.id))
    .map((message) => addExcerpts(message, words));
  return { items, next, people };
}

/** Rooms hosted by the caller's municipality sort first. `cursor` is the last room's id. */
export function searchRooms(db: Db, caller: Caller, { q, cursor }: RoomSearchQuery) {
  const sortKey = sql`rooms.host_municipality_id <> ${caller.municipalityId}, rooms.search_key, rooms.id`;
  const isAfterCursor = sql<boolean>`(${sortKey}) > (
    select ${sortKey} from rooms where id = ${cursor} and ${isJoinable(caller)}
  )`;
  const matchingRooms = db
    .selectFrom('rooms')
    .innerJoin('municipalities', 'municipalities.id', 'rooms.hostMunicipalityId')
    .select(ROOM_DETAILS)
    .select('municipalities.name as hostMunicipalityName')
    .where(isJoinable(caller))
    .where('rooms.id', 'not in', roomsOf(db, caller).select('rooms.id'))
    .where(matchesSearchKey('rooms.searchKey', q))
    .$if(cursor !== undefined, (query) => query.where(isAfterCursor))
    .orderBy('rooms.searchKey')
    .orderBy('rooms.id');
  return listOwnMunicipalityFirst(
    db,
    caller,
    SEARCH_PAGE_SIZES.rooms,
    (municipalityIds, rowLimit) =>
      matchingRooms
        .where('rooms.hostMunicipalityId', 'in', municipalityIds)
        .limit(rowLimit)
        .execute(),
  );
}
