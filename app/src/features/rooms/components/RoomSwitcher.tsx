/** Opens a room from the keyboard: Ctrl/Cmd+K, a query, the arrow keys and Enter. */

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';
import { EmptyState, Field, SearchIcon, SearchXIcon, Sheet, Text } from '../../../components/ui';
import { isImeKeyEvent } from '../../../shared/keyboard';
import { getAdjacentOption, LISTBOX_ROLE } from '../../../shared/listbox';
import { useOpenFromHome } from '../../../shared/routes';
import { useMatchingRooms } from '../hooks/useMatchingRooms';
import { useSwitcherShortcut } from '../hooks/useSwitcherShortcut';
import { getOptionId, RoomSwitcherOption } from './RoomSwitcherOption';

const MAX_OPTION_COUNT = 20;
const LISTBOX_ID = 'room-switcher-options';

export function RoomSwitcher() {
  const { t } = useTranslation();
  const openFromHome = useOpenFromHome();
  const [isOpen, setIsOpen] = useState(false);
  useSwitcherShortcut(() => setIsOpen(!isOpen));
  if (!isOpen) return null;

  function openRoom(roomId: string) {
    setIsOpen(false);
    openFromHome('Room', { roomId });
  }

  return (
    <Sheet label={t('rooms.switcher.title')} size="panel" onClose={() => setIsOpen(false)}>
      <RoomCombobox onSelect={openRoom} />
    </Sheet>
  );
}

function RoomCombobox({ onSelect }: { onSelect: (roomId: string) => void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // An id, not an index: an incoming message reorders the rooms.
  const [activeRoomId, setActiveRoomId] = useState<string>();
  const rooms = useMatchingRooms(query).data?.slice(0, MAX_OPTION_COUNT) ?? [];
  const activeRoom = rooms.find(({ id }) => id === activeRoomId) ?? rooms[0];

  function handleChangeText(text: string) {
    setQuery(text);
    setActiveRoomId(undefined);
  }

  function handleKeyPress(event: TextInputKeyPressEvent) {
    const { key } = event.nativeEvent;
    if (!activeRoom || isImeKeyEvent(event.nativeEvent as unknown as KeyboardEvent)) return;
    const adjacentRoom = getAdjacentOption(rooms, activeRoom, key);
    if (adjacentRoom) setActiveRoomId(adjacentRoom.id);
    else if (key === 'Enter') onSelect(activeRoom.id);
    else return;
    event.preventDefault();
  }

  return (
    <View style={styles.container}>
      {/* The sheet focuses this field. `autoFocus` would stop it from restoring focus on close. */}
      <Field
        role="combobox"
        aria-expanded={rooms.length > 0}
        aria-controls={LISTBOX_ID}
        aria-activedescendant={activeRoom && getOptionId(activeRoom)}
        label={t('rooms.switcher.title')}
        hideLabel
        icon={SearchIcon}
        placeholder={t('rooms.filter')}
        autoComplete="off"
        blurOnSubmit={false}
        value={query}
        onChangeText={handleChangeText}
        onKeyPress={handleKeyPress}
      />
      {activeRoom ? (
        <ScrollView id={LISTBOX_ID} role={LISTBOX_ROLE} aria-label={t('rooms.title')}>
          {rooms.map((room) => (
            <RoomSwitcherOption
              key={room.id}
              room={room}
              isActive={room === activeRoom}
              onPress={() => onSelect(room.id)}
            />
          ))}
        </ScrollView>
      ) : (
        <EmptyState icon={SearchXIcon} text={t('common.noMatches')} />
      )}
      <Text variant="caption" tone="inkFaint" centered>
        {t('rooms.switcher.hint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: 8, paddingHorizontal: 12 },
});
