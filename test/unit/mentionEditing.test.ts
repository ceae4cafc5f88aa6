import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { hasValidMentions, splitMentions } from '@kairan/contract';
import {
  applyTextChange,
  findMentionQuery,
  replaceRange,
} from '../../app/src/features/mentions/editing';
import { buildContent } from '../support/mentions';

const ken = { id: 'Ken', displayName: 'Ken' };
const kenji = { id: 'Kenji', displayName: 'Kenji' };

describe('findMentionQuery', () => {
  test.for([
    ['@', ''],
    ['Ask @ke', 'ke'],
    ['@Ken S', 'Ken S'],
    ['確認お願いします＠さと', 'さと'],
    ['👋@佐藤', '佐藤'],
  ])('%s searches for "%s"', ([text, expectedSearchText]) => {
    expect(findMentionQuery({ text }, text.length)?.searchText).toBe(expectedSearchText);
  });

  test.for(['ken@city', 'https://example.org/@ken', '3 boxes @ 500', '@ken\nnext'])(
    '%j is not a query',
    (text) => {
      expect(findMentionQuery({ text }, text.length)).toBeUndefined();
    },
  );

  test('ends at the cursor', () => {
    expect(findMentionQuery({ text: 'a @ke later' }, 5)).toMatchObject({ start: 2, end: 5 });
  });

  test('ignores a completed mention', () => {
    expect(findMentionQuery(buildContent`${ken} `, 5)).toBeUndefined();
  });
});

describe('applyTextChange', () => {
  test.for([
    ['typing before', buildContent`${ken} hi`, buildContent`👋 ${ken} hi`],
    ['typing after', buildContent`${ken}`, buildContent`${ken}さん`],
    ['typing @ directly before', buildContent`${ken} `, buildContent`@${ken} `],
    ['typing between', buildContent`${ken} ${kenji}`, buildContent`${ken} and ${kenji}`],
    ['deleting a similar name before', buildContent`${ken} ${kenji} `, buildContent`${kenji} `],
  ])('%s keeps the mentions', ([, previous, expected]) => {
    expect(applyTextChange(previous, expected.text)).toEqual(expected);
  });

  test('an edit inside a name leaves plain text', () => {
    expect(applyTextChange(buildContent`${ken} hi`, '@Kn hi').mentions).toEqual([]);
  });

  test('after any edit, each remaining mention covers its own name', () => {
    const previous = buildContent`${ken} ${kenji}${ken} @Ken`;
    const index = fc.nat(previous.text.length);
    const insertion = fc.string({ unit: fc.constantFrom('@', 'Ken', 'ji', ' ', '👋') });
    const property = fc.property(index, index, insertion, (start, length, insertedText) => {
      const text =
        previous.text.slice(0, start) + insertedText + previous.text.slice(start + length);
      const content = applyTextChange(previous, text);
      expect(hasValidMentions(content)).toBe(true);
      for (const segment of splitMentions(content).filter(({ mention }) => mention))
        expect(segment.text).toBe(`@${segment.mention.userId}`);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

test('replaceRange inserts a mention between two others', () => {
  const previous = buildContent`${ken} @k ${ken}`;
  expect(replaceRange(previous, { start: 5, end: 7 }, buildContent`${kenji}`)).toEqual(
    buildContent`${ken} ${kenji} ${ken}`,
  );
});
