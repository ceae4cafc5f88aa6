import { useTranslation } from 'react-i18next';
import { containsAllWords, searchWords, type Room } from '@kairan/contract';
import { nameOf } from '../../../core/naming';
import { useAccount } from '../../../core/session';
import { useRoomList } from '../../../core/sync/hooks';

/** The user's rooms whose title matches `query`, ignoring spaces in the title. */
export function useJoinedRoomsByTitle(query: string) {
  const { t } = useTranslation();
  const { queryClient, people, link } = useAccount();
  const rooms = useRoomList();
  const words = searchWords(query);

  // Loading the room list caches the partner of every direct chat.
  function getTitle({ name, partnerId }: Room): string {
    if (!partnerId) return name ?? '';
    return nameOf(t, queryClient.getQueryData(people.query(partnerId).queryKey) ?? undefined);
  }

  return {
    data: rooms?.filter((room) => containsAllWords(getTitle(room).replace(/\s/g, ''), words)),
    error: null,
    refetch: link.reconnect,
  };
}
