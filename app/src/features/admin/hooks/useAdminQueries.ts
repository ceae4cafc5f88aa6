import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { MunicipalitySummary, UserFilter } from '@kairan/contract';
import { queryKeys } from '../../../core/query/keys';
import { usePagedList } from '../../../core/query/usePagedList';
import { useAccount } from '../../../core/session';
import { fetchMailProgress, fetchSummary, fetchUser, fetchUsers } from '../../../services/admin';

/** Under `peopleLists`, so that `people:changed` and `policy:changed` refetch these queries. */
export const ADMIN_QUERY_KEY = [...queryKeys.peopleLists, 'admin'];
const USERS_QUERY_KEY = [...ADMIN_QUERY_KEY, 'users'];

const MAIL_POLL_INTERVAL_MS = 2000;

function countUnsentInvitations(summary: MunicipalitySummary): number {
  return summary.queuedInvitationCount + summary.failedInvitationCount;
}

export function useRefetchAdminQueries() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ADMIN_QUERY_KEY });
}

/** The mail queue emits no event, so this query polls while any invitation is unsent. */
export function useSummary() {
  const { http } = useAccount();
  return useQuery({
    queryKey: [...ADMIN_QUERY_KEY, 'summary'],
    queryFn: () => fetchSummary(http),
    refetchInterval: ({ state }) =>
      state.data && countUnsentInvitations(state.data) > 0 ? MAIL_POLL_INTERVAL_MS : false,
  });
}

export function useMailProgress(importedAt: string) {
  const { http } = useAccount();
  return useQuery({
    queryKey: [...ADMIN_QUERY_KEY, 'mailProgress', importedAt],
    queryFn: () => fetchMailProgress(http, importedAt),
    refetchInterval: ({ state }) => (state.data?.unsentCount === 0 ? false : MAIL_POLL_INTERVAL_MS),
  });
}

function useRefetchUsersOnMailProgress() {
  const queryClient = useQueryClient();
  const { queuedInvitationCount, failedInvitationCount } = useSummary().data ?? {};
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: USERS_QUERY_KEY });
  }, [queryClient, queuedInvitationCount, failedInvitationCount]);
}

export function useManagedUsers(search: string, filter: UserFilter) {
  const { http } = useAccount();
  useRefetchUsersOnMailProgress();
  return usePagedList([...USERS_QUERY_KEY, 'list', filter, search], (cursor) =>
    fetchUsers(http, { q: search, filter, cursor }),
  );
}

export function useManagedUser(userId: string) {
  const { http } = useAccount();
  useRefetchUsersOnMailProgress();
  return useQuery({
    queryKey: [...USERS_QUERY_KEY, userId],
    queryFn: () => fetchUser(http, userId),
    // A removed user's name and address must not stay in the cache.
    gcTime: 0,
  });
}
