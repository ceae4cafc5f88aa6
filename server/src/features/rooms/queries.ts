import { sql } from 'kysely';
import { Refusal, type Member, type Room } from '@kairan/contract';
import { isReadOnlyFor } from '../../access/boundary';
import type { Caller } from '../../access/caller';
import { enterRoom, roomsOf } from '../../access/rooms';
import type { Db } from '../../db/database';
import { UNREAD_MENTION_SEQ } from '../mentions/queries';
import { findMessages } from '../messages/queries';
import { findPeople, selectPeople } from '../people/queries';

export const ROOM_DETAILS = [
  'rooms.id',
  'rooms.kind',
  'rooms.name',
  'rooms.description',
  'rooms.visibility',
  'rooms.ownerId',
  'rooms.hostMunicipalityId',
  'rooms.municipalityIds',
  'rooms.memberCount',
  'rooms.detailsRev',
  'rooms.createdAt',
] as const;

// Arithmetic on `seq`, less the few unread messages that are one's own: no count of the room.
const UNREAD_COUNT = sql<number>`rooms.last_seq - memberships.last_read_message_seq - (
  select count(*) from messages
  where sender_id = memberships.user_id and room_id = rooms.id
    and seq > memberships.last_read_message_seq
)`;

async function findRooms(db: Db, caller: Caller, onlyId?: string): Promise<Room[]> {
  const all = roomsOf(db, caller)
    .select(ROOM_DETAILS)
    .select([
      'lastSeq',
      'rev',
      'lastMessageAt',
      'lastReadMessageSeq',
      'joinedAtSeq',
      'muted',
      UNREAD_COUNT.as('unreadCount'),
      UNREAD_MENTION_SEQ.as('unreadMentionSeq'),
      isReadOnlyFor(caller.municipalityId).as('readOnly'),
      sql<string | null>`(array_remove(direct_pair, memberships.user_id))[1]`.as('partnerId'),
      sql<string | null>`(select id from messages where room_id = rooms.id and seq = last_seq)`.as(
        'lastMessageId',
      ),
    ])
    .orderBy('lastMessageAt', 'desc');
  const rows = await (onlyId ? all.where('rooms.id', '=', onlyId) : all).execute();

  const lastMessages = await findMessages(
    db,
    rows.flatMap(({ lastMessageId }) => lastMessageId ?? []),
  );
  const byRoom = new Map(lastMessages.map((message) => [message.roomId, message]));
  return rows.map(({ lastMessageId: _, ...room }) => ({
    ...room,
    lastMessage: byRoom.get(room.id) ?? null,
  }));
}

export async function listRooms(db: Db, caller: Caller) {
  const items = await findRooms(db, caller);
  const people = await findPeople(
    db,
    items.flatMap((room) => [room.partnerId, room.lastMessage?.senderId]),
  );
  return { items, next: null, people };
}

export async function getRoom(db: Db, caller: Caller, roomId: string): Promise<Room> {
  const [room] = await findRooms(db, caller, roomId);
  if (!room) throw new Refusal('room_not_found');
  return room;
}

export async function listMembers(db: Db, caller: Caller, roomId: string): Promise<Member[]> {
  const { ownerId } = await enterRoom(db, caller, roomId);
  const rows = await selectPeople(db)
    .innerJoin('memberships', 'memberships.userId', 'users.id')
    .select('joinedAt')
    .where('roomId', '=', roomId)
    .where('users.status', '!=', 'removed')
    .orderBy(sql`users.id <> ${ownerId}`)
    .orderBy('joinOrder')
    .execute();
  return rows.map(({ joinedAt, ...user }) => ({
    userId: user.id,
    user,
    role: user.id === ownerId ? 'owner' : 'member',
    joinedAt,
  }));
}
