import { pushApi } from '@kairan/contract';
import type { Mount } from '../../http/router';
import { registerDevice } from './actions';

export const mountPush: Mount = (route, context) => {
  route(pushApi.registerDevice, ({ caller, body, language }) =>
    registerDevice(context, caller, body, language),
  );
};
