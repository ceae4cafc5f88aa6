/** Maps the `uri` of each `LocalFile` to its Blob. */

import type { LocalFile } from '../../../services/deviceFiles';

const blobsByUri = new Map<string, Blob>();

export function registerBlob(blob: Blob, name: string, uri = URL.createObjectURL(blob)): LocalFile {
  blobsByUri.set(uri, blob);
  return { uri, name, sizeBytes: blob.size };
}

export function getBlob({ uri }: LocalFile): Blob {
  const blob = blobsByUri.get(uri);
  if (!blob) throw new Error(`No Blob is registered for uri ${uri}`);
  return blob;
}

export function releaseBlob({ uri }: Pick<LocalFile, 'uri'>): void {
  URL.revokeObjectURL(uri);
  blobsByUri.delete(uri);
}

export function releaseAllBlobs(): void {
  for (const uri of blobsByUri.keys()) releaseBlob({ uri });
}
