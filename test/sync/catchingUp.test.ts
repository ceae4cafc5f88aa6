import { expect, onTestFinished, vi } from 'vitest';
import { createMemoryDevice, startAppClient } from '../support/appClient';
import { expectConvergence, fetchAllMessages } from '../support/convergence';
import { insertReports } from '../support/history';
import { deleteMessage, editMessage, markRead } from '../support/messageRequests';
import { getRoom, removeMember } from '../support/roomRequests';
import { test } from '../support/serverTest';

async function startClientInRoom(site, user, room, device = createMemoryDevice(site.url)) {
  const client = await startAppClient(device, user);
  onTestFinished(client.stop);
  await client.openRoom(room.id);
  return client;
}

test('a client at seq 10 that receives seq 15 fetches 11 to 14', async ({
  site,
  hana,
  ken,
  room,
}) => {
  await insertReports(site, room, hana, 10);
  const client = await startClientInRoom(site, ken, room);
  await insertReports(site, room, hana, 4);
  await hana.send(room.id, 'Fifteenth');
  await expectConvergence(client, room.id);
  expect(client.getMessages(room.id)).toHaveLength(15);
});

test('a reconnect fetches missed edits and deletions', async ({ site, hana, ken, room }) => {
  const [first, second] = [await hana.send(room.id, 'First'), await hana.send(room.id, 'Second')];
  const client = await startClientInRoom(site, ken, room);
  client.link.socket.disconnect();
  await editMessage(hana, first, { text: 'Edited' });
  await deleteMessage(hana, second);
  client.link.reconnect();
  await expect
    .poll(() => client.getMessages(room.id))
    .toMatchObject([{ text: 'Edited' }, { deleted: true, text: '' }]);
});

test('a reconnect fetches missed read counts', async ({ site, hana, ken, room }) => {
  await hana.send(room.id, 'Text');
  const client = await startClientInRoom(site, hana, room);
  client.link.socket.disconnect();
  await markRead(ken, room, 1);
  client.link.reconnect();
  await expect.poll(() => client.getMessages(room.id)).toMatchObject([{ readCount: 1 }]);
});

test('a reconnect reports what was read offline', async ({ site, hana, ken, room }) => {
  await hana.send(room.id, 'Text');
  const client = await startClientInRoom(site, ken, room);
  client.link.socket.disconnect();
  client.sync.rooms.markRead(room.id, 1);
  client.link.reconnect();
  await expect.poll(() => getRoom(ken, room)).toMatchObject({ unreadCount: 0 });
});

test('a member who was removed while offline loses the cached messages', async ({
  site,
  hana,
  ken,
  room,
}) => {
  await hana.send(room.id, 'Confidential');
  const client = await startClientInRoom(site, ken, room);
  client.link.socket.disconnect();
  await removeMember(hana, room, ken);
  client.link.reconnect();
  await expect.poll(() => client.getMessages(room.id)).toEqual([]);
});

test('a client that is thousands of messages behind reloads the newest page', async ({
  site,
  hana,
  ken,
  room,
}) => {
  const client = await startClientInRoom(site, ken, room);
  await insertReports(site, room, hana, 3000);
  client.link.reconnect();
  await expect.poll(() => client.getMessages(room.id).at(-1)?.seq).toBe(3000);
  expect(client.getMessages(room.id)).toHaveLength(50);
});

test('a lost acknowledgement results in one message and an empty outbox', async ({
  site,
  hana,
  room,
}) => {
  const client = await startClientInRoom(site, hana, room);
  const { socket } = client.link;
  const emitWithAck = socket.offAny().emitWithAck.bind(socket);
  const emitSpy = vi.spyOn(socket, 'emitWithAck').mockImplementationOnce(async (...args) => {
    await emitWithAck(...args);
    throw new Error('operation has timed out');
  });
  await client.queueMessage(room.id, 'Once');
  await expect.poll(client.getOutboxEntries).toEqual([]);
  expect(emitSpy).toHaveBeenCalledTimes(2);
  expect(await fetchAllMessages(client, room.id)).toMatchObject([{ text: 'Once' }]);
});

test('messages queued offline are sent in order after a restart', async ({ site, hana, room }) => {
  const device = createMemoryDevice(site.url);
  const client = await startClientInRoom(site, hana, room, device);
  client.link.socket.disconnect();
  for (const text of ['1', '2', '3']) await client.queueMessage(room.id, text);
  await client.stop();
  const restartedClient = await startClientInRoom(site, hana, room, device);
  await expect
    .poll(() => fetchAllMessages(restartedClient, room.id))
    .toMatchObject([{ text: '1' }, { text: '2' }, { text: '3' }]);
});
