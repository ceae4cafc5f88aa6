import { sql } from 'kysely';
import type { Db } from '../../db/database';

/**
 * Returns the first `seq` whose creation time satisfies `predicate`, or `lastSeq + 1`. Times rise
 * with `seq`, so a binary search replaces an index that every sent message would have to update.
 */
export async function findFirstSeq(
  db: Db,
  room: { id: string; lastSeq: number },
  predicate: (createdAt: string) => boolean,
): Promise<number> {
  let lowSeq = 1;
  let highSeq = room.lastSeq + 1;
  while (lowSeq < highSeq) {
    const middleSeq = Math.floor((lowSeq + highSeq) / 2);
    const { createdAt } = await db
      .selectFrom('messages')
      .select('createdAt')
      .where('roomId', '=', room.id)
      .where('seq', '=', middleSeq)
      .executeTakeFirstOrThrow();
    if (predicate(createdAt)) highSeq = middleSeq;
    else lowSeq = middleSeq + 1;
  }
  return lowSeq;
}

const QUOTED_SEQ = sql<number | null>`(
  select seq from messages original where original.id = messages.quoted_message_id
)`;

/** `endSeq` is exclusive. */
export function listTranscriptMessages(db: Db, roomId: string, startSeq: number, endSeq: number) {
  return db
    .selectFrom('messages')
    .select(['seq', 'senderId', 'text', 'attachmentIds', 'editedAt', 'deleted', 'createdAt'])
    .select(QUOTED_SEQ.as('quotedSeq'))
    .where('roomId', '=', roomId)
    .where('seq', '>=', startSeq)
    .where('seq', '<', endSeq)
    .orderBy('seq')
    .execute();
}
