import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Room } from '@kairan/contract';
import { ItemList, SearchField } from '../../../components';
import { CheckMark, EmptyState, SearchXIcon, Text, Touchable } from '../../../components/ui';
import { useRoomTitle } from '../../../core/naming';
import { RoomEmblem, useMatchingRooms } from '../../rooms';

interface Props {
  selectedRoomId: string | undefined;
  onSelect: (roomId: string) => void;
}

function RoomOption({ room, selectedRoomId, onSelect }: Props & { room: Room }) {
  const title = useRoomTitle(room);
  const isSelected = room.id === selectedRoomId;
  return (
    <Touchable
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      onPress={() => onSelect(room.id)}
      style={styles.option}
    >
      <RoomEmblem room={room} size={36} />
      <Text numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <CheckMark checked={isSelected} variant="circle" />
    </Touchable>
  );
}

/** Rendered in place of the results. In a bottom sheet, the keyboard would cover the list. */
export function RoomPicker(props: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const rooms = useMatchingRooms(query);
  return (
    <ItemList
      query={rooms}
      keyOf={({ id }) => id}
      renderItem={(room) => <RoomOption room={room} {...props} />}
      header={
        <View style={styles.header}>
          <SearchField label={t('search.filter.findRoom')} onSearch={setQuery} />
        </View>
      }
      empty={<EmptyState icon={SearchXIcon} text={t('common.noMatches')} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 16, paddingVertical: 6 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  title: { flex: 1 },
});
