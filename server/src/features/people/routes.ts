import { peopleApi } from '@kairan/contract';
import type { Mount } from '../../http/router';
import { changeProfile } from './actions';
import { getMe, lookUpPeople, searchDirectory } from './queries';

export const mountPeople: Mount = (route, context) => {
  const { db } = context;
  route(peopleApi.me, ({ caller }) => getMe(db, caller.id));
  route(peopleApi.changeProfile, ({ caller, body }) => changeProfile(context, caller, body));
  route(peopleApi.directory, ({ caller, query }) => searchDirectory(db, caller, query));
  route(peopleApi.lookUp, async ({ caller, query }) => ({
    items: await lookUpPeople(db, caller, query.ids),
    next: null,
  }));
};
