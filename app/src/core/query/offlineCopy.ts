/** Keeps a bounded part of the cache on the device, for a start without the server. */

import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type { DeviceStorage } from '../../services/device';
import type { HeldRoom } from '../sync/heldRoom';
import { trimmed, type Timeline } from '../sync/timeline';

// Android takes 2 MB an entry and Japanese needs three bytes a character. The outbox needs room too.
const BUDGET_CHARACTERS = 600_000;
const KEPT = { rooms: 200, previewLength: 200, people: 400, messagesPerRoom: 60, circulars: 100 };
const SAVE_AFTER_MS = 1000;

type Copy = [key: QueryKey, data: unknown];

function shortened({ lastMessage, ...room }: HeldRoom): HeldRoom {
  const text = lastMessage?.text.slice(0, KEPT.previewLength) ?? '';
  return { ...room, early: [], lastMessage: lastMessage && { ...lastMessage, text } };
}

/** The query's key without the ids in it. */
function getQueryKind({ queryKey }: Query) {
  if (queryKey[0] !== 'room') return queryKey[0];
  return queryKey[2] === 'circular' ? 'circular' : queryKey.slice(2).join();
}

/** What is worth keeping, the most important first. */
function listCopies(queryClient: QueryClient): Copy[] {
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state }) => state.data !== undefined })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);

  const copy = <Data>(kind: string, shrink = (data: Data) => data) =>
    queries
      .filter((query) => getQueryKind(query) === kind)
      .map(({ queryKey, state }): [QueryKey, Data] => [queryKey, shrink(state.data as Data)]);

  return [
    ...copy('me'),
    ...copy<HeldRoom[]>('rooms', (rooms) => rooms.slice(0, KEPT.rooms).map(shortened)),
    ...copy('person').slice(0, KEPT.people),
    ...copy('pending-circulars'),
    ...copy('circular').slice(0, KEPT.circulars),
    ...copy('wiki').slice(0, 10),
    ...copy<Timeline>('timeline', (timeline) => trimmed(timeline, KEPT.messagesPerRoom)).sort(
      ([, a], [, b]) => b.openedAt - a.openedAt,
    ),
  ];
}

function serialize(copies: Copy[]): string {
  let room = BUDGET_CHARACTERS;
  const fitting = copies
    .map((copy) => JSON.stringify(copy))
    .filter(({ length }) => length <= room && (room -= length) >= 0);
  return `[${fitting.join()}]`;
}

export async function openOfflineCopy(
  storage: DeviceStorage,
  key: string,
  queryClient: QueryClient,
) {
  const restored: Copy[] = JSON.parse((await storage.getItem(key)) ?? '[]');
  for (const [queryKey, data] of restored)
    queryClient.setQueryData(queryKey, data, { updatedAt: 1 });

  let timer: ReturnType<typeof setTimeout> | undefined;
  function save() {
    timer = undefined;
    // An older copy must not stay behind: it may hold text that has since been deleted.
    storage.setItem(key, serialize(listCopies(queryClient))).catch(() => storage.removeItem(key));
  }
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated' || type === 'removed') timer ??= setTimeout(save, SAVE_AFTER_MS);
  });

  return {
    async close({ erase }: { erase: boolean }) {
      unsubscribe();
      clearTimeout(timer);
      if (erase) await storage.removeItem(key);
    },
  };
}
