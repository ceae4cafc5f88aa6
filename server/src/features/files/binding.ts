import { Refusal, type Message } from '@kairan/contract';
import type { Db } from '../../db/database';
import { anyOf } from '../../db/expressions';

/** Ties the sender's finished, unsent uploads to their message, which shows them to the room. */
export async function bindAttachments(
  trx: Db,
  message: Pick<Message, 'id' | 'roomId' | 'senderId' | 'attachmentIds'>,
): Promise<void> {
  if (!message.attachmentIds.length) return;
  const bound = await trx
    .updateTable('attachments')
    .set({ messageId: message.id })
    .where('id', '=', anyOf(message.attachmentIds))
    .where('ownerId', '=', message.senderId)
    .where('roomId', '=', message.roomId)
    .where('status', '=', 'ready')
    .where('messageId', 'is', null)
    .returning('id')
    .execute();
  if (bound.length !== message.attachmentIds.length) throw new Refusal('attachment_not_found');
}
