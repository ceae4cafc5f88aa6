import { expect } from 'vitest';
import { BYTES_PER_MB, filesApi, isRefusal } from '@kairan/contract';
import { createSeededRandom } from '../../dev/random';
import { deleteMessage } from '../support/messageRequests';
import { expectRefusal, test } from '../support/serverTest';
import {
  computeChecksum,
  createFile,
  downloadChecksum,
  getStorageUsedBytes,
  listStoredFiles,
  sendFile,
  startStalledUpload,
  uploadFile,
} from '../support/uploads';

const QUOTA_BYTES = 314_572_800;

function setStorageUsedBytes(site, user, storageUsedBytes: number) {
  return site.db.updateTable('users').set({ storageUsedBytes }).where('id', '=', user.id).execute();
}

test('with 299 MB used, a 5 MB file is refused and nothing is stored', async ({
  site,
  hana,
  room,
}) => {
  await setStorageUsedBytes(site, hana, 299 * BYTES_PER_MB);
  await expect(uploadFile(hana, createFile(room, { sizeBytes: 5 * BYTES_PER_MB }))).rejects.toThrow(
    'Storage full. Delete files to free space.',
  );
  expect(await listStoredFiles(site, hana)).toEqual([]);
});

test('the quota is exact', async ({ site, hana, room }) => {
  await setStorageUsedBytes(site, hana, QUOTA_BYTES - 1000);
  await expectRefusal(uploadFile(hana, createFile(room, { sizeBytes: 1001 })), 'storage_full');
  await uploadFile(hana, createFile(room, { sizeBytes: 1000 }));
  expect(await getStorageUsedBytes(hana)).toBe(QUOTA_BYTES);
});

test('the first chunk reserves the total size', async ({ hana, room }) => {
  await uploadFile(hana, createFile(room), [0, 10]);
  expect(await getStorageUsedBytes(hana)).toBe(1000);
});

test('an aborted whole-file request releases its reservation', async ({ hana, room }) => {
  const stalledUpload = await startStalledUpload(hana, createFile(room, { sizeBytes: 100_000 }));
  await expect.poll(() => getStorageUsedBytes(hana)).toBeGreaterThan(80_000);
  await stalledUpload.abort();
  await expect.poll(() => getStorageUsedBytes(hana)).toBe(0);
});

test('cancelling during a chunk leaves neither reservation nor file', async ({
  site,
  hana,
  room,
}) => {
  const file = createFile(room, { sizeBytes: 100_000 });
  const stalledUpload = await startStalledUpload(hana, file, [0, 50_000]);
  await expect.poll(() => getStorageUsedBytes(hana)).toBe(100_000);
  await hana.call(filesApi.cancelUpload, { params: file });
  await expectRefusal(stalledUpload.finish(), 'attachment_not_found');
  expect(await getStorageUsedBytes(hana)).toBe(0);
  expect(await listStoredFiles(site, hana)).toEqual([]);
});

test('cancelling has no effect on a sent file', async ({ hana, ken, room }) => {
  const file = createFile(room);
  const { attachment } = await sendFile(hana, file);
  await hana.call(filesApi.cancelUpload, { params: file });
  expect(await downloadChecksum(ken, attachment.id)).toBe(computeChecksum(file.content));
});

test.for([1, 2])(
  'parallel uploads, cancels and deletions keep the meter exact (seed %i)',
  async (seed, { site, hana, room }) => {
    const initialBytes = QUOTA_BYTES - BYTES_PER_MB;
    await setStorageUsedBytes(site, hana, initialBytes);
    const meterReadings: number[] = [];
    let refusalCount = 0;

    const scenarios = {
      async keepFile(file) {
        await uploadFile(hana, file, [0, 100]);
        await uploadFile(hana, file, [100, file.content.length]);
      },
      async cancelDuringLastChunk(file) {
        await uploadFile(hana, file, [0, 100]);
        const lastChunk = uploadFile(hana, file, [100, file.content.length]).catch((error) => {
          if (!isRefusal(error, 'attachment_not_found', 'upload_offset_mismatch')) throw error;
        });
        await Promise.all([lastChunk, hana.call(filesApi.cancelUpload, { params: file })]);
      },
      async deleteFile(file) {
        await hana.call(filesApi.remove, { params: (await sendFile(hana, file)).attachment });
      },
      async deleteMessage(file) {
        await deleteMessage(hana, (await sendFile(hana, file)).message);
      },
    };
    async function runSteps(steps) {
      for (const { scenario, sizeBytes } of steps) {
        await scenarios[scenario](createFile(room, { sizeBytes })).catch((error) => {
          if (!isRefusal(error, 'storage_full')) throw error;
          refusalCount++;
        });
        meterReadings.push(await getStorageUsedBytes(hana));
      }
    }
    const random = createSeededRandom(seed);
    const createStep = () => ({
      scenario: random.pickItem(Object.keys(scenarios)),
      sizeBytes: random.getInteger(50_000, 250_000),
    });
    const stepsPerClient = Array.from({ length: 6 }, () => Array.from({ length: 10 }, createStep));

    await Promise.all(stepsPerClient.map(runSteps));

    const storedBytes = (await listStoredFiles(site, hana)).reduce(
      (sum, file) => sum + file.sizeBytes,
      0,
    );
    expect(refusalCount).toBeGreaterThan(0);
    expect(Math.max(...meterReadings)).toBeLessThanOrEqual(QUOTA_BYTES);
    expect(await getStorageUsedBytes(hana)).toBe(initialBytes + storedBytes);
  },
);
