import type { NewRoom, Room } from '@kairan/contract';
import { useAccount } from '../../../core/session';
import { createRoom } from '../../../services/rooms';

/** Returns a function that creates a room and resolves once it is in the cached room list. */
export function useCreateRoom() {
  const { http, sync } = useAccount();
  return async (newRoom: NewRoom): Promise<Room> => {
    const room = await createRoom(http, newRoom);
    if (!sync.rooms.get(room.id)) await sync.rooms.refresh(room.id);
    return room;
  };
}
