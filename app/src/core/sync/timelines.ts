/** Loads rooms' timelines and keeps them equal to the server's. A room has one fetch at a time. */

import {
  MESSAGE_LIMITS,
  READ_COUNTS_AT_ONCE,
  type Message,
  type PageRequest,
  type ReactionUpdate,
  type ReadCounts,
} from '@kairan/contract';
import { fetchMessages } from '../../services/messages';
import { fetchReactions } from '../../services/reactions';
import { fetchReadCounts } from '../../services/receipts';
import { createTurns } from '../../shared/async';
import { queryKeys } from '../query/keys';
import type { SyncParts } from './parts';
import {
  applyFetchedReactions,
  applyReactionUpdate,
  between,
  EMPTY_TIMELINE,
  trimmed,
  withAnnouncedCounts,
  applyChanges,
  withCounts,
  applyMessage,
  applyPage,
  withStaleCounts,
  type Timeline,
} from './timeline';

const KEPT = { closedRooms: 20, messagesOfClosedRoom: 200 };
/** Further behind than this, starting again is quicker than fetching every change. */
const MOST_CHANGES_TO_FETCH = 1000;

export type Timelines = ReturnType<typeof createTimelines>;

export function createTimelines({ http, queryClient, people, repairs, onStored }: SyncParts) {
  const inTurn = createTurns();
  const openRoomIds: string[] = [];

  const get = (roomId: string) => queryClient.getQueryData<Timeline>(queryKeys.timeline(roomId));

  function update(roomId: string, change: (timeline: Timeline) => Timeline) {
    return queryClient.setQueryData<Timeline>(
      queryKeys.timeline(roomId),
      (held) => held && change(held),
    );
  }

  function heldRoomIds(): string[] {
    const queries = queryClient.getQueryCache().findAll({
      predicate: ({ queryKey, state }) => queryKey[2] === 'timeline' && Boolean(state.data),
    });
    const openedAt = (roomId: string) => get(roomId)?.openedAt ?? 0;
    return queries
      .map(({ queryKey }) => String(queryKey[1]))
      .sort((a, b) => openedAt(b) - openedAt(a));
  }

  async function fetchInto(roomId: string, request: Partial<PageRequest>, merge: typeof applyPage) {
    const page = await fetchMessages(http, roomId, request);
    people.remember(page.people);
    update(roomId, (timeline) => merge(timeline, page));
    page.items.forEach(onStored);
    return page;
  }

  async function fetchChanges(roomId: string) {
    const afterRev = get(roomId)?.syncedRev ?? null;
    if (afterRev === null) return;
    const { next, rev } = await fetchInto(
      roomId,
      { afterRev, limit: MESSAGE_LIMITS.largestPage },
      applyChanges,
    );
    if (next === null) return;
    if (rev - next <= MOST_CHANGES_TO_FETCH) return fetchChanges(roomId);
    update(roomId, ({ openedAt }) => ({ ...EMPTY_TIMELINE, openedAt }));
    await fetchInto(roomId, {}, applyPage);
  }

  async function fetchStaleCounts(roomId: string) {
    const timeline = get(roomId);
    const stale = timeline?.staleCounts;
    if (!stale || !openRoomIds.includes(roomId)) return;
    update(roomId, (held) => ({ ...held, staleCounts: null }));
    try {
      for (let seqs = between(timeline, stale).map(({ seq }) => seq); seqs.length;) {
        const fromSeq = Math.min(...seqs);
        const toSeq = Math.max(...seqs);
        const [counts, reactions] = await Promise.all([
          fetchReadCounts(http, roomId, fromSeq, toSeq),
          fetchReactions(http, roomId, fromSeq, toSeq),
        ]);
        update(roomId, (cached) =>
          applyFetchedReactions(withCounts(cached, counts), reactions.items),
        );
        seqs = seqs.filter((seq) => seq <= toSeq - READ_COUNTS_AT_ONCE);
      }
    } catch (error) {
      update(roomId, (held) => withStaleCounts(held, stale));
      throw error;
    }
  }

  const repair = (roomId: string, latestRev = 0) =>
    inTurn(roomId, async () => {
      const { syncedRev, earlyRevs, messages } = get(roomId) ?? EMPTY_TIMELINE;
      if (earlyRevs.length || latestRev > (syncedRev ?? Infinity)) await fetchChanges(roomId);
      await fetchStaleCounts(roomId);
      if (!openRoomIds.includes(roomId) && messages.length > KEPT.messagesOfClosedRoom) {
        update(roomId, (timeline) => trimmed(timeline, KEPT.messagesOfClosedRoom));
      }
    });

  const repairSoon = (roomId: string) => repairs.soon(`timeline ${roomId}`, () => repair(roomId));

  return {
    get,

    /** Starts holding the room's messages, and returns the function that says it has closed. */
    open(roomId: string): () => void {
      openRoomIds.push(roomId);
      queryClient.setQueryData(queryKeys.timeline(roomId), {
        ...(get(roomId) ?? EMPTY_TIMELINE),
        openedAt: Date.now(),
      });
      const closed = heldRoomIds().filter((id) => !openRoomIds.includes(id));
      for (const id of closed.slice(KEPT.closedRooms)) {
        void inTurn(id, async () =>
          queryClient.removeQueries({
            queryKey: queryKeys.room(id),
            predicate: (query) => !query.getObserversCount(),
          }),
        );
      }
      repairSoon(roomId);
      return () => {
        openRoomIds.splice(openRoomIds.indexOf(roomId), 1);
        repairSoon(roomId);
      };
    },

    async load(roomId: string, request: Partial<PageRequest>): Promise<void> {
      await inTurn(roomId, () => fetchInto(roomId, request, applyPage));
      repairSoon(roomId);
    },

    receive(message: Message) {
      if (update(message.roomId, (timeline) => applyMessage(timeline, message)))
        repairSoon(message.roomId);
    },

    receiveCounts(counts: ReadCounts) {
      if (update(counts.roomId, (timeline) => withAnnouncedCounts(timeline, counts)))
        repairSoon(counts.roomId);
    },

    receiveReactions(reactionUpdate: ReactionUpdate) {
      const { roomId } = reactionUpdate;
      if (update(roomId, (timeline) => applyReactionUpdate(timeline, reactionUpdate)))
        repairSoon(roomId);
    },

    /** Fetches what a held timeline lacks of a room that is known to have reached `rev`. */
    async reach(roomId: string, rev: number) {
      if (get(roomId)) await repairs.now(`timeline ${roomId} to ${rev}`, () => repair(roomId, rev));
    },

    /** Reading leaves no `rev`, so after a break in the connection any count may have moved. */
    doubtCounts() {
      for (const roomId of heldRoomIds()) {
        update(roomId, (timeline) => withStaleCounts(timeline, [1, Number.MAX_SAFE_INTEGER]));
      }
    },
  };
}
