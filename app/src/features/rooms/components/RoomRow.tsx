import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isExternal, type Room } from '@kairan/contract';
import { BellOffIcon, CountBadge, Tag, Text, Touchable } from '../../../components/ui';
import { useRoomTitle } from '../../../core/naming';
import { themed, useColors, useIsLargeText } from '../../../core/theme';
import { useDates } from '../../../i18n/useDates';
import { useOpenFromHome } from '../../../shared/routes';
import { useRoomPreview } from '../hooks/useRoomPreview';
import { RoomEmblem } from './RoomEmblem';

interface Props {
  room: Room;
  isOpen: boolean;
}

export const RoomRow = memo(function RoomRow({ room, isOpen }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { inkFaint } = useColors();
  const openFromHome = useOpenFromHome();
  const title = useRoomTitle(room);
  const preview = useRoomPreview(room, isOpen);
  const time = useDates().brief(room.lastMessageAt);
  const isMentioned = Boolean(room.unreadMentionSeq);
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      role="link"
      aria-current={isOpen || undefined}
      onPress={() => openFromHome('Room', { roomId: room.id })}
      style={[styles.card, isOpen && styles.open]}
    >
      <RoomEmblem room={room} size={48} />
      <View style={styles.labels}>
        <View style={[styles.line, isLargeText && styles.wrapped]}>
          <Text bold numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {isExternal(room) && <Tag label={t('common.external')} />}
          {room.muted && (
            <View role="img" aria-label={t('rooms.muted')}>
              <BellOffIcon size={15} color={inkFaint} />
            </View>
          )}
          <Text variant="caption" tone="inkFaint" style={styles.time}>
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          {isMentioned && (
            <View role="img" aria-label={t('mentions.mentioned')}>
              <Tag variant="accent" label={t('mentions.badge')} />
            </View>
          )}
          <Text variant="detail" tone={preview.tone} numberOfLines={1} style={styles.preview}>
            {preview.text}
          </Text>
          {room.unreadCount > 0 && (
            <View role="img" aria-label={t('rooms.unread', { total: room.unreadCount })}>
              <CountBadge count={room.unreadCount} />
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = themed((colors) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      marginHorizontal: 16,
      marginVertical: 5,
      padding: 13,
      borderRadius: 16,
      borderWidth: 1,
      borderColor: colors.card,
      backgroundColor: colors.card,
      boxShadow: colors.cardShadow,
    },
    open: { borderColor: colors.mark },
    labels: { flex: 1, gap: 1 },
    line: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: 6 },
    wrapped: { flexWrap: 'wrap' },
    title: { flexShrink: 1 },
    time: { flexShrink: 0, marginLeft: 'auto' },
    preview: { flex: 1 },
  }),
);
