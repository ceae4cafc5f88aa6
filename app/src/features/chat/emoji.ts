/** The emoji on offer, searchable in English and Japanese. Large, so load it on demand. */

import english from 'emojibase-data/en/data.json';
import japanese from 'emojibase-data/ja/compact.json';
import { foldForSearch, searchWords, type Language } from '@kairan/contract';

export interface Emoji {
  symbol: string;
  group: number;
  labels: Record<Language, string>;
  searchKey: string;
}

/** Office PCs and issued phones are years old, and show newer emoji as empty boxes. */
const NEWEST_VERSION = 13;

const japaneseByCode = new Map(japanese.map((entry) => [entry.hexcode, entry]));

export const EMOJI: Emoji[] = english
  .filter(({ version }) => version <= NEWEST_VERSION)
  .sort((a, b) => (a.order ?? 0) - (b.order ?? 0))
  .flatMap(({ emoji: symbol, group, hexcode, label, tags = [] }) => {
    const ja = japaneseByCode.get(hexcode);
    if (group === undefined || !ja) return [];
    return {
      symbol,
      group,
      labels: { en: label, ja: ja.label },
      searchKey: foldForSearch([label, ...tags, ja.label, ...(ja.tags ?? [])].join(' ')),
    };
  });

export function findEmoji(query: string): Emoji[] {
  const words = searchWords(query);
  return EMOJI.filter(({ searchKey }) => words.every((word) => searchKey.includes(word)));
}
