/** Room locks that need no membership. A caller's own writes lock through `enterRoom`. */

import type { Db } from '../../db/database';

export async function lockRoom(trx: Db, roomId: string): Promise<void> {
  await trx.selectFrom('rooms').select('id').where('id', '=', roomId).forNoKeyUpdate().execute();
}

/** Locks the rooms of `userId` in id order, as message inserts do, and returns their ids. */
export async function lockUserRooms(trx: Db, userId: string): Promise<string[]> {
  const rooms = await trx
    .selectFrom('rooms')
    .innerJoin('memberships', 'memberships.roomId', 'rooms.id')
    .select('rooms.id')
    .where('memberships.userId', '=', userId)
    .orderBy('rooms.id')
    .forNoKeyUpdate('rooms')
    .execute();
  return rooms.map(({ id }) => id);
}
