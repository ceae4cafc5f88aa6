/** Sends the queue's requests while the app is online, and retries those that fail transiently. */

import { isRefusal, Refusal, type Upload } from '@kairan/contract';
import { pause } from '../../shared/async';
import type { ByteRange } from '../../services/deviceFiles';
import { getNextChunkSize, MIN_CHUNK_BYTES } from './chunkSize';
import type { QueuedUpload } from './queuedUpload';

/** Browsers open six connections per host. The rest stay free for messages and downloads. */
const MAX_PARALLEL_REQUESTS = 2;
const MAX_ATTEMPTS = 5;

export interface UploadWorkerOptions {
  listUploads(): QueuedUpload[];
  isOnline(): boolean;
  sendRange(upload: QueuedUpload, range: ByteRange, signal: AbortSignal): Promise<Upload>;
  /** Releases the server's reservation for a `removed` upload. */
  confirmRemoval(clientId: string): Promise<void>;
  onProgress(clientId: string, change: Partial<QueuedUpload>): void;
  onFailure(clientId: string, refusal: Refusal): void;
  retryDelayMs: number;
}

export function createUploadWorker(options: UploadWorkerOptions) {
  const { listUploads, isOnline, sendRange, confirmRemoval, onProgress, onFailure } = options;
  const activeRequests = new Map<string, AbortController>();
  const failureCounts = new Map<string, number>();
  let chunkBytes = MIN_CHUNK_BYTES;

  async function sendNextChunk(upload: QueuedUpload, signal: AbortSignal) {
    const { clientId, sizeBytes, receivedBytes: start } = upload;
    const end = Math.min(start + chunkBytes, sizeBytes);
    const startedAt = Date.now();
    try {
      const { id, status, receivedBytes } = await sendRange(upload, { start, end }, signal);
      chunkBytes = getNextChunkSize(end - start, Date.now() - startedAt);
      onProgress(
        clientId,
        status === 'ready'
          ? { attachmentId: id, receivedBytes: sizeBytes, state: 'ready' }
          : { attachmentId: id, receivedBytes },
      );
    } catch (error) {
      if (!isRefusal(error, 'upload_offset_mismatch')) throw error;
      onProgress(clientId, { receivedBytes: Number(error.details.receivedBytes) });
    }
  }

  async function handleFailure(clientId: string, error: unknown) {
    const refusal = isRefusal(error) ? error : new Refusal('unreachable');
    const failureCount = (failureCounts.get(clientId) ?? 0) + 1;
    if (refusal.isPassing && refusal.code !== 'server_disk_full' && failureCount < MAX_ATTEMPTS) {
      failureCounts.set(clientId, failureCount);
      await pause(options.retryDelayMs * 2 ** (failureCount - 1));
    } else {
      failureCounts.delete(clientId);
      onFailure(clientId, refusal);
    }
  }

  async function sendNextRequest(upload: QueuedUpload) {
    const { clientId, state } = upload;
    const controller = new AbortController();
    activeRequests.set(clientId, controller);
    try {
      if (state === 'removed') await confirmRemoval(clientId);
      else await sendNextChunk(upload, controller.signal);
      failureCounts.delete(clientId);
    } catch (error) {
      chunkBytes = MIN_CHUNK_BYTES;
      // A request that ends because of a cancellation or a disconnection is not an attempt.
      if (isOnline() && !controller.signal.aborted) await handleFailure(clientId, error);
    }
    activeRequests.delete(clientId);
    processQueue();
  }

  function processQueue() {
    if (!isOnline()) return;
    for (const upload of listUploads()) {
      if (activeRequests.has(upload.clientId)) continue;
      const canUpload = upload.state === 'uploading' && activeRequests.size < MAX_PARALLEL_REQUESTS;
      if (canUpload || upload.state === 'removed') void sendNextRequest(upload);
    }
  }

  return {
    processQueue,
    abortRequest: (clientId: string) => activeRequests.get(clientId)?.abort(),
    abortAllRequests() {
      chunkBytes = MIN_CHUNK_BYTES;
      for (const controller of activeRequests.values()) controller.abort();
    },
  };
}
