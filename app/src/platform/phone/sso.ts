import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { addressOf, SSO_RETURN_URLS, ssoApi } from '@kairan/contract';
import { getSsoCode } from '../../services/auth';
import type { SsoBrowser } from '../../services/device';

/** Any app can register the URL scheme, so the code is redeemable only with `verifier`. */
export const phoneSso: SsoBrowser = {
  async openLogin(serverUrl, email) {
    const verifier = randomUUID() + randomUUID();
    const challenge = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier);
    const startUrl = serverUrl + addressOf(ssoApi.start, { query: { email, challenge } });
    const result = await openAuthSessionAsync(startUrl, SSO_RETURN_URLS.phone);
    if (result.type !== 'success') return undefined;
    return { code: getSsoCode(Object.fromEntries(new URL(result.url).searchParams)), verifier };
  },
};
