/** A row of the room list, and pure functions that move it forward. Each can be applied twice. */

import { isMentionOf, type Message, type Room, type RoomDetails } from '@kairan/contract';
import { between, mergeMessage, type Timeline } from './timeline';

export interface HeldRoom extends Room {
  /** Changes that wait for an earlier one, since the unread count depends on their order. */
  early: Message[];
  /** Something could only be estimated, and the server should be asked. */
  isUnsure: boolean;
}

export const hold = (room: Room): HeldRoom => ({ ...room, early: [], isUnsure: false });

export const needsFetching = (room: HeldRoom) => room.isUnsure || room.early.length > 0;

function advanced(room: HeldRoom, message: Message, myId: string): HeldRoom {
  const { rev, seq } = message;
  if (seq < room.lastSeq) return { ...room, rev };
  if (seq === room.lastSeq)
    return { ...room, rev, lastMessage: mergeMessage(room.lastMessage ?? message, message) };
  const isUnread = message.senderId !== myId && seq > room.lastReadMessageSeq;
  return {
    ...room,
    rev,
    lastSeq: seq,
    lastMessage: message,
    lastMessageAt: message.createdAt,
    unreadCount: room.unreadCount + Number(isUnread),
  };
}

/** Follows the same rule as the server's `UNREAD_MENTION_SEQ`. */
function applyMentionChange(room: HeldRoom, message: Message, myId: string): HeldRoom {
  const { seq, senderId, mentions = [] } = message;
  const isUnreadMention =
    senderId !== myId &&
    seq > Math.max(room.lastReadMessageSeq, room.joinedAtSeq) &&
    mentions.some((mention) => isMentionOf(mention, myId));
  if (isUnreadMention)
    return { ...room, unreadMentionSeq: Math.max(room.unreadMentionSeq ?? 0, seq) };
  // The mention was removed, and only the server knows whether an earlier one is unread.
  return seq === room.unreadMentionSeq ? { ...room, unreadMentionSeq: null, isUnsure: true } : room;
}

export function applyRoomMessage(room: HeldRoom, message: Message, myId: string): HeldRoom {
  if (message.rev <= room.rev) return room;
  const waiting = [...room.early, message].sort((a, b) => a.rev - b.rev);
  const result = waiting.reduce(
    (current, next) =>
      next.rev === current.rev + 1
        ? applyMentionChange(advanced(current, next, myId), next, myId)
        : current,
    room,
  );
  return { ...result, early: waiting.filter(({ rev }) => rev > result.rev) };
}

export function applyReadMarker(
  room: HeldRoom,
  seq: number,
  timeline: Timeline | undefined,
  myId: string,
): HeldRoom {
  if (seq <= room.lastReadMessageSeq) return room;
  const unreadMentionSeq = seq < (room.unreadMentionSeq ?? 0) ? room.unreadMentionSeq : null;
  const moved = { ...room, lastReadMessageSeq: seq, unreadMentionSeq };
  const remaining = Math.max(room.lastSeq - seq, 0);
  const hasOwnUnread = room.unreadCount < room.lastSeq - room.lastReadMessageSeq;
  if (!hasOwnUnread) return { ...moved, unreadCount: remaining };

  const held = timeline ? between(timeline, [seq + 1, room.lastSeq]) : [];
  return held.length === remaining
    ? { ...moved, unreadCount: held.filter(({ senderId }) => senderId !== myId).length }
    : { ...moved, unreadCount: Math.min(room.unreadCount, remaining), isUnsure: true };
}

export function applyRoomDetails(room: HeldRoom, details: RoomDetails): HeldRoom {
  if (details.detailsRev <= room.detailsRev) return room;
  // `readOnly` depends on `municipalityIds` and, in a direct chat, on `memberCount`.
  const mayChangeReadOnly =
    details.municipalityIds.join() !== room.municipalityIds.join() ||
    (room.kind === 'direct' && details.memberCount !== room.memberCount);
  return { ...room, ...details, isUnsure: room.isUnsure || mayChangeReadOnly };
}
