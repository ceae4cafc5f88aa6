/** Browsers have no secure store, so their refresh token is stored in an HttpOnly cookie. */

import { SESSION_MODE_HEADER, type Grant } from '@kairan/contract';
import { TOKEN_SECONDS } from '../../access/tokens';
import type { Exchange } from '../../http/router';
import type { Settings } from '../../settings';

const REFRESH_COOKIE = 'kairan_refresh';

// A cross-origin request cannot set this header without a preflight, so it also prevents CSRF.
const isCookieMode = ({ request }: Exchange) => request.headers[SESSION_MODE_HEADER] === 'cookie';

export function getCookieAttributes(settings: Settings) {
  return {
    path: '/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: settings.PUBLIC_URL.startsWith('https:'),
  } as const;
}

export function createTokenTransport(settings: Settings) {
  const attributes = getCookieAttributes(settings);

  return {
    readRefreshToken: (call: Exchange & { body: { refreshToken?: string } }) =>
      isCookieMode(call) ? call.request.cookies[REFRESH_COOKIE] : call.body.refreshToken,

    sendGrant(call: Exchange, { refreshToken, ...rest }: Required<Grant>): Grant {
      if (!isCookieMode(call)) return { ...rest, refreshToken };
      void call.reply.setCookie(REFRESH_COOKIE, refreshToken, {
        ...attributes,
        maxAge: TOKEN_SECONDS.refresh,
      });
      return rest;
    },

    clearRefreshToken(call: Exchange): void {
      if (isCookieMode(call)) void call.reply.clearCookie(REFRESH_COOKIE, attributes);
    },
  };
}
