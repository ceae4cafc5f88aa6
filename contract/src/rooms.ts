import * as z from 'zod';
import { endpoint } from './common/endpoint';
import { byId, counter, id, line, listOf, text, time } from './common/fields';
import { message } from './messages';
import { person } from './people';

export const ROOM_LIMITS = {
  nameLength: 50,
  descriptionLength: 200,
  members: 10_000,
  roomsPerUser: 3000,
};

const visibility = z.enum(['open', 'closed']);
const userIds = z.array(id).max(ROOM_LIMITS.members);

/** What is the same for every member. */
export const roomDetails = z.object({
  id,
  kind: z.enum(['group', 'direct']),
  name: z.string().nullable(),
  description: z.string(),
  visibility,
  ownerId: id,
  hostMunicipalityId: id.describe('The municipality that created the room'),
  municipalityIds: z.array(id).describe('The host and those of the members'),
  memberCount: counter,
  detailsRev: counter.describe('Counts changes to these details. The higher wins.'),
  createdAt: time,
});
export type RoomDetails = z.infer<typeof roomDetails>;

/** A room as one member sees it. */
export const room = roomDetails.extend({
  partnerId: id.nullable().describe('The other person of a direct chat'),
  lastSeq: counter,
  rev: counter,
  lastMessage: message.nullable(),
  lastMessageAt: time,
  lastReadMessageSeq: counter,
  joinedAtSeq: counter.describe('The room’s lastSeq when the caller joined'),
  unreadCount: counter,
  unreadMentionSeq: counter
    .nullable()
    .describe('The latest unread message that mentions the caller'),
  muted: z.boolean(),
  readOnly: z.boolean(),
});
export type Room = z.infer<typeof room>;

export function isExternal({ municipalityIds }: Pick<RoomDetails, 'municipalityIds'>): boolean {
  return municipalityIds.length > 1;
}

export const roomSettings = z.object({
  name: line(ROOM_LIMITS.nameLength).min(1, 'name_required'),
  description: text(ROOM_LIMITS.descriptionLength).trim(),
  visibility,
});
export type RoomSettings = z.infer<typeof roomSettings>;

const newRoom = z.discriminatedUnion('kind', [
  roomSettings.extend({
    kind: z.literal('group'),
    description: roomSettings.shape.description.default(''),
    visibility: visibility.default('closed'),
    memberIds: userIds.default([]),
  }),
  z.object({ kind: z.literal('direct'), memberIds: z.tuple([id]) }),
]);
export type NewRoom = z.infer<typeof newRoom>;

const roomChange = roomSettings.extend({ ownerId: id }).partial();
export type RoomChange = z.infer<typeof roomChange>;

const member = z.object({
  userId: id,
  user: person,
  role: z.enum(['owner', 'member']),
  joinedAt: time,
});
export type Member = z.infer<typeof member>;

export const roomsApi = {
  list: endpoint({
    method: 'GET',
    path: '/rooms',
    summary: 'All of the caller’s rooms, latest message first, with the people that they name',
    access: 'user',
    answer: listOf(room).extend({ people: z.array(person) }),
  }),
  one: endpoint({
    method: 'GET',
    path: '/rooms/:id',
    summary: 'One of the caller’s rooms',
    access: 'user',
    params: byId,
    answer: room,
  }),
  create: endpoint({
    method: 'POST',
    path: '/rooms',
    summary: 'Create a room, or open the one direct chat with a person',
    access: 'user',
    body: newRoom,
    answer: room,
  }),
  change: endpoint({
    method: 'PATCH',
    path: '/rooms/:id',
    summary: 'As the owner, edit the room or hand it over',
    access: 'user',
    params: byId,
    body: roomChange,
    answer: room,
  }),
  join: endpoint({
    method: 'POST',
    path: '/rooms/:id/join',
    summary: 'Join an open room',
    access: 'user',
    params: byId,
    answer: room,
  }),
  mute: endpoint({
    method: 'PUT',
    path: '/rooms/:id/mute',
    summary: 'Turn one’s own notifications for a room off or on',
    access: 'user',
    params: byId,
    body: z.object({ muted: z.boolean() }),
    answer: room,
  }),
  members: endpoint({
    method: 'GET',
    path: '/rooms/:id/members',
    summary: 'All members, the owner first and then by time of joining',
    access: 'user',
    params: byId,
    answer: listOf(member),
  }),
  addMembers: endpoint({
    method: 'POST',
    path: '/rooms/:id/members',
    summary: 'As the owner, add people',
    access: 'user',
    params: byId,
    body: z.object({ userIds: userIds.min(1) }),
    answer: room,
  }),
  removeMember: endpoint({
    method: 'DELETE',
    path: '/rooms/:id/members/:userId',
    summary: 'Leave, or as the owner remove a member',
    access: 'user',
    params: byId.extend({ userId: id }),
  }),
};
