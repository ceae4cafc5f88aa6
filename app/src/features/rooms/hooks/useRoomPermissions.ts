import type { Room } from '@kairan/contract';
import { useAccount } from '../../../core/session';

/** Selects which controls a screen offers. The server enforces the same rules. */
export function useRoomPermissions(room: Room) {
  const { myId, signedInAs } = useAccount();
  const isOwner = room.kind === 'group' && room.ownerId === myId;
  return {
    canLeave: room.kind === 'group',
    canRemoveMembers: isOwner,
    canExportTranscript: isOwner,
    /** Edit the room, add members and transfer ownership. */
    canManage: isOwner && !room.readOnly,
    /** Open a closed room and add members from outside the host municipality. */
    canShareHistory: room.hostMunicipalityId === signedInAs.municipalityId,
  };
}
