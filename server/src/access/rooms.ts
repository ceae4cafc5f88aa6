/** A room, and all that is in it, is only ever reached through the caller's membership. */

import { Refusal } from '@kairan/contract';
import type { Db } from '../db/database';
import { isReadOnlyFor } from './boundary';
import type { Caller } from './caller';

export function roomsOf(db: Db, caller: Caller) {
  return db
    .selectFrom('memberships')
    .innerJoin('rooms', 'rooms.id', 'memberships.roomId')
    .where('memberships.userId', '=', caller.id);
}

interface EntryOptions {
  /** Holds the room until the transaction ends. Take it before any other lock. */
  lock?: boolean;
}

function entries(db: Db, caller: Caller, { lock = false }: EntryOptions) {
  return roomsOf(db, caller)
    .selectAll('rooms')
    .select(isReadOnlyFor(caller.municipalityId).as('readOnly'))
    .$if(lock, (query) => query.forNoKeyUpdate('rooms'));
}

export type EnteredRoom = Awaited<ReturnType<typeof enterRoom>>;

/** A room that the caller is not in is refused exactly like one that does not exist. */
export function enterRoom(db: Db, caller: Caller, roomId: string, options: EntryOptions = {}) {
  return entries(db, caller, options)
    .where('rooms.id', '=', roomId)
    .executeTakeFirstOrThrow(() => new Refusal('room_not_found'));
}

export async function reachMessage(
  db: Db,
  caller: Caller,
  messageId: string,
  options: EntryOptions = {},
) {
  const byId = db.selectFrom('messages').where('messages.id', '=', messageId);
  const room = await entries(db, caller, options)
    .where('rooms.id', '=', byId.select('messages.roomId'))
    .executeTakeFirstOrThrow(() => new Refusal('message_not_found'));
  return { room, message: await byId.selectAll().executeTakeFirstOrThrow() };
}

export function requireWritable(room: EnteredRoom): void {
  if (room.readOnly) throw new Refusal('room_read_only');
}

export function requireGroup(room: EnteredRoom): void {
  if (room.kind === 'direct') throw new Refusal('direct_chat_fixed');
}

export function requireOwner(room: EnteredRoom, caller: Caller): void {
  requireGroup(room);
  if (room.ownerId !== caller.id) throw new Refusal('owner_only');
}

/** Sharing a room's history more widely is for the municipality that created it to decide. */
export function requireHost(room: EnteredRoom, caller: Caller): void {
  if (room.hostMunicipalityId !== caller.municipalityId)
    throw new Refusal('host_municipality_only');
}

export function requireSender(message: { senderId: string }, caller: Caller): void {
  if (message.senderId !== caller.id) throw new Refusal('sender_only');
}
