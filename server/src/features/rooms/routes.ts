import { roomsApi } from '@kairan/contract';
import type { Mount } from '../../http/router';
import { changeRoom, createRoom } from './actions';
import { addMembers, joinRoom, muteRoom, removeMember } from './membershipActions';
import { getRoom, listMembers, listRooms } from './queries';

export const mountRooms: Mount = (route, context) => {
  const { db } = context;
  route(roomsApi.list, ({ caller }) => listRooms(db, caller));
  route(roomsApi.one, ({ caller, params }) => getRoom(db, caller, params.id));
  route(roomsApi.create, ({ caller, body }) => createRoom(context, caller, body));
  route(roomsApi.change, ({ caller, params, body }) =>
    changeRoom(context, caller, params.id, body),
  );
  route(roomsApi.join, ({ caller, params }) => joinRoom(context, caller, params.id));
  route(roomsApi.mute, ({ caller, params, body }) =>
    muteRoom(context, caller, params.id, body.muted),
  );
  route(roomsApi.members, async ({ caller, params }) => ({
    items: await listMembers(db, caller, params.id),
    next: null,
  }));
  route(roomsApi.addMembers, ({ caller, params, body }) =>
    addMembers(context, caller, params.id, body.userIds),
  );
  route(roomsApi.removeMember, ({ caller, params }) =>
    removeMember(context, caller, params.id, params.userId),
  );
};
