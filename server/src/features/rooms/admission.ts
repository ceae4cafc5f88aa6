/** The one way into a room, whether by its creation, by being added or by joining. */

import { sql } from 'kysely';
import { Refusal, ROOM_LIMITS, type RoomDetails } from '@kairan/contract';
import { requireContact } from '../../access/boundary';
import type { Db } from '../../db/database';
import { anyOf } from '../../db/expressions';

/** Adds the `userIds` that are not yet members, and returns those users. `room` must be locked or new. */
export async function admitMembers(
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
  const existingIds = new Set(members.map(({ userId }) => userId));
  const newUserIds = [...new Set(userIds)].filter((id) => !existingIds.has(id));
  if (!newUserIds.length) return [];

  const newMembers = await trx
    .selectFrom('users')
    .select([
      'id',
      'municipalityId',
      sql<number>`(select count(*) from memberships where user_id = users.id)`.as('roomCount'),
    ])
    .where('id', '=', anyOf(newUserIds))
    .where('status', '=', 'active')
    // Serializes with a concurrent suspension or removal, which locks the user row FOR UPDATE.
    .forKeyShare()
    .execute();
  if (newMembers.length < newUserIds.length) throw new Refusal('person_not_found');
  await requireContact(trx, [
    ...room.municipalityIds,
    ...newMembers.map((user) => user.municipalityId),
  ]);
  if (room.memberCount + newUserIds.length > ROOM_LIMITS.members)
    throw new Refusal('room_full', { limit: ROOM_LIMITS.members });
  if (newMembers.some(({ roomCount }) => roomCount >= ROOM_LIMITS.roomsPerUser)) {
    throw new Refusal('too_many_rooms', { limit: ROOM_LIMITS.roomsPerUser });
  }

  // A former member's last_read_message_seq is restored from read_advances.
  await sql`
    insert into memberships (room_id, user_id, joined_at_seq, last_read_message_seq)
    select rooms.id, new_member.id, rooms.last_seq, (
      select coalesce(max(up_to_seq), 0) from read_advances
      where room_id = rooms.id and user_id = new_member.id
    )
    from rooms, unnest(${newUserIds}::uuid[]) with ordinality as new_member (id, position)
    where rooms.id = ${room.id}
    order by new_member.position
  `.execute(trx);
  return newMembers;
}
