/** The OpenID Connect exchanges with a municipality's identity provider. */

import * as oidc from 'openid-client';
import { email as emailSchema, ssoApi } from '@kairan/contract';
import type { Settings } from '../../../settings';
import type { AuthTables } from '../tables';
import { decryptText } from './encryption';
import { encodeState, type PendingLogin } from './pendingLogin';

const REQUEST_TIMEOUT_SECONDS = 10;

export type SsoProvider = AuthTables['ssoProviders'];

export interface ProviderIdentity {
  subject: string;
  /** Returns undefined unless the address is verified or comes from the trusted claim. */
  fetchTrustedEmail(): Promise<string | undefined>;
}

/** Each municipality has its own redirect URI, which prevents mix-up attacks between providers. */
export function getRedirectUri(settings: Settings, municipalityId: string): string {
  return `${settings.PUBLIC_URL}${ssoApi.callback.path}?municipality=${municipalityId}`;
}

export function discoverProvider(
  { issuer, clientId }: Pick<SsoProvider, 'issuer' | 'clientId'>,
  clientSecret: string,
): Promise<oidc.Configuration> {
  const issuerUrl = new URL(issuer);
  return oidc.discovery(issuerUrl, clientId, undefined, oidc.ClientSecretPost(clientSecret), {
    timeout: REQUEST_TIMEOUT_SECONDS,
    // `configure-sso` accepts an http: issuer only on a loopback host.
    execute: issuerUrl.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
  });
}

async function loadConfiguration(settings: Settings, provider: SsoProvider) {
  const secret = await decryptText(settings, 'sso-client-secret', provider.encryptedClientSecret);
  if (secret === undefined)
    throw new Error('TOKEN_SECRET does not decrypt the client secret. Run configure-sso again.');
  return discoverProvider(provider, secret);
}

export async function buildAuthorizationUrl(
  settings: Settings,
  provider: SsoProvider,
  login: PendingLogin,
  loginHint: string,
): Promise<string> {
  const url = oidc.buildAuthorizationUrl(await loadConfiguration(settings, provider), {
    redirect_uri: getRedirectUri(settings, provider.municipalityId),
    scope: 'openid email profile',
    state: await encodeState(settings, login),
    nonce: login.nonce,
    code_challenge: await oidc.calculatePKCECodeChallenge(login.pkceCodeVerifier),
    code_challenge_method: 'S256',
    login_hint: loginHint,
  });
  return url.href;
}

/** openid-client strips the query from `redirect_uri`, and documents this hook for restoring it. */
function createFetchWithRedirectUri(redirectUri: string): oidc.CustomFetch {
  return (url, options) => {
    if (options.body instanceof URLSearchParams) options.body.set('redirect_uri', redirectUri);
    return fetch(url, options as RequestInit);
  };
}

function getTrustedEmail({ trustedEmailClaim }: SsoProvider, claims: Record<string, unknown>) {
  if (trustedEmailClaim) return emailSchema.safeParse(claims[trustedEmailClaim]).data;
  return claims.email_verified === true ? emailSchema.safeParse(claims.email).data : undefined;
}

/** `login` must have been decoded from the `state` parameter of `callbackUrl`. */
export async function exchangeAuthorizationCode(
  settings: Settings,
  provider: SsoProvider,
  login: PendingLogin,
  callbackUrl: URL,
): Promise<ProviderIdentity> {
  const configuration = await loadConfiguration(settings, provider);
  configuration[oidc.customFetch] = createFetchWithRedirectUri(
    getRedirectUri(settings, provider.municipalityId),
  );
  const tokens = await oidc.authorizationCodeGrant(configuration, callbackUrl, {
    expectedState: callbackUrl.searchParams.get('state') ?? undefined,
    expectedNonce: login.nonce,
    pkceCodeVerifier: login.pkceCodeVerifier,
  });
  const claims = tokens.claims();
  if (!claims) throw new Error('The token response has no id_token.');

  return {
    subject: claims.sub,
    // Some providers return the email claims only from the UserInfo endpoint.
    async fetchTrustedEmail() {
      const isInIdToken = (provider.trustedEmailClaim ?? 'email') in claims;
      if (isInIdToken || !configuration.serverMetadata().userinfo_endpoint)
        return getTrustedEmail(provider, claims);
      const userInfo = await oidc.fetchUserInfo(configuration, tokens.access_token, claims.sub);
      return getTrustedEmail(provider, userInfo);
    },
  };
}

/** Whether the provider rejected the authorization code as expired or already used. */
export function isInvalidGrant(error: unknown): boolean {
  return error instanceof oidc.ResponseBodyError && error.error === 'invalid_grant';
}

export function isAccessDenied(error: unknown): boolean {
  return error instanceof oidc.AuthorizationResponseError && error.error === 'access_denied';
}
