import { fileTypeFromBuffer } from 'file-type';
import { Refusal } from '@kairan/contract';
import { getReadableAttachment } from '../../access/attachments';
import type { Caller } from '../../access/caller';
import type { Context } from '../../context';
import { createIconImages } from '../../storage/images';
import { announceRevisions } from '../messages/revisions';
import { announcePeople } from '../people/actions';
import { discardUnsentUpload, eraseAttachmentAndRevise, finishErasure } from './erasure';
import { eraseUserIcon, replaceUserIcon } from './iconRecords';

export function cancelUpload(context: Context, caller: Caller, clientId: string): Promise<void> {
  return discardUnsentUpload(context, caller.id, (eb) => eb('clientId', '=', clientId));
}

export async function deleteAttachment(
  context: Context,
  caller: Caller,
  id: string,
): Promise<void> {
  const ownAttachment = await context.db
    .selectFrom('attachments')
    .select(['id', 'ownerId', 'roomId'])
    .where('id', '=', id)
    .where('ownerId', '=', caller.id)
    .executeTakeFirst();
  if (!ownAttachment) {
    // A caller who cannot read the file gets 404, which does not reveal that it exists.
    await getReadableAttachment(context.db, caller, id);
    throw new Refusal('uploader_only');
  }
  announceRevisions(context, await eraseAttachmentAndRevise(context.db, ownAttachment));
  await finishErasure(context, caller.id, [id]);
}

export async function setIcon(context: Context, caller: Caller, source: Buffer) {
  const detected = await fileTypeFromBuffer(source);
  const images = await createIconImages(source, detected?.mime ?? '');
  const iconUrl = await context.db
    .transaction()
    .execute((trx) => replaceUserIcon(trx, caller.id, images));
  await announcePeople(context, caller.municipalityId, [caller.id]);
  return { iconUrl };
}

export async function removeIcon(context: Context, caller: Caller): Promise<void> {
  await context.db.transaction().execute((trx) => eraseUserIcon(trx, caller.id));
  await announcePeople(context, caller.municipalityId, [caller.id]);
}
