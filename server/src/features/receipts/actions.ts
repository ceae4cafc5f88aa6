/** Read markers, written in batches. A marker only moves forward, and never past the last message. */

import { sql } from 'kysely';
import { Refusal } from '@kairan/contract';
import type { Context } from '../../context';
import { createBatcher } from '../../db/batcher';
import type { Db } from '../../db/database';
import { userChannel } from '../../realtime/channels';
import { createReadAnnouncer } from './announcer';
import type { SeqRange } from './counting';

interface Reading {
  roomId: string;
  userId: string;
  seq: number;
}

/** For each membership that exists, the range that is newly read. It is empty if nothing moved. */
async function moveMarkers(db: Db, readings: Reading[]) {
  const { rows } = await sql<SeqRange & { userId: string }>`
    with asked as (
      select "roomId" as room_id, "userId" as user_id, max(seq) as seq
      from json_to_recordset(${JSON.stringify(readings)}) as ("roomId" uuid, "userId" uuid, seq int)
      group by 1, 2
    ), ranges as (
      select room_id, user_id, last_read_message_seq + 1 as from_seq,
        least(asked.seq, (select last_seq from rooms where id = room_id)) as to_seq
      from asked join memberships using (room_id, user_id)
      order by 1, 2 for no key update of memberships
    ), moved as (
      update memberships set last_read_message_seq = to_seq from ranges
      where (memberships.room_id, memberships.user_id) = (ranges.room_id, ranges.user_id)
        and from_seq <= to_seq
    ), logged as (
      insert into read_advances (room_id, user_id, up_to_seq)
      select room_id, user_id, to_seq from ranges where from_seq <= to_seq
    )
    select * from ranges
  `.execute(db);
  return rows;
}

export function createReadMarker(context: Context) {
  const announce = createReadAnnouncer(context);
  const batcher = createBatcher<Reading, undefined>({
    maxSize: 1000,
    restMs: 25,
    async run(readings) {
      const ranges = await moveMarkers(context.db, readings);
      const moves = ranges.filter(({ fromSeq, toSeq }) => fromSeq <= toSeq);
      for (const { userId, roomId, toSeq } of moves) {
        context.realtime.emit(userChannel(userId), 'marker:moved', { roomId, seq: toSeq });
      }
      announce(moves);
      const members = new Set(ranges.map(({ roomId, userId }) => roomId + userId));
      return readings.map(({ roomId, userId }) =>
        members.has(roomId + userId) ? undefined : new Refusal('room_not_found'),
      );
    },
  });
  context.onStop(batcher.finished);
  return batcher.add;
}
