/** Rules about text that must give the same answer on both sides. */

/** Counts Unicode code points, so 👋 is one character. */
export function lengthOf(text: string): number {
  return Array.from(text).length;
}

const KATAKANA = /[ァ-ヶヽヾ]/g;
const KATAKANA_TO_HIRAGANA = -0x60;

/** Removes the differences that a searcher ignores: letter case, width and the kind of kana. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA));
}

/** The folded words of a query, all of which must match. */
export function searchWords(query: string): string[] {
  return foldForSearch(query).split(/\s+/).filter(Boolean);
}
