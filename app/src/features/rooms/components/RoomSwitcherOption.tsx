import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isExternal, type Room } from '@kairan/contract';
import { CountBadge, Tag, Text, Touchable } from '../../../components/ui';
import { useRoomTitle } from '../../../core/naming';
import { themed } from '../../../core/theme';
import { useScrollIntoView } from '../../../shared/listbox';
import { RoomEmblem } from './RoomEmblem';

interface Props {
  room: Room;
  isActive: boolean;
  onPress: () => void;
}

export const getOptionId = (room: Room) => `room-switcher-${room.id}`;

export function RoomSwitcherOption({ room, isActive, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = useRoomTitle(room);
  const optionId = getOptionId(room);

  useScrollIntoView(optionId, isActive);
  return (
    <Touchable
      id={optionId}
      role="option"
      aria-selected={isActive}
      tabIndex={-1}
      onPress={onPress}
      style={[styles.option, isActive && styles.active]}
    >
      <RoomEmblem room={room} size={34} />
      <Text numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {isExternal(room) && <Tag label={t('common.external')} />}
      <CountBadge count={room.unreadCount} />
    </Touchable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      padding: 7,
      borderRadius: 12,
      borderWidth: 1,
      borderColor: colors.card,
    },
    active: { borderColor: colors.mark, backgroundColor: colors.accentTint },
    title: { flex: 1 },
  }),
);
