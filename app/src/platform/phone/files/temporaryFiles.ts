import { Directory, File, Paths } from 'expo-file-system';
import { Refusal } from '@kairan/contract';
import type { LocalFile } from '../../../services/deviceFiles';
import { newId } from '../../../shared/newId';

const getDownloadDirectory = () => new Directory(Paths.cache, 'downloads');

export function toLocalFile(uri: string, name: string): LocalFile {
  return { uri, name, sizeBytes: new File(uri).size };
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export async function createTemporaryFile(response: Response, name: string): Promise<LocalFile> {
  // The share sheet shows the name on disk, so each file gets its own directory.
  const directoryUri = Paths.join(getDownloadDirectory(), newId());
  // `Paths.join` leaves `[`, `]` and `|` unescaped, which Android's URI parser rejects.
  const file = new File(`${directoryUri}/${encodeURIComponent(name)}`);
  file.create({ intermediates: true });
  await response.body?.pipeTo(file.writableStream()).catch((error: { code?: unknown }) => {
    deleteIfExists(file);
    // A file system error has a `code`. Expo's fetch reports a lost connection as a plain Error.
    throw error.code ? error : new Refusal('unreachable');
  });
  return toLocalFile(file.uri, name);
}

export function releaseTemporaryFile({ uri }: LocalFile): void {
  deleteIfExists(new File(uri));
}

export function clearTemporaryFiles(): void {
  deleteIfExists(getDownloadDirectory());
}
