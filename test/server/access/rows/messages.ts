import { bookmarksApi, messagesApi, receiptsApi, searchApi } from '@kairan/contract';
import { MESSAGE_TEXT } from '../../../../dev/requests/scenario';
import {
  expectForOtherUsers,
  LISTED_FOR_MEMBERS,
  listRoomValues,
  MESSAGE_READERS,
  ROOM_READERS,
  type AccessRow,
} from '../rules';

export const ROWS: AccessRow[] = [
  [messagesApi.page, ROOM_READERS],
  [messagesApi.edit, { ...MESSAGE_READERS, member: 'sender_only', readOnly: 'room_read_only' }],
  [messagesApi.remove, { ...MESSAGE_READERS, member: 'sender_only' }],
  [receiptsApi.markRead, ROOM_READERS],
  [receiptsApi.counts, ROOM_READERS],
  [receiptsApi.ofMessage, MESSAGE_READERS],
  [
    bookmarksApi.list,
    { ...LISTED_FOR_MEMBERS, member: 'filtered' },
    { listProtectedValues: listRoomValues },
  ],
  [bookmarksApi.create, MESSAGE_READERS],
  [bookmarksApi.remove, expectForOtherUsers('bookmark_not_found')],
  [
    searchApi.messages,
    LISTED_FOR_MEMBERS,
    { listProtectedValues: ({ room }) => [room.id, MESSAGE_TEXT] },
  ],
  [
    searchApi.messages,
    ROOM_READERS,
    {
      variant: 'in one room',
      buildInput: ({ room }) => ({ query: { q: MESSAGE_TEXT, roomId: room.id } }),
    },
  ],
];
