import { useMutation, useQuery } from '@tanstack/react-query';
import type { WikiRestoreRequest } from '@kairan/contract';
import { queryKeys } from '../../../core/query/keys';
import { usePagedList } from '../../../core/query/usePagedList';
import { useAccount } from '../../../core/session';
import { fetchWikiHistory, fetchWikiVersion, restoreWikiVersion } from '../../../services/wiki';
import { useCacheWikiResponse } from './useWiki';

const VERSION_GC_TIME_MS = 5 * 60_000;

export function useWikiHistory(roomId: string) {
  const { http } = useAccount();
  return usePagedList([...queryKeys.wiki(roomId), 'history'], (cursor) =>
    fetchWikiHistory(http, roomId, cursor),
  );
}

/** Versions are immutable, so the key is outside the prefix that `wiki:updated` invalidates. */
export function useWikiVersion(roomId: string, version: number) {
  const { http } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.room(roomId), 'wiki-version', version],
    queryFn: () => fetchWikiVersion(http, roomId, version),
    gcTime: VERSION_GC_TIME_MS,
  });
}

export function useRestoreWikiVersion(roomId: string) {
  const { http } = useAccount();
  return useMutation({
    mutationFn: (request: WikiRestoreRequest) => restoreWikiVersion(http, roomId, request),
    onSettled: useCacheWikiResponse(),
  });
}
