/** Keeps the room list, its unread counts and the user's read markers equal to the server's. */

import { isRefusal, type Message, type Room, type RoomDetails } from '@kairan/contract';
import { markRead } from '../../services/receipts';
import { fetchRoom, fetchRooms } from '../../services/rooms';
import { createTurns } from '../../shared/async';
import { queryKeys } from '../query/keys';
import {
  hold,
  needsFetching,
  applyRoomDetails,
  applyReadMarker,
  applyRoomMessage,
  type HeldRoom,
} from './heldRoom';
import type { SyncParts } from './parts';
import type { Timelines } from './timelines';

/** Scrolling passes many messages, and only the furthest needs reporting. */
const REPORT_READING_AFTER_MS = 150;

interface Change {
  roomId: string;
  apply(room: HeldRoom): HeldRoom;
}

/** Descending by `lastMessageAt`, then by `id`. */
function compareRooms(a: Room, b: Room): number {
  const isOlder =
    a.lastMessageAt === b.lastMessageAt ? a.id < b.id : a.lastMessageAt < b.lastMessageAt;
  return isOlder ? 1 : -1;
}

export function createRoomList(
  { myId, http, queryClient, people, repairs }: SyncParts,
  timelines: Timelines,
) {
  const inTurn = createTurns();
  /** What happened while a fetch was on its way, to apply again to its possibly older answer. */
  let changesDuringFetch: Change[] | undefined;

  const all = () => queryClient.getQueryData<HeldRoom[]>(queryKeys.rooms);
  const get = (roomId: string) => all()?.find(({ id }) => id === roomId);
  const without = (roomId: string) => (all() ?? []).filter(({ id }) => id !== roomId);
  const save = (rooms: HeldRoom[]) =>
    queryClient.setQueryData(queryKeys.rooms, rooms.sort(compareRooms));

  function fetchSoonIfNeeded(room: HeldRoom) {
    if (!needsFetching(room)) return;
    repairs.soon(`room ${room.id} if needed`, async () => {
      const held = get(room.id);
      if (held && needsFetching(held)) await fetchOne(room.id);
    });
  }

  function change(roomId: string, apply: Change['apply']) {
    changesDuringFetch?.push({ roomId, apply });
    const held = get(roomId);
    const changed = held && apply(held);
    if (!changed || changed === held) return;
    save([changed, ...without(roomId)]);
    fetchSoonIfNeeded(changed);
  }

  const markerAt = (seq: number) => (room: HeldRoom) =>
    applyReadMarker(room, seq, timelines.get(room.id), myId);

  function reportReading(roomId: string) {
    const report = () => markRead(http, roomId, get(roomId)?.lastReadMessageSeq ?? 0);
    repairs.soon(`marker ${roomId}`, report, REPORT_READING_AFTER_MS);
  }

  function adopt(fetched: Room, changes: Change[]): HeldRoom {
    // What was read offline is known only here.
    const readHere = get(fetched.id)?.lastReadMessageSeq ?? 0;
    if (readHere > fetched.lastReadMessageSeq) reportReading(fetched.id);
    const room = changes
      .filter(({ roomId }) => roomId === fetched.id)
      .reduce((soFar, { apply }) => apply(soFar), markerAt(readHere)(hold(fetched)));
    fetchSoonIfNeeded(room);
    return room;
  }

  /** Replaces the rooms that `isAsked` picks by those that the server answers with. */
  async function replace(isAsked: (room: Room) => boolean, ask: () => Promise<Room[]>) {
    const fetched = await inTurn('rooms', async () => {
      const changes: Change[] = (changesDuringFetch = []);
      const rooms = await ask().finally(() => (changesDuringFetch = undefined));
      const before = all() ?? [];
      save([
        ...rooms.map((room) => adopt(room, changes)),
        ...before.filter((room) => !isAsked(room)),
      ]);

      const keptIds = new Set(rooms.map(({ id }) => id));
      const lost = before.filter((room) => isAsked(room) && !keptIds.has(room.id));
      for (const { id } of lost) queryClient.removeQueries({ queryKey: queryKeys.room(id) });
      if (lost.length) void queryClient.resetQueries({ queryKey: queryKeys.excerpts });
      return rooms;
    });
    await Promise.all(fetched.map(({ id, rev }) => timelines.reach(id, rev)));
  }

  const fetchAll = () =>
    replace(
      () => true,
      async () => {
        const list = await fetchRooms(http);
        people.remember(list.people);
        return list.items;
      },
    );

  const fetchOne = (roomId: string) =>
    replace(
      ({ id }) => id === roomId,
      () =>
        fetchRoom(http, roomId).then(
          (room) => [room],
          (error: unknown) => (isRefusal(error, 'room_not_found') ? [] : Promise.reject(error)),
        ),
    );

  return {
    get,
    refreshAll: () => repairs.now('rooms', fetchAll),
    /** Call this after creating, joining, changing or leaving a room. */
    refresh: (roomId: string) => repairs.now(`room ${roomId}`, () => fetchOne(roomId)),

    receive: (message: Message) =>
      change(message.roomId, (room) => applyRoomMessage(room, message, myId)),
    receiveDetails: (details: RoomDetails) =>
      change(details.id, (room) => applyRoomDetails(room, details)),
    receiveMarker: (roomId: string, seq: number) => change(roomId, markerAt(seq)),

    /** The user has seen the message. The badge moves at once, and the server hears when it can. */
    markRead(roomId: string, seq: number) {
      if (seq <= (get(roomId)?.lastReadMessageSeq ?? Infinity)) return;
      change(roomId, markerAt(seq));
      reportReading(roomId);
    },
  };
}
