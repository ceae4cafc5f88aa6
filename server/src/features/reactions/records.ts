/** The writes to the reaction tables. */

import {
  applyReactionChange,
  REACTION_LIMITS,
  Refusal,
  type ReactionChange,
  type ReactionUpdate,
} from '@kairan/contract';
import type { Db } from '../../db/database';
import { anyOf } from '../../db/expressions';

export interface ReactionRequest extends ReactionChange {
  userId: string;
}

/** The row lock serialises reactions with each other and with deletion, but not with sending. */
function lockMessage(trx: Db, messageId: string) {
  return trx
    .selectFrom('messages')
    .select(['roomId', 'seq', 'deleted'])
    .where('id', '=', messageId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

async function readReactions(trx: Db, messageId: string, userIds: string[]) {
  const totals = await trx
    .selectFrom('reactionTotals')
    .select(['version', 'counts'])
    .where('messageId', '=', messageId)
    .executeTakeFirst();
  const userRows = await trx
    .selectFrom('userReactions')
    .select(['userId', 'version', 'emoji'])
    .where('messageId', '=', messageId)
    .where('userId', '=', anyOf(userIds))
    .execute();
  return { totals, byUserId: new Map(userRows.map(({ userId, ...row }) => [userId, row])) };
}

type StoredReactions = Awaited<ReturnType<typeof readReactions>>;

/** Mutates `stored`, or returns the refusal of `request`. */
function applyRequest(stored: StoredReactions, request: ReactionRequest): Refusal | undefined {
  const previous = {
    counts: stored.totals?.counts ?? [],
    ownEmoji: stored.byUserId.get(request.userId)?.emoji ?? [],
  };
  const next = applyReactionChange(previous, request);
  if (next.counts.length > REACTION_LIMITS.emojiPerMessage)
    return new Refusal('too_many_reactions');
  if (next !== previous) {
    const version = (stored.totals?.version ?? 0) + 1;
    stored.totals = { version, counts: next.counts };
    stored.byUserId.set(request.userId, { version, emoji: next.ownEmoji });
  }
  return undefined;
}

async function saveReactions(trx: Db, messageId: string, { totals, byUserId }: StoredReactions) {
  if (!totals) return;
  const totalsRow = { version: totals.version, counts: JSON.stringify(totals.counts) };
  await trx
    .insertInto('reactionTotals')
    .values({ messageId, ...totalsRow })
    .onConflict((conflict) => conflict.column('messageId').doUpdateSet(totalsRow))
    .execute();
  await trx
    .insertInto('userReactions')
    .values([...byUserId].map(([userId, row]) => ({ messageId, userId, ...row })))
    .onConflict((conflict) =>
      conflict.columns(['messageId', 'userId']).doUpdateSet((eb) => ({
        version: eb.ref('excluded.version'),
        emoji: eb.ref('excluded.emoji'),
      })),
    )
    .execute();
}

interface WriteResult {
  /** One for each request, in order. */
  responses: (ReactionUpdate | Refusal)[];
  /** The new totals, if any request changed them. */
  roomUpdate?: ReactionUpdate;
}

/** Applies `requests` to one message in order, with a fixed number of statements. */
export async function writeReactions(
  trx: Db,
  messageId: string,
  requests: ReactionRequest[],
): Promise<WriteResult> {
  const { roomId, seq, deleted } = await lockMessage(trx, messageId);
  if (deleted) return { responses: requests.map(() => new Refusal('message_deleted')) };

  const userIds = requests.map(({ userId }) => userId);
  const stored = await readReactions(trx, messageId, userIds);
  const previousTotals = stored.totals;
  const refusals = requests.map((request) => applyRequest(stored, request));
  const hasChanged = stored.totals !== previousTotals;
  if (hasChanged) await saveReactions(trx, messageId, stored);

  const update = { roomId, messageId, seq, reactions: stored.totals };
  return {
    responses: userIds.map(
      (userId, index) =>
        refusals[index] ?? { ...update, ownReactions: stored.byUserId.get(userId) },
    ),
    roomUpdate: hasChanged ? update : undefined,
  };
}

/** Call this after marking the message deleted, which waits for any reaction in progress. */
export async function eraseReactions(trx: Db, messageId: string): Promise<void> {
  await trx.deleteFrom('reactionTotals').where('messageId', '=', messageId).execute();
}
