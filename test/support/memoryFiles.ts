/** The parts of `DeviceFiles` that the upload queue uses, in memory, for tests under Node. */
import type { DeviceFiles, LocalFile } from '../../app/src/services/deviceFiles';

export function createMemoryFiles() {
  const temporaryFiles = new Map<string, Uint8Array>();
  const persistentFiles = new Map<string, Uint8Array>();

  function createFile(name: string, bytes: Uint8Array): LocalFile {
    const uri = `memory:${crypto.randomUUID()}`;
    temporaryFiles.set(uri, bytes);
    return { uri, name, sizeBytes: bytes.length };
  }

  const deviceFiles = {
    compressImage: () => Promise.reject(new Error('This device has no image decoder')),
    createFormPart: async ({ uri, name }, range) =>
      new File([temporaryFiles.get(uri).subarray(range?.start, range?.end)], name),
    releaseTemporaryFile: ({ uri }) => void temporaryFiles.delete(uri),
    clearTemporaryFiles: () => temporaryFiles.clear(),
    persistentStore: {
      async save(key, file) {
        persistentFiles.set(key, temporaryFiles.get(file.uri));
        return file;
      },
      async open(key, name) {
        if (!persistentFiles.has(key)) throw new Error(`No file is stored for key ${key}`);
        return createFile(name, persistentFiles.get(key));
      },
      remove: async (key) => void persistentFiles.delete(key),
    },
  } as DeviceFiles;

  return { ...deviceFiles, createFile, persistentFiles };
}
