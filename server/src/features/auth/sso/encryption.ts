/** Authenticated encryption (JWE, AES-256-GCM) with one key per purpose, derived from TOKEN_SECRET. */

import { hkdfSync } from 'node:crypto';
import { compactDecrypt, CompactEncrypt, errors } from 'jose';
import type { Settings } from '../../../settings';

type Purpose = 'sso-client-secret' | 'sso-state';

function deriveKey(settings: Settings, purpose: Purpose): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', settings.TOKEN_SECRET, '', purpose, 32));
}

export function encryptText(settings: Settings, purpose: Purpose, plaintext: string) {
  return new CompactEncrypt(Buffer.from(plaintext))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(settings, purpose));
}

/** Returns undefined if `ciphertext` is malformed, modified or encrypted with another key. */
export async function decryptText(settings: Settings, purpose: Purpose, ciphertext: string) {
  try {
    const { plaintext } = await compactDecrypt(ciphertext, deriveKey(settings, purpose), {
      keyManagementAlgorithms: ['dir'],
      contentEncryptionAlgorithms: ['A256GCM'],
    });
    return Buffer.from(plaintext).toString();
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
