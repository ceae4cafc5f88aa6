import { expect, test } from 'vitest';
import { EMOJI } from '../../app/src/features/chat/emoji';
import { normalizeEmoji } from '../../server/src/features/reactions/emoji';

test('every emoji of the picker is a distinct reaction', () => {
  const reactions = EMOJI.map(({ symbol }) => normalizeEmoji(symbol));
  expect(new Set(reactions).size).toBe(EMOJI.length);
});

test.for(['👍🏽', '☝🏻', '🇯🇵', '1️⃣', '🙇‍♀️', '🏳️‍🌈', '👨‍👩‍👧‍👦'])('%s is unchanged', (emoji) => {
  expect(normalizeEmoji(emoji)).toBe(emoji);
});

test('a missing variation selector is added', () => {
  expect(normalizeEmoji('\u2764')).toBe('\u2764\ufe0f');
});

test('a redundant variation selector is removed', () => {
  expect(normalizeEmoji('👍\ufe0f')).toBe('👍');
});

test.for(['', 'a', '1', '#', '了', '👍👍', '👍 ', '🇯', ':+1:'])('%j is refused', (value) => {
  expect(() => normalizeEmoji(value)).toThrow('invalid_emoji');
});
