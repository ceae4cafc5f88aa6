import { receiptsApi } from '@kairan/contract';
import type { Mount } from '../../http/router';
import { createReadMarker } from './actions';
import { getReadCounts, getReceipts } from './queries';

export const mountReceipts: Mount = (route, context) => {
  const { db } = context;
  const markRead = createReadMarker(context);
  route(receiptsApi.markRead, ({ caller, params, body }) =>
    markRead({ roomId: params.id, userId: caller.id, seq: body.seq }),
  );
  route(receiptsApi.counts, ({ caller, params, query }) =>
    getReadCounts(db, caller, { roomId: params.id, ...query }),
  );
  route(receiptsApi.ofMessage, ({ caller, params }) => getReceipts(db, caller, params.id));
};
