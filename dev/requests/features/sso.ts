import { ssoApi } from '@kairan/contract';
import { generateSecret, hashSecret } from '../../../server/src/features/auth/secrets';
import { issueOneTimeCode } from '../../../server/src/features/auth/sso/oneTimeCodes';
import {
  createPendingLogin,
  encodeState,
} from '../../../server/src/features/auth/sso/pendingLogin';
import { defineRequest, type Scenario } from '../scenario';

const VERIFIER = generateSecret();
const CHALLENGE = hashSecret(VERIFIER);

/**
 * Keeps a configured provider. Otherwise inserts one without a client secret, with which `start`
 * and `callback` redirect with `sso_failed` and contact no host.
 */
async function ensureProvider({ db, url, user: { municipalityId } }: Scenario): Promise<void> {
  await db
    .insertInto('ssoProviders')
    .values({ municipalityId, issuer: url, clientId: 'kairan', encryptedClientSecret: '' })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export const SSO_REQUESTS = [
  defineRequest(ssoApi.check, async (scenario) => {
    await ensureProvider(scenario);
    return { body: { email: scenario.user.email } };
  }),
  defineRequest(ssoApi.start, ({ user }) => ({
    query: { email: user.email, challenge: CHALLENGE },
  })),
  // The response to a cancelled login, which needs no authorization code from the provider.
  defineRequest(ssoApi.callback, async ({ settings, user: { municipalityId } }) => {
    const login = createPendingLogin(municipalityId, { platform: 'phone', challenge: CHALLENGE });
    const state = await encodeState(settings, login);
    return { query: { municipality: municipalityId, state, error: 'access_denied' } };
  }),
  defineRequest(ssoApi.finish, async (scenario) => {
    const { db, user } = scenario;
    await ensureProvider(scenario);
    await db
      .insertInto('ssoIdentities')
      .values({ userId: user.id, municipalityId: user.municipalityId, subject: user.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return { body: { code: await issueOneTimeCode(db, user.id, CHALLENGE), verifier: VERIFIER } };
  }),
];
