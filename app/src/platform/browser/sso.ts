import { addressOf, ssoApi } from '@kairan/contract';
import type { SsoBrowser } from '../../services/device';

/** Navigates the whole page. The result arrives as a page load of the SsoCallback screen. */
export const browserSso: SsoBrowser = {
  async openLogin(serverUrl, email) {
    window.location.assign(serverUrl + addressOf(ssoApi.start, { query: { email } }));
    return undefined;
  },
};
