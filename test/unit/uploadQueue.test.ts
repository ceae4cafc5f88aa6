import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { BYTES_PER_MB, FILE_GROUPS, FILE_LIMITS, Refusal } from '@kairan/contract';
import { openStoredMap } from '../../app/src/core/storage/storedMap';
import {
  getNextChunkSize,
  MAX_CHUNK_BYTES,
  MIN_CHUNK_BYTES,
} from '../../app/src/core/uploads/chunkSize';
import { createUploadQueue } from '../../app/src/core/uploads/uploadQueue';
import { createMemoryDevice } from '../support/appClient';
import { createMemoryFiles } from '../support/memoryFiles';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function createQueue({ storage = createMemoryDevice('').storage } = {}) {
  const files = createMemoryFiles();
  const me = {
    storageUsedBytes: 0,
    municipality: { allowedFileTypes: FILE_GROUPS, maxFileSizeMB: 1 },
  };
  const isOnline = vi.fn(() => true);
  const sendChunk = vi.fn(async ({ upload, range }) => ({
    id: 'attachment',
    receivedBytes: range.end,
    status: range.end === upload.sizeBytes ? 'ready' : 'uploading',
  }));
  const queue = createUploadQueue({
    records: await openStoredMap(storage, 'upload/'),
    files,
    getMe: () => me,
    isOnline,
    sendChunk,
    cancelOnServer: async () => {},
    onSettled: () => {},
  });

  /** Uses `name` as the upload's `clientId`, and resolves when the queue is idle. */
  async function addFile(name: string, sizeBytes = 100) {
    await queue.add(name, 'room', files.createFile(name, new Uint8Array(sizeBytes)));
    await vi.runAllTimersAsync();
    return queue.get(name);
  }

  return { queue, files, me, storage, isOnline, sendChunk, addFile };
}

test.each([
  ['memo.txt', 0, 'file_empty'],
  ['setup.exe', 100, 'file_type_unsupported'],
  ['report.pdf', BYTES_PER_MB + 1, 'file_too_large'],
])('%s of %i bytes fails with %s before any request', async (name, sizeBytes, code) => {
  const { addFile, sendChunk } = await createQueue();

  expect(await addFile(name, sizeBytes)).toMatchObject({ state: 'failed', refusal: { code } });
  expect(sendChunk).not.toHaveBeenCalled();
});

test('the size limit applies to an image after compression', async () => {
  const { addFile, files } = await createQueue();
  files.compressImage = async () => files.createFile('photo.jpg', new Uint8Array(500));

  expect(await addFile('photo.png', 2 * BYTES_PER_MB)).toMatchObject({
    state: 'ready',
    fileName: 'photo.jpg',
    sizeBytes: 500,
  });
});

test('an image that the device cannot decode is uploaded unchanged', async () => {
  const { addFile } = await createQueue();

  expect(await addFile('IMG_0001.HEIC')).toMatchObject({
    state: 'ready',
    fileName: 'IMG_0001.HEIC',
  });
});

test('files queued offline count toward the quota', async () => {
  const { addFile, me, isOnline } = await createQueue();
  isOnline.mockReturnValue(false);
  me.storageUsedBytes = FILE_LIMITS.quotaBytes - 150;

  expect(await addFile('first.txt')).toMatchObject({ state: 'uploading' });
  expect(await addFile('second.txt')).toMatchObject({ refusal: { code: 'storage_full' } });
});

test('a file refused for the quota can be retried once space is free', async () => {
  const { addFile, me, queue } = await createQueue();
  me.storageUsedBytes = FILE_LIMITS.quotaBytes;
  await addFile('memo.txt');

  me.storageUsedBytes = 0;
  queue.retry('memo.txt');
  await vi.runAllTimersAsync();

  expect(queue.get('memo.txt').state).toBe('ready');
});

test('an offset mismatch continues from the offset that the server reports', async () => {
  const { addFile, sendChunk } = await createQueue();
  sendChunk.mockRejectedValueOnce(new Refusal('upload_offset_mismatch', { receivedBytes: 60 }));

  await addFile('memo.txt');

  expect(sendChunk.mock.calls.map(([{ range }]) => range.start)).toEqual([0, 60]);
});

test('an upload fails after five transient errors', async () => {
  const { addFile, sendChunk } = await createQueue();
  sendChunk.mockRejectedValue(new Refusal('unreachable'));

  expect(await addFile('memo.txt')).toMatchObject({ refusal: { code: 'unreachable' } });
  expect(sendChunk).toHaveBeenCalledTimes(5);
});

test('a full server disk fails the upload without a retry', async () => {
  const { addFile, sendChunk } = await createQueue();
  sendChunk.mockRejectedValueOnce(new Refusal('server_disk_full'));

  expect(await addFile('memo.txt')).toMatchObject({ refusal: { code: 'server_disk_full' } });
});

test('a new connection retries an upload that failed transiently', async () => {
  const { addFile, sendChunk, queue } = await createQueue();
  sendChunk.mockRejectedValue(new Refusal('unreachable'));
  await addFile('memo.txt');

  sendChunk.mockReset();
  queue.resume();
  await vi.runAllTimersAsync();

  expect(queue.get('memo.txt').state).toBe('ready');
});

test('a file is uploaded even if the device has no space for a copy', async () => {
  const { addFile, files } = await createQueue();
  files.persistentStore.save = () => Promise.reject(new Error('QuotaExceededError'));

  expect(await addFile('memo.txt')).toMatchObject({ state: 'ready' });
});

test('a file removed during preparation leaves no record or copy', async () => {
  const { addFile, queue, files } = await createQueue();

  const adding = addFile('memo.txt');
  queue.remove('memo.txt');

  expect(await adding).toBeUndefined();
  expect(files.persistentFiles.size).toBe(0);
});

test('an upload whose local copy is missing after a restart fails with a reason', async () => {
  const { addFile, isOnline, storage } = await createQueue();
  isOnline.mockReturnValue(false);
  await addFile('memo.txt');

  const { queue } = await createQueue({ storage });
  queue.resume();
  await vi.runAllTimersAsync();

  expect(queue.get('memo.txt')).toMatchObject({ refusal: { code: 'attachment_not_found' } });
});

test.each([
  [60_000, MIN_CHUNK_BYTES],
  [1000, 2 * BYTES_PER_MB],
  [0, MAX_CHUNK_BYTES],
])('after 1 MB in %i ms, the next chunk has %i bytes', (elapsedMs, expectedBytes) => {
  expect(getNextChunkSize(BYTES_PER_MB, elapsedMs)).toBe(expectedBytes);
});
