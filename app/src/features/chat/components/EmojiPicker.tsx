import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, Text, View } from 'react-native';
import type { Language } from '@kairan/contract';
import { SearchField } from '../../../components';
import {
  CarIcon,
  ClockIcon,
  EmptyState,
  FlagIcon,
  HandIcon,
  HashIcon,
  IconButton,
  LeafIcon,
  LightbulbIcon,
  SmileIcon,
  Touchable,
  TrophyIcon,
  UtensilsIcon,
} from '../../../components/ui';
import { usePreference } from '../../../core/session';
import { EMOJI, findEmoji } from '../emoji';

const COLUMNS = 7;
const MOST_RECENT = COLUMNS * 4;

/** With the numbers of Unicode's groups. */
const CATEGORIES = [
  { name: 'recent', icon: ClockIcon, group: undefined },
  { name: 'smileys', icon: SmileIcon, group: 0 },
  { name: 'people', icon: HandIcon, group: 1 },
  { name: 'nature', icon: LeafIcon, group: 3 },
  { name: 'food', icon: UtensilsIcon, group: 4 },
  { name: 'places', icon: CarIcon, group: 5 },
  { name: 'activities', icon: TrophyIcon, group: 6 },
  { name: 'objects', icon: LightbulbIcon, group: 7 },
  { name: 'symbols', icon: HashIcon, group: 8 },
  { name: 'flags', icon: FlagIcon, group: 9 },
] as const;

export function EmojiPicker({ onPick }: { onPick: (emoji: string) => void }) {
  const { t, i18n } = useTranslation();
  const [recent, setRecent] = usePreference('recentEmoji');
  const [search, setSearch] = useState('');
  const [shownGroup, setShownGroup] = useState(recent.length ? undefined : 0);

  const inCategory =
    shownGroup === undefined
      ? recent.flatMap((used) => EMOJI.filter(({ symbol }) => symbol === used))
      : EMOJI.filter(({ group }) => group === shownGroup);

  function pick(symbol: string) {
    setRecent([...new Set([symbol, ...recent])].slice(0, MOST_RECENT));
    onPick(symbol);
  }

  return (
    <View style={styles.picker}>
      <SearchField label={t('chat.emoji.search')} onSearch={setSearch} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={[styles.categories, search !== '' && styles.hidden]}
      >
        {CATEGORIES.map(({ name, icon, group }) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(`chat.emoji.${name}`)}
            variant={group === shownGroup ? 'selected' : 'plain'}
            onPress={() => setShownGroup(group)}
          />
        ))}
      </ScrollView>
      <FlatList
        key={`${shownGroup} ${search}`}
        data={search ? findEmoji(search) : inCategory}
        numColumns={COLUMNS}
        windowSize={3}
        keyExtractor={({ symbol }) => symbol}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon={SmileIcon}
            text={t(search ? 'common.noMatches' : 'chat.emoji.noneRecent')}
          />
        }
        renderItem={({ item }) => (
          <Touchable
            role="button"
            aria-label={item.labels[i18n.language as Language]}
            onPress={() => pick(item.symbol)}
            style={styles.cell}
          >
            <Text allowFontScaling={false} style={styles.symbol}>
              {item.symbol}
            </Text>
          </Touchable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: 6, paddingHorizontal: 12 },
  categories: { flexGrow: 0, flexShrink: 0 },
  hidden: { display: 'none' },
  cell: {
    width: `${100 / COLUMNS}%`,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    outlineOffset: -2,
  },
  symbol: { fontSize: 26 },
});
