import { createHash, randomUUID } from 'node:crypto';
import { execa } from 'execa';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { addressOf, authApi, ssoApi } from '@kairan/contract';
import { unlinkIdentity } from '../../server/src/features/auth/sso/identities';
import { configureProvider, removeProvider } from '../../server/src/features/auth/sso/providers';
import { inviteUser, listAuditEntries, removeUser, suspendUser } from '../support/adminRequests';
import { expectRefusal, test } from '../support/serverTest';
import { PASSWORD, type Site } from '../support/site';
import { enableSso, fetchRedirectUrl, submitProviderLogin } from '../support/sso';

async function startProvider(site: Site, town: { id: string }, providerOptions = {}) {
  const provider = await enableSso(site, town.id, providerOptions);
  onTestFinished(provider.stop);
  return provider;
}

/** Starts a login as the phone app does. */
async function startLogin(site: Site, email: string) {
  const verifier = randomUUID();
  const challenge = createHash('sha256').update(verifier).digest('hex');
  const startUrl = site.url + addressOf(ssoApi.start, { query: { email, challenge } });
  return { verifier, redirectUrl: await fetchRedirectUrl(startUrl) };
}

async function logInAtProvider(site: Site, email: string, accountId = email) {
  const { verifier, redirectUrl } = await startLogin(site, email);
  return { verifier, callbackUrl: await submitProviderLogin(redirectUrl, { email: accountId }) };
}

async function requestCallback(callbackUrl: URL) {
  return Object.fromEntries((await fetchRedirectUrl(callbackUrl)).searchParams);
}

/** Returns `{ code, verifier }`, or `{ error, verifier }` if the server refuses the login. */
async function requestOneTimeCode(site: Site, email: string, accountId = email) {
  const { verifier, callbackUrl } = await logInAtProvider(site, email, accountId);
  return { ...(await requestCallback(callbackUrl)), verifier };
}

const redeemCode = (site: Site, body) => site.guest.call(ssoApi.finish, { body });

async function signInWithSso(site: Site, email: string, accountId = email) {
  return redeemCode(site, await requestOneTimeCode(site, email, accountId));
}

describe('who is admitted', () => {
  test('an active user with a verified address receives tokens', async ({ site, town, ken }) => {
    await startProvider(site, town);
    const { refreshToken } = await signInWithSso(site, ken.email);
    const { user } = await site.guest.call(authApi.refresh, { body: { refreshToken } });
    expect(user.id).toBe(ken.id);
  });

  test('the provider’s address matches in any letter case', async ({ site, town, ken }) => {
    await startProvider(site, town);
    const { user } = await signInWithSso(site, ken.email, ken.email.toUpperCase());
    expect(user.id).toBe(ken.id);
  });

  test('an invited user becomes active, which voids the invitation', async ({
    site,
    town,
    hana,
  }) => {
    await startProvider(site, town);
    const { email } = await inviteUser(hana, `yui@${town.domain}`);
    const { code } = await site.mailTo(email);

    expect((await signInWithSso(site, email)).user.status).toBe('active');
    const body = { code, password: PASSWORD };
    await expectRefusal(site.guest.call(authApi.setPassword, { body }), 'invalid_code');
  });

  test('an account that exists only at the provider is refused', async ({ site, town, ken }) => {
    await startProvider(site, town);
    const { error } = await requestOneTimeCode(site, ken.email, `stranger@${town.domain}`);
    expect(error).toBe('not_set_up');
  });

  test('a provider cannot sign in another municipality’s user', async ({ site, town, ken }) => {
    const otherTown = await site.addTown('川北町');
    const ito = await otherTown.addStaff('伊藤 大輔');
    await Promise.all([startProvider(site, town), startProvider(site, otherTown)]);
    await signInWithSso(site, ito.email);

    // Ken's address selects his provider, which then asserts Ito's subject and address.
    const { error } = await requestOneTimeCode(site, ken.email, ito.email);
    expect(error).toBe('not_set_up');
  });

  test('a suspended user is refused', async ({ site, town, hana, ken }) => {
    await startProvider(site, town);
    await signInWithSso(site, ken.email);
    await suspendUser(hana, ken);
    expect((await requestOneTimeCode(site, ken.email)).error).toBe('suspended');
  });

  test('a removed user’s address signs in as the new person', async ({ site, town, hana, ken }) => {
    await startProvider(site, town);
    await signInWithSso(site, ken.email);
    await removeUser(hana, ken);
    const newUser = await inviteUser(hana, ken.email);
    expect((await signInWithSso(site, ken.email)).user.id).toBe(newUser.id);
  });

  test('sign-ins and refusals are audited', async ({ site, town, hana, ken }) => {
    await startProvider(site, town);
    await signInWithSso(site, ken.email);
    await requestOneTimeCode(site, ken.email, `stranger@${town.domain}`);
    const entries = await listAuditEntries(hana);
    expect(entries).toMatchObject([
      { action: 'sign_in_failed', details: { reason: 'not_set_up' } },
      { action: 'sso_sign_in', actor: { id: ken.id } },
      { action: 'sso_configured', actor: null },
    ]);
  });
});

describe('identity matching', () => {
  test.for([false, 'false', undefined])(
    'the first match is refused when email_verified is %o',
    async (emailVerified, { site, town, ken }) => {
      await startProvider(site, town, {
        getClaims: (email) => ({ email, email_verified: emailVerified }),
      });
      expect((await requestOneTimeCode(site, ken.email)).error).toBe('sso_email_unverified');
    },
  );

  test('the trusted claim replaces the email claim', async ({ site, town, hana, ken }) => {
    const provider = await startProvider(site, town, {
      getClaims: (accountId) => ({ preferred_username: accountId, email: hana.email }),
      hasClaimsInIdToken: true,
    });
    const trustedEmailClaim = 'preferred_username';
    await configureProvider(site.context, town.id, { ...provider, trustedEmailClaim });
    expect((await signInWithSso(site, ken.email)).user.id).toBe(ken.id);
  });

  test('a linked subject keeps its user when its address changes', async ({
    site,
    town,
    hana,
    ken,
  }) => {
    const claims = { email: ken.email, email_verified: true };
    await startProvider(site, town, { getClaims: () => claims });
    await signInWithSso(site, ken.email);
    claims.email = hana.email;
    expect((await signInWithSso(site, ken.email)).user.id).toBe(ken.id);
  });

  describe('with a second subject for a linked address', () => {
    async function linkFirstSubject(site: Site, town, email: string) {
      const getClaims = () => ({ email, email_verified: true });
      const provider = await startProvider(site, town, { getClaims });
      await signInWithSso(site, email, 'subject-1');
      return provider;
    }

    test('it is refused, also after the client secret is set again', async ({
      site,
      town,
      ken,
    }) => {
      await configureProvider(site.context, town.id, await linkFirstSubject(site, town, ken.email));
      const { error } = await requestOneTimeCode(site, ken.email, 'subject-2');
      expect(error).toBe('sso_identity_mismatch');
    });

    test('it is admitted after the operator unlinks the user', async ({ site, town, ken }) => {
      await linkFirstSubject(site, town, ken.email);
      await unlinkIdentity(site.db, ken.email);
      expect((await signInWithSso(site, ken.email, 'subject-2')).user.id).toBe(ken.id);
    });
  });

  test('a new issuer does not inherit the old issuer’s subjects', async ({
    site,
    town,
    hana,
    ken,
  }) => {
    await startProvider(site, town);
    await signInWithSso(site, hana.email);
    await startProvider(site, town, {
      getClaims: () => ({ email: ken.email, email_verified: true }),
    });
    expect((await signInWithSso(site, hana.email)).user.id).toBe(ken.id);
  });
});

describe('redirects', () => {
  test('the authorization request has PKCE, state and nonce', async ({ site, town, ken }) => {
    await startProvider(site, town);
    const { redirectUrl } = await startLogin(site, ken.email);
    expect(Object.fromEntries(redirectUrl.searchParams)).toMatchObject({
      code_challenge_method: 'S256',
      code_challenge: expect.any(String),
      state: expect.any(String),
      nonce: expect.any(String),
    });
  });

  test('the redirect to the app has only the one-time code', async ({ site, town, ken }) => {
    await startProvider(site, town);
    const { callbackUrl } = await logInAtProvider(site, ken.email);
    expect((await fetchRedirectUrl(callbackUrl)).href).toMatch(/^kairan:\/\/sso\?code=\w{40}$/);
  });

  test('a municipality without a provider is refused', async ({ site, ken }) => {
    const body = { email: ken.email };
    await expectRefusal(site.guest.call(ssoApi.check, { body }), 'sso_not_configured');
  });

  test('an unreachable provider is reported to the app', async ({ site, town, ken }) => {
    await (await enableSso(site, town.id)).stop();
    const { redirectUrl } = await startLogin(site, ken.email);
    expect(redirectUrl.href).toBe('kairan://sso?error=sso_failed');
  });

  test('cancelling at the provider is reported to the app', async ({ site, town, ken }) => {
    await startProvider(site, town);
    const { redirectUrl } = await startLogin(site, ken.email);
    const callbackUrl = await submitProviderLogin(redirectUrl, { cancel: '' });
    expect(await requestCallback(callbackUrl)).toEqual({ error: 'sso_denied' });
  });

  test.for(['state', 'municipality'])(
    'a callback with a wrong %s parameter is refused',
    async (parameter, { site, town, ken }) => {
      await startProvider(site, town);
      const { callbackUrl } = await logInAtProvider(site, ken.email);
      callbackUrl.searchParams.set(parameter, randomUUID());
      expect(await requestCallback(callbackUrl)).toEqual({ error: 'sso_expired' });
    },
  );

  test('a callback cannot be replayed', async ({ site, town, ken }) => {
    await startProvider(site, town);
    const { callbackUrl } = await logInAtProvider(site, ken.email);
    await requestCallback(callbackUrl);
    expect(await requestCallback(callbackUrl)).toEqual({ error: 'sso_expired' });
  });

  test('a pending login expires after 10 minutes', async ({ site, town, ken }) => {
    await startProvider(site, town);
    vi.setSystemTime(Date.now() - 601_000);
    const { redirectUrl } = await startLogin(site, ken.email).finally(() => vi.useRealTimers());
    const callbackUrl = await submitProviderLogin(redirectUrl, { email: ken.email });
    expect(await requestCallback(callbackUrl)).toEqual({ error: 'sso_expired' });
  });

  test('each step can be served by a different server instance', async ({ site, town, ken }) => {
    await startProvider(site, town);
    const { verifier, callbackUrl } = await logInAtProvider(site, ken.email);
    await site.whileStopped();
    const { code } = await requestCallback(callbackUrl);
    await site.whileStopped();
    expect((await redeemCode(site, { code, verifier })).user.id).toBe(ken.id);
  });
});

describe('the one-time code', () => {
  test.for([{ code: 'wrong' }, { verifier: 'wrong' }, { verifier: undefined }])(
    'is refused with %o',
    async (override, { site, town, ken }) => {
      await startProvider(site, town);
      const body = await requestOneTimeCode(site, ken.email);
      await expectRefusal(redeemCode(site, { ...body, ...override }), 'sso_expired');
    },
  );

  test('is redeemed once by two concurrent requests', async ({ site, town, ken }) => {
    await startProvider(site, town);
    const body = await requestOneTimeCode(site, ken.email);
    const results = await Promise.allSettled([redeemCode(site, body), redeemCode(site, body)]);
    const outcomes = results.map(({ status, reason }) => reason?.code ?? status);
    expect(outcomes.sort()).toEqual(['fulfilled', 'sso_expired']);
  });

  test('is refused after it expires', async ({ site, town, ken }) => {
    await startProvider(site, town);
    const body = await requestOneTimeCode(site, ken.email);
    await site.db
      .updateTable('ssoCodes')
      .set({ expiresAt: new Date(0) })
      .execute();
    await expectRefusal(redeemCode(site, body), 'sso_expired');
  });

  test('is refused if the user has been suspended since', async ({ site, town, hana, ken }) => {
    await startProvider(site, town);
    const body = await requestOneTimeCode(site, ken.email);
    await suspendUser(hana, ken);
    await expectRefusal(redeemCode(site, body), 'suspended');
  });

  test('is refused if the provider has been removed since', async ({ site, town, ken }) => {
    await startProvider(site, town);
    const body = await requestOneTimeCode(site, ken.email);
    await removeProvider(site.db, town.id);
    await expectRefusal(redeemCode(site, body), 'sso_expired');
  });
});

describe('configuration', () => {
  function runConfigureCommand(site: Site, municipalityId: string, provider) {
    const options = [
      `--municipality=${municipalityId}`,
      `--issuer=${provider.issuer}`,
      `--client-id=${provider.clientId}`,
      '--client-secret-file=-',
    ];
    return execa('npm', ['run', '--silent', 'operator', '--', 'configure-sso', ...options], {
      cwd: new URL('../..', import.meta.url),
      env: site.environment,
      input: `\ufeff${provider.clientSecret}\r\n`,
    });
  }

  test('configure-sso reads a secret saved with a BOM and CRLF', async ({ site, town, ken }) => {
    const provider = await startProvider(site, town);
    await removeProvider(site.db, town.id);
    await runConfigureCommand(site, town.id, provider);
    expect((await signInWithSso(site, ken.email)).user.id).toBe(ken.id);
  });

  test('an issuer without a discovery document is refused', async ({ site, town }) => {
    const provider = { issuer: site.url, clientId: 'kairan', clientSecret: 'secret' };
    await expect(configureProvider(site.context, town.id, provider)).rejects.toThrow(
      `OpenID Connect discovery failed for issuer ${site.url}`,
    );
  });

  test('the client secret is not stored in clear text', async ({ site, town }) => {
    const { clientSecret } = await startProvider(site, town);
    const rows = await site.db.selectFrom('ssoProviders').selectAll().execute();
    expect(JSON.stringify(rows)).not.toContain(clientSecret);
  });
});
