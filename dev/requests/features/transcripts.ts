import { transcriptsApi } from '@kairan/contract';
import { buildRoomParams, defineRequest } from '../scenario';

export const TRANSCRIPT_REQUESTS = [
  // A fixed range, so that the response does not grow with the stored data.
  defineRequest(transcriptsApi.exportTranscript, (scenario) => ({
    ...buildRoomParams(scenario),
    query: { from: '2020-04-01', to: '2020-04-30', timeZone: 'Asia/Tokyo' },
  })),
];
