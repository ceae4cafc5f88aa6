import { reactionsApi } from '@kairan/contract';
import { MESSAGE_READERS, ROOM_READERS, type AccessRow } from '../rules';

export const ROWS: AccessRow[] = [
  [reactionsApi.setReaction, { ...MESSAGE_READERS, readOnly: 'room_read_only' }],
  [reactionsApi.listReactors, MESSAGE_READERS],
  [reactionsApi.listInRange, ROOM_READERS],
];
