/** Reads the index. Candidates are a superset of the matches, limited to the caller's rooms. */

import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../../access/caller';
import { roomsOf } from '../../access/rooms';
import type { Db } from '../../db/database';
import { CREATION_TIME_US, SEARCHABLE_TEXT } from './columns';
import { BLOCK_SIZE, decodeMessageMask, getQuerySliceIndexes } from './signature';
import type { SortKey } from './sortKey';

export interface SearchCriteria {
  caller: Caller;
  /** Folded words, all of which must match. */
  words: string[];
  roomId?: string;
  /** Exclusive upper bound of the results. */
  cursor?: SortKey;
}

/** Its sort key is an exclusive upper bound of the sort keys of its candidates. */
export interface CandidateBlock extends SortKey {
  blockIndex: number;
  messageMask: number;
}

export interface Candidate extends SortKey {
  id: string;
  senderId: string;
  text: string;
}

/** Most blocks are rejected by this many slices, so the remaining slices are not read. */
const PREFILTER_SLICE_COUNT = 4;

/** The bitwise AND of the slices. -1 has every bit set, and PostgreSQL arrays are 1-based. */
function buildMaskExpression(sliceIndexes: number[]) {
  const slices = sliceIndexes.map((index) => sql`signature[${sql.lit(index + 1)}]`);
  return sql`(${sql.join([sql`-1`, ...slices], sql` & `)})`;
}

/** Newest first. Every enqueued message is a candidate, so a backlog never hides a match. */
export async function findCandidateBlocks(
  db: Db,
  { caller, words, roomId, cursor }: SearchCriteria,
  limit: number,
): Promise<CandidateBlock[]> {
  const joinedRoomIds = roomsOf(db, caller).select('rooms.id');
  const roomIds = roomId ? joinedRoomIds.where('rooms.id', '=', roomId) : joinedRoomIds;
  const sliceIndexes = getQuerySliceIndexes(words);
  const startsBeforeCursor = cursor
    ? sql`(oldest_time_us, block_index * ${BLOCK_SIZE}, room_id)
        < (${cursor.timeUs}, ${cursor.seq}, ${cursor.roomId})`
    : sql`true`;

  const selectBlocks = (table: string, messageMask: RawBuilder<unknown>) => sql`
    select newest_time_us as time_us, (block_index + 1) * ${BLOCK_SIZE} as seq, room_id,
      block_index, ${messageMask} as message_mask
    from ${sql.table(table)}
    where room_id = any(array(select id from searched_rooms))
      and ${startsBeforeCursor} and ${messageMask} <> 0`;

  const { rows } = await sql<CandidateBlock>`
    with searched_rooms as ${roomIds}
    ${selectBlocks('search_blocks', buildMaskExpression(sliceIndexes))}
      and ${buildMaskExpression(sliceIndexes.slice(0, PREFILTER_SLICE_COUNT))} <> 0
    union all
    ${selectBlocks('search_queue', sql`message_mask`)}
    order by time_us desc, seq desc, room_id desc
    limit ${limit}
  `.execute(db);
  return rows;
}

/** Reads the current text of each candidate of `blocks`. */
export async function loadCandidates(db: Db, blocks: CandidateBlock[]): Promise<Candidate[]> {
  const keys = blocks.flatMap(({ roomId, blockIndex, messageMask }) =>
    decodeMessageMask(blockIndex, messageMask).map((seq) => ({ roomId, seq })),
  );
  // `limit 1` forces one index lookup per key. A plain join may be planned as a sequential scan.
  const { rows } = await sql<Candidate>`
    select * from unnest(
      ${keys.map(({ roomId }) => roomId)}::uuid[], ${keys.map(({ seq }) => seq)}::integer[]
    ) as candidate (room_id, seq), lateral (
      select id, sender_id, ${CREATION_TIME_US} as time_us, ${SEARCHABLE_TEXT} as text from messages
      where room_id = candidate.room_id and seq = candidate.seq limit 1
    ) as message
  `.execute(db);
  return rows;
}
