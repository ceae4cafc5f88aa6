import type { Mention, TextWithMentions } from '@kairan/contract';
import type { Db } from '../../db/database';
import { anyOf } from '../../db/expressions';
import { findPeople } from '../people/queries';
import { applyCurrentNames, getMentionedUserIds } from './names';

export async function saveTextWithMentions(
  trx: Db,
  messageId: string,
  { text, mentions }: Required<TextWithMentions>,
): Promise<void> {
  await trx
    .updateTable('messages')
    .set({ text, mentions: mentions.length > 0 ? JSON.stringify(mentions) : null })
    .where('id', '=', messageId)
    .execute();
}

/**
 * Stores the mentions of a new or edited message. Only members and users in `previousMentions` are
 * resolved, so that a guessed id reveals no name. The room must be locked, which also orders this
 * against the removal of a member's account.
 */
export async function bindMentions(
  trx: Db,
  message: TextWithMentions & { id: string; roomId: string },
  previousMentions: Mention[] | null = null,
): Promise<void> {
  if (!message.mentions?.length) return;
  const members = await trx
    .selectFrom('memberships')
    .select('userId')
    .where('roomId', '=', message.roomId)
    .where('userId', '=', anyOf(getMentionedUserIds(message.mentions)))
    .execute();
  const users = await findPeople(trx, [
    ...members.map(({ userId }) => userId),
    ...getMentionedUserIds(previousMentions),
  ]);
  await saveTextWithMentions(trx, message.id, applyCurrentNames(message, users));
}
