/** Maps matches in the folded text back to the original text, whose length may differ. */

import { foldForSearch, type Excerpt } from '@kairan/contract';

// In graphemes.
const EXCERPT_LENGTH = 90;
const LEADING_CONTEXT_LENGTH = 24;

const ELLIPSIS = { text: '…', isMatch: false };
const segmenter = new Intl.Segmenter('ja', { granularity: 'grapheme' });

/** The indexes of the graphemes that an occurrence of any of `words` overlaps. */
function findMatchingIndexes(graphemes: string[], words: string[]): Set<number> {
  let foldedText = '';
  const graphemeIndexByOffset: number[] = [];
  graphemes.forEach((grapheme, index) => {
    foldedText += foldForSearch(grapheme);
    while (graphemeIndexByOffset.length < foldedText.length) graphemeIndexByOffset.push(index);
  });

  const matchingIndexes = new Set<number>();
  for (const word of new Set(words)) {
    let offset = foldedText.indexOf(word);
    while (offset >= 0) {
      const endOffset = offset + word.length;
      for (const index of graphemeIndexByOffset.slice(offset, endOffset))
        matchingIndexes.add(index);
      offset = foldedText.indexOf(word, endOffset);
    }
  }
  return matchingIndexes;
}

function mergeAdjacentSpans(spans: Excerpt): Excerpt {
  const mergedSpans: Excerpt = [];
  for (const span of spans) {
    const previousSpan = mergedSpans.at(-1);
    if (previousSpan?.isMatch === span.isMatch) previousSpan.text += span.text;
    else mergedSpans.push({ ...span });
  }
  return mergedSpans;
}

/** One line of `text` around the first match, or from the start if none of `words` occurs. */
export function buildExcerpt(text: string, words: string[]): Excerpt {
  const line = text.replace(/\s+/g, ' ').trim();
  const graphemes = Array.from(segmenter.segment(line), ({ segment }) => segment);
  const matchingIndexes = findMatchingIndexes(graphemes, words);
  const firstMatchIndex = graphemes.findIndex((_, index) => matchingIndexes.has(index));
  const start = Math.max(firstMatchIndex - LEADING_CONTEXT_LENGTH, 0);
  const end = start + EXCERPT_LENGTH;

  const spans = graphemes
    .slice(start, end)
    .map((grapheme, index) => ({ text: grapheme, isMatch: matchingIndexes.has(start + index) }));
  if (start > 0) spans.unshift(ELLIPSIS);
  if (end < graphemes.length) spans.push(ELLIPSIS);
  return mergeAdjacentSpans(spans);
}
