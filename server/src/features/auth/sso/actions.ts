/**
 * The three steps of single sign-on. The first two are browser navigations, so they return a
 * redirect URL on failure as well as on success.
 */

import { isRefusal, Refusal, SSO_RETURN_URLS, type RefusalCode } from '@kairan/contract';
import type { Base, Context } from '../../../context';
import { completeSignIn, recordFailedSignIn, type ClientInfo } from '../signIn';
import { resolveUserId } from './identities';
import {
  buildAuthorizationUrl,
  exchangeAuthorizationCode,
  isAccessDenied,
  isInvalidGrant,
} from './oidcClient';
import { issueOneTimeCode, redeemOneTimeCode } from './oneTimeCodes';
import {
  createPendingLogin,
  decodeState,
  type PendingLogin,
  type RequestingApp,
} from './pendingLogin';
import { getProvider, getProviderByEmail } from './providers';

function buildReturnUrl(
  platform: RequestingApp['platform'],
  result: { code: string } | { error: RefusalCode },
): string {
  return `${SSO_RETURN_URLS[platform]}?${new URLSearchParams(result)}`;
}

/** Returns the code to show to the user, and logs a failure that the operator has to fix. */
function reportFailure({ log }: Base, error: unknown): RefusalCode {
  if (isRefusal(error)) return error.code;
  if (isAccessDenied(error)) return 'sso_denied';
  // The complete error is not logged, because its `cause` can contain tokens and claims.
  const {
    message,
    cause,
    error: oauthError,
    error_description: description,
  } = error as Error & Record<string, unknown>;
  const causeMessage = cause instanceof Error ? cause.message : undefined;
  log.warn({ reason: message, causeMessage, oauthError, description }, 'single sign-on failed');
  return isInvalidGrant(error) ? 'sso_expired' : 'sso_failed';
}

export async function startSso(base: Base, email: string, app: RequestingApp): Promise<string> {
  try {
    const provider = await getProviderByEmail(base.db, email);
    const login = createPendingLogin(provider.municipalityId, app);
    return await buildAuthorizationUrl(base.settings, provider, login, email);
  } catch (error) {
    return buildReturnUrl(app.platform, { error: reportFailure(base, error) });
  }
}

async function exchangeForOneTimeCode(
  { db, settings }: Base,
  login: PendingLogin,
  callbackUrl: URL,
  client: ClientInfo,
): Promise<string> {
  const { municipalityId } = login;
  const isExpectedRedirectUri = callbackUrl.searchParams.get('municipality') === municipalityId;
  if (!isExpectedRedirectUri || login.expiresAtMs < Date.now()) throw new Refusal('sso_expired');

  const provider = await getProvider(db, municipalityId);
  const identity = await exchangeAuthorizationCode(settings, provider, login, callbackUrl);
  let userId: string | undefined;
  try {
    userId = await resolveUserId(db, municipalityId, identity);
    return await issueOneTimeCode(db, userId, login.challenge);
  } catch (error) {
    if (isRefusal(error))
      await recordFailedSignIn(db, { id: userId, municipalityId }, error.code, client);
    throw error;
  }
}

export async function handleSsoCallback(base: Base, callbackUrl: URL, client: ClientInfo) {
  const login = await decodeState(base.settings, callbackUrl.searchParams.get('state') ?? '');
  if (!login) return buildReturnUrl('browser', { error: 'sso_expired' });
  try {
    const code = await exchangeForOneTimeCode(base, login, callbackUrl, client);
    return buildReturnUrl(login.platform, { code });
  } catch (error) {
    return buildReturnUrl(login.platform, { error: reportFailure(base, error) });
  }
}

export function finishSso(context: Context, code: string, verifier: string, client: ClientInfo) {
  return completeSignIn(context, client, {
    auditAction: 'sso_sign_in',
    authenticate: (trx) => redeemOneTimeCode(trx, code, verifier),
  });
}
