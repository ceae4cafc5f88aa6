/** Who reacted to a message, with a tab for each emoji. */

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemList, Page } from '../../../components';
import { EmptyState, SmileIcon, Text } from '../../../components/ui';
import { summaryOf } from '../../../core/naming';
import { useCachedMessage } from '../../../core/sync/hooks';
import { PersonRow } from '../../people';
import { useReactors } from '../hooks/useReactions';
import { CountChip } from './Chip';

interface Props {
  roomId: string;
  messageId: string;
}

export function ReactorsPanel({ roomId, messageId }: Props) {
  const { t } = useTranslation();
  const message = useCachedMessage(roomId, messageId);
  const [selectedEmoji, setSelectedEmoji] = useState<string>();
  const counts = message?.reactions?.counts ?? [];
  // Falls back to all emoji when the last reaction with `selectedEmoji` is removed.
  const emojiFilter = counts.find(({ emoji }) => emoji === selectedEmoji)?.emoji;
  const reactors = useReactors(roomId, messageId, emojiFilter);

  const tabs = (
    <View role="tablist" style={styles.tabs}>
      <CountChip
        role="tab"
        aria-selected={!emojiFilter}
        label={t('reactions.all')}
        isSelected={!emojiFilter}
        onPress={() => setSelectedEmoji(undefined)}
      />
      {counts.map(({ emoji, count }) => (
        <CountChip
          key={emoji}
          role="tab"
          aria-selected={emoji === emojiFilter}
          aria-label={t('reactions.chip', { emoji, count })}
          label={emoji}
          count={count}
          isSelected={emoji === emojiFilter}
          onPress={() => setSelectedEmoji(emoji)}
        />
      ))}
    </View>
  );

  return (
    <Page title={t('reactions.title')} subtitle={message && summaryOf(t, message)} ground="card">
      <ItemList
        header={counts.length > 0 && tabs}
        query={counts.length > 0 ? reactors : { ...reactors, data: [] }}
        keyOf={({ user }) => user.id}
        renderItem={({ user, emoji }) => (
          <PersonRow person={user} trailing={<Text style={styles.emoji}>{emoji.join(' ')}</Text>} />
        )}
        empty={<EmptyState icon={SmileIcon} text={t('reactions.empty')} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingHorizontal: 18,
    paddingVertical: 8,
  },
  emoji: { maxWidth: '40%', fontSize: 18, textAlign: 'right' },
});
