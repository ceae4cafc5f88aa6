import { reactionsApi } from '@kairan/contract';
import type { Mount } from '../../http/router';
import { createReactionSetter } from './actions';
import { listReactionsInRange, listReactors } from './queries';

export const mountReactions: Mount = (route, context) => {
  const setReaction = createReactionSetter(context);
  route(reactionsApi.setReaction, ({ caller, params, body }) =>
    setReaction(caller, params.id, body),
  );
  route(reactionsApi.listReactors, ({ caller, params, query }) =>
    listReactors(context.db, caller, params.id, query),
  );
  route(reactionsApi.listInRange, ({ caller, params, query }) =>
    listReactionsInRange(context.db, caller, params.id, query),
  );
};
