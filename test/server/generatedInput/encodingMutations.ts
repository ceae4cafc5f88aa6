/** Corrupts the headers, URL or body bytes of an encoded request. */

import type { SeededRandom } from '../../../dev/random';
import type { RawRequest } from './rawRequest';
import { generateBytes, generateText, NUMBERS } from './values';

type Mutation = (random: SeededRandom, request: RawRequest) => Partial<RawRequest>;

const HEADER_VALUES = {
  'accept-language': ['ja;q=', '*', 'ja;q=0,en;q=0', ';;,,', 'constructor', 'ja-JP-u-ca-japanese'],
  'accept-encoding': ['identity;q=0', 'gzip;q=x', 'unknown', '*;q=0'],
  authorization: ['Bearer', 'Bearer a.b.c', 'Bearer eyJhbGciOiJub25lIn0.e30.', 'Basic Og=='],
  'content-encoding': ['gzip', 'unknown'],
  'content-type': [
    'application/json',
    'application/json; charset=shift_jis',
    'application/x-www-form-urlencoded',
    'text/plain',
    'multipart/form-data',
    'multipart/form-data; boundary=',
    'multipart/form-data; boundary=other',
    `multipart/form-data; boundary=${'a'.repeat(300)}`,
    ';',
  ],
  cookie: ['kairan_refresh=%', 'kairan_sso=%00%ED%A0%80', 'kairan_sso="', '=;=', '__proto__=1'],
  'user-agent': ['', 'Mozilla/5.0 (', '(/'.repeat(500)],
  'x-forwarded-for': [',', 'unknown', '192.0.2.1:80', '[2001:db8::1]', '"\\u0000'],
  'x-kairan-session': ['cookie'],
};

const URL_SUFFIXES = [
  '%',
  '%00',
  '%ED%A0%80',
  '%C0%AF',
  '/',
  '/..',
  ';a',
  '?',
  '?%',
  '?q=%FF',
  '?q[]=1',
  '?q=1&q=2',
  '?__proto__=1',
];

const BODIES = [
  ...['', ' ', 'null', '1', '"text"', '[]', '{', '{"a":}', '\ufeff{}', '{"seq":1e999}'],
  '{"constructor":{"prototype":{}}}',
  '['.repeat(10_000) + ']'.repeat(10_000),
];

const MULTIPART_REPLACEMENTS: [RegExp, string][] = [
  [/; filename="[^"]*"/, ''],
  [/filename="[^"]*"/, 'filename=""'],
  [/filename="[^"]*"/, "filename*=unknown''%00%FF.txt"],
  [/filename="[^"]*"/, "filename*=utf-16le''%00%D8.%00t%00x%00t%00"],
  [/ name="\w+"/, ''],
  [/ name="\w+"/, ' name="__proto__"'],
  [/ name="\w+"/g, ' name="file"'],
  [/ name="\w+"/g, '$&; filename="second.txt"'],
  [/\r\n\r\n/, '\r\nContent-Type: application/json$&'],
  [/Content-Disposition/g, 'Unknown'],
  [/\r\n/g, '\n'],
];

export function corruptBytes(random: SeededRandom, bytes: Buffer): Buffer {
  const start = random.getInteger(0, bytes.length);
  const end = start + random.getInteger(0, 8);
  return Buffer.concat([bytes.subarray(0, start), generateBytes(random, 4), bytes.subarray(end)]);
}

/** UTF-8 bytes without the control characters that Node's client refuses in a header. */
function generateHeaderText(random: SeededRandom): string {
  return Buffer.from(generateText(random))
    .toString('latin1', 0, 2000)
    .replace(/[^ -~\x80-\xff]/g, '');
}

const replaceHeader: Mutation = (random, { headers }) => {
  const [name, values] = random.pickItem(Object.entries(HEADER_VALUES));
  return {
    headers: { ...headers, [name]: random.pickItem([...values, generateHeaderText(random)]) },
  };
};

const addRangeHeaders: Mutation = (random, { headers }) => {
  const pickBound = () =>
    random.pickItem(['', 0, 1, 100, encodeURI(String(random.pickItem(NUMBERS)))]);
  const range = `${pickBound()}-${pickBound()}`;
  const secondRange = random.pickItem(['', '', `,${pickBound()}-`]);
  return {
    headers: {
      ...headers,
      range: `bytes=${range}${secondRange}`,
      'content-range': `bytes ${range}/${pickBound()}`,
    },
  };
};

const appendUrlSuffix: Mutation = (random, { path }) => ({
  path: path + random.pickItem(URL_SUFFIXES),
});

const repeatQuery: Mutation = (_random, { path }) => ({ path: path.replace(/\?(.*)/, '?$1&$1') });

const replaceBody: Mutation = (random, { headers }) => ({
  headers: { 'content-type': 'application/json', ...headers },
  body: Buffer.from(random.pickItem(BODIES)),
});

const truncateBody: Mutation = (random, { body }) => ({
  body: body.subarray(0, random.getInteger(0, body.length)),
});

const corruptBody: Mutation = (random, { body }) => ({ body: corruptBytes(random, body) });

const corruptMultipartSyntax: Mutation = (random, { body }) => ({
  body: Buffer.from(
    body.toString('latin1').replace(...random.pickItem(MULTIPART_REPLACEMENTS)),
    'latin1',
  ),
});

export function mutateEncoding(random: SeededRandom, request: RawRequest): RawRequest {
  const mutations = [replaceHeader, appendUrlSuffix, replaceBody];
  if (request.path.includes('?')) mutations.push(repeatQuery);
  if (request.path.startsWith('/attachments')) mutations.push(addRangeHeaders, addRangeHeaders);
  if (request.body.length > 0) mutations.push(truncateBody, corruptBody);
  if (request.headers['content-type']?.startsWith('multipart/'))
    mutations.push(corruptMultipartSyntax);
  return { ...request, ...random.pickItem(mutations)(random, request) };
}
