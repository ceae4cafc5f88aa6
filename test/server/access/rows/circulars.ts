import { circularsApi } from '@kairan/contract';
import {
  LISTED_FOR_MEMBERS,
  listRoomValues,
  MESSAGE_READERS,
  type AccessRow,
  type Outcomes,
} from '../rules';

const BOARD_READERS: Outcomes = { ...MESSAGE_READERS, member: 'sender_or_owner_only' };

// `member` joins after the circular was sent, and so is not a recipient.
export const ROWS: AccessRow[] = [
  [
    circularsApi.listPending,
    { ...LISTED_FOR_MEMBERS, member: 'filtered', readOnly: 'filtered' },
    { listProtectedValues: listRoomValues },
  ],
  [circularsApi.getStatus, MESSAGE_READERS],
  [
    circularsApi.confirm,
    { ...MESSAGE_READERS, member: 'recipients_only', readOnly: 'room_read_only' },
  ],
  [circularsApi.getBoard, BOARD_READERS],
  [circularsApi.exportBoard, BOARD_READERS],
  [circularsApi.sendReminder, { ...BOARD_READERS, readOnly: 'room_read_only' }],
];
