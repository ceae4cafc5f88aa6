import { File, FileMode } from 'expo-file-system';
import type { ByteRange, LocalFile } from '../../../services/deviceFiles';

/** Uses a file handle because `File.slice()` reads the whole file on each call. */
async function readByteRange(uri: string, { start, end }: ByteRange): Promise<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return await handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

export async function createFormPart(
  { uri, name, sizeBytes }: LocalFile,
  range: ByteRange = { start: 0, end: sizeBytes },
): Promise<Blob> {
  const bytes = await readByteRange(uri, range);
  // React Native's Blob cannot be built from bytes. Expo's fetch accepts any part with `bytes()`.
  return { name, type: 'application/octet-stream', bytes: async () => bytes } as unknown as Blob;
}
