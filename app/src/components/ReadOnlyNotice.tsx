import { useTranslation } from 'react-i18next';
import { LockIcon, Notice } from './ui';
import { useJoinedRoom } from '../core/sync/hooks';

interface Props {
  roomId: string;
}

/** States why the room is read-only. Renders nothing for a writable room. */
export function ReadOnlyNotice({ roomId }: Props) {
  const { t } = useTranslation();
  const room = useJoinedRoom(roomId);
  if (!room?.readOnly) return null;

  const isPartnerRemoved = room.kind === 'direct' && room.memberCount < 2;
  return (
    <Notice
      icon={LockIcon}
      text={t(isPartnerRemoved ? 'rooms.readOnly.partnerRemoved' : 'rooms.readOnly.contactOff')}
    />
  );
}
