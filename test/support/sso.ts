/** A real identity provider for one municipality, and a user agent that logs in to it. */

import { startIdentityProvider } from '../../dev/identityProvider/provider';
import { getRedirectUri } from '../../server/src/features/auth/sso/oidcClient';
import { configureProvider } from '../../server/src/features/auth/sso/providers';
import type { Site } from './site';

export const PROVIDER_PASSWORD = 'provider password';

export async function enableSso(site: Site, municipalityId: string, providerOptions = {}) {
  const provider = await startIdentityProvider({
    password: PROVIDER_PASSWORD,
    redirectUris: [getRedirectUri(site.context.settings, municipalityId)],
    ...providerOptions,
  });
  await configureProvider(site.context, municipalityId, provider);
  return provider;
}

/** Returns the absolute Location of a redirect response. */
export function getRedirectUrl(response: Response): URL {
  const location = response.headers.get('location');
  if (!location) throw new Error(`Expected a redirect from ${response.url}: ${response.status}`);
  return new URL(location, response.url);
}

export async function fetchRedirectUrl(url: URL | string): Promise<URL> {
  return getRedirectUrl(await fetch(url, { redirect: 'manual' }));
}

/** Submits the provider's login form, and returns the callback URL without requesting it. */
export async function submitProviderLogin(authorizationUrl: URL, form: Record<string, string>) {
  const cookies: string[] = [];
  async function followRedirect(url: URL, init: RequestInit = {}) {
    const headers = { cookie: cookies.join('; ') };
    const response = await fetch(url, { ...init, headers, redirect: 'manual' });
    cookies.push(...response.headers.getSetCookie().map((cookie) => cookie.split(';')[0]));
    return getRedirectUrl(response);
  }

  const formUrl = await followRedirect(authorizationUrl);
  const body = new URLSearchParams({ password: PROVIDER_PASSWORD, ...form });
  const resumeUrl = await followRedirect(formUrl, { method: 'POST', body });
  return followRedirect(resumeUrl);
}

/** Follows every redirect from `startUrl`, and returns the URL that leads back to the app. */
export async function completeBrowserLogin(startUrl: string, form: Record<string, string>) {
  const callbackUrl = await submitProviderLogin(await fetchRedirectUrl(startUrl), form);
  return fetchRedirectUrl(callbackUrl);
}
