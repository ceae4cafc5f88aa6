import { searchWords } from '@kairan/contract';

/** Keeps the items whose text contains every word of `query`, ignoring case, width, kana and spaces. */
export function filterByQuery<Item>(
  items: Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const words = searchWords(query);
  if (!words.length) return items;
  return items.filter((item) => {
    const searchKey = searchWords(getText(item)).join('');
    return words.every((word) => searchKey.includes(word));
  });
}
