/** Creating a room and changing its settings. */

import {
  foldForSearch,
  Refusal,
  type NewRoom,
  type Room,
  type RoomChange,
  type RoomSettings,
} from '@kairan/contract';
import type { Caller } from '../../access/caller';
import { enterRoom, requireHost, requireOwner, requireWritable } from '../../access/rooms';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { admitMembers } from './admission';
import { announceRooms, settleRooms } from './details';
import { getRoom, ROOM_DETAILS } from './queries';

function settingColumns({ name, description, visibility }: RoomSettings) {
  return { name, description, visibility, searchKey: foldForSearch(`${name} ${description}`) };
}

export async function createRoom(
  context: Context,
  caller: Caller,
  newRoom: NewRoom,
): Promise<Room> {
  const memberIds = [...new Set([caller.id, ...newRoom.memberIds])];
  if (newRoom.kind === 'direct' && memberIds.length !== 2)
    throw new Refusal('direct_chat_with_self');

  const { roomId, changedRooms } = await context.db.transaction().execute(async (trx) => {
    const room = await trx
      .insertInto('rooms')
      .values({
        kind: newRoom.kind,
        ownerId: caller.id,
        hostMunicipalityId: caller.municipalityId,
        municipalityIds: [caller.municipalityId],
        ...(newRoom.kind === 'group'
          ? settingColumns(newRoom)
          : { directPair: memberIds.toSorted() }),
      })
      // An update that changes nothing waits for, and returns, the pair's existing chat.
      .onConflict((conflict) => conflict.column('directPair').doUpdateSet({ kind: 'direct' }))
      .returning(['id', 'municipalityIds', 'memberCount'])
      .executeTakeFirstOrThrow();
    const newMembers = await admitMembers(trx, room, memberIds);
    return {
      roomId: room.id,
      changedRooms: newMembers.length ? await settleRooms(trx, [room.id]) : [],
    };
  });
  await announceRooms(context, changedRooms, memberIds);
  return getRoom(context.db, caller, roomId);
}

export async function changeRoom(
  context: Context,
  caller: Caller,
  roomId: string,
  { ownerId, ...settings }: RoomChange,
): Promise<Room> {
  const changedRooms = await context.db.transaction().execute(async (trx) => {
    const room = await enterRoom(trx, caller, roomId, { lock: true });
    requireOwner(room, caller);
    requireWritable(room);
    if (settings.visibility === 'open' && room.visibility !== 'open') requireHost(room, caller);
    if (ownerId) await requireActiveMember(trx, roomId, ownerId);

    return trx
      .updateTable('rooms')
      .set({
        ownerId,
        detailsRev: room.detailsRev + 1,
        ...settingColumns({ ...room, name: room.name ?? '', ...settings }),
      })
      .where('id', '=', roomId)
      .returning(ROOM_DETAILS)
      .execute();
  });
  await announceRooms(context, changedRooms);
  return getRoom(context.db, caller, roomId);
}

async function requireActiveMember(trx: Db, roomId: string, userId: string): Promise<void> {
  await trx
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select('userId')
    .where('roomId', '=', roomId)
    .where('userId', '=', userId)
    .where('users.status', '=', 'active')
    .forKeyShare('users')
    .executeTakeFirstOrThrow(() => new Refusal('member_not_found'));
}
