import { authApi } from '@kairan/contract';
import type { Exchange, Mount } from '../../http/router';
import { setPasswordByCode, signIn } from './actions';
import { createTokenCarrier } from './cookieMode';
import { refreshSession, signOut } from './sessions';

const userAgentOf = ({ request }: Exchange) => request.headers['user-agent'];

export const mountAuth: Mount = (route, context) => {
  const tokens = createTokenCarrier(context.settings);

  route(authApi.login, async (call) =>
    tokens.deliver(call, await signIn(context, call.body, userAgentOf(call))),
  );
  route(authApi.setPassword, async (call) =>
    tokens.deliver(call, await setPasswordByCode(context, call.body, userAgentOf(call))),
  );
  route(authApi.refresh, async (call) =>
    tokens.deliver(call, await refreshSession(context, tokens.received(call))),
  );
  route(authApi.logout, async (call) => {
    await signOut(context, tokens.received(call));
    tokens.withdraw(call);
  });
};
