import { useMutation } from '@tanstack/react-query';
import type { Room } from '@kairan/contract';
import { useFailureToast } from '../../../components';
import { useRoomList } from '../../../core/sync/hooks';
import { useOpenFromHome } from '../../../shared/routes';
import { useCreateRoom } from './useCreateRoom';

/** An existing chat opens without a request. `pendingUserId` is set while a chat is being created. */
export function useOpenDirectChat() {
  const rooms = useRoomList();
  const openFromHome = useOpenFromHome();
  const createRoom = useCreateRoom();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (userId: string) => createRoom({ kind: 'direct', memberIds: [userId] }),
    onError: useFailureToast(),
  });
  const openRoom = ({ id }: Room) => openFromHome('Room', { roomId: id });

  function openDirectChat(userId: string) {
    const existingChat = rooms?.find(({ partnerId }) => partnerId === userId);
    if (existingChat) openRoom(existingChat);
    else mutate(userId, { onSuccess: openRoom });
  }

  return { openDirectChat, pendingUserId: isPending ? variables : undefined };
}
