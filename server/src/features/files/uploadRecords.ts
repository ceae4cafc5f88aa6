/** The short transactions before and after an upload request's body is received. */

import { sql, type Updateable } from 'kysely';
import {
  findFileSizeRefusal,
  findUploadRefusal,
  getFileType,
  getJpegFileName,
  Refusal,
  type UploadFields,
  type UploadPolicy,
} from '@kairan/contract';
import type { Caller } from '../../access/caller';
import { enterRoom, requireWritable } from '../../access/rooms';
import type { Db } from '../../db/database';
import { getMunicipality } from '../people/queries';
import { findUploadRow, requireUnsentCapacity } from './queries';
import { adjustStorageUsage, lockStorageUsage } from './quota';
import type { AttachmentRow, FileTables } from './tables';

export interface UploadDeclaration extends UploadFields {
  /** Absent when the request carries the whole file. `end` is exclusive. */
  range?: { start: number; end: number };
  /** The file's size if `range` is given. Otherwise a lower bound, until the body has ended. */
  declaredBytes: number;
}

export interface Reservation {
  row: AttachmentRow;
  policy: UploadPolicy;
  /** The owner's `storageUsedBytes` without this upload. */
  otherUsedBytes: number;
}

function requireSameFile(
  row: AttachmentRow,
  { roomId, fileName, range, declaredBytes }: UploadDeclaration,
): void {
  const totalBytes = row.status === 'ready' ? row.receivedBytes : row.sizeBytes;
  const isSameSize = !range || row.receivedBytes === 0 || declaredBytes === totalBytes;
  // Only the first chunk names the file.
  const isFirstChunk = !range || range.start === 0;
  const isSameName = !isFirstChunk || [fileName, getJpegFileName(fileName)].includes(row.fileName);
  if (row.roomId !== roomId || !isSameSize || !isSameName)
    throw new Refusal('upload_client_id_reused');
}

function requireOffset(offset: number, receivedBytes: number): void {
  if (offset !== receivedBytes) throw new Refusal('upload_offset_mismatch', { receivedBytes });
}

async function insertUpload(
  trx: Db,
  ownerId: string,
  declaration: UploadDeclaration,
  roomNameAtUpload: string | null,
) {
  const { roomId, clientId, fileName, declaredBytes } = declaration;
  await requireUnsentCapacity(trx, ownerId);
  await adjustStorageUsage(trx, ownerId, declaredBytes);
  return trx
    .insertInto('attachments')
    .values({
      ownerId,
      clientId,
      roomId,
      roomNameAtUpload,
      fileName,
      mimeType: getFileType(fileName)?.mimeType ?? '',
      sizeBytes: declaredBytes,
      status: 'uploading',
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

function updateUpload(trx: Db, id: string, changes: Updateable<FileTables['attachments']>) {
  return trx
    .updateTable('attachments')
    .set({ ...changes, updatedAt: sql`now()` })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Checks every rule, and reserves quota for a new `clientId`. A completed upload is returned as is. */
export function reserveUpload(
  db: Db,
  caller: Caller,
  declaration: UploadDeclaration,
): Promise<Reservation> {
  return db.transaction().execute(async (trx) => {
    const room = await enterRoom(trx, caller, declaration.roomId);
    const policy = await getMunicipality(trx, caller.municipalityId);
    const usedBytes = await lockStorageUsage(trx, caller.id);
    const existing = await findUploadRow(trx, caller.id, declaration.clientId);
    const otherUsedBytes = usedBytes - (existing?.sizeBytes ?? 0);
    if (existing) requireSameFile(existing, declaration);
    if (existing?.status === 'ready') return { row: existing, policy, otherUsedBytes };

    requireWritable(room);
    requireOffset(declaration.range?.start ?? 0, existing?.receivedBytes ?? 0);
    const { fileName } = existing ?? declaration;
    const refusal = findUploadRefusal(
      { fileName, sizeBytes: declaration.declaredBytes },
      policy,
      otherUsedBytes,
    );
    if (refusal) throw refusal;

    const row = existing
      ? await updateUpload(trx, existing.id, { requestCount: existing.requestCount + 1 })
      : await insertUpload(trx, caller.id, declaration, room.name);
    return { row, policy, otherUsedBytes };
  });
}

/** Applies `changes` and settles the quota, unless another request has changed the upload first. */
export function commitUpload(
  db: Db,
  { row, policy }: Reservation,
  changes: Partial<AttachmentRow> & { sizeBytes: number },
): Promise<AttachmentRow> {
  return db.transaction().execute(async (trx) => {
    const usedBytes = await lockStorageUsage(trx, row.ownerId);
    const current = await trx
      .selectFrom('attachments')
      .select(['sizeBytes', 'receivedBytes'])
      .where('id', '=', row.id)
      .where('status', '=', 'uploading')
      .executeTakeFirstOrThrow(() => new Refusal('attachment_not_found'));
    requireOffset(row.receivedBytes, current.receivedBytes);
    const refusal = findFileSizeRefusal(changes.sizeBytes, policy, usedBytes - current.sizeBytes);
    if (refusal) throw refusal;

    await adjustStorageUsage(trx, row.ownerId, changes.sizeBytes - current.sizeBytes);
    return updateUpload(trx, row.id, changes);
  });
}
