/** Signed tokens. Each only names a session, which must still exist for the token to count. */

import { errors, jwtVerify, SignJWT } from 'jose';
import { Refusal } from '@kairan/contract';
import type { Settings } from '../settings';

export const TOKEN_SECONDS = { access: 15 * 60, refresh: 30 * 24 * 60 * 60 };

type TokenKind = keyof typeof TOKEN_SECONDS;

export interface TokenClaims {
  sessionId: string;
  generation: number;
}

export function signToken(
  settings: Settings,
  kind: TokenKind,
  { sessionId, generation }: TokenClaims,
): Promise<string> {
  return new SignJWT({ sessionId, generation })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(kind)
    .setIssuedAt()
    .setExpirationTime(`${TOKEN_SECONDS[kind]}s`)
    .sign(Buffer.from(settings.TOKEN_SECRET));
}

export async function readToken(
  settings: Settings,
  kind: TokenKind,
  token: unknown,
): Promise<TokenClaims> {
  if (typeof token !== 'string') throw new Refusal('signed_out');
  try {
    const options = { audience: kind, algorithms: ['HS256'] };
    return (await jwtVerify<TokenClaims>(token, Buffer.from(settings.TOKEN_SECRET), options))
      .payload;
  } catch (error) {
    throw error instanceof errors.JOSEError ? new Refusal('signed_out') : error;
  }
}
