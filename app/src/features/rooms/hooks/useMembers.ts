import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../../core/query/keys';
import { useAccount } from '../../../core/session';
import { fetchMembers } from '../../../services/rooms';
import { filterByQuery } from '../filterByQuery';

/** The room's members whose name or department matches `query`. */
export function useMembers(
  roomId: string,
  query = '',
  queryOptions: { enabled?: boolean; staleTime?: number } = {},
) {
  const { http } = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: queryKeys.members(roomId),
    queryFn: () => fetchMembers(http, roomId),
    ...queryOptions,
  });
  const members =
    data &&
    filterByQuery(data.items, query, ({ user }) => `${user.displayName}/${user.department}`);
  return { data: members, error, refetch };
}
