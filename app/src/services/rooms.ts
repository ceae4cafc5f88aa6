import { roomsApi, type NewRoom } from '@kairan/contract';
import type { Http } from './http';

export const fetchRooms = (http: Http) => http.call(roomsApi.list, {});

export const fetchRoom = (http: Http, id: string) => http.call(roomsApi.one, { params: { id } });

export const createRoom = (http: Http, body: NewRoom) => http.call(roomsApi.create, { body });
