/** The room endpoints, called as `user`. */

import { roomsApi } from '@kairan/contract';

export const getRoom = (user, { id }) => user.call(roomsApi.one, { params: { id } });

export const createDirectChat = (user, partner) =>
  user.call(roomsApi.create, { body: { kind: 'direct', memberIds: [partner.id] } });

export const updateRoom = (user, { id }, body) =>
  user.call(roomsApi.change, { params: { id }, body });

export const setMuted = (user, { id }, muted) =>
  user.call(roomsApi.mute, { params: { id }, body: { muted } });

export const joinRoom = (user, { id }) => user.call(roomsApi.join, { params: { id } });

export const addMembers = (user, { id }, members) =>
  user.call(roomsApi.addMembers, {
    params: { id },
    body: { userIds: members.map((member) => member.id) },
  });

export const removeMember = (user, { id }, member) =>
  user.call(roomsApi.removeMember, { params: { id, userId: member.id } });

export const leaveRoom = (user, room) => removeMember(user, room, user);

export async function getMemberIds(user, { id }) {
  const { items } = await user.call(roomsApi.members, { params: { id } });
  return items.map(({ userId }) => userId);
}
