/** The cached totals and own answer of each circular, and the list of pending circulars. */

import { queryOptions, type QueryKey } from '@tanstack/react-query';
import { isRefusal, type CircularStatus, type CircularTotals } from '@kairan/contract';
import { fetchCircularStatus, fetchPendingCirculars } from '../../services/circulars';
import { queryKeys } from '../query/keys';
import type { SyncParts } from '../sync/parts';

const RETRY_INTERVAL_MS = 5000;

/** A `refetchInterval` that retries after a transient failure, since no later event may follow. */
export function getRetryInterval({ state: { error } }: { state: { error: unknown } }) {
  return isRefusal(error) && error.isPassing ? RETRY_INTERVAL_MS : false;
}

/** Holds only `totals` if an event arrived before the first response. */
type CachedStatus = Pick<CircularStatus, 'totals'> & Partial<CircularStatus>;

/** Responses and events arrive in any order, so each part keeps its higher `rev`. */
function mergeStatus(cached: CachedStatus | undefined, update: CachedStatus): CachedStatus {
  if (!cached) return update;
  const hasNewerAnswer = (update.confirmation?.rev ?? 0) > (cached.confirmation?.rev ?? 0);
  return {
    totals: update.totals.rev > cached.totals.rev ? update.totals : cached.totals,
    isRecipient: update.isRecipient ?? cached.isRecipient,
    confirmation: (hasNewerAnswer ? update.confirmation : cached.confirmation) ?? null,
  };
}

export function createCircularCache(
  { http, queryClient }: SyncParts,
  invalidateQuery: (queryKey: QueryKey) => void,
) {
  const pendingQuery = queryOptions({
    queryKey: queryKeys.pendingCirculars,
    queryFn: () => fetchPendingCirculars(http),
    refetchInterval: getRetryInterval,
  });

  function storeStatus(update: CachedStatus) {
    const queryKey = queryKeys.circular(update.totals.roomId, update.totals.messageId);
    queryClient.setQueryData<CachedStatus>(queryKey, (cached) => mergeStatus(cached, update));
  }

  function removePending(messageId: string) {
    const { queryKey } = pendingQuery;
    queryClient.setQueryData(queryKey, (messages) =>
      messages?.filter(({ id }) => id !== messageId),
    );
    // A response that is in flight may still contain `messageId`.
    if (queryClient.isFetching({ queryKey })) invalidateQuery(queryKey);
  }

  return {
    pendingQuery,
    removePending,

    getStatusQuery(roomId: string, messageId: string) {
      const queryKey = queryKeys.circular(roomId, messageId);
      return queryOptions({
        queryKey,
        async queryFn() {
          const status = await fetchCircularStatus(http, messageId);
          return mergeStatus(queryClient.getQueryData(queryKey), status);
        },
      });
    },

    /** Ignores the totals of a circular whose status was never requested. */
    receiveTotals(totals: CircularTotals) {
      const queryKey = queryKeys.circular(totals.roomId, totals.messageId);
      if (queryClient.getQueryState(queryKey)) storeStatus({ totals });
    },

    receiveAnswer(status: CircularStatus) {
      storeStatus(status);
      removePending(status.totals.messageId);
    },
  };
}
