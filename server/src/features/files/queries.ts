import type { Attachment } from '@kairan/contract';
import type { Db } from '../../db/database';
import { anyOf } from '../../db/expressions';

export async function findAttachments(db: Db, ids: string[]): Promise<Attachment[]> {
  if (!ids.length) return [];
  return db
    .selectFrom('attachments')
    .select([
      'id',
      'ownerId',
      'roomId',
      'fileName',
      'mimeType',
      'sizeBytes',
      'width',
      'height',
      'status',
      'createdAt',
    ])
    .where('id', '=', anyOf(ids))
    .execute();
}
