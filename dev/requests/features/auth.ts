import { authApi, sessionsApi } from '@kairan/contract';
import type { Base } from '../../../server/src/context';
import { issueCode } from '../../../server/src/features/auth/mailedCodes';
import { createSession, defineRequest, insertColleague, type Scenario } from '../scenario';

const CODE_TTL_SECONDS = 3600;

async function buildRefreshTokenBody(scenario: Scenario) {
  const { refreshToken } = await createSession(scenario, scenario.user.id);
  return { body: { refreshToken } };
}

export const AUTH_REQUESTS = [
  defineRequest(authApi.login, ({ user, password }) => ({ body: { email: user.email, password } })),
  defineRequest(authApi.refresh, buildRefreshTokenBody),
  defineRequest(authApi.logout, buildRefreshTokenBody),
  // The code is a colleague's, because setting a password ends all of its user's sessions.
  defineRequest(authApi.setPassword, async (scenario) => {
    const { db, settings, password } = scenario;
    const userId = await insertColleague(scenario);
    const { code } = await issueCode({ db, settings } as Base, userId, CODE_TTL_SECONDS);
    return { body: { code, password } };
  }),
  defineRequest(authApi.requestPasswordReset, ({ user }) => ({ body: { email: user.email } })),
  defineRequest(authApi.changePassword, ({ password }) => ({
    body: { currentPassword: password, newPassword: password },
  })),
  defineRequest(sessionsApi.list),
  defineRequest(sessionsApi.revoke, async (scenario) => {
    const { sessionId } = await createSession(scenario, scenario.user.id);
    return { params: { id: sessionId } };
  }),
  defineRequest(sessionsApi.revokeOthers),
];
