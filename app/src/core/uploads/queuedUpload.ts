import type { RefusalBody } from '@kairan/contract';

/** The persisted state of one file, from being attached until its message is acknowledged. */
export interface QueuedUpload {
  clientId: string;
  roomId: string;
  fileName: string;
  sizeBytes: number;
  /** Bytes that the server has stored, which is the offset of the next chunk. */
  receivedBytes: number;
  queuedAt: number;
  /** A `removed` record is hidden, and remains until the server has released its reservation. */
  state: 'preparing' | 'uploading' | 'ready' | 'failed' | 'removed';
  /** Defined once the server counts the file toward the user's quota. */
  attachmentId?: string;
  /** Defined while `state` is `failed`. */
  refusal?: RefusalBody;
}

export function sortUploads(records: Record<string, QueuedUpload>): QueuedUpload[] {
  return Object.values(records).sort((a, b) => a.queuedAt - b.queuedAt);
}

/** The total size of accepted files that the server's `storageUsedBytes` does not include yet. */
export function sumUnreservedBytes(uploads: QueuedUpload[]): number {
  return uploads
    .filter(({ state, attachmentId }) => state === 'uploading' && !attachmentId)
    .reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}
