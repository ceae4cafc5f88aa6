import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { OutboxEntry } from '../../../core/outbox/outbox';
import { useAccount } from '../../../core/session';
import { sortUploads, type QueuedUpload } from '../../../core/uploads/queuedUpload';

/** The uploads in a room's composer, which are those that no outbox entry refers to. */
export function selectDraftUploads(
  records: Record<string, QueuedUpload>,
  entries: Record<string, OutboxEntry>,
  roomId: string,
): QueuedUpload[] {
  const submittedIds = new Set(Object.values(entries).flatMap(({ uploadIds = [] }) => uploadIds));
  return sortUploads(records).filter(
    (upload) =>
      upload.roomId === roomId && upload.state !== 'removed' && !submittedIds.has(upload.clientId),
  );
}

/** A failed upload stays in the composer with its reason, and is not sent with the next message. */
export const isSendable = ({ state }: QueuedUpload) => state !== 'failed';

/** Returns ids only, so that progress does not render the caller again. */
export function useDraftUploadIds(roomId: string, filter: 'all' | 'sendable'): string[] {
  const { uploads, outbox } = useAccount();
  const entries = useStore(outbox.store);
  return useStore(
    uploads.store,
    useShallow((records) =>
      selectDraftUploads(records, entries, roomId)
        .filter((upload) => filter === 'all' || isSendable(upload))
        .map(({ clientId }) => clientId),
    ),
  );
}
