import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Room } from '@kairan/contract';
import { BellOffIcon, LogOutIcon, MenuRow, PencilIcon, Section } from '../../../components/ui';
import { useLeaveRoom } from '../hooks/useLeaveRoom';
import { useRoomMute } from '../hooks/useRoomMute';
import { useRoomPermissions } from '../hooks/useRoomPermissions';

export function RoomActions({ room }: { room: Room }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canManage, canLeave } = useRoomPermissions(room);
  const { isMuted, toggleMute } = useRoomMute(room);
  const leaveRoom = useLeaveRoom(room);
  return (
    <Section>
      <MenuRow
        variant="switch"
        icon={BellOffIcon}
        label={t('rooms.info.mute')}
        description={t('rooms.info.muteDescription')}
        checked={isMuted}
        onPress={toggleMute}
      />
      {canManage && (
        <MenuRow
          icon={PencilIcon}
          label={t('rooms.edit.title')}
          onPress={() => navigation.navigate('EditRoom', { roomId: room.id })}
        />
      )}
      {canLeave && (
        <MenuRow
          variant="danger"
          icon={LogOutIcon}
          label={t('rooms.leave.action')}
          onPress={leaveRoom}
        />
      )}
    </Section>
  );
}
