import { adminApi } from '@kairan/contract';
import type { Mount } from '../../http/router';
import { inviteUser, resendInvitation } from './invitationActions';
import { mailInvitation } from './invitationMail';
import { updatePolicies } from './policyActions';
import { getManagedUser, getPolicies, getSummary, listManagedUsers } from './queries';
import { toActor } from './transaction';
import { removeUser, signOutUser, updateUser } from './userActions';

export const mountAdmin: Mount = async (route, context) => {
  const { db } = context;
  route(adminApi.getSummary, ({ caller }) => getSummary(db, caller.municipalityId));
  route(adminApi.listUsers, ({ caller, query }) =>
    listManagedUsers(db, caller.municipalityId, query),
  );
  route(adminApi.getUser, ({ caller, params }) =>
    getManagedUser(db, caller.municipalityId, params.id),
  );
  route(adminApi.invite, ({ caller, body }) => inviteUser(context, toActor(caller), body));
  route(adminApi.resendInvitation, ({ caller, params }) =>
    resendInvitation(context, toActor(caller), params.id),
  );
  route(adminApi.updateUser, ({ caller, params, body }) =>
    updateUser(context, toActor(caller), params.id, body),
  );
  route(adminApi.removeUser, ({ caller, params }) =>
    removeUser(context, toActor(caller), params.id),
  );
  route(adminApi.signOutUser, ({ caller, params }) =>
    signOutUser(context, toActor(caller), params.id),
  );
  route(adminApi.getPolicies, ({ caller }) => getPolicies(db, caller.municipalityId));
  route(adminApi.updatePolicies, ({ caller, body }) =>
    updatePolicies(context, toActor(caller), body),
  );
  await context.jobs.work(mailInvitation, context);
};
