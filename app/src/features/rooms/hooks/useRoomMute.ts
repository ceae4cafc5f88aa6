import { useMutation } from '@tanstack/react-query';
import type { Room } from '@kairan/contract';
import { useFailureToast } from '../../../components';
import { useAccount } from '../../../core/session';
import { setRoomMuted } from '../../../services/rooms';

/** `isMuted` is optimistic: it shows the requested value until the request settles. */
export function useRoomMute(room: Room) {
  const { http, sync } = useAccount();
  const { mutate, isPending, variables } = useMutation({
    // Mutations of one scope run serially, so the last toggle wins.
    scope: { id: `mute ${room.id}` },
    async mutationFn(muted: boolean) {
      await setRoomMuted(http, room.id, muted);
      await sync.rooms.refresh(room.id);
    },
    onError: useFailureToast(),
  });
  const isMuted = isPending ? variables : room.muted;
  return { isMuted, toggleMute: () => mutate(!isMuted) };
}
