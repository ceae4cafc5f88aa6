/** The app's upload queue and outbox, connected to the real server. */

import { randomUUID } from 'node:crypto';
import { afterEach, expect, onTestFinished, vi } from 'vitest';
import { BYTES_PER_MB, filesApi } from '@kairan/contract';
import { MIN_CHUNK_BYTES } from '../../app/src/core/uploads/chunkSize';
import { createPdfContent } from '../../dev/uploadForm';
import { createMemoryDevice, startAppClient } from '../support/appClient';
import { createMemoryFiles } from '../support/memoryFiles';
import { test as serverTest } from '../support/serverTest';
import { until } from '../support/until';
import { computeChecksum, downloadChecksum, getStorageUsedBytes } from '../support/uploads';

const CONTENT = createPdfContent(BYTES_PER_MB);

const test = serverTest.extend({
  device: ({ site }, provide) =>
    provide({ ...createMemoryDevice(site.url), files: createMemoryFiles() }),
});

afterEach(() => vi.restoreAllMocks());

async function startClient(device, user) {
  const client = await startAppClient(device, user);
  onTestFinished(client.stop);

  async function attachFile(roomId: string, content = CONTENT) {
    const uploadId = randomUUID();
    await client.uploads.add(uploadId, roomId, device.files.createFile('report.pdf', content));
    return uploadId;
  }

  return {
    ...client,
    attachFile,
    queueFileMessage: (roomId: string, uploadId: string, text = '') =>
      client.outbox.add({ roomId, clientId: randomUUID(), text }, null, [uploadId]),
  };
}

/** Lets each upload's first chunk through. Later chunks hang until aborted, unless `isStalled` is false. */
function stallAfterFirstChunk() {
  const network = { isStalled: true, stalledCount: 0, sentOffsets: [] as number[] };
  const realFetch = globalThis.fetch;
  vi.spyOn(globalThis, 'fetch').mockImplementation((url, init) => {
    const range = init?.headers?.['content-range'];
    if (!range) return realFetch(url, init);
    const offset = Number(/\d+/.exec(range)[0]);
    if (offset > 0 && network.isStalled) {
      network.stalledCount += 1;
      return new Promise((_, reject) => init.signal.addEventListener('abort', reject));
    }
    network.sentOffsets.push(offset);
    return realFetch(url, init);
  });
  return network;
}

test('an upload resumes at its stored offset after a server restart', async ({
  site,
  device,
  hana,
  room,
}) => {
  const network = stallAfterFirstChunk();
  const client = await startClient(device, hana);
  const uploadId = await client.attachFile(room.id);
  await until(() => network.stalledCount);

  await site.whileStopped(async () => (network.isStalled = false));

  await expect.poll(() => client.uploads.get(uploadId).state).toBe('ready');
  expect(network.sentOffsets.slice(0, 2)).toEqual([0, MIN_CHUNK_BYTES]);
  expect(await downloadChecksum(hana, client.uploads.get(uploadId).attachmentId)).toBe(
    computeChecksum(CONTENT),
  );
});

test('a pending message resumes its upload after an app restart', async ({
  device,
  hana,
  ken,
  room,
}) => {
  const network = stallAfterFirstChunk();
  const [client, connection] = await Promise.all([startClient(device, hana), ken.connect()]);
  await client.queueFileMessage(room.id, await client.attachFile(room.id));
  await until(() => network.stalledCount);

  await client.stop();
  network.isStalled = false;
  await startClient(device, hana);

  const { attachmentIds } = await connection.hears('message:new');
  expect(network.sentOffsets.slice(0, 2)).toEqual([0, MIN_CHUNK_BYTES]);
  expect(await downloadChecksum(ken, attachmentIds[0])).toBe(computeChecksum(CONTENT));
});

test('text is sent while an earlier message is still uploading', async ({
  device,
  hana,
  ken,
  room,
}) => {
  stallAfterFirstChunk();
  const [client, connection] = await Promise.all([startClient(device, hana), ken.connect()]);
  await client.queueFileMessage(room.id, await client.attachFile(room.id));

  await client.queueMessage(room.id, 'The bridge is closed');

  expect(await connection.hears('message:new')).toMatchObject({
    seq: 1,
    text: 'The bridge is closed',
  });
});

test('a file that the server dropped is uploaded again', async ({ device, hana, ken, room }) => {
  const [client, connection] = await Promise.all([startClient(device, hana), ken.connect()]);
  const uploadId = await client.attachFile(room.id);
  await until(() => client.uploads.get(uploadId).state === 'ready');
  await hana.call(filesApi.cancelUpload, { params: { clientId: uploadId } });

  await client.queueFileMessage(room.id, uploadId);

  const { attachmentIds } = await connection.hears('message:new');
  expect(await downloadChecksum(ken, attachmentIds[0])).toBe(computeChecksum(CONTENT));
});

test('the acknowledgement deletes the local copy and keeps the server copy', async ({
  device,
  hana,
  room,
}) => {
  const client = await startClient(device, hana);
  const uploadId = await client.attachFile(room.id);
  await until(() => client.uploads.get(uploadId).state === 'ready');
  expect(device.files.persistentFiles.size).toBe(1);

  await client.queueFileMessage(room.id, uploadId);

  await expect.poll(() => client.uploads.store.getState()).toEqual({});
  expect(device.files.persistentFiles.size).toBe(0);
  expect(await getStorageUsedBytes(hana)).toBe(CONTENT.length);
});

test('an upload cancelled offline releases its reservation on reconnection', async ({
  device,
  hana,
  room,
}) => {
  const network = stallAfterFirstChunk();
  const client = await startClient(device, hana);
  const uploadId = await client.attachFile(room.id);
  await until(() => network.stalledCount);

  client.link.socket.disconnect();
  client.outbox.removeUpload(uploadId);
  expect(await getStorageUsedBytes(hana)).toBe(CONTENT.length);
  client.link.reconnect();

  await expect.poll(() => getStorageUsedBytes(hana)).toBe(0);
});

test('cancelling the file of a pending message sends its text alone', async ({
  device,
  hana,
  ken,
  room,
}) => {
  stallAfterFirstChunk();
  const [client, connection] = await Promise.all([startClient(device, hana), ken.connect()]);
  const uploadId = await client.attachFile(room.id);
  await client.queueFileMessage(room.id, uploadId, 'Damage report');

  client.outbox.removeUpload(uploadId);

  expect(await connection.hears('message:new')).toMatchObject({
    text: 'Damage report',
    attachmentIds: [],
  });
});

test('a pending message takes the reason for which the server refused its file', async ({
  device,
  hana,
  room,
}) => {
  const client = await startClient(device, hana);

  await client.queueFileMessage(
    room.id,
    await client.attachFile(room.id, Buffer.from('Not a PDF')),
  );

  await expect
    .poll(client.getOutboxEntries)
    .toMatchObject([{ state: 'refused', refusal: { code: 'file_content_mismatch' } }]);
});

test('signing out erases queued uploads and their local copies', async ({ device, hana, room }) => {
  stallAfterFirstChunk();
  const client = await startClient(device, hana);
  await client.attachFile(room.id);

  await client.session.signOut();

  expect(device.files.persistentFiles.size).toBe(0);
  expect(await device.storage.getAllKeys()).not.toContainEqual(expect.stringContaining(hana.id));
});
