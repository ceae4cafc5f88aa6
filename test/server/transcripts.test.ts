import { expect } from 'vitest';
import { addressOf, transcriptsApi } from '@kairan/contract';
import { insertHistory } from '../../dev/populate';
import { listAuditEntries, removeUser } from '../support/adminRequests';
import { deleteMessage } from '../support/messageRequests';
import { createDirectChat } from '../support/roomRequests';
import { test } from '../support/serverTest';
import { createFile, sendFile } from '../support/uploads';

function requestTranscript(user, { id }, query = {}, init = {}) {
  const fullQuery = { from: '2000-01-01', to: '2999-12-31', ...query };
  const input = { params: { id }, query: fullQuery };
  return user.request(addressOf(transcriptsApi.exportTranscript, input), init);
}

/** The CSV records without the header. */
async function exportRecords(user, room, query = {}): Promise<string[]> {
  const csv = await (await requestTranscript(user, room, query)).text();
  return csv.split('\r\n').slice(1, -1);
}

async function exportSeqs(user, room, query = {}): Promise<number[]> {
  return (await exportRecords(user, room, query)).map((record) => parseInt(record, 10));
}

function insertMessagesAt(site, room, timestamps: string[], text = 'Text') {
  const messages = timestamps.map((timestamp) => ({
    senderId: room.ownerId,
    text,
    createdAt: new Date(timestamp),
  }));
  return insertHistory(site.db, room.id, messages);
}

test('a record has the local time, the sender and the text', async ({ site, hana, room }) => {
  await insertMessagesAt(site, room, ['2026-04-01T00:30:00Z'], '避難所, "東"\n42名');
  expect(await exportRecords(hana, room)).toEqual([
    '1,2026-04-01 09:30:00,Hana Tanaka,Tax Division,Midori City,"避難所, ""東""\n42名",,,,',
  ]);
});

test('a Japanese export starts with a BOM and a Japanese header', async ({ hana, room }) => {
  const response = await requestTranscript(
    hana,
    room,
    {},
    { headers: { 'accept-language': 'ja' } },
  );
  const csv = Buffer.from(await response.arrayBuffer()).toString();
  expect(csv).toMatch(/^\ufeff番号,送信日時（Asia\/Tokyo）,送信者,/);
});

test.for([
  ['Asia/Tokyo', [2, 3]],
  ['UTC', [3, 4]],
])(
  'a day runs from midnight to midnight in %s',
  async ([timeZone, expectedSeqs], { site, hana, room }) => {
    await insertMessagesAt(site, room, [
      '2026-03-31T23:59:59.999+09:00',
      '2026-04-01T00:00:00+09:00',
      '2026-04-01T23:59:59.999+09:00',
      '2026-04-02T00:00:00+09:00',
    ]);
    const query = { from: '2026-04-01', to: '2026-04-01', timeZone };
    expect(await exportSeqs(hana, room, query)).toEqual(expectedSeqs);
  },
);

test.for(['2026/4/1', '２０２６年４月１日', '20260401'])(
  '%s is a valid date',
  async (date, { site, hana, room }) => {
    await insertMessagesAt(site, room, ['2026-04-01T03:00:00Z', '2026-04-02T03:00:00Z']);
    expect(await exportSeqs(hana, room, { from: date, to: date })).toEqual([1]);
  },
);

test.for([
  ['invalid_date', { from: '2026-02-30' }],
  ['date_range_reversed', { from: '2026-04-02', to: '2026-04-01' }],
])('a bad range is refused with %s', async ([code, query], { hana, room }) => {
  expect(await (await requestTranscript(hana, room, query)).json()).toMatchObject({ code });
});

test('an export of several pages has each message once', async ({ site, hana, room }) => {
  await insertMessagesAt(site, room, Array(2001).fill('2026-04-01T00:00:00Z'));
  const expectedSeqs = Array.from({ length: 2001 }, (_, index) => index + 1);
  expect(await exportSeqs(hana, room)).toEqual(expectedSeqs);
});

test('text does not become a formula', async ({ hana, room }) => {
  await hana.send(room.id, '=1+1');
  expect((await exportRecords(hana, room))[0]).toContain(",'=1+1,");
});

test('a deleted message is listed without its text', async ({ hana, room }) => {
  const { id } = await hana.send(room.id, 'Wrong room');
  await deleteMessage(hana, { id });
  expect((await exportRecords(hana, room))[0]).toMatch(/Midori City,,,,,Message deleted$/);
});

test('a file is listed by name', async ({ hana, room }) => {
  const { attachment } = await sendFile(hana, createFile(room));
  expect((await exportRecords(hana, room))[0]).toContain(`,${attachment.fileName},`);
});

test('a removed sender is listed as a former user', async ({ hana, ken, room }) => {
  await ken.send(room.id, 'Hello');
  await removeUser(hana, ken);
  expect((await exportRecords(hana, room))[0]).toContain(',Former user,,Midori City,Hello,');
});

test('a direct chat cannot be exported', async ({ hana, ken }) => {
  const response = await requestTranscript(hana, await createDirectChat(hana, ken));
  expect(await response.json()).toMatchObject({ code: 'direct_chat_fixed' });
});

test('an export leaves an audit entry', async ({ hana, room }) => {
  await exportRecords(hana, room, { from: '2026-04-01', to: '2026-04-30' });
  const entries = await listAuditEntries(hana);
  expect(entries[0]).toMatchObject({
    actionText: 'Transcript exported',
    actor: { id: hana.id },
    details: { roomName: room.name, period: '2026-04-01 – 2026-04-30 (Asia/Tokyo)' },
  });
});
