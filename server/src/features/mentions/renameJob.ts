/** Rewrites stored mentions after users are renamed or removed. */

import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { anyOf } from '../../db/expressions';
import type { Job, Jobs } from '../../jobs/jobs';
import { announceRevisions, revise } from '../messages/revisions';
import { findPeople } from '../people/queries';
import { lockRoom } from '../rooms/locks';
import { applyCurrentNames, getMentionedUserIds } from './names';
import { saveTextWithMentions } from './records';

/** Bounds the time for which sending waits on the room's lock. */
const MESSAGES_PER_TRANSACTION = 50;

function findMentioningMessages(db: Db, userIds: string[]) {
  const patterns = userIds.map((userId) => JSON.stringify([{ userId }]));
  return db
    .selectFrom('messages')
    .select(['roomId', sql<string[]>`array_agg(id order by seq desc)`.as('messageIds')])
    .where('mentions', 'is not', null)
    .where(sql<boolean>`mentions @> any(${patterns}::jsonb[])`)
    .groupBy('roomId')
    .execute();
}

/** Returns the revised messages. A message whose names are current keeps its `rev`. */
async function rewriteMessages(trx: Db, roomId: string, messageIds: string[]) {
  await lockRoom(trx, roomId);
  const messages = await trx
    .selectFrom('messages')
    .select(['id', 'text', 'mentions'])
    .where('id', '=', anyOf(messageIds))
    .execute();
  const users = await findPeople(
    trx,
    messages.flatMap(({ mentions }) => getMentionedUserIds(mentions)),
  );

  const changedIds: string[] = [];
  for (const { id, text, mentions } of messages) {
    const content = applyCurrentNames({ text, mentions: mentions ?? [] }, users);
    if (content.text === text) continue;
    await saveTextWithMentions(trx, id, content);
    changedIds.push(id);
  }
  return changedIds.length > 0 ? revise(trx, roomId, changedIds) : [];
}

export const renameMentionsJob: Job<{ userIds: string[] }, Context> = {
  name: 'rename-mentions',
  async run(context, { userIds }) {
    for (const { roomId, messageIds } of await findMentioningMessages(context.db, userIds)) {
      for (let offset = 0; offset < messageIds.length; offset += MESSAGES_PER_TRANSACTION) {
        const batchIds = messageIds.slice(offset, offset + MESSAGES_PER_TRANSACTION);
        const revisedMessages = await context.db
          .transaction()
          .execute((trx) => rewriteMessages(trx, roomId, batchIds));
        announceRevisions(context, revisedMessages);
      }
    }
  },
};

/** `trx` must be the transaction that changes or erases the names of `userIds`. */
export async function enqueueMentionRename(jobs: Jobs, trx: Db, userIds: string[]): Promise<void> {
  if (userIds.length > 0) await jobs.enqueue(trx, renameMentionsJob, [{ userIds }]);
}
