import { expect, test } from 'vitest';
import { splitLinks } from '../../app/src/shared/links';

const CASES: [text: string, expectedUrls: string[]][] = [
  ['「https://example.org/a」を確認。', ['https://example.org/a']],
  ['詳細はhttps://example.orgを見て', ['https://example.org']],
  ['詳細はhttps://example.org/を見て', ['https://example.org/']],
  ['https://example.org/wiki/避難所', ['https://example.org/wiki/避難所']],
  ['https://example.org/?q=(a)', ['https://example.org/?q=(a)']],
  ['(see https://example.org/b).', ['https://example.org/b']],
  [
    'http://intranet/forms と http://10.0.0.5:8080/a',
    ['http://intranet/forms', 'http://10.0.0.5:8080/a'],
  ],
  ['mailto:bousai@example.org', ['mailto:bousai@example.org']],
  ['report.zip', []],
  ['javascript:alert(1) ftp://example.org file:///c:/a', []],
];

test.each(CASES)('finds the links in %s', (text, expectedUrls) => {
  expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});

test.each(CASES)('keeps every character of %s', (text) => {
  expect(
    splitLinks(text)
      .map((part) => part.text)
      .join(''),
  ).toBe(text);
});
