import type { Room } from '@kairan/contract';
import { IconTile, LockIcon, UsersIcon } from '../../../components/ui';
import { usePerson } from '../../../core/naming';
import { PersonAvatar } from '../../people';

interface Props {
  room: Pick<Room, 'visibility'> & Partial<Pick<Room, 'partnerId'>>;
  size: number;
}

/** The other person's icon for a direct chat, and a tile for a room. */
export function RoomEmblem({ room, size }: Props) {
  const partner = usePerson(room.partnerId);
  if (room.partnerId) return <PersonAvatar person={partner} size={size} />;
  return <IconTile icon={room.visibility === 'open' ? UsersIcon : LockIcon} size={size} />;
}
