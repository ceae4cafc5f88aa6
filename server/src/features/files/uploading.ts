/** One upload request: reserve, stream to disk without holding a database connection, commit. */

import { randomUUID } from 'node:crypto';
import { findFileSizeRefusal, isRefusal, Refusal } from '@kairan/contract';
import type { Caller } from '../../access/caller';
import type { Context } from '../../context';
import {
  copyDurably,
  getAttachmentDirectory,
  getFileSize,
  getPartialPath,
  getStoredPaths,
  isDiskFullError,
  removeFiles,
  writeDurably,
} from '../../storage/fileStore';
import { processContent } from './content';
import { discardUnsentUpload, pruneStoredFiles } from './erasure';
import { findUploadRow } from './queries';
import { emitStorageChanged } from './quota';
import type { AttachmentRow } from './tables';
import {
  commitUpload,
  reserveUpload,
  type Reservation,
  type UploadDeclaration,
} from './uploadRecords';

export interface UploadRequest extends UploadDeclaration {
  body: AsyncIterable<Buffer>;
}

async function* enforceSizeRules(
  body: AsyncIterable<Buffer>,
  { policy, otherUsedBytes }: Reservation,
) {
  let byteCount = 0;
  for await (const bytes of body) {
    byteCount += bytes.length;
    const refusal = findFileSizeRefusal(byteCount, policy, otherUsedBytes);
    if (refusal) throw refusal;
    yield bytes;
  }
}

async function* enforceLength(body: AsyncIterable<Buffer>, expectedBytes: number) {
  let byteCount = 0;
  for await (const bytes of body) {
    byteCount += bytes.length;
    if (byteCount > expectedBytes) break;
    yield bytes;
  }
  if (byteCount !== expectedBytes) {
    const problem = `file: expected the ${expectedBytes} bytes that Content-Range declares`;
    throw new Refusal('invalid_request', { field: 'file', problem });
  }
}

/** `writeContent` puts the complete file at the path that it is given. */
async function completeUpload(
  context: Context,
  reservation: Reservation,
  writeContent: (path: string) => Promise<void>,
) {
  const { id, ownerId, fileName } = reservation.row;
  const storageKey = randomUUID();
  const paths = getStoredPaths(getAttachmentDirectory(context.settings, id), storageKey);
  let columns;
  try {
    await writeContent(paths.content);
    columns = await processContent(paths, fileName);
  } catch (error) {
    await removeFiles(Object.values(paths));
    throw error;
  }
  // The files are kept if this throws: a commit can succeed although its reply is lost.
  const row = await commitUpload(context.db, reservation, {
    ...columns,
    storageKey,
    status: 'ready',
    needsPruning: true,
  });
  await pruneStoredFiles(context, row);
  emitStorageChanged(context, ownerId);
  return row;
}

async function storeBody(
  context: Context,
  reservation: Reservation,
  { range, declaredBytes: sizeBytes, body }: UploadRequest,
) {
  if (!range || range.end - range.start === sizeBytes) {
    const wholeFile = range ? enforceLength(body, sizeBytes) : enforceSizeRules(body, reservation);
    return completeUpload(context, reservation, (path) => writeDurably(path, wholeFile));
  }

  const partialPath = getPartialPath(getAttachmentDirectory(context.settings, reservation.row.id));
  if ((await getFileSize(partialPath)) < range.start) {
    // A restored backup can lack chunks that its database counts.
    await commitUpload(context.db, reservation, { sizeBytes, receivedBytes: 0 });
    throw new Refusal('upload_offset_mismatch', { receivedBytes: 0 });
  }
  await writeDurably(partialPath, enforceLength(body, range.end - range.start), range.start);
  return range.end < sizeBytes
    ? commitUpload(context.db, reservation, { sizeBytes, receivedBytes: range.end })
    : completeUpload(context, reservation, (path) => copyDurably(partialPath, path, sizeBytes));
}

/** Releases the reservation unless the upload has stored chunks that a retry can build on. */
async function releaseFailedUpload(
  context: Context,
  { id, ownerId, requestCount }: AttachmentRow,
  error: unknown,
) {
  const isFileRefused = isRefusal(error) && [413, 415].includes(error.status);
  await discardUnsentUpload(context, ownerId, (eb) =>
    eb.and(
      isFileRefused
        ? { id, status: 'uploading' }
        : { id, status: 'uploading', receivedBytes: 0, requestCount },
    ),
  );
}

export async function receiveUpload(
  context: Context,
  caller: Caller,
  request: UploadRequest,
): Promise<AttachmentRow> {
  const reservation = await reserveUpload(context.db, caller, request);
  const { row } = reservation;
  if (row.status === 'ready') return row;
  if (row.requestCount === 1) emitStorageChanged(context, caller.id);

  try {
    return await storeBody(context, reservation, request);
  } catch (error) {
    // A concurrent request that cancels or completes the upload also removes this request's files.
    const current = await findUploadRow(context.db, caller.id, request.clientId);
    if (current?.id !== row.id) {
      await pruneStoredFiles(context, { id: row.id, storageKey: null });
      throw new Refusal('attachment_not_found');
    }
    if (current.status === 'ready') {
      await pruneStoredFiles(context, current);
      return current;
    }

    await releaseFailedUpload(context, row, error);
    if (!isDiskFullError(error)) throw error;
    context.log.error('upload refused: no space left in FILES_DIR');
    throw new Refusal('server_disk_full');
  }
}
