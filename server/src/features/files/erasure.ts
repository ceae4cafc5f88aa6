/** Erasing has two steps: a transaction clears the rows, and after its commit the files are removed. */

import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import type { Base, Context } from '../../context';
import type { Db } from '../../db/database';
import { anyOf } from '../../db/expressions';
import type { Tables } from '../../db/tables';
import { getAttachmentDirectory, pruneDirectory } from '../../storage/fileStore';
import { revise } from '../messages/revisions';
import { lockRoom } from '../rooms/locks';
import { adjustStorageUsage, emitStorageChanged, lockStorageUsage } from './quota';
import type { AttachmentRow } from './tables';

type AttachmentFilter = (eb: ExpressionBuilder<Tables, 'attachments'>) => Expression<SqlBool>;

const ERASED_COLUMNS = {
  status: 'deleted',
  clientId: null,
  roomNameAtUpload: null,
  fileName: '',
  mimeType: '',
  sizeBytes: 0,
  receivedBytes: 0,
  storageKey: null,
  width: null,
  height: null,
  needsPruning: true,
} as const;

/** Clears the owner's rows that match `filter` and releases their quota. Returns their ids. */
export async function eraseAttachmentRows(
  trx: Db,
  ownerId: string,
  filter: AttachmentFilter,
): Promise<string[]> {
  await lockStorageUsage(trx, ownerId);
  const rows = await trx
    .selectFrom('attachments')
    .select(['id', 'sizeBytes'])
    .where('ownerId', '=', ownerId)
    .where('status', '<>', 'deleted')
    .where(filter)
    // Sending a message binds attachments without locking the user.
    .forUpdate()
    .execute();
  const ids = rows.map(({ id }) => id);
  const releasedBytes = rows.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  await trx
    .updateTable('attachments')
    .set({ ...ERASED_COLUMNS, updatedAt: sql`now()` })
    .where('id', '=', anyOf(ids))
    .execute();
  await adjustStorageUsage(trx, ownerId, -releasedBytes);
  return ids;
}

/** Clears one row, sent or not, whether or not its owner is still a member. Returns the revised messages. */
export function eraseAttachmentAndRevise(
  db: Db,
  { id, ownerId, roomId }: Pick<AttachmentRow, 'id' | 'ownerId' | 'roomId'>,
) {
  return db.transaction().execute(async (trx) => {
    await lockRoom(trx, roomId);
    const erasedIds = await eraseAttachmentRows(trx, ownerId, (eb) => eb('id', '=', id));
    const erased = await trx
      .selectFrom('attachments')
      .select('messageId')
      .where('id', '=', anyOf(erasedIds))
      .executeTakeFirst();
    return erased?.messageId ? revise(trx, roomId, [erased.messageId]) : [];
  });
}

/**
 * Removes the files that a ready or deleted row does not reference. Returns false after a failure,
 * which the clean-up job retries.
 */
export async function pruneStoredFiles(
  { settings, log }: Base,
  { id, storageKey }: Pick<AttachmentRow, 'id' | 'storageKey'>,
): Promise<boolean> {
  try {
    await pruneDirectory(getAttachmentDirectory(settings, id), storageKey);
    return true;
  } catch (err) {
    log.warn({ err, attachmentId: id }, 'failed to prune an attachment directory');
    return false;
  }
}

/** Call after the transaction that erased the rows `attachmentIds` has committed. */
export async function finishErasure(
  context: Context,
  ownerId: string,
  attachmentIds: string[],
): Promise<void> {
  if (!attachmentIds.length) return;
  await Promise.all(attachmentIds.map((id) => pruneStoredFiles(context, { id, storageKey: null })));
  emitStorageChanged(context, ownerId);
}

export async function discardUnsentUpload(
  context: Context,
  ownerId: string,
  filter: AttachmentFilter,
): Promise<void> {
  const erasedIds = await context.db
    .transaction()
    .execute((trx) =>
      eraseAttachmentRows(trx, ownerId, (eb) => eb.and([eb('messageId', 'is', null), filter(eb)])),
    );
  await finishErasure(context, ownerId, erasedIds);
}
