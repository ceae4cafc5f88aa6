import { useTranslation } from 'react-i18next';
import { Refusal, type Room } from '@kairan/contract';
import { nameOf } from '../../../core/naming';
import { useAccount, useLinkStatus } from '../../../core/session';
import { useRoomList } from '../../../core/sync/hooks';
import { filterByQuery } from '../filterByQuery';

/** The user's rooms whose title matches `query`, as an `ItemList` query. Reads only the cache. */
export function useMatchingRooms(query = '') {
  const { t } = useTranslation();
  const { queryClient, people, link, sync } = useAccount();
  const isOffline = useLinkStatus() === 'offline';
  const rooms = useRoomList();

  function getTitle({ name, partnerId }: Room): string {
    if (!partnerId) return name ?? '';
    return nameOf(t, queryClient.getQueryData(people.query(partnerId).queryKey) ?? undefined);
  }

  /** Reconnects even while online, because a dead socket can appear connected. */
  function refetchRooms() {
    link.reconnect();
    return sync.rooms.refreshAll();
  }

  return {
    data: rooms && filterByQuery(rooms, query, getTitle),
    error: isOffline && new Refusal('unreachable'),
    refetch: refetchRooms,
  };
}
