import { Refusal, type Message } from '@kairan/contract';
import type { Db } from '../../db/database';
import { anyOf } from '../../db/expressions';

/** Assigns the sender's ready, unsent uploads to `message`, which makes them readable in its room. */
export async function bindAttachments(
  trx: Db,
  message: Pick<Message, 'id' | 'roomId' | 'senderId' | 'attachmentIds'>,
): Promise<void> {
  if (!message.attachmentIds.length) return;
  const boundRows = await trx
    .updateTable('attachments')
    .set({
      messageId: message.id,
      messageSeq: trx.selectFrom('messages').select('seq').where('messages.id', '=', message.id),
    })
    .where('id', '=', anyOf(message.attachmentIds))
    .where('ownerId', '=', message.senderId)
    .where('roomId', '=', message.roomId)
    .where('status', '=', 'ready')
    .where('messageId', 'is', null)
    .returning('id')
    .execute();
  if (boundRows.length !== message.attachmentIds.length) throw new Refusal('attachment_not_found');
}
