import { queryKeys } from '../../../core/query/keys';
import { useAccount } from '../../../core/session';

/** Refetches a room and its members after a write, in case the socket is disconnected. */
export function useRefreshRoom(roomId: string) {
  const { queryClient, sync } = useAccount();
  return async () => {
    void queryClient.invalidateQueries({ queryKey: queryKeys.members(roomId) });
    await sync.rooms.refresh(roomId);
  };
}
