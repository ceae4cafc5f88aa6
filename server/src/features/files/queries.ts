import { FILE_LIMITS, Refusal, type Attachment } from '@kairan/contract';
import type { Db } from '../../db/database';
import { anyOf } from '../../db/expressions';

export function selectAttachments(db: Db) {
  return db
    .selectFrom('attachments')
    .select([
      'attachments.id',
      'attachments.ownerId',
      'attachments.roomId',
      'fileName',
      'mimeType',
      'sizeBytes',
      'width',
      'height',
      'attachments.status',
      'attachments.createdAt',
    ]);
}

export async function findAttachments(db: Db, ids: string[]): Promise<Attachment[]> {
  if (!ids.length) return [];
  return selectAttachments(db).where('id', '=', anyOf(ids)).execute();
}

export function findUploadRow(db: Db, ownerId: string, clientId: string) {
  return db
    .selectFrom('attachments')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
}

export function selectUnsentUploads(db: Db) {
  return db
    .selectFrom('attachments')
    .where('status', '<>', 'deleted')
    .where('messageId', 'is', null);
}

export async function requireUnsentCapacity(db: Db, ownerId: string): Promise<void> {
  const { unsentCount } = await selectUnsentUploads(db)
    .select((eb) => eb.fn.countAll<number>().as('unsentCount'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  if (unsentCount >= FILE_LIMITS.unsentUploads) throw new Refusal('too_many_unsent_uploads');
}
