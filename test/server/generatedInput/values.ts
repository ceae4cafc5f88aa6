/** Boundary and malformed values. Every host name in them is reserved, and none is ever resolved. */

import type { SeededRandom } from '../../../dev/random';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export const NUMBERS = [
  ...[0, 1, 2, -1, 0.5, 200, 201, 300, 301, 1e21, 1e308, 5e-324],
  ...[2 ** 31 - 1, 2 ** 31, -(2 ** 31), 2 ** 53 - 1, 1 - 2 ** 53, 2 ** 63],
  ...['1e3', '0x10', '-0', 'NaN', 'Infinity', '１', ' ', '9'.repeat(15), '9'.repeat(40)],
];

export const TIMES = [
  '2027-01-31T09:00:00Z',
  '2027-01-31T09:00Z',
  '2027-01-31T09:00:00+09:00',
  '2027-01-31T09:00:00+23:59',
  `2027-01-31T09:00:00.${'1'.repeat(300)}Z`,
  '0000-01-01T00:00:00Z',
  '1969-12-31T23:59:59Z',
  '9999-12-31T23:59:59.9999999Z',
  '9999-12-31T23:59:59-12:00',
  '+275760-09-13T00:00:00Z',
  '2027-02-30T00:00:00Z',
  '2027-01-31T23:59:60Z',
  '2027-01-31',
  'infinity',
];

export const TIME_ZONES = [
  'UTC',
  'asia/tokyo',
  'Etc/GMT-14',
  '+09:00',
  '-23:59',
  'JST',
  'Asia/',
  'Mars/Olympus',
];

export const IDS = [
  NIL_UUID,
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
  `{${NIL_UUID}}`,
  `${NIL_UUID}\n`,
  '0'.repeat(32),
];

export const WRONG_TYPES = [
  ...[undefined, null, true, false, '', [], [[]], [null], {}],
  { length: 1e9 },
  { toString: 1, valueOf: 1 },
  JSON.parse('{"__proto__":{"role":"admin"}}'),
];

const TEXT_FRAGMENTS = [
  ...['\0', '\ud800', '\udfff', '\uffff', '\ufeff', '\u202e', '\u0301', '\x1b', '\x7f'],
  ...[' ', '\u3000', '\t', '\r\n', 'a', '税', 'ｶﾞ', '𠮷', '👨‍👩‍👧', 'İ', 'ß', 'ﷺ', '㍿'],
  ...["'", '"', '\\', '\\u0000', '%', '%00', '_', ',', '/', '.', '$1', '$&', '{}', '=1+1'],
  ...['{{code}}', '$t(not_found)', 'constructor', '__proto__', '<b>', '- [ ] '],
  ...['staff@city.example', '.pdf', '.jpg', '.txt'],
];
const REPEAT_COUNTS = [1, 1, 1, 2, 12, 50, 51, 100, 128, 129, 200, 201, 255, 4000, 4001, 20_001];
const MAX_TEXT_LENGTH = 40_002;

export function generateList<Item>(
  random: SeededRandom,
  maxLength: number,
  generateItem: () => Item,
) {
  return Array.from({ length: random.getInteger(1, maxLength) }, generateItem);
}

export function generateText(random: SeededRandom): string {
  const text = generateList(random, 3, () => random.pickItem(TEXT_FRAGMENTS)).join('');
  return text.repeat(random.pickItem(REPEAT_COUNTS)).slice(0, MAX_TEXT_LENGTH);
}

/** Has the shape of one of the API's cursors, with boundary values as its components. */
export function generateCursor(random: SeededRandom): string {
  const componentPools = random.pickItem<unknown[][]>([
    [NUMBERS],
    [NUMBERS, [NIL_UUID]],
    [TIMES, [NIL_UUID]],
    [NUMBERS, NUMBERS, [NIL_UUID]],
  ]);
  return componentPools.map((pool) => random.pickItem(pool)).join('_');
}

export function generateBytes(random: SeededRandom, maxLength: number): Buffer {
  return Buffer.from(
    generateList(random, maxLength, () => random.pickItem([0, 255, random.getInteger(0, 255)])),
  );
}

const FILE_SIGNATURES = {
  jpg: '\xff\xd8\xff\xe0',
  png: '\x89PNG\r\n\x1a\n',
  gif: 'GIF89a',
  tif: 'II*\0',
  webp: 'RIFF\0\0\0\0WEBP',
  heic: '\0\0\0\x18ftypheic',
  pdf: '%PDF-1.7\n',
  xlsx: 'PK\x03\x04',
  xls: '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1',
  gz: '\x1f\x8b\x08',
  mkv: '\x1a\x45\xdf\xa3',
  wmv: '\x30\x26\xb2\x75\x8e\x66\xcf\x11\xa6\xd9',
  mp4: 'ID3',
  txt: '\xff\xfe',
  csv: 'email,name,role\nstaff@city.example,',
};

/** A format's signature followed by nothing, by random bytes or by generated text. */
export function generateFile(random: SeededRandom): File {
  const [extension, signature] = random.pickItem(Object.entries(FILE_SIGNATURES));
  const content = random.pickItem(['', generateBytes(random, 200), generateText(random)]);
  const baseName = random.pickItem(['file', 'file', generateText(random)]);
  return new File([Buffer.from(signature, 'latin1'), content], `${baseName}.${extension}`);
}
