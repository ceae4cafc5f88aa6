import fs from 'node:fs';
import { rm } from 'node:fs/promises';
import { afterEach, describe, expect, vi } from 'vitest';
import { BYTES_PER_MB, filesApi } from '@kairan/contract';
import { createPdfContent, createUploadInit } from '../../dev/uploadForm';
import { expectRefusal, test } from '../support/serverTest';
import {
  computeChecksum,
  createFile,
  downloadChecksum,
  getStorageUsedBytes,
  listStoredFiles,
  postUpload,
  startStalledUpload,
  uploadFile,
} from '../support/uploads';

function setPolicy(site, town, columns) {
  return site.db.updateTable('municipalities').set(columns).where('id', '=', town.id).execute();
}

describe('protocol', () => {
  test('a whole file is ready after one request', async ({ hana, room }) => {
    expect(await uploadFile(hana, createFile(room))).toMatchObject({
      ownerId: hana.id,
      roomId: room.id,
      fileName: 'report.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 1000,
      receivedBytes: 1000,
      status: 'ready',
    });
  });

  test('an upload aborted mid-chunk resumes after a server restart with the same checksum', async ({
    site,
    hana,
    room,
  }) => {
    const file = createFile(room, { sizeBytes: 3 * BYTES_PER_MB });
    await uploadFile(hana, file, [0, BYTES_PER_MB]);
    const stalledUpload = await startStalledUpload(hana, file, [BYTES_PER_MB, 2 * BYTES_PER_MB]);
    await expect
      .poll(async () => (await listStoredFiles(site, hana))[0].sizeBytes)
      .toBeGreaterThan(BYTES_PER_MB);
    await stalledUpload.abort();
    await site.whileStopped();

    const { receivedBytes } = await hana.call(filesApi.getUpload, { params: file });
    const { id } = await uploadFile(hana, file, [receivedBytes, file.content.length]);

    expect(receivedBytes).toBe(BYTES_PER_MB);
    expect(await downloadChecksum(hana, id)).toBe(computeChecksum(file.content));
  });

  test('a wrong offset gets 409 with receivedBytes', async ({ hana, room }) => {
    const file = createFile(room);
    await uploadFile(hana, file, [0, 400]);
    await expect(uploadFile(hana, file, [600, 1000])).rejects.toMatchObject({
      status: 409,
      details: { receivedBytes: 400 },
    });
  });

  test('a later chunk of an unknown upload gets receivedBytes 0', async ({ hana, room }) => {
    await expect(uploadFile(hana, createFile(room), [400, 1000])).rejects.toMatchObject({
      status: 409,
      details: { receivedBytes: 0 },
    });
  });

  test('an upload whose stored chunks are lost restarts from 0', async ({ site, hana, room }) => {
    const file = createFile(room);
    await uploadFile(hana, file, [0, 400]);
    await rm((await listStoredFiles(site, hana))[0].path);
    await expect(uploadFile(hana, file, [400, 1000])).rejects.toMatchObject({
      details: { receivedBytes: 0 },
    });
    expect(await uploadFile(hana, file, [0, 400])).toMatchObject({ receivedBytes: 400 });
  });

  test('concurrent copies of the last chunk store one file', async ({ site, hana, room }) => {
    const file = createFile(room);
    const { id } = await uploadFile(hana, file, [0, 400]);
    const uploads = await Promise.all(
      Array.from({ length: 5 }, () => uploadFile(hana, file, [400, 1000])),
    );
    expect(uploads).toMatchObject(Array(5).fill({ id, status: 'ready' }));
    expect(await listStoredFiles(site, hana)).toMatchObject([{ sizeBytes: 1000 }]);
  });

  test('a stale request cannot modify a completed file', async ({ hana, room }) => {
    const file = createFile(room, { sizeBytes: 100_000 });
    const staleUpload = await startStalledUpload(
      hana,
      { ...file, content: createPdfContent(100_000) },
      [0, 50_000],
    );
    await expect.poll(() => getStorageUsedBytes(hana)).toBe(100_000);
    const { id } = await uploadFile(hana, file);
    await staleUpload.finish();
    expect(await downloadChecksum(hana, id)).toBe(computeChecksum(file.content));
  });

  test('a clientId cannot be reused for another file', async ({ hana, room }) => {
    const file = createFile(room);
    await uploadFile(hana, file);
    await expectRefusal(
      uploadFile(hana, { ...file, fileName: 'other.pdf' }),
      'upload_client_id_reused',
    );
  });

  test.for(['bytes 0-499/2000', 'bytes 0-1499/2000', 'bytes 0-999/500', 'bytes 9-1/1000', '0-999'])(
    'Content-Range "%s" on a 1,000-byte body is refused and reserves nothing',
    async (contentRange, { hana, room }) => {
      const init = {
        ...createUploadInit(createFile(room)),
        headers: { 'content-range': contentRange },
      };
      await expectRefusal(postUpload(hana, init), 'invalid_request');
      expect(await getStorageUsedBytes(hana)).toBe(0);
    },
  );

  test('a multipart body without its closing boundary is refused', async ({ hana, room }) => {
    const encodedForm = new Response(createUploadInit(createFile(room)).body);
    const body = (await encodedForm.bytes()).subarray(0, -200);
    await expectRefusal(
      postUpload(hana, { method: 'POST', headers: Object.fromEntries(encodedForm.headers), body }),
      'invalid_request',
    );
  });

  test('stalled uploads hold no database connection', async ({ hana, room }) => {
    const uploadCount = 25;
    const stalledUploads = await Promise.all(
      Array.from({ length: uploadCount }, () =>
        startStalledUpload(hana, createFile(room, { sizeBytes: 10_000 }), [0, 5000]),
      ),
    );
    await expect.poll(() => getStorageUsedBytes(hana)).toBe(uploadCount * 10_000);
    await Promise.all(stalledUploads.map(({ finish }) => finish()));
  });
});

describe('rules', () => {
  test('an empty memo.txt is refused with the reason', async ({ hana, room }) => {
    const file = createFile(room, { fileName: 'memo.txt', content: Buffer.alloc(0) });
    await expect(uploadFile(hana, file)).rejects.toThrow('This file is empty.');
  });

  test('a group outside the policy is refused', async ({ site, town, hana, room }) => {
    await setPolicy(site, town, { allowedFileTypes: ['image'] });
    await expect(uploadFile(hana, createFile(room))).rejects.toThrow(
      'Your administrator does not allow this file type (PDF).',
    );
  });

  test.for(['setup.exe', 'README', 'report.pdf.bat'])(
    '%s belongs to no group',
    async (fileName, { hana, room }) => {
      await expectRefusal(
        uploadFile(hana, createFile(room, { fileName })),
        'file_type_unsupported',
      );
    },
  );

  test('the size limit is exact', async ({ site, town, hana, room }) => {
    await setPolicy(site, town, { maxFileSizeMb: 1 });
    await uploadFile(hana, createFile(room, { sizeBytes: BYTES_PER_MB }));
    await expectRefusal(
      uploadFile(hana, createFile(room, { sizeBytes: BYTES_PER_MB + 1 })),
      'file_too_large',
    );
  });

  test('a non-member cannot upload', async ({ aoi, room }) => {
    await expectRefusal(uploadFile(aoi, createFile(room)), 'room_not_found');
  });

  test('a read-only room accepts no upload', async ({ site, town, hana }) => {
    const otherTown = await site.addTown('川北町', { allowCrossContact: true });
    await setPolicy(site, town, { allowCrossContact: true });
    const crossRoom = await hana.createRoom([await otherTown.addStaff('伊藤 大輔')]);
    await setPolicy(site, town, { allowCrossContact: false });
    await expectRefusal(uploadFile(hana, createFile(crossRoom)), 'room_read_only');
  });
});

describe('full disk', () => {
  afterEach(() => vi.restoreAllMocks());

  function simulateFullDisk(site) {
    // The logger also writes through `fs.write`.
    vi.spyOn(site.context.log, 'error').mockReturnValue();
    const error = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    for (const method of ['write', 'writev'] as const) {
      vi.spyOn(fs, method).mockImplementation((...parameters) =>
        process.nextTick(parameters.at(-1), error),
      );
    }
  }

  test('an upload is refused with the reason and reserves nothing', async ({
    site,
    hana,
    room,
  }) => {
    simulateFullDisk(site);
    await expect(uploadFile(hana, createFile(room, { sizeBytes: BYTES_PER_MB }))).rejects.toThrow(
      'The server has run out of disk space. Tell your administrator.',
    );
    expect(await getStorageUsedBytes(hana)).toBe(0);
  });

  test('an upload resumes once space is available', async ({ site, hana, room }) => {
    const file = createFile(room);
    await uploadFile(hana, file, [0, 400]);
    simulateFullDisk(site);
    await expectRefusal(uploadFile(hana, file, [400, 1000]), 'server_disk_full');
    vi.restoreAllMocks();
    const { id } = await uploadFile(hana, file, [400, 1000]);
    expect(await downloadChecksum(hana, id)).toBe(computeChecksum(file.content));
  });
});
