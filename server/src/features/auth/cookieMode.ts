/** Browsers have no secure store, so their refresh token lives in a cookie that scripts cannot read. */

import { SESSION_MODE_HEADER, type Grant } from '@kairan/contract';
import { TOKEN_SECONDS } from '../../access/tokens';
import type { Exchange } from '../../http/router';
import type { Settings } from '../../settings';

const COOKIE = 'kairan_refresh';

// Another site cannot set this header without a preflight, so requiring it also stops forgery.
const wantsCookie = ({ request }: Exchange) => request.headers[SESSION_MODE_HEADER] === 'cookie';

export function createTokenCarrier(settings: Settings) {
  const attributes = {
    path: '/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: settings.PUBLIC_URL.startsWith('https:'),
  } as const;

  return {
    received: (call: Exchange & { body: { refreshToken?: string } }) =>
      wantsCookie(call) ? call.request.cookies[COOKIE] : call.body.refreshToken,

    deliver(call: Exchange, { refreshToken, ...rest }: Required<Grant>): Grant {
      if (!wantsCookie(call)) return { ...rest, refreshToken };
      void call.reply.setCookie(COOKIE, refreshToken, {
        ...attributes,
        maxAge: TOKEN_SECONDS.refresh,
      });
      return rest;
    },

    withdraw(call: Exchange): void {
      if (wantsCookie(call)) void call.reply.clearCookie(COOKIE, attributes);
    },
  };
}
