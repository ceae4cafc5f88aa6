/** The steps of single sign-on as the phone app takes them, for Vitest. */

import { createHash, randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { addressOf, ssoApi } from '@kairan/contract';
import type { Site } from './site';
import { enableSso, fetchRedirectUrl, submitProviderLogin } from './sso';

export async function startProvider(site: Site, town: { id: string }, providerOptions = {}) {
  const provider = await enableSso(site, town.id, providerOptions);
  onTestFinished(provider.stop);
  return provider;
}

/** Starts a login as the phone app does. */
export async function startLogin(site: Site, email: string) {
  const verifier = randomUUID();
  const challenge = createHash('sha256').update(verifier).digest('hex');
  const startUrl = site.url + addressOf(ssoApi.start, { query: { email, challenge } });
  return { verifier, redirectUrl: await fetchRedirectUrl(startUrl) };
}

export async function logInAtProvider(site: Site, email: string, accountId = email) {
  const { verifier, redirectUrl } = await startLogin(site, email);
  return { verifier, callbackUrl: await submitProviderLogin(redirectUrl, { email: accountId }) };
}

export async function requestCallback(callbackUrl: URL) {
  return Object.fromEntries((await fetchRedirectUrl(callbackUrl)).searchParams);
}

/** Returns `{ code, verifier }`, or `{ error, verifier }` if the server refuses the login. */
export async function requestOneTimeCode(site: Site, email: string, accountId = email) {
  const { verifier, callbackUrl } = await logInAtProvider(site, email, accountId);
  return { ...(await requestCallback(callbackUrl)), verifier };
}

export const redeemCode = (site: Site, body) => site.guest.call(ssoApi.finish, { body });

export async function signInWithSso(site: Site, email: string, accountId = email) {
  return redeemCode(site, await requestOneTimeCode(site, email, accountId));
}
