import { useTranslation } from 'react-i18next';
import type { Room } from '@kairan/contract';
import { nameOf } from '../../../core/naming';
import { useAccount } from '../../../core/session';
import { useRoomList } from '../../../core/sync/hooks';
import { filterByQuery } from '../filterByQuery';

/** The user's rooms whose title matches `query`. Reads only the cache, so it works offline. */
export function useMatchingRooms(query: string): Room[] | undefined {
  const { t } = useTranslation();
  const { queryClient, people } = useAccount();
  const rooms = useRoomList();

  function getTitle({ name, partnerId }: Room): string {
    if (!partnerId) return name ?? '';
    return nameOf(t, queryClient.getQueryData(people.query(partnerId).queryKey) ?? undefined);
  }

  return rooms && filterByQuery(rooms, query, getTitle);
}
