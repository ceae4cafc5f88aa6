import { jsonObjectFrom } from 'kysely/helpers/postgres';
import {
  REACTION_LIMITS,
  type List,
  type Message,
  type ReactionUpdate,
  type Reactor,
} from '@kairan/contract';
import type { Caller } from '../../access/caller';
import { enterRoom, reachMessage } from '../../access/rooms';
import type { Db } from '../../db/database';
import { anyOf } from '../../db/expressions';
import { pageOf } from '../../db/paging';
import { selectPeople } from '../people/queries';
import { normalizeEmoji } from './emoji';

function selectReactions(db: Db, caller: Caller) {
  return db
    .selectFrom('reactionTotals')
    .select((eb) => [
      'messageId',
      'version',
      'counts',
      jsonObjectFrom(
        eb
          .selectFrom('userReactions')
          .select(['userReactions.version', 'emoji'])
          .whereRef('userReactions.messageId', '=', 'reactionTotals.messageId')
          .where('userId', '=', caller.id),
      ).as('ownReactions'),
    ]);
}

type ReactionRow = Awaited<ReturnType<ReturnType<typeof selectReactions>['execute']>>[number];

function toReactionFields({ version, counts, ownReactions }: ReactionRow) {
  return { reactions: { version, counts }, ownReactions: ownReactions ?? undefined };
}

/** Adds `reactions` and `ownReactions` to `messages`, which `caller` must be allowed to see. */
export async function addReactionFields(
  db: Db,
  caller: Caller,
  messages: Message[],
): Promise<Message[]> {
  if (messages.length === 0) return messages;
  const rows = await selectReactions(db, caller)
    .where('messageId', '=', anyOf(messages.map(({ id }) => id)))
    .execute();
  const fieldsById = new Map(rows.map((row) => [row.messageId, toReactionFields(row)]));
  return messages.map((message) => ({ ...message, ...fieldsById.get(message.id) }));
}

export async function listReactionsInRange(
  db: Db,
  caller: Caller,
  roomId: string,
  range: { fromSeq: number; toSeq: number },
): Promise<List<ReactionUpdate>> {
  const { lastSeq } = await enterRoom(db, caller, roomId);
  const toSeq = Math.min(range.toSeq, lastSeq);
  const fromSeq = Math.max(range.fromSeq, toSeq - REACTION_LIMITS.messagesPerRange + 1);
  const rows = await selectReactions(db, caller)
    .innerJoin('messages', 'messages.id', 'reactionTotals.messageId')
    .select('seq')
    .where('roomId', '=', roomId)
    .where((eb) => eb.between('seq', fromSeq, toSeq))
    .orderBy('seq')
    .execute();
  const items = rows.map((row) => ({
    roomId,
    messageId: row.messageId,
    seq: row.seq,
    ...toReactionFields(row),
  }));
  return { items, next: null };
}

/** `cursor` is the `version` of the previous page's last row. */
export async function listReactors(
  db: Db,
  caller: Caller,
  messageId: string,
  { emoji, cursor }: { emoji?: string; cursor?: number },
): Promise<List<Reactor>> {
  await reachMessage(db, caller, messageId);
  let query = selectPeople(db)
    .innerJoin('userReactions', 'userReactions.userId', 'users.id')
    .select(['emoji', 'version'])
    .where('messageId', '=', messageId)
    .where((eb) => eb(eb.fn('cardinality', ['emoji']), '>', 0))
    .orderBy('version', 'desc')
    .limit(REACTION_LIMITS.reactorsPerPage + 1);
  if (emoji !== undefined)
    query = query.where((eb) => eb(eb.val(normalizeEmoji(emoji)), '=', eb.fn.any('emoji')));
  if (cursor !== undefined) query = query.where('version', '<', cursor);

  const rows = await query.execute();
  const page = pageOf(rows, REACTION_LIMITS.reactorsPerPage, ({ version }) => String(version));
  return { ...page, items: page.items.map(({ emoji, version: _, ...user }) => ({ user, emoji })) };
}
