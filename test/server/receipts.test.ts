import { expect } from 'vitest';
import { receiptsApi } from '@kairan/contract';
import { getMessagePage, markRead } from '../support/messageRequests';
import { getRoom } from '../support/roomRequests';
import { test } from '../support/serverTest';

const getReceipts = (user, { id }) => user.call(receiptsApi.ofMessage, { params: { id } });

test('the unread count excludes the user’s own messages', async ({ hana, ken, room }) => {
  for (const sender of [hana, ken, hana]) await sender.send(room.id, 'Text');
  expect((await getRoom(ken, room)).unreadCount).toBe(2);
});

test('sending and fetching do not move the read marker', async ({ hana, room }) => {
  await hana.send(room.id, 'Text');
  await getMessagePage(hana, room);
  expect((await getRoom(hana, room)).lastReadMessageSeq).toBe(0);
});

test('the read marker never moves backwards', async ({ hana, ken, room }) => {
  for (const text of ['1', '2']) await hana.send(room.id, text);
  await markRead(ken, room, 2);
  await markRead(ken, room, 1);
  expect((await getRoom(ken, room)).lastReadMessageSeq).toBe(2);
});

test('the read marker stops at the latest seq', async ({ hana, ken, room }) => {
  await hana.send(room.id, '1');
  await markRead(ken, room, 999);
  await hana.send(room.id, '2');
  expect(await getRoom(ken, room)).toMatchObject({ lastReadMessageSeq: 1, unreadCount: 1 });
});

test('the read count excludes the sender wherever the sender’s marker is', async ({
  hana,
  ken,
  room,
}) => {
  for (const text of ['1', '2', '3']) await hana.send(room.id, text);
  await markRead(hana, room, 1);
  await markRead(ken, room, 2);
  const { items } = await getMessagePage(hana, room);
  expect(items.map(({ readCount }) => readCount)).toEqual([1, 1, 0]);
});

test('a read time stays the same when the marker moves on', async ({ hana, ken, room }) => {
  const message = await hana.send(room.id, '1');
  await markRead(ken, room, 1);
  const expectedReceipts = await getReceipts(hana, message);
  await hana.send(room.id, '2');
  await markRead(ken, room, 2);
  expect(expectedReceipts).toMatchObject({ read: [{ user: { id: ken.id } }], unread: [] });
  expect(await getReceipts(hana, message)).toEqual(expectedReceipts);
});

test('the Unread list omits suspended members', async ({ site, hana, ken, aoi }) => {
  const message = await hana.send((await hana.createRoom([ken, aoi])).id, 'Text');
  await site.db
    .updateTable('users')
    .set({ status: 'suspended' })
    .where('id', '=', ken.id)
    .execute();
  expect((await getReceipts(hana, message)).unread).toMatchObject([{ user: { id: aoi.id } }]);
});

test('concurrent reads are announced in fewer events than readers', async ({ town, hana }) => {
  const readers = await Promise.all(Array.from({ length: 30 }, () => town.addStaff('Reader')));
  const room = await hana.createRoom(readers);
  const connection = await hana.connect();
  await connection.send(room.id, 'Text');
  await Promise.all(readers.map((reader) => markRead(reader, room, 1)));
  await connection.hears('read:updated', ({ counts }) => counts[0] === readers.length);
  expect(connection.heard('read:updated').length).toBeLessThan(readers.length);
});

test('reading on one device moves the marker on the user’s other devices', async ({
  site,
  hana,
  ken,
  room,
}) => {
  const otherDevice = await (await site.newDevice(ken.id)).connect();
  await hana.send(room.id, 'Text');
  await markRead(ken, room, 1);
  expect(await otherDevice.hears('marker:moved')).toEqual({ roomId: room.id, seq: 1 });
});
