/**
 * A login between the redirect to the provider and the callback. It is encrypted into the `state`
 * parameter, so any server can complete it and an anonymous request stores nothing.
 */

import { randomNonce, randomPKCECodeVerifier } from 'openid-client';
import type { SSO_RETURN_URLS } from '@kairan/contract';
import type { Settings } from '../../../settings';
import { decryptText, encryptText } from './encryption';

export const LOGIN_TTL_SECONDS = 10 * 60;

export interface RequestingApp {
  platform: keyof typeof SSO_RETURN_URLS;
  /** The SHA-256 digest of a verifier that only the app that started the login has. */
  challenge: string;
}

export type PendingLogin = ReturnType<typeof createPendingLogin>;

export function createPendingLogin(municipalityId: string, app: RequestingApp) {
  return {
    ...app,
    municipalityId,
    nonce: randomNonce(),
    pkceCodeVerifier: randomPKCECodeVerifier(),
    expiresAtMs: Date.now() + LOGIN_TTL_SECONDS * 1000,
  };
}

export function encodeState(settings: Settings, login: PendingLogin): Promise<string> {
  return encryptText(settings, 'sso-state', JSON.stringify(login));
}

export async function decodeState(
  settings: Settings,
  state: string,
): Promise<PendingLogin | undefined> {
  const json = await decryptText(settings, 'sso-state', state);
  return json === undefined ? undefined : JSON.parse(json);
}
