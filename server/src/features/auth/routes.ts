import { authApi, sessionsApi } from '@kairan/contract';
import type { Mount } from '../../http/router';
import { changePassword, setPasswordByCode, signInWithPassword } from './actions';
import { createTokenTransport } from './cookieMode';
import { listDevices, signOutDevice, signOutOtherDevices } from './devices';
import { passwordResetMailJob, requestPasswordReset } from './passwordReset';
import { refreshSession, signOut } from './sessions';
import { getClientInfo } from './signIn';
import { mountSso } from './sso/routes';

export const mountAuth: Mount = async (route, context) => {
  const tokens = createTokenTransport(context.settings);

  route(authApi.login, async (call) =>
    tokens.sendGrant(call, await signInWithPassword(context, call.body, getClientInfo(call))),
  );
  route(authApi.refresh, async (call) =>
    tokens.sendGrant(call, await refreshSession(context, tokens.readRefreshToken(call))),
  );
  route(authApi.logout, async (call) => {
    await signOut(context, tokens.readRefreshToken(call));
    tokens.clearRefreshToken(call);
  });

  route(authApi.setPassword, async (call) =>
    tokens.sendGrant(call, await setPasswordByCode(context, call.body, getClientInfo(call))),
  );
  route(authApi.requestPasswordReset, ({ body }) => requestPasswordReset(context, body.email));
  route(authApi.changePassword, (call) =>
    changePassword(context, call.caller, call.body, getClientInfo(call)),
  );

  route(sessionsApi.list, ({ caller }) => listDevices(context.db, caller));
  route(sessionsApi.revoke, ({ caller, params }) => signOutDevice(context, caller, params.id));
  route(sessionsApi.revokeOthers, ({ caller }) => signOutOtherDevices(context, caller));

  await mountSso(route, context);
  await context.jobs.work(passwordResetMailJob, context);
};
