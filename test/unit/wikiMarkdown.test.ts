import { describe, expect, test } from 'vitest';
import { applyCheckboxChange, WIKI_LIMITS } from '@kairan/contract';
import { parseBlocks } from '../../app/src/features/wiki/markdown/blocks';
import { getPlainText, parseSpans } from '../../app/src/features/wiki/markdown/spans';
import { summarizeWiki } from '../../app/src/features/wiki/markdown/summary';
import { PATHOLOGICAL_WIKI_BODIES } from '../../dev/bench/wiki/bodies';

const listStrongTexts = (source) =>
  parseSpans(source)
    .filter(({ styles }) => styles.includes('strong'))
    .map(({ text }) => text);
const listUrls = (source) => parseSpans(source).flatMap(({ url }) => url ?? []);
const listCheckboxLineIndexes = (body) =>
  parseBlocks(body).flatMap((block) => (block.type === 'checkbox' ? block.lineIndex : []));

describe('parseSpans', () => {
  test.each([
    ['a **bold** word', ['bold']],
    ['これは**「重要」**です', ['「重要」']],
    ['**注意：**必ず**2名以上。**で行う', ['注意：', '2名以上。']],
    ['**要**と**急**', ['要', '急']],
    ['***both***', ['both']],
    ['a __bold__ word', ['bold']],
    ['2 ** 3 ** 4', []],
  ])('finds the bold text in %s', (source, expectedTexts) => {
    expect(listStrongTexts(source)).toEqual(expectedTexts);
  });

  test.each([
    ['[map](https://example.org/map)', ['https://example.org/map']],
    ['[mail](mailto:desk@example.org)', ['mailto:desk@example.org']],
    ['「https://example.org/a」を確認。', ['https://example.org/a']],
    ['**詳細**はhttps://example.orgを見て', ['https://example.org']],
    ['**https://example.org/a**', ['https://example.org/a']],
    ['https://example.org/_a_/__b__/~c~', ['https://example.org/_a_/__b__/~c~']],
    ['![map](https://example.org/map.png)', ['https://example.org/map.png']],
    ['[run](javascript:alert(1))', []],
    ['[call](tel:110) [file](file:///a) <ftp://example.org> report.zip www.example.org', []],
  ])('finds the links in %s', (source, expectedUrls) => {
    expect(listUrls(source)).toEqual(expectedUrls);
  });
});

describe('full-width markers', () => {
  test.each([
    ['#　手順', '# 手順'],
    ['＃＃　手順', '## 手順'],
    ['-　鍵　２本', '- 鍵　２本'],
    ['１．　受付', '1. 受付'],
    ['-　[ ]　毛布', '- [ ] 毛布'],
    ['－　［ｘ］　毛布', '- [x] 毛布'],
    ['-　受付\n　-　[　]　名簿', '- 受付\n  - [ ] 名簿'],
  ])('%j is parsed like %j', (body, halfWidthBody) => {
    expect(parseBlocks(body)).toEqual(parseBlocks(halfWidthBody));
  });

  test('ticking a checkbox changes only its state', () => {
    const body = '－　［　］　毛布［　］';
    const change = { baseBody: body, lineIndex: 0, checked: true };
    expect(applyCheckboxChange(body, change)).toBe('－　［x］　毛布［　］');
  });
});

describe('parseBlocks', () => {
  test.each([
    'first line\nsecond line',
    '<script>alert(1)</script>',
    '<img src="a.png"> &amp; <!-- note -->',
    '9:00~12:00、13:00~17:00',
    String.raw`\\server\share\名簿_最新_.xlsx`,
    '[注意]: 施錠',
    '[run](javascript:alert(1))',
    '　全角の字下げ',
  ])('preserves %j as plain text', (body) => {
    expect(parseBlocks(body).map(({ spans }) => getPlainText(spans))).toEqual([body]);
  });

  test('reads heading levels', () => {
    expect(parseBlocks('# One\n### Three')).toMatchObject([
      { type: 'heading', level: 1 },
      { type: 'heading', level: 3 },
    ]);
  });

  test('reads hyphens under text as a rule', () => {
    expect(parseBlocks('text\n---\nmore').map(({ type }) => type)).toEqual([
      'paragraph',
      'rule',
      'paragraph',
    ]);
  });

  test('flattens nested lists with their depth and ordinal', () => {
    expect(parseBlocks('3. a\n   - b\n4. c')).toMatchObject([
      { listDepth: 0, ordinal: 3 },
      { listDepth: 1, ordinal: undefined },
      { listDepth: 0, ordinal: 4 },
    ]);
  });

  test('marks quoted blocks', () => {
    expect(parseBlocks('> quoted\n\nplain').map(({ isQuoted }) => isQuoted)).toEqual([true, false]);
  });

  test('reads table cells', () => {
    const [{ rows }] = parseBlocks('| a | b |\n|---|---|\n| 1 | **2** |');
    expect(rows.map((cells) => cells.map(getPlainText))).toEqual([
      ['a', 'b'],
      ['1', '2'],
    ]);
  });

  test.each([
    '- [ ] open\n- [X] done',
    '- [ ] open\n\n- [x] done',
    '> - [ ] open\n> - [x] done',
    '1. [ ]\topen\n\n2. [x] done',
  ])('reads the state and label of the checkboxes in %j', (body) => {
    expect(parseBlocks(body)).toMatchObject([
      { checked: false, spans: [{ text: 'open' }] },
      { checked: true, spans: [{ text: 'done' }] },
    ]);
  });

  test.each([
    ['duplicate labels', '- [ ] a\n- [ ] a', [0, 1]],
    ['a code block', '```\n- [ ] a\n```\n- [ ] a', [3]],
    ['nesting', '1. [ ] a\n   * [x] b\n\n> - [ ] c', [0, 1, 3]],
    ['tab indentation', '- [ ] a\n\t- [ ] b', [0, 1]],
    ['CRLF', '# t\r\n\r\n- [ ] a\r\n- [ ] b', [2, 3]],
    ['an empty label', '- [ ] \n- [ ] b', [0, 1]],
  ])('maps checkboxes to source lines with %s', (_description, body, expectedIndexes) => {
    expect(listCheckboxLineIndexes(body)).toEqual(expectedIndexes);
  });

  test('preserves checkbox syntax inside a code block', () => {
    expect(parseBlocks('```\n- [ ] a\n```')).toMatchObject([{ type: 'code', text: '- [ ] a' }]);
  });

  test.each(Object.keys(PATHOLOGICAL_WIKI_BODIES))('produces bounded output for %s', (name) => {
    const blocks = parseBlocks(PATHOLOGICAL_WIKI_BODIES[name]);
    const nodes = blocks.flatMap((block) => [block, ...(block.rows?.flat() ?? block.spans ?? [])]);
    expect(nodes.length).toBeGreaterThan(0);
    expect(nodes.length).toBeLessThanOrEqual(WIKI_LIMITS.bodyLength);
  });
});

describe('summarizeWiki', () => {
  test('returns the first two lines without syntax', () => {
    expect(summarizeWiki('\n# Title\n\n---\n**See** [map](https://example.org)\nthird')).toEqual([
      { text: 'Title' },
      { text: 'See map' },
    ]);
  });

  test('includes the state of a checkbox', () => {
    expect(summarizeWiki('- [x] a\n- [ ] b')).toEqual([
      { text: 'a', checked: true },
      { text: 'b', checked: false },
    ]);
  });

  test('returns no lines for a blank body', () => {
    expect(summarizeWiki(' \n　\n')).toEqual([]);
  });
});
