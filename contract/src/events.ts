/** The Socket.IO events. They only make things quick: everything they say can also be fetched. */

import type { CircularStatus, CircularTotals } from './circulars';
import type { Message, OutgoingMessage } from './messages';
import type { Municipality } from './people';
import type { ReactionUpdate } from './reactions';
import type { ReadCounts } from './receipts';
import type { RefusalBody } from './refusals';
import type { RoomDetails } from './rooms';

export interface ServerEvents {
  // To a room's members
  'message:new': Message;
  'message:edited': Message;
  'message:deleted': Message;
  /** The devices of the user who reacted also get a copy with `ownReactions`. */
  'reactions:updated': ReactionUpdate;
  'read:updated': ReadCounts;
  'room:updated': RoomDetails;
  'circular:updated': CircularTotals;
  'wiki:updated': { roomId: string; version: number };

  // To a municipality's users
  'policy:changed': Municipality;

  // To one user's devices
  'marker:moved': { roomId: string; seq: number };
  /** The user was added or removed, or what is theirs alone changed, such as `muted`. */
  'membership:changed': { roomId: string };
  'circular:answered': CircularStatus;
  'bookmarks:changed': Record<string, never>;
  'storage:changed': Record<string, never>;

  // To whoever may be concerned
  /** Names, icons, roles or statuses changed. `null` stands for too many people to list. */
  'people:changed': { userIds: string[] | null };
  /** Events may have been lost, so the client should catch up as it does after connecting. */
  'sync:needed': Record<string, never>;
}

export type ServerEventName = keyof ServerEvents;

export interface ClientEvents {
  'message:send': { payload: OutgoingMessage; answer: { message: Message } };
}

export type ClientEventName = keyof ClientEvents;

export type Acknowledgement<Name extends ClientEventName> =
  ClientEvents[Name]['answer'] | { error: RefusalBody };
