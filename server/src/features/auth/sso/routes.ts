import { Refusal, ssoApi } from '@kairan/contract';
import type { Exchange, Mount } from '../../../http/router';
import type { Settings } from '../../../settings';
import { createTokenTransport, getCookieAttributes } from '../cookieMode';
import { generateSecret, hashSecret } from '../secrets';
import { getClientInfo } from '../signIn';
import { finishSso, handleSsoCallback, startSso } from './actions';
import { CODE_TTL_SECONDS } from './oneTimeCodes';
import { LOGIN_TTL_SECONDS, type RequestingApp } from './pendingLogin';
import { getProviderByEmail } from './providers';

const VERIFIER_COOKIE = 'kairan_sso';

/** The redirect unloads the browser app, so its verifier is stored in an HttpOnly cookie. */
function bindLoginToBrowser(settings: Settings, { request, reply }: Exchange): RequestingApp {
  // An existing verifier is reused, so that a login pending in another tab remains valid.
  const verifier = request.cookies[VERIFIER_COOKIE] || generateSecret();
  void reply.setCookie(VERIFIER_COOKIE, verifier, {
    ...getCookieAttributes(settings),
    maxAge: LOGIN_TTL_SECONDS + CODE_TTL_SECONDS,
  });
  return { platform: 'browser', challenge: hashSecret(verifier) };
}

export const mountSso: Mount = (route, context) => {
  const { settings } = context;
  const tokens = createTokenTransport(settings);

  route(ssoApi.check, async ({ body }) => {
    await getProviderByEmail(context.db, body.email);
  });

  route(ssoApi.start, async (call) => {
    const { email, challenge } = call.query;
    const app: RequestingApp = challenge
      ? { platform: 'phone', challenge }
      : bindLoginToBrowser(settings, call);
    return call.reply.redirect(await startSso(context, email, app));
  });

  route(ssoApi.callback, async (call) => {
    const callbackUrl = new URL(call.request.url, settings.PUBLIC_URL);
    return call.reply.redirect(await handleSsoCallback(context, callbackUrl, getClientInfo(call)));
  });

  route(ssoApi.finish, async (call) => {
    const verifier = call.body.verifier ?? call.request.cookies[VERIFIER_COOKIE];
    if (!verifier) throw new Refusal('sso_expired');
    const grant = await finishSso(context, call.body.code, verifier, getClientInfo(call));
    void call.reply.clearCookie(VERIFIER_COOKIE, getCookieAttributes(settings));
    return tokens.sendGrant(call, grant);
  });
};
