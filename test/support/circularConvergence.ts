import { QueryObserver } from '@tanstack/react-query';
import { expect, vi } from 'vitest';
import { isCircularMessage } from '@kairan/contract';
import type { AppClient } from './appClient';
import { getCircularStatus, getPendingIds } from './circulars';

/** Keeps the queries of the pending strip and of each card active, as the screens do. */
export function observeCirculars({ queryClient, sync, getMessages }: AppClient, roomId: string) {
  const observeQuery = (options) => new QueryObserver(queryClient, options).subscribe(() => {});
  const observedIds = new Set<string>();

  observeQuery(sync.circulars.pendingQuery);
  queryClient.getQueryCache().subscribe(() => {
    for (const { id } of getMessages(roomId).filter(isCircularMessage)) {
      if (observedIds.has(id)) continue;
      observedIds.add(id);
      observeQuery(sync.circulars.getStatusQuery(roomId, id));
    }
  });
}

export async function expectCircularConvergence(client: AppClient, roomId: string) {
  const { http, queryClient, sync, answerQueue } = client;
  await vi.waitFor(
    async () => {
      expect(answerQueue.store.getState()).toEqual({});
      const cachedPending = queryClient.getQueryData(sync.circulars.pendingQuery.queryKey);
      expect(cachedPending.map(({ id }) => id)).toEqual(await getPendingIds(http));
      for (const message of client.getMessages(roomId).filter(isCircularMessage)) {
        const { queryKey } = sync.circulars.getStatusQuery(roomId, message.id);
        expect(queryClient.getQueryData(queryKey)).toEqual(await getCircularStatus(http, message));
      }
    },
    { timeout: 30_000, interval: 100 },
  );
}
