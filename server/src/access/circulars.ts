import { canViewBoard, Refusal } from '@kairan/contract';
import type { Db } from '../db/database';
import type { Caller } from './caller';
import { reachMessage } from './rooms';

/** Any member of the room may see a circular and its totals. */
export async function authorizeCircular(db: Db, caller: Caller, messageId: string) {
  const { room, message } = await reachMessage(db, caller, messageId);
  if (message.deleted) throw new Refusal('message_deleted');
  if (!message.circular) throw new Refusal('circular_not_found');
  return { room, message, circular: message.circular };
}

/** Only the sender and the room's owner may see individual answers. */
export async function authorizeBoard(db: Db, caller: Caller, messageId: string) {
  const access = await authorizeCircular(db, caller, messageId);
  if (!canViewBoard(caller.id, access.room, access.message))
    throw new Refusal('sender_or_owner_only');
  return access;
}
