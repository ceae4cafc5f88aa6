import { expect, test } from 'vitest';
import { searchWords } from '@kairan/contract';
import { buildExcerpt } from '../../server/src/features/search/excerpt';

/** Renders the excerpt with its matches in square brackets. */
function renderExcerpt(text: string, query: string): string {
  return buildExcerpt(text, searchWords(query))
    .map((span) => (span.isMatch ? `[${span.text}]` : span.text))
    .join('');
}

test.for([
  ['10号', '台風１０号が接近', '台風[１０号]が接近'],
  ['がいど', '防災ｶﾞｲﾄﾞを配布', '防災[ｶﾞｲﾄﾞ]を配布'],
  ['配布', 'ｶﾞｲﾄﾞを配布します', 'ｶﾞｲﾄﾞを[配布]します'],
  ['会社', '㍿みどり', '[㍿]みどり'],
  ['みどり', '㍿みどり建設', '㍿[みどり]建設'],
  ['が', 'か\u3099っこう', '[か\u3099]っこう'],
  ['👍', 'OK 👍🏽!', 'OK [👍🏽]!'],
  ['οδος', 'ΟΔΟΣ', '[ΟΔΟΣ]'],
  ['tax form', 'Form A:\n\ntax, TAX', '[Form] A: [tax], [TAX]'],
  ['予算 算会', '明日の予算会議', '明日の[予算会]議'],
])('%s in %j is highlighted as %s', ([query, text, expectedExcerpt]) => {
  expect(renderExcerpt(text, query)).toBe(expectedExcerpt);
});

test('a long text is truncated around its first match', () => {
  const text = `${'前'.repeat(2000)}予算${'後'.repeat(1000)}`;
  expect(renderExcerpt(text, '予算')).toBe(`…${'前'.repeat(24)}[予算]${'後'.repeat(64)}…`);
});
