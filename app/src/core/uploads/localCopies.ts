/** The device's copy of each queued file, keyed by the upload's `clientId`. */

import { Refusal } from '@kairan/contract';
import type { ByteRange, DeviceFiles, LocalFile } from '../../services/deviceFiles';
import type { QueuedUpload } from './queuedUpload';

export function createLocalCopies(files: DeviceFiles) {
  const openFiles = new Map<string, Promise<LocalFile>>();

  function openCopy({ clientId, fileName }: QueuedUpload): Promise<LocalFile> {
    const file = openFiles.get(clientId) ?? files.persistentStore.open(clientId, fileName);
    openFiles.set(clientId, file);
    return file;
  }

  return {
    open: openCopy,

    async save(clientId: string, file: LocalFile) {
      // If the device's storage is full, the upload reads the temporary file until the app exits.
      const copy = files.persistentStore.save(clientId, file).catch(() => file);
      openFiles.set(clientId, copy);
      await copy;
    },

    /** Rejects with `attachment_not_found` if the copy is missing or unreadable. */
    async readPart(upload: QueuedUpload, range: ByteRange): Promise<Blob> {
      try {
        return await files.createFormPart(await openCopy(upload), range);
      } catch {
        throw new Refusal('attachment_not_found');
      }
    },

    /** Never rejects: a storage error must not block sending or signing out. */
    async remove(clientId: string) {
      const openFile = openFiles.get(clientId);
      openFiles.delete(clientId);
      await Promise.allSettled([
        openFile?.then(files.releaseTemporaryFile),
        files.persistentStore.remove(clientId),
      ]);
    },
  };
}
