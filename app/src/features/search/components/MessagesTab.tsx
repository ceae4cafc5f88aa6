import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemList } from '../../../components';
import { EmptyState, SearchIcon, SearchXIcon } from '../../../components/ui';
import { COLUMN_WIDTH } from '../../../core/theme';
import { useMessageSearch } from '../hooks/useMessageSearch';
import { MessageResultCard } from './MessageResultCard';
import { RoomFilterChip } from './RoomFilterChip';
import { RoomPicker } from './RoomPicker';

interface Props {
  query: string;
  roomId: string | undefined;
  onRoomChange: (roomId: string | undefined) => void;
}

function MessageResults({ query, roomId }: Omit<Props, 'onRoomChange'>) {
  const { t } = useTranslation();
  const results = useMessageSearch(query, roomId);
  return (
    <ItemList
      // A new search resets the scroll position.
      key={`${roomId} ${query}`}
      query={results}
      keyOf={({ id }) => id}
      renderItem={(result) => <MessageResultCard result={result} />}
      empty={<EmptyState icon={SearchXIcon} text={t('common.noMatches')} />}
    />
  );
}

export function MessagesTab({ query, roomId, onRoomChange }: Props) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectRoom(selectedRoomId: string | undefined) {
    setIsPickerOpen(false);
    onRoomChange(selectedRoomId);
  }

  function renderContent() {
    if (isPickerOpen) return <RoomPicker selectedRoomId={roomId} onSelect={selectRoom} />;
    if (query) return <MessageResults query={query} roomId={roomId} />;
    return <EmptyState icon={SearchIcon} text={t('search.messagesHint')} />;
  }

  return (
    <>
      <View style={styles.filter}>
        <RoomFilterChip
          roomId={roomId}
          isExpanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          onClear={() => selectRoom(undefined)}
        />
      </View>
      {renderContent()}
    </>
  );
}

const styles = StyleSheet.create({
  filter: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingTop: 4 },
});
