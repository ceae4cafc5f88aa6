/** The one way into a room, whether by its creation, by being added or by joining. */

import { sql } from 'kysely';
import { Refusal, ROOM_LIMITS, type RoomDetails } from '@kairan/contract';
import { requireContact } from '../../access/boundary';
import type { Db } from '../../db/database';
import { anyOf } from '../../db/expressions';

/** Adds those who are not members yet, and returns them. The room must be locked or new. */
export async function admit(
  trx: Db,
  room: Pick<RoomDetails, 'id' | 'municipalityIds' | 'memberCount'>,
  userIds: string[],
) {
  const members = await trx
    .selectFrom('memberships')
    .select('userId')
    .where('roomId', '=', room.id)
    .where('userId', '=', anyOf(userIds))
    .execute();
  const present = new Set(members.map(({ userId }) => userId));
  const ids = [...new Set(userIds)].filter((id) => !present.has(id));
  if (!ids.length) return [];

  const newcomers = await trx
    .selectFrom('users')
    .select([
      'id',
      'municipalityId',
      sql<number>`(select count(*) from memberships where user_id = users.id)`.as('roomCount'),
    ])
    .where('id', '=', anyOf(ids))
    .where('status', '=', 'active')
    .execute();
  if (newcomers.length < ids.length) throw new Refusal('person_not_found');
  await requireContact(trx, [
    ...room.municipalityIds,
    ...newcomers.map((user) => user.municipalityId),
  ]);
  if (room.memberCount + ids.length > ROOM_LIMITS.members)
    throw new Refusal('room_full', { limit: ROOM_LIMITS.members });
  if (newcomers.some(({ roomCount }) => roomCount >= ROOM_LIMITS.roomsPerUser)) {
    throw new Refusal('too_many_rooms', { limit: ROOM_LIMITS.roomsPerUser });
  }

  // Someone who returns keeps what they had read.
  await sql`
    insert into memberships (room_id, user_id, joined_at_seq, last_read_message_seq)
    select rooms.id, newcomer.id, rooms.last_seq, (
      select coalesce(max(up_to_seq), 0) from read_advances
      where room_id = rooms.id and user_id = newcomer.id
    )
    from rooms, unnest(${ids}::uuid[]) with ordinality as newcomer (id, place)
    where rooms.id = ${room.id}
    order by newcomer.place
  `.execute(trx);
  return newcomers;
}
