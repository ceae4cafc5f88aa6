import { roomsApi, searchApi, wikiApi } from '@kairan/contract';
import { buildRoomParams } from '../../../../dev/requests/scenario';
import { updateRoom } from '../../../support/roomRequests';
import {
  expectForOtherUsers,
  LISTED_FOR_MEMBERS,
  listRoomValues,
  ROOM_READERS,
  ROOM_WRITERS,
  SIGNED_IN,
  type AccessRow,
} from '../rules';

/** Room search omits the rooms that the caller has joined. */
const NOT_LISTED_FOR_MEMBERS = {
  owner: 'filtered',
  member: 'filtered',
  readOnly: 'filtered',
} as const;

export const ROWS: AccessRow[] = [
  [roomsApi.list, LISTED_FOR_MEMBERS, { listProtectedValues: listRoomValues }],
  [roomsApi.one, ROOM_READERS],
  [roomsApi.create, { ...SIGNED_IN, foreignAdmin: 'contact_not_allowed' }],
  [roomsApi.change, { ...ROOM_WRITERS, member: 'owner_only' }],
  [roomsApi.join, { ...SIGNED_IN, foreignAdmin: 'room_not_found' }, { variant: 'open room' }],
  [
    roomsApi.join,
    ROOM_READERS,
    { variant: 'closed room', buildInput: ({ scenario }) => buildRoomParams(scenario) },
  ],
  [roomsApi.mute, ROOM_READERS],
  [roomsApi.members, ROOM_READERS],
  [roomsApi.addMembers, { ...ROOM_WRITERS, member: 'owner_only' }],
  [roomsApi.removeMember, { ...ROOM_READERS, member: 'owner_only' }],
  [
    searchApi.rooms,
    { ...SIGNED_IN, ...NOT_LISTED_FOR_MEMBERS, foreignAdmin: 'filtered' },
    {
      variant: 'open room',
      async buildInput({ owner, room }) {
        await updateRoom(owner, room, { visibility: 'open' });
        return { query: { q: room.name } };
      },
      listProtectedValues: listRoomValues,
    },
  ],
  [
    searchApi.rooms,
    { ...expectForOtherUsers('filtered'), ...NOT_LISTED_FOR_MEMBERS, exMember: 'filtered' },
    {
      variant: 'closed room',
      buildInput: ({ room }) => ({ query: { q: room.name } }),
      listProtectedValues: listRoomValues,
    },
  ],
  [wikiApi.get, ROOM_READERS],
  [wikiApi.save, ROOM_WRITERS],
  [wikiApi.setCheckbox, ROOM_WRITERS],
  [wikiApi.listVersions, ROOM_READERS],
  [wikiApi.getVersion, ROOM_READERS],
  [wikiApi.restoreVersion, ROOM_WRITERS],
];
