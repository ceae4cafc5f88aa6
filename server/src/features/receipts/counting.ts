/** "Read by N" for any number of messages, from one count of their rooms' markers. */

import { sql } from 'kysely';
import { READ_COUNTS_AT_ONCE, type ReadCounts } from '@kairan/contract';
import type { Db } from '../../db/database';

export type SeqRange = Pick<ReadCounts, 'roomId' | 'fromSeq' | 'toSeq'>;

/** What a query over `messages` selects so that its rows can be counted. */
export const COUNTING_COLUMNS = [
  'messages.roomId',
  'messages.seq',
  // The sender is left out of the count, and their own marker may be on either side.
  sql<boolean | null>`(
    select last_read_message_seq >= messages.seq from memberships
    where room_id = messages.room_id and user_id = messages.sender_id
  )`.as('senderHasRead'),
  sql<number>`date_part('epoch', statement_timestamp())`.as('countedAt'),
] as const;

interface Countable {
  roomId: string;
  seq: number;
  senderHasRead: boolean | null;
}

export function widen(ranges: Map<string, SeqRange>, { roomId, fromSeq, toSeq }: SeqRange): void {
  const known = ranges.get(roomId) ?? { fromSeq, toSeq };
  ranges.set(roomId, {
    roomId,
    fromSeq: Math.min(known.fromSeq, fromSeq),
    toSeq: Math.max(known.toSeq, toSeq),
  });
}

export async function withReadCounts<Row extends Countable>(db: Db, messages: Row[]) {
  if (!messages.length) return [];
  const ranges = new Map<string, SeqRange>();
  for (const { roomId, seq } of messages) widen(ranges, { roomId, fromSeq: seq, toSeq: seq });

  const { rows } = await sql<{ roomId: string; markers: [seq: number, members: number][] | null }>`
    select range."roomId", (
      select json_agg(json_build_array(seq, members)) from (
        select least(last_read_message_seq, range."toSeq") as seq, count(*) as members
        from memberships where room_id = range."roomId" and last_read_message_seq >= range."fromSeq"
        group by 1
      ) as counted
    ) as markers
    from json_to_recordset(${JSON.stringify([...ranges.values()])})
      as range ("roomId" uuid, "fromSeq" int, "toSeq" int)
  `.execute(db);
  const markersByRoom = new Map(rows.map(({ roomId, markers }) => [roomId, markers]));

  return messages.map(({ senderHasRead, ...message }) => {
    let readCount = senderHasRead ? -1 : 0;
    for (const [seq, members] of markersByRoom.get(message.roomId) ?? []) {
      if (seq >= message.seq) readCount += members;
    }
    // The sender may have left between the two statements.
    return { ...message, readCount: Math.max(readCount, 0) };
  });
}

export async function countRange(
  db: Db,
  { roomId, fromSeq, toSeq }: SeqRange,
): Promise<ReadCounts> {
  const messages = await db
    .selectFrom('messages')
    .select(COUNTING_COLUMNS)
    .where('roomId', '=', roomId)
    .where('seq', '>=', Math.max(fromSeq, toSeq - READ_COUNTS_AT_ONCE + 1))
    .where('seq', '<=', toSeq)
    .orderBy('seq')
    .execute();
  const counts = (await withReadCounts(db, messages)).map(({ readCount }) => readCount);
  return { roomId, fromSeq, toSeq, counts, countedAt: messages[0]?.countedAt ?? 0 };
}
