import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Room } from '@kairan/contract';
import { CheckMark, Text, Touchable } from '../../../components/ui';
import { useRoomTitle } from '../../../core/naming';
import { RoomEmblem, useRoomMute } from '../../rooms';

export function RoomNotificationSwitch({ room }: { room: Room }) {
  const { t } = useTranslation();
  const title = useRoomTitle(room);
  const { isMuted, toggleMute } = useRoomMute(room);
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={!isMuted}
      onPress={toggleMute}
      style={styles.row}
    >
      <RoomEmblem room={room} size={40} />
      <View style={styles.labels}>
        <Text numberOfLines={1}>{title}</Text>
        <Text variant="caption" tone="inkSecond">
          {t(isMuted ? 'rooms.muted' : 'settings.notifications.enabled')}
        </Text>
      </View>
      <CheckMark variant="switch" checked={!isMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 18,
    paddingVertical: 10,
    outlineOffset: -2,
  },
  labels: { flex: 1 },
});
