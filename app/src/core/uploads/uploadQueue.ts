/** One user's attached files. Each is compressed, checked, copied to the device, then uploaded. */

import { findUploadRefusal, Refusal, type Me, type Upload } from '@kairan/contract';
import type { Chunk } from '../../services/attachments';
import type { DeviceFiles, LocalFile } from '../../services/deviceFiles';
import { createTurns } from '../../shared/async';
import { isTransientRefusal, serializeRefusal } from '../../shared/refusals';
import type { StoredMap } from '../storage/storedMap';
import { compressIfImage } from './compression';
import { createLocalCopies } from './localCopies';
import { sortUploads, sumUnreservedBytes, type QueuedUpload } from './queuedUpload';
import { createUploadWorker } from './uploadWorker';

/** After this long without progress, a browser tab continues the uploads of a closed tab. */
const IDLE_TIMEOUT_MS = 20_000;

interface UploadQueueOptions {
  records: StoredMap<QueuedUpload>;
  files: DeviceFiles;
  getMe(): Pick<Me, 'municipality' | 'storageUsedBytes'>;
  isOnline(): boolean;
  sendChunk(chunk: Chunk, signal: AbortSignal): Promise<Upload>;
  /** Has no effect on a file that is already part of a message. */
  cancelOnServer(clientId: string): Promise<void>;
  /** Called when an upload becomes `ready` or `failed`. */
  onSettled(): void;
  retryDelayMs?: number;
}

export type UploadQueue = ReturnType<typeof createUploadQueue>;

export function createUploadQueue(options: UploadQueueOptions) {
  const { records, files, getMe, isOnline, onSettled, retryDelayMs = 1000 } = options;
  const localCopies = createLocalCopies(files);
  const runSerially = createTurns();
  const listUploads = () => sortUploads(records.store.getState());

  const worker = createUploadWorker({
    listUploads,
    isOnline,
    retryDelayMs,
    sendRange: async (upload, range, signal) =>
      options.sendChunk({ upload, range, part: await localCopies.readPart(upload, range) }, signal),
    async confirmRemoval(clientId) {
      await options.cancelOnServer(clientId);
      saveRecord(clientId, undefined);
    },
    onProgress: updateUpload,
    onFailure(clientId, refusal) {
      // The server expires a reservation that could not be cancelled.
      if (isRemoved(clientId)) saveRecord(clientId, undefined);
      else failUpload(clientId, refusal);
    },
  });

  function saveRecord(clientId: string, upload: QueuedUpload | undefined) {
    // If the device's storage is full, the record remains in memory and the upload continues.
    records.set(clientId, upload).catch(() => {});
  }

  function isRemoved(clientId: string): boolean {
    return (records.get(clientId)?.state ?? 'removed') === 'removed';
  }

  function updateUpload(clientId: string, change: Partial<QueuedUpload>) {
    const upload = records.get(clientId);
    if (!upload || upload.state === 'removed') return;
    saveRecord(clientId, { ...upload, ...change });
    if (change.state === 'ready' || change.state === 'failed') onSettled();
  }

  function failUpload(clientId: string, refusal: Refusal) {
    updateUpload(clientId, { state: 'failed', refusal: serializeRefusal(refusal) });
  }

  function startUpload(clientId: string) {
    const upload = records.get(clientId);
    if (!upload) return;
    const { municipality, storageUsedBytes } = getMe();
    const usedBytes = storageUsedBytes + sumUnreservedBytes(listUploads());
    const refusal = !upload.attachmentId && findUploadRefusal(upload, municipality, usedBytes);
    if (refusal) return failUpload(clientId, refusal);
    updateUpload(clientId, { state: 'uploading', refusal: undefined });
    worker.processQueue();
  }

  async function prepareUpload(clientId: string, original: LocalFile) {
    const file = await compressIfImage(files, original);
    const metadata = { fileName: file.name, sizeBytes: file.sizeBytes };
    updateUpload(clientId, metadata);
    // `startUpload` checks the quota after the copy is saved, so that a photo taken with a full
    // quota can be retried.
    const refusal = findUploadRefusal(metadata, getMe().municipality, 0);
    if (refusal) {
      failUpload(clientId, refusal);
      return files.releaseTemporaryFile(file);
    }
    await localCopies.save(clientId, file);
    if (isRemoved(clientId)) await localCopies.remove(clientId);
    else startUpload(clientId);
  }

  // The app exited before it had copied these files.
  for (const upload of listUploads().filter(({ state }) => state === 'preparing')) {
    const refusal = serializeRefusal(new Refusal('attachment_not_found'));
    saveRecord(upload.clientId, { ...upload, state: 'failed', refusal });
  }

  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = records.store.subscribe(() => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(worker.processQueue, IDLE_TIMEOUT_MS);
  });

  return {
    store: records.store,
    get: records.get,
    openLocalCopy: localCopies.open,

    /** The upload is listed immediately. Resolves when it has been prepared. */
    add(clientId: string, roomId: string, file: LocalFile): Promise<void> {
      saveRecord(clientId, {
        clientId,
        roomId,
        fileName: file.name,
        sizeBytes: file.sizeBytes,
        receivedBytes: 0,
        queuedAt: Math.max(Date.now(), (listUploads().at(-1)?.queuedAt ?? 0) + 1),
        state: 'preparing',
      });
      // Decoding several photos in parallel can exhaust a phone's memory.
      return runSerially('prepare', () => prepareUpload(clientId, file));
    },

    retry(clientId: string) {
      if (records.get(clientId)?.state === 'failed') startUpload(clientId);
    },

    /** Uploads a `ready` file again. If the server still has it, only one chunk is sent. */
    restart(clientId: string) {
      updateUpload(clientId, { state: 'uploading', receivedBytes: 0 });
      worker.processQueue();
    },

    /** Deletes the local copy, and the server's copy unless it is part of a message. */
    remove(clientId: string) {
      updateUpload(clientId, { state: 'removed' });
      worker.abortRequest(clientId);
      void localCopies.remove(clientId);
      worker.processQueue();
    },

    pause: worker.abortAllRequests,

    /** Called on each new connection. Also retries uploads that failed transiently. */
    resume() {
      for (const { clientId, refusal } of listUploads()) {
        if (isTransientRefusal(refusal)) startUpload(clientId);
      }
      worker.processQueue();
    },

    async close({ erase }: { erase: boolean }) {
      unsubscribe();
      clearTimeout(idleTimer);
      worker.abortAllRequests();
      const erasedUploads = erase ? listUploads() : [];
      await Promise.all([
        ...erasedUploads.map(({ clientId }) => localCopies.remove(clientId)),
        records.close({ erase }),
      ]);
    },
  };
}
