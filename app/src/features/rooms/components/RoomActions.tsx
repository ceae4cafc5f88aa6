import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Room } from '@kairan/contract';
import {
  BellIcon,
  BellOffIcon,
  DownloadIcon,
  LogOutIcon,
  MenuRow,
  PencilIcon,
  SearchIcon,
  Section,
} from '../../../components/ui';
import { usePaneCount } from '../../../core/theme';
import { useLeaveRoom } from '../hooks/useLeaveRoom';
import { useRoomMute } from '../hooks/useRoomMute';
import { useRoomPermissions } from '../hooks/useRoomPermissions';

export function RoomActions({ room }: { room: Room }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canManage, canLeave, canExportTranscript } = useRoomPermissions(room);
  const { isMuted, toggleMute } = useRoomMute(room);
  const leaveRoom = useLeaveRoom(room);
  const hasSearchInHeader = usePaneCount() > 1;
  return (
    <Section>
      <MenuRow
        variant="switch"
        icon={isMuted ? BellOffIcon : BellIcon}
        label={t('rooms.info.notifications')}
        description={t(isMuted ? 'rooms.info.mutedDescription' : 'rooms.info.unmutedDescription')}
        checked={!isMuted}
        onPress={toggleMute}
      />
      {!hasSearchInHeader && (
        <MenuRow
          icon={SearchIcon}
          label={t('common.searchRoom')}
          onPress={() => navigation.navigate('Search', { roomId: room.id })}
        />
      )}
      {canManage && (
        <MenuRow
          icon={PencilIcon}
          label={t('rooms.edit.title')}
          onPress={() => navigation.navigate('EditRoom', { roomId: room.id })}
        />
      )}
      {canExportTranscript && (
        <MenuRow
          icon={DownloadIcon}
          label={t('transcripts.title')}
          onPress={() => navigation.navigate('Transcript', { roomId: room.id })}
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
