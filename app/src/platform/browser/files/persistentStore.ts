import { del, get, set } from 'idb-keyval';
import type { PersistentFileStore } from '../../../services/deviceFiles';
import { getBlob, registerBlob, releaseBlob } from './blobRegistry';

export const persistentStore: PersistentFileStore = {
  async save(key, file) {
    // A picked File refers to the user's disk, and becomes unreadable when they save it again.
    const copy = new Blob([await getBlob(file).arrayBuffer()]);
    await set(key, copy);
    releaseBlob(file);
    return registerBlob(copy, file.name);
  },

  async open(key, name) {
    const blob = await get<Blob>(key);
    if (!blob) throw new Error(`IndexedDB has no file for key ${key}`);
    return registerBlob(blob, name);
  },

  remove: (key) => del(key),
};
