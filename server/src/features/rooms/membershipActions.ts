/** Joining, adding, leaving, removing and muting. */

import { Refusal, type Room } from '@kairan/contract';
import { isJoinable } from '../../access/boundary';
import type { Caller } from '../../access/caller';
import {
  enterRoom,
  requireGroup,
  requireHost,
  requireOwner,
  requireWritable,
} from '../../access/rooms';
import type { Context } from '../../context';
import { anyOf } from '../../db/expressions';
import { userChannel } from '../../realtime/channels';
import { announceReadCounts } from '../receipts/announcer';
import { admitMembers } from './admission';
import { announceRooms, settleRooms } from './details';
import { getRoom } from './queries';

/** A former member returns with their read marker, which raises the room's read counts. */
async function announceRestoredReadCounts(context: Context, roomId: string, userIds: string[]) {
  const { toSeq } = await context.db
    .selectFrom('memberships')
    .select((eb) => eb.fn.max('lastReadMessageSeq').as('toSeq'))
    .where('roomId', '=', roomId)
    .where('userId', '=', anyOf(userIds))
    .executeTakeFirstOrThrow();
  if (toSeq) await announceReadCounts(context, { roomId, fromSeq: 1, toSeq });
}

export async function joinRoom(context: Context, caller: Caller, roomId: string): Promise<Room> {
  const changedRooms = await context.db.transaction().execute(async (trx) => {
    const room = await trx
      .selectFrom('rooms')
      .select(['id', 'municipalityIds', 'memberCount'])
      .where('id', '=', roomId)
      .where(isJoinable(caller))
      .forNoKeyUpdate()
      .executeTakeFirst();
    const newMembers = room ? await admitMembers(trx, room, [caller.id]) : [];
    return newMembers.length ? settleRooms(trx, [roomId]) : [];
  });
  await announceRooms(context, changedRooms, [caller.id]);
  if (changedRooms.length > 0) await announceRestoredReadCounts(context, roomId, [caller.id]);
  // Someone who was a member already gets the room, and anyone else who could not join gets 404.
  return getRoom(context.db, caller, roomId);
}

export async function addMembers(
  context: Context,
  caller: Caller,
  roomId: string,
  userIds: string[],
): Promise<Room> {
  const { changedRooms, newMemberIds } = await context.db.transaction().execute(async (trx) => {
    const room = await enterRoom(trx, caller, roomId, { lock: true });
    requireOwner(room, caller);
    requireWritable(room);
    const newMembers = await admitMembers(trx, room, userIds);
    if (newMembers.some((user) => user.municipalityId !== room.hostMunicipalityId))
      requireHost(room, caller);
    return {
      changedRooms: await settleRooms(trx, [roomId]),
      newMemberIds: newMembers.map(({ id }) => id),
    };
  });
  await announceRooms(context, changedRooms, newMemberIds);
  await announceRestoredReadCounts(context, roomId, newMemberIds);
  return getRoom(context.db, caller, roomId);
}

export async function removeMember(
  context: Context,
  caller: Caller,
  roomId: string,
  userId: string,
): Promise<void> {
  const { changedRooms, lastReadSeq } = await context.db.transaction().execute(async (trx) => {
    const room = await enterRoom(trx, caller, roomId, { lock: true });
    if (userId === caller.id) requireGroup(room);
    else requireOwner(room, caller);

    const membership = await trx
      .deleteFrom('memberships')
      .where('roomId', '=', roomId)
      .where('userId', '=', userId)
      .returning('lastReadMessageSeq')
      .executeTakeFirstOrThrow(() => new Refusal('member_not_found'));
    return {
      changedRooms: await settleRooms(trx, [roomId]),
      lastReadSeq: membership.lastReadMessageSeq,
    };
  });
  await announceRooms(context, changedRooms, [userId]);
  if (lastReadSeq) await announceReadCounts(context, { roomId, fromSeq: 1, toSeq: lastReadSeq });
}

export async function muteRoom(
  { db, realtime }: Context,
  caller: Caller,
  roomId: string,
  muted: boolean,
): Promise<Room> {
  await db
    .updateTable('memberships')
    .set({ muted })
    .where('roomId', '=', roomId)
    .where('userId', '=', caller.id)
    .execute();
  const room = await getRoom(db, caller, roomId);
  realtime.emit(userChannel(caller.id), 'membership:changed', { roomId });
  return room;
}
