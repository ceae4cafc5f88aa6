import { useQuery } from '@tanstack/react-query';
import { isRefusal, type Wiki } from '@kairan/contract';
import { queryKeys } from '../../../core/query/keys';
import { useAccount } from '../../../core/session';
import { fetchWiki } from '../../../services/wiki';

/** Events and catch-up invalidate the query. This only avoids one request per mounted screen. */
const STALE_TIME_MS = 60_000;

export function useWiki(roomId: string) {
  const { http } = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: queryKeys.wiki(roomId),
    queryFn: () => fetchWiki(http, roomId),
    staleTime: STALE_TIME_MS,
  });
  return { data, error, refetch };
}

/** The `current` wiki of a 409 response. Undefined for any other `error`. */
export function getConflictingWiki(error: unknown): Wiki | undefined {
  return isRefusal(error, 'wiki_conflict', 'wiki_checkbox_changed')
    ? (error.details.current as Wiki)
    : undefined;
}

/** Returns an `onSettled` callback that caches the wiki from a mutation's 200 or 409 response. */
export function useCacheWikiResponse() {
  const { queryClient } = useAccount();
  return (savedWiki: Wiki | undefined, error: unknown) => {
    const wiki = savedWiki ?? getConflictingWiki(error);
    if (!wiki) return;
    queryClient.setQueryData<Wiki>(queryKeys.wiki(wiki.roomId), (cached) =>
      cached && wiki.version > cached.version ? wiki : undefined,
    );
  };
}
