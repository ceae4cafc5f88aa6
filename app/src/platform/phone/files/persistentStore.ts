import { Directory, File, Paths } from 'expo-file-system';
import type { PersistentFileStore } from '../../../services/deviceFiles';
import { deleteIfExists, toLocalFile } from './temporaryFiles';

// The system may purge the cache directory, and iOS changes absolute paths when the app updates.
const getUploadDirectory = () => new Directory(Paths.document, 'uploads');
const getStoredFile = (key: string) => new File(getUploadDirectory(), key);

export const persistentStore: PersistentFileStore = {
  async save(key, { uri, name }) {
    const destination = getStoredFile(key);
    getUploadDirectory().create({ idempotent: true });
    await new File(uri).move(destination);
    return toLocalFile(destination.uri, name);
  },

  async open(key, name) {
    const { exists, uri } = getStoredFile(key);
    if (!exists) throw new Error(`The upload directory has no file for key ${key}`);
    return toLocalFile(uri, name);
  },

  remove: async (key) => deleteIfExists(getStoredFile(key)),
};
