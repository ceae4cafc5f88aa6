import { randomUUID } from 'node:crypto';
import { describe, expect, vi } from 'vitest';
import { ssoApi } from '@kairan/contract';
import { removeProvider } from '../../server/src/features/auth/sso/providers';
import { suspendUser } from '../support/adminRequests';
import { expectRefusal, test } from '../support/serverTest';
import { enableSso, fetchRedirectUrl, submitProviderLogin } from '../support/sso';
import {
  logInAtProvider,
  redeemCode,
  requestCallback,
  requestOneTimeCode,
  startLogin,
  startProvider,
} from '../support/ssoLogin';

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
