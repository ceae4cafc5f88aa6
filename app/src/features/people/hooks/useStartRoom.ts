import { useMutation } from '@tanstack/react-query';
import type { NewRoom } from '@kairan/contract';
import { useFailureToast } from '../../../components';
import { useAccount } from '../../../core/session';
import { useRoomList } from '../../../core/sync/hooks';
import { createRoom } from '../../../services/rooms';
import { useOpenFromHome } from '../../../shared/routes';

/** Gives a function that creates a room and goes to it. */
export function useStartRoom() {
  const { http, sync } = useAccount();
  const openFromHome = useOpenFromHome();
  return async (wanted: NewRoom) => {
    const { id } = await createRoom(http, wanted);
    if (!sync.rooms.get(id)) await sync.rooms.refresh(id);
    openFromHome('Room', { roomId: id });
  };
}

/** A chat that exists already opens without asking the server, so it works offline. */
export function useOpenDirectChat() {
  const rooms = useRoomList();
  const openFromHome = useOpenFromHome();
  const { mutate } = useMutation({ mutationFn: useStartRoom(), onError: useFailureToast() });
  return (userId: string) => {
    const existing = rooms?.find(({ partnerId }) => partnerId === userId);
    if (existing) openFromHome('Room', { roomId: existing.id });
    else mutate({ kind: 'direct', memberIds: [userId] });
  };
}
