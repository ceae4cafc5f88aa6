/** Messages that the server has not acknowledged. They are stored first, and sent in order per room. */

import { isRefusal, type OutgoingMessage, type Quote, type RefusalBody } from '@kairan/contract';
import { pause } from '../../shared/async';
import { isPermanentRefusal, isTransientRefusal, serializeRefusal } from '../../shared/refusals';
import type { StoredMap } from '../storage/storedMap';
import type { UploadQueue } from '../uploads/uploadQueue';

const MAX_ATTEMPTS = 3;

export interface OutboxEntry {
  outgoing: OutgoingMessage;
  /** For showing the quote until the server supplies it. */
  quote: Quote | null;
  /** The `clientId` of each attached file. Other entries go first until all of these are `ready`. */
  uploadIds?: string[];
  queuedAt: number;
  /** A `failed` entry holds up those behind it. A `refused` one does not. */
  state: 'waiting' | 'failed' | 'refused';
  refusal?: RefusalBody;
}

interface OutboxOptions {
  entries: StoredMap<OutboxEntry>;
  uploads: Pick<UploadQueue, 'get' | 'retry' | 'restart' | 'remove'>;
  isOnline(): boolean;
  /** Resolves once the server has stored the message and the cache has it. */
  transmit(outgoing: OutgoingMessage): Promise<void>;
  retryDelayMs?: number;
}

export function inSendingOrder(
  entries: Record<string, OutboxEntry>,
  roomId?: string,
): OutboxEntry[] {
  return Object.values(entries)
    .filter(({ outgoing }) => roomId === undefined || outgoing.roomId === roomId)
    .sort((a, b) => a.queuedAt - b.queuedAt);
}

export function createOutbox({
  entries,
  uploads,
  isOnline,
  transmit,
  retryDelayMs = 1000,
}: OutboxOptions) {
  const failureCounts = new Map<string, number>();
  const drainingRoomIds = new Set<string>();
  let lastSave: Promise<unknown> = Promise.resolve();

  const listEntries = (roomId?: string) => inSendingOrder(entries.store.getState(), roomId);
  const getUploads = ({ uploadIds = [] }: OutboxEntry) => uploadIds.map((id) => uploads.get(id));
  const isInRoomQueue = (entry: OutboxEntry) =>
    entry.state !== 'refused' && getUploads(entry).every((upload) => upload?.state === 'ready');

  function saveEntry(clientId: string, entry: OutboxEntry | undefined) {
    const saving = entries.set(clientId, entry);
    // If the device's storage is full, the entry is still held in memory and still sent.
    lastSave = saving.catch(() => {});
    return saving;
  }

  function setState(clientId: string, state: OutboxEntry['state'], refusal?: RefusalBody) {
    const entry = entries.get(clientId);
    failureCounts.delete(clientId);
    if (entry) void saveEntry(clientId, { ...entry, state, refusal });
  }

  async function handleFailure(
    { outgoing: { clientId }, uploadIds = [] }: OutboxEntry,
    error: unknown,
  ) {
    const failureCount =
      (failureCounts.get(clientId) ?? 0) + (isRefusal(error, 'too_many_requests') ? 0 : 1);
    const hasExpiredUpload = uploadIds.length > 0 && isRefusal(error, 'attachment_not_found');
    if (hasExpiredUpload && failureCount < MAX_ATTEMPTS) {
      failureCounts.set(clientId, failureCount);
      for (const uploadId of uploadIds) uploads.restart(uploadId);
      return;
    }
    if (isPermanentRefusal(error)) return setState(clientId, 'refused', serializeRefusal(error));
    if (!isOnline()) return;
    if (failureCount >= MAX_ATTEMPTS) return setState(clientId, 'failed');
    failureCounts.set(clientId, failureCount);
    await pause(retryDelayMs);
  }

  async function sendEntry(entry: OutboxEntry) {
    const attachmentIds = getUploads(entry).flatMap((upload) => upload?.attachmentId ?? []);
    try {
      await transmit(attachmentIds.length ? { ...entry.outgoing, attachmentIds } : entry.outgoing);
      removeEntry(entry.outgoing.clientId);
    } catch (error) {
      await handleFailure(entry, error);
    }
  }

  async function drainRoom(roomId: string) {
    if (drainingRoomIds.has(roomId)) return;
    drainingRoomIds.add(roomId);
    for (;;) {
      await lastSave;
      const nextEntry = listEntries(roomId).find(isInRoomQueue);
      if (nextEntry?.state !== 'waiting' || !isOnline()) break;
      await sendEntry(nextEntry);
    }
    drainingRoomIds.delete(roomId);
  }

  /** Refuses each waiting entry that has a failed upload, and sends the entries that are ready. */
  function processEntries() {
    for (const entry of listEntries()) {
      const refusal = getUploads(entry).find((upload) => upload?.state === 'failed')?.refusal;
      if (refusal && entry.state === 'waiting')
        setState(entry.outgoing.clientId, 'refused', refusal);
      void drainRoom(entry.outgoing.roomId);
    }
  }

  function removeEntry(clientId: string) {
    const entry = entries.get(clientId);
    if (!entry) return;
    failureCounts.delete(clientId);
    for (const uploadId of entry.uploadIds ?? []) uploads.remove(uploadId);
    void saveEntry(clientId, undefined);
    processEntries();
  }

  return {
    store: entries.store,
    processEntries,

    /** Shows at once. Rejects if the device could not store it, though it is sent all the same. */
    add(
      outgoing: OutgoingMessage,
      quote: Quote | null = null,
      uploadIds?: string[],
    ): Promise<void> {
      const queuedAt = Math.max(Date.now(), (listEntries().at(-1)?.queuedAt ?? 0) + 1);
      const entry: OutboxEntry = { outgoing, quote, uploadIds, queuedAt, state: 'waiting' };
      const saving = saveEntry(outgoing.clientId, entry);
      processEntries();
      return saving;
    },

    retry(clientId: string) {
      for (const uploadId of entries.get(clientId)?.uploadIds ?? []) uploads.retry(uploadId);
      setState(clientId, 'waiting');
      processEntries();
    },

    /** For a message that the user discards, or that turns out to be stored after all. */
    remove: removeEntry,

    /** Cancels one file. Its message, if any, is sent without it, or removed if nothing remains. */
    removeUpload(uploadId: string) {
      uploads.remove(uploadId);
      const entry = listEntries().find(({ uploadIds }) => uploadIds?.includes(uploadId));
      if (!entry) return;
      const { clientId, text } = entry.outgoing;
      const uploadIds = entry.uploadIds?.filter((id) => id !== uploadId);
      if (!uploadIds?.length && text.trim() === '') return removeEntry(clientId);
      void saveEntry(clientId, { ...entry, uploadIds, state: 'waiting', refusal: undefined });
      processEntries();
    },

    /** Called on each new connection. Retries the entries that failed transiently. */
    resume() {
      for (const { outgoing, state, refusal } of listEntries()) {
        if (state === 'failed' || isTransientRefusal(refusal))
          setState(outgoing.clientId, 'waiting');
      }
      processEntries();
    },
  };
}
