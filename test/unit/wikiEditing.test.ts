import { describe, expect, test } from 'vitest';
import { applyCheckboxChange } from '@kairan/contract';
import {
  insertLink,
  toggleBold,
  toggleLineFormat,
} from '../../app/src/features/wiki/markdown/formatting';

/** `«` and `»` delimit the selection in `markedText`. */
function parseEditorState(markedText) {
  return {
    text: markedText.replace(/[«»]/g, ''),
    selection: { start: markedText.indexOf('«'), end: markedText.indexOf('»') - 1 },
  };
}

describe('toolbar commands', () => {
  test.each([
    ['heading', '«»', '## «»'],
    ['heading', '«»\nb', '## «»\nb'],
    ['heading', 'a\nb«»c\nd', 'a\n## bc«»\nd'],
    ['heading', '## a«»', 'a«»'],
    ['checkbox', 'a\n«»', 'a\n- [ ] «»'],
    ['checkbox', '  - a«»', '  - [ ] a«»'],
    ['checkbox', '«- [x] a\n\nb»', '- [x] a\n\n- [ ] b«»'],
    ['bulletList', '«a\n»b', '- a«»\nb'],
    ['numberedList', '«a\nb»', '1. a\n2. b«»'],
    ['numberedList', '2. a\n«»', '2. a\n3. «»'],
  ])('%s changes %j to %j', (format, initial, expected) => {
    expect(toggleLineFormat(parseEditorState(initial), format)).toEqual(parseEditorState(expected));
  });

  test.each([
    ['a «»', 'a **«»**'],
    ['a «word »b', 'a **word** «»b'],
    ['**«word»**', 'word«»'],
    ['«**word**»', 'word«»'],
    ['«- [ ] a\n## b»', '- [ ] **a**\n## **b**«»'],
  ])('bold changes %j to %j', (initial, expected) => {
    expect(toggleBold(parseEditorState(initial))).toEqual(parseEditorState(expected));
  });

  test.each([
    ['«»', '[Label](«https://»)'],
    ['see «map»', 'see [map](«https://»)'],
    ['«https://example.org»', '[«Label»](https://example.org)'],
  ])('link changes %j to %j', (initial, expected) => {
    expect(insertLink(parseEditorState(initial), 'Label')).toEqual(parseEditorState(expected));
  });
});

describe('applyCheckboxChange', () => {
  test.each([
    {
      description: 'an identical item was checked',
      baseBody: '- [ ] a\n- [ ] a',
      currentBody: '- [x] a\n- [ ] a',
      expectedBody: '- [x] a\n- [x] a',
    },
    {
      description: 'an item was inserted above it',
      baseBody: '- [ ] a\n- [ ] b',
      currentBody: '- [ ] new\n- [ ] a\n- [ ] b\n',
      expectedBody: '- [ ] new\n- [ ] a\n- [x] b\n',
    },
    {
      description: 'a section with the same label was inserted above it',
      baseBody: '# East\n- [ ] open',
      currentBody: '# West\n- [ ] open\n# East\n- [ ] open',
      expectedBody: '# West\n- [ ] open\n# East\n- [x] open',
    },
    {
      description: 'its parent item moved',
      baseBody: '- East\n  - [ ] open\n- West\n  - [ ] open',
      currentBody: '- West\n  - [ ] open\n- East\n  - [ ] open',
      expectedBody: '- West\n  - [ ] open\n- East\n  - [x] open',
    },
    {
      description: 'the line terminators changed to CRLF',
      baseBody: '- [ ] a\n- [ ] $1\n',
      currentBody: '- [ ] a\r\n- [ ] $1\r\n',
      expectedBody: '- [ ] a\r\n- [x] $1\r\n',
    },
  ])('checks the item on line 1 after $description', ({ baseBody, currentBody, expectedBody }) => {
    expect(applyCheckboxChange(currentBody, { baseBody, lineIndex: 1, checked: true })).toBe(
      expectedBody,
    );
  });

  test.each([
    ['its label changed', '# East\n- [ ] open', '# East\n- [ ] close'],
    ['it was deleted', '- [ ] a\n- [ ] b\n- [ ] c', '- [ ] a\n- [ ] c'],
    ['its section was deleted', '【東】\n- [ ] 開錠\n\n【西】\n- [ ] 開錠', '【西】\n- [ ] 開錠'],
    ['it was duplicated', '# East\n- [ ] a', '# East\n- [ ] a\n- [ ] a'],
    ['one of two identical items was deleted', '- [ ] a\n- [ ] a', '- [ ] a'],
  ])('rejects the item on line 1 after %s', (_description, baseBody, currentBody) => {
    expect(
      applyCheckboxChange(currentBody, { baseBody, lineIndex: 1, checked: true }),
    ).toBeUndefined();
  });
});
