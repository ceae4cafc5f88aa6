/** What follows from a room's members: their number, their municipalities and who owns it. */

import { sql } from 'kysely';
import type { RoomDetails } from '@kairan/contract';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { anyOf } from '../../db/expressions';
import { roomChannel, userChannel } from '../../realtime/channels';
import { ROOM_DETAILS } from './queries';

// A removed user's membership stays, as the record of what they read, but counts for nothing else.
const MEMBERS = sql`memberships join users on users.id = memberships.user_id
  where memberships.room_id = rooms.id and users.status <> 'removed'`;

/** The owner while they are an active member, or else the longest-standing, colleagues first. */
const RESOLVED_OWNER_ID = sql<string>`coalesce((
  select users.id from ${MEMBERS} and users.status = 'active' and users.id = rooms.owner_id
), (
  select users.id from ${MEMBERS} and users.status = 'active'
  order by users.municipality_id <> (select municipality_id from users where id = rooms.owner_id),
    memberships.join_order
  limit 1
), rooms.owner_id)`;

/** Call this, with the rooms locked, after changing their members or members' status. */
export function settleRooms(trx: Db, roomIds: string[]): Promise<RoomDetails[]> {
  return trx
    .updateTable('rooms')
    .set({
      ownerId: RESOLVED_OWNER_ID,
      memberCount: sql`(select count(*) from ${MEMBERS})`,
      municipalityIds: sql`array(
        select rooms.host_municipality_id union select users.municipality_id from ${MEMBERS} order by 1
      )`,
      detailsRev: sql`details_rev + 1`,
    })
    .where('id', '=', anyOf(roomIds))
    .returning(ROOM_DETAILS)
    .execute();
}

/** `movedUserIds` came or went. Those who went stop hearing the room before it hears of it. */
export async function announceRooms(
  { realtime }: Context,
  rooms: RoomDetails[],
  movedUserIds: string[] = [],
): Promise<void> {
  await realtime.reviewAccess(movedUserIds);
  for (const room of rooms) {
    realtime.emit(roomChannel(room.id), 'room:updated', room);
    realtime.emit(movedUserIds.map(userChannel), 'membership:changed', { roomId: room.id });
  }
}
