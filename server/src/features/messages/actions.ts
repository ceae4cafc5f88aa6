/** Editing and deleting. */

import { sql } from 'kysely';
import {
  hasContent,
  isWithinEditWindow,
  Refusal,
  type Message,
  type TextWithMentions,
} from '@kairan/contract';
import type { Caller } from '../../access/caller';
import { reachMessage, requireSender, requireWritable } from '../../access/rooms';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { anyOf } from '../../db/expressions';
import { eraseCircular } from '../circulars/lifecycle';
import { eraseAttachmentRows, finishErasure } from '../files/erasure';
import { bindMentions } from '../mentions/records';
import { eraseReactions } from '../reactions/records';
import { announceRevisions, revise } from './revisions';

type Reached = Awaited<ReturnType<typeof reachMessage>>;

async function changeOwnMessage(
  context: Context,
  caller: Caller,
  id: string,
  change: (trx: Db, reached: Reached) => Promise<unknown>,
): Promise<Message> {
  const revised = await context.db.transaction().execute(async (trx) => {
    const reached = await reachMessage(trx, caller, id, { lock: true });
    requireSender(reached.message, caller);
    await change(trx, reached);
    return revise(trx, reached.room.id, [id]);
  });
  announceRevisions(context, revised);
  // An original is older than every message that quotes it.
  return revised[0] as Message;
}

export function editMessage(
  context: Context,
  caller: Caller,
  id: string,
  { text, mentions }: TextWithMentions,
) {
  return changeOwnMessage(context, caller, id, async (trx, { room, message }) => {
    requireWritable(room);
    if (message.deleted) throw new Refusal('message_deleted');
    if (message.circular) throw new Refusal('circular_not_editable');
    if (!isWithinEditWindow(message.createdAt, Date.now())) throw new Refusal('edit_window_closed');
    if (!hasContent({ ...message, text })) throw new Refusal('message_empty');
    await trx
      .updateTable('messages')
      .set({ text, mentions: null, editedAt: sql`now()` })
      .where('id', '=', id)
      .execute();
    await bindMentions(trx, { id, roomId: room.id, text, mentions }, message.mentions);
  });
}

export async function deleteMessage(context: Context, caller: Caller, id: string) {
  let erasedAttachmentIds: string[] = [];
  const deletedMessage = await changeOwnMessage(context, caller, id, async (trx, { message }) => {
    if (message.circular) await eraseCircular(trx, caller, id);
    if (message.attachmentIds.length) {
      erasedAttachmentIds = await eraseAttachmentRows(trx, caller.id, (eb) =>
        eb('id', '=', anyOf(message.attachmentIds)),
      );
    }
    await trx
      .updateTable('messages')
      .set({
        deleted: true,
        text: '',
        mentions: null,
        quotedMessageId: null,
        attachmentIds: [],
        editedAt: null,
      })
      .where('id', '=', id)
      .execute();
    await eraseReactions(trx, id);
  });
  await finishErasure(context, caller.id, erasedAttachmentIds);
  return deletedMessage;
}
