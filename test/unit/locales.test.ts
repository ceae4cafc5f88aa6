import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readLocale } from '../support/translations';

/** Each variant, and the term to use instead. docs/languages.md has the full glossary. */
const JAPANESE_TERMS = [
  ['サインイン', 'ログイン'],
  ['サインアウト', 'ログアウト'],
  ['デバイス', '端末'],
  ['トークルーム', 'ルーム'],
  ['ダイレクト', '個別チャット'],
  ['ブックマーク', 'あとで読む'],
  ['エクスポート', '出力'],
  ['インポート', '取り込み'],
  ['ストレージ', '保存容量'],
  ['IDプロバイダー', '認証サービス'],
  ['ほかの', '他の'],
  ['下さい', 'ください'],
];

function flattenStrings(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenStrings(value, `${prefix}${name}.`),
  );
}

function readSource(workspace: string): string {
  const directory = new URL(`../../${workspace}/src/`, import.meta.url);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(new URL(path, directory), 'utf8'))
    .join('\n');
}

/** One pattern for each quoted dotted name in `source`. A `${…}` matches one segment of a key. */
function listKeyPatterns(source: string): RegExp[] {
  const literals = source.match(/(?<=['"`])\w+\.(?:[\w.]|\$\{[^}]*\})+(?=['"`])/g);
  return literals.map((literal) => {
    const fixedParts = literal.split(/\$\{[^}]*\}/).map((part) => part.replaceAll('.', '\\.'));
    return new RegExp(`^${fixedParts.join('\\w+')}(_one|_other)?$`);
  });
}

function listPlaceholdersByKey(strings: [string, string][]) {
  return Object.fromEntries(
    strings.map(([key, text]) => [key, new Set(text.match(/\{\{.*?\}\}/g))]),
  );
}

const englishStrings = flattenStrings(readLocale('en'));
const japaneseStrings = flattenStrings(readLocale('ja'));

test('Japanese has the keys and placeholders of English, except singular forms', () => {
  const expectedStrings = englishStrings.filter(([key]) => !key.endsWith('_one'));
  expect(listPlaceholdersByKey(japaneseStrings)).toEqual(listPlaceholdersByKey(expectedStrings));
});

test('the app references every key', () => {
  const patterns = listKeyPatterns(readSource('app'));
  const unusedKeys = englishStrings
    .map(([key]) => key)
    .filter((key) => !patterns.some((pattern) => pattern.test(key)));
  expect(unusedKeys).toEqual([]);
});

test('Japanese text uses no variant of a glossary term', () => {
  const text = [...['app', 'contract', 'server'].map(readSource), ...japaneseStrings].join('\n');
  expect(JAPANESE_TERMS.filter(([variant]) => text.includes(variant))).toEqual([]);
});
