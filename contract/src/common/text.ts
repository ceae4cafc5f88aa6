/** Rules about text that must give the same answer on both sides. */

/** Counts Unicode code points, so 👋 is one character. */
export function lengthOf(text: string): number {
  return Array.from(text).length;
}

/** The first `maxLength` code points of `text`. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

const KATAKANA = /[ァ-ヶヽヾ]/g;
const KATAKANA_TO_HIRAGANA = -0x60;

/**
 * Normalizes letter case, character width and kana script. `toLowerCase` maps a word-final Σ to ς,
 * which is replaced so that a substring folds the same way as the whole word.
 */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA));
}

/** The folded words of a query, all of which must match. */
export function searchWords(query: string): string[] {
  return foldForSearch(query).split(/\s+/).filter(Boolean);
}

/** Whether `text` contains each of `words`, which must come from `searchWords`. */
export function containsAllWords(text: string, words: string[]): boolean {
  const foldedText = foldForSearch(text);
  return words.every((word) => foldedText.includes(word));
}
