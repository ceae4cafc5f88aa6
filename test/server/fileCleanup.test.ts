import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { describe, expect } from 'vitest';
import { filesApi } from '@kairan/contract';
import { secondsFromNow } from '../../server/src/db/expressions';
import { fileCleanupJob } from '../../server/src/features/files/cleanup';
import { reconcileStoredFiles } from '../../server/src/features/files/reconciliation';
import { getAttachmentDirectory } from '../../server/src/storage/fileStore';
import { test } from '../support/serverTest';
import {
  computeChecksum,
  createFile,
  downloadChecksum,
  getStorageUsedBytes,
  listStoredFiles,
  sendFile,
  uploadFile,
} from '../support/uploads';

describe('clean-up job', () => {
  async function runCleanupAfter(site, owner, elapsedHours: number) {
    await site.db
      .updateTable('attachments')
      .set({ updatedAt: secondsFromNow(-elapsedHours * 3600) })
      .where('ownerId', '=', owner.id)
      .execute();
    await fileCleanupJob.run(site.context, {});
  }

  test('keeps an unsent upload for 71 hours', async ({ site, hana, room }) => {
    await uploadFile(hana, createFile(room), [0, 400]);
    await runCleanupAfter(site, hana, 71);
    expect(await listStoredFiles(site, hana)).toMatchObject([{ sizeBytes: 400 }]);
  });

  test('discards only unsent uploads after 72 hours', async ({ site, hana, room }) => {
    await uploadFile(hana, createFile(room));
    await uploadFile(hana, createFile(room), [0, 400]);
    await sendFile(hana, createFile(room, { sizeBytes: 300 }));
    await runCleanupAfter(site, hana, 73);
    expect(await getStorageUsedBytes(hana)).toBe(300);
    expect(await listStoredFiles(site, hana)).toMatchObject([{ sizeBytes: 300 }]);
  });

  test('frees the clientId of an expired upload', async ({ site, hana, room }) => {
    const file = createFile(room);
    await uploadFile(hana, file);
    await runCleanupAfter(site, hana, 73);
    const { id } = await uploadFile(hana, file);
    expect(await downloadChecksum(hana, id)).toBe(computeChecksum(file.content));
  });

  test('removes the content of a deleted file that a crash left behind', async ({
    site,
    hana,
    room,
  }) => {
    const { attachment } = await sendFile(hana, createFile(room));
    const [{ path }] = await listStoredFiles(site, hana);
    await hana.call(filesApi.remove, { params: attachment });
    await mkdir(dirname(path));
    await writeFile(path, 'stray');
    await runCleanupAfter(site, hana, 2);
    expect(await listStoredFiles(site, hana)).toEqual([]);
  });

  test('removes the chunks of a completed file that a crash left behind', async ({
    site,
    hana,
    room,
  }) => {
    await sendFile(hana, createFile(room));
    const expectedFiles = await listStoredFiles(site, hana);
    await writeFile(join(dirname(expectedFiles[0].path), 'partial'), 'stray');
    await runCleanupAfter(site, hana, 2);
    expect(await listStoredFiles(site, hana)).toEqual(expectedFiles);
  });
});

describe('reconciliation after a restore', () => {
  test('releases the quota of a missing file only with apply', async ({ site, hana, room }) => {
    const { attachment } = await sendFile(hana, createFile(room));
    await rm((await listStoredFiles(site, hana))[0].path);
    expect((await reconcileStoredFiles(site.context)).missingIds).toEqual([attachment.id]);
    expect(await getStorageUsedBytes(hana)).toBe(1000);
    await reconcileStoredFiles(site.context, { apply: true });
    expect(await getStorageUsedBytes(hana)).toBe(0);
  });

  test('removes a directory that has no attachment', async ({ site }) => {
    const orphanId = randomUUID();
    await mkdir(getAttachmentDirectory(site.context.settings, orphanId), { recursive: true });
    expect((await reconcileStoredFiles(site.context, { apply: true })).orphanIds).toEqual([
      orphanId,
    ]);
    expect((await reconcileStoredFiles(site.context)).orphanIds).toEqual([]);
  });
});
