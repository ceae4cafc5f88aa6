/** The one place where socket events become changes to the cache. */

import type { QueryKey } from '@tanstack/react-query';
import type { Message, ServerEventName, ServerEvents } from '@kairan/contract';
import { createCircularCache } from '../circulars/circularCache';
import { isMemberListKey, queryKeys } from '../query/keys';
import type { SyncParts } from './parts';
import { createRoomList } from './roomList';
import { createTimelines } from './timelines';

export function createSync(parts: SyncParts) {
  const { myId, queryClient, repairs, onStored } = parts;
  const timelines = createTimelines(parts);
  const rooms = createRoomList(parts, timelines);
  const circulars = createCircularCache(parts, outdate);

  /** Refetches what is on screen under the keys, once for a burst of events. */
  function outdate(...keys: QueryKey[]) {
    for (const queryKey of keys) {
      repairs.soon(queryKey.join(), async () => {
        // A fetch that is under way may have read too early, yet on a slow link it must finish.
        await queryClient.refetchQueries(
          { queryKey, fetchStatus: 'fetching' },
          { cancelRefetch: false },
        );
        await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
      });
    }
  }

  /** Merges a message from an event, an acknowledgement or an answer. */
  function receive(message: Message) {
    timelines.receive(message);
    rooms.receive(message);
    onStored(message);
    if (message.attachmentIds.length || message.deleted) outdate(queryKeys.files(message.roomId));
  }

  function receiveRevision(message: Message) {
    receive(message);
    queryClient.removeQueries({ queryKey: queryKeys.excerpts, type: 'inactive' });
    outdate(queryKeys.excerpts);
  }

  function getCachedMemberListKeys(): QueryKey[] {
    const queries = queryClient.getQueryCache().getAll();
    return queries.map(({ queryKey }) => queryKey).filter(isMemberListKey);
  }

  const handlers: { [Name in ServerEventName]: (payload: ServerEvents[Name]) => unknown } = {
    'message:new'(message) {
      receive(message);
      if (message.circular) outdate(queryKeys.pendingCirculars);
    },
    'message:edited': receiveRevision,
    'message:deleted'(message) {
      receiveRevision(message);
      const { roomId, id } = message;
      circulars.removePending(id);
      outdate(queryKeys.circular(roomId, id), queryKeys.board(roomId, id));
    },
    'circular:updated'(totals) {
      circulars.receiveTotals(totals);
      outdate(queryKeys.board(totals.roomId, totals.messageId));
    },
    'circular:answered': circulars.receiveAnswer,
    'reactions:updated'(update) {
      timelines.receiveReactions(update);
      outdate(queryKeys.reactors(update.roomId, update.messageId));
    },
    'read:updated'(counts) {
      timelines.receiveCounts(counts);
      outdate(queryKeys.receipts(counts.roomId));
    },
    'room:updated'(details) {
      rooms.receiveDetails(details);
      outdate(queryKeys.members(details.id), queryKeys.receipts(details.id));
    },
    'wiki:updated': ({ roomId }) => outdate(queryKeys.wiki(roomId)),
    'policy:changed'() {
      outdate(queryKeys.me, queryKeys.peopleLists, queryKeys.pendingCirculars);
      return rooms.refreshAll();
    },
    'marker:moved': ({ roomId, seq }) => rooms.receiveMarker(roomId, seq),
    'membership:changed'({ roomId }) {
      outdate(queryKeys.pendingCirculars);
      return rooms.refresh(roomId);
    },
    'bookmarks:changed': () => outdate(queryKeys.bookmarks),
    'storage:changed': () => outdate(queryKeys.me),
    'people:changed'({ userIds }) {
      outdate(queryKeys.peopleLists, ...(userIds?.map(queryKeys.person) ?? [['person']]));
      outdate(...getCachedMemberListKeys());
      if (userIds?.includes(myId) ?? true) outdate(queryKeys.me);
    },
    'sync:needed': catchUp,
  };

  /** Fetches all that may have been missed. Connecting for the first time is no different. */
  async function catchUp() {
    timelines.doubtCounts();
    outdate([]);
    await rooms.refreshAll();
  }

  function handleEvent<Name extends ServerEventName>(name: Name, payload: ServerEvents[Name]) {
    // A newer server may send events that this app does not know.
    if (Object.hasOwn(handlers, name)) void handlers[name](payload);
  }

  return { rooms, timelines, circulars, receive, catchUp, handleEvent };
}
