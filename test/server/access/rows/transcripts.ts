import { transcriptsApi } from '@kairan/contract';
import { ROOM_READERS, type AccessRow } from '../rules';

export const ROWS: AccessRow[] = [
  [transcriptsApi.exportTranscript, { ...ROOM_READERS, member: 'owner_only' }],
];
