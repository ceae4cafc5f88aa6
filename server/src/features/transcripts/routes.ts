import { transcriptsApi } from '@kairan/contract';
import type { Mount } from '../../http/router';
import { exportTranscript } from './actions';

export const mountTranscripts: Mount = (route, { db }) => {
  route(transcriptsApi.exportTranscript, ({ caller, params, query, language, reply }) =>
    exportTranscript(db, caller, { ...query, roomId: params.id, language }, reply),
  );
};
