import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ChevronDownIcon,
  IconButton,
  ListFilterIcon,
  Text,
  Touchable,
  XIcon,
} from '../../../components/ui';
import { useRoomTitle } from '../../../core/naming';
import { useJoinedRoom } from '../../../core/sync/hooks';
import { themed, TOUCH_TARGET, useColors } from '../../../core/theme';

interface Props {
  roomId: string | undefined;
  isExpanded: boolean;
  onPress: () => void;
  onClear: () => void;
}

export function RoomFilterChip({ roomId, isExpanded, onPress, onClear }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const roomTitle = useRoomTitle(useJoinedRoom(roomId ?? ''));
  const label = roomId ? roomTitle : t('search.filter.allRooms');
  const tone = roomId ? 'accent' : 'inkSecond';
  const iconColor = useColors()[tone];

  return (
    <View style={styles.row}>
      <Touchable
        role="button"
        aria-label={t('search.filter.label', { room: label })}
        aria-expanded={isExpanded}
        onPress={onPress}
        style={[styles.chip, roomId !== undefined && styles.activeChip]}
      >
        <View>
          <ListFilterIcon size={16} color={iconColor} />
        </View>
        <Text variant="detail" tone={tone} bold numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <View style={isExpanded && styles.rotated}>
          <ChevronDownIcon size={16} color={iconColor} />
        </View>
      </Touchable>
      {roomId && <IconButton icon={XIcon} label={t('search.filter.clear')} onPress={onClear} />}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: 16, marginBottom: 6 },
    chip: {
      flexShrink: 1,
      minHeight: TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 14,
      borderRadius: TOUCH_TARGET / 2,
      borderWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.card,
    },
    activeChip: { borderColor: colors.accentLine, backgroundColor: colors.accentTint },
    label: { flexShrink: 1 },
    rotated: { transform: [{ rotate: '180deg' }] },
  }),
);
