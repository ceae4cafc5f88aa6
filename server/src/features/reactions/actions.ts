/** Reactions are written in batches: one transaction for each message in a batch. */

import type { ReactionChange, ReactionUpdate } from '@kairan/contract';
import type { Caller } from '../../access/caller';
import { reachMessage, requireWritable } from '../../access/rooms';
import type { Context } from '../../context';
import { createBatcher } from '../../db/batcher';
import { userChannel } from '../../realtime/channels';
import { createReactionBroadcaster } from './broadcaster';
import { normalizeEmoji } from './emoji';
import { writeReactions, type ReactionRequest } from './records';

interface BatchItem extends ReactionRequest {
  messageId: string;
  memberCount: number;
}

export function createReactionSetter(context: Context) {
  const { db, realtime } = context;
  const broadcastUpdate = createReactionBroadcaster(context);

  async function writeBatch(batch: BatchItem[]) {
    const results = new Map<BatchItem | undefined, ReactionUpdate | Error>();
    const memberCounts = new Map(batch.map((item) => [item.messageId, item.memberCount]));
    for (const [messageId, memberCount] of memberCounts) {
      const items = batch.filter((item) => item.messageId === messageId);
      const { responses, roomUpdate } = await db
        .transaction()
        .execute((trx) => writeReactions(trx, messageId, items));
      if (roomUpdate) broadcastUpdate(roomUpdate, memberCount);
      responses.forEach((response, index) => results.set(items[index], response));
    }
    return batch.map((item) => results.get(item) as ReactionUpdate | Error);
  }

  const batcher = createBatcher<BatchItem, ReactionUpdate>({
    maxSize: 1000,
    restMs: 25,
    run: writeBatch,
  });
  context.onStop(batcher.finished);

  return async function setReaction(caller: Caller, messageId: string, change: ReactionChange) {
    const emoji = normalizeEmoji(change.emoji);
    const { room } = await reachMessage(db, caller, messageId);
    requireWritable(room);
    const update = await batcher.add({
      messageId,
      userId: caller.id,
      emoji,
      reacted: change.reacted,
      memberCount: room.memberCount,
    });
    realtime.emit(userChannel(caller.id), 'reactions:updated', update);
    return update;
  };
}
