import { sql } from 'kysely';
import type { Me } from '@kairan/contract';
import type { Caller } from '../../access/caller';
import type { Context } from '../../context';
import { anyOf } from '../../db/expressions';
import { municipalityChannel, roomChannel } from '../../realtime/channels';
import { enqueueMentionRename } from '../mentions/renameJob';
import { nameColumns } from './names';
import { getMe } from './queries';

const MOST_IDS_IN_AN_EVENT = 100;

export async function changeProfile(
  context: Context,
  caller: Caller,
  change: { displayName?: string; department?: string },
): Promise<Me> {
  await context.db.transaction().execute(async (trx) => {
    const current = await trx
      .selectFrom('users')
      .select(['displayName', 'department'])
      .where('id', '=', caller.id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const { displayName, department } = { ...current, ...change };
    await trx
      .updateTable('users')
      .set(nameColumns(displayName, department))
      .where('id', '=', caller.id)
      .where('status', '=', 'active')
      .execute();
    if (displayName !== current.displayName)
      await enqueueMentionRename(context.jobs, trx, [caller.id]);
  });
  await announcePeople(context, caller.municipalityId, [caller.id]);
  return getMe(context.db, caller.id);
}

/** Tells their colleagues, and outsiders who share a room with them, that these users changed. */
export async function announcePeople(
  { db, realtime }: Context,
  municipalityId: string,
  userIds: string[],
): Promise<void> {
  const sharedRooms = await db
    .selectFrom('memberships')
    .innerJoin('rooms', 'rooms.id', 'memberships.roomId')
    .select('rooms.id')
    .distinct()
    .where('userId', '=', anyOf(userIds))
    .where(sql`cardinality(municipality_ids)`, '>', 1)
    .execute();
  realtime.emit(
    [municipalityChannel(municipalityId), ...sharedRooms.map(({ id }) => roomChannel(id))],
    'people:changed',
    {
      userIds: userIds.length <= MOST_IDS_IN_AN_EVENT ? userIds : null,
    },
  );
}
