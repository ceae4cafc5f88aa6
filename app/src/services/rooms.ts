import { roomsApi, type NewRoom, type RoomChange } from '@kairan/contract';
import type { Http } from './http';

export const fetchRooms = (http: Http) => http.call(roomsApi.list, {});

export const fetchRoom = (http: Http, id: string) => http.call(roomsApi.one, { params: { id } });

export const createRoom = (http: Http, body: NewRoom) => http.call(roomsApi.create, { body });

export const updateRoom = (http: Http, id: string, body: RoomChange) =>
  http.call(roomsApi.change, { params: { id }, body });

export const setRoomMuted = (http: Http, id: string, muted: boolean) =>
  http.call(roomsApi.mute, { params: { id }, body: { muted } });

export const fetchMembers = (http: Http, id: string) =>
  http.call(roomsApi.members, { params: { id } });

export const addMembers = (http: Http, id: string, userIds: string[]) =>
  http.call(roomsApi.addMembers, { params: { id }, body: { userIds } });

export const removeMember = (http: Http, id: string, userId: string) =>
  http.call(roomsApi.removeMember, { params: { id, userId } });

export const joinRoom = (http: Http, id: string) => http.call(roomsApi.join, { params: { id } });
