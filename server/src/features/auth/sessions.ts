/** Sessions and the rotation of their refresh tokens. */

import { sql } from 'kysely';
import { Refusal, type Grant } from '@kairan/contract';
import { liveSessions } from '../../access/caller';
import { readToken, signToken, type TokenClaims } from '../../access/tokens';
import type { Base, Context } from '../../context';
import type { Db } from '../../db/database';
import { secondsFromNow } from '../../db/expressions';
import { getMe } from '../people/queries';

/** How long the previous token still works after the device has used its successor. */
const OVERLAP_SECONDS = 30;
const USER_AGENT_LENGTH = 300;

type Session = TokenClaims & { userId: string };

export function insertSession(trx: Db, userId: string, userAgent = ''): Promise<Session> {
  return trx
    .insertInto('sessions')
    .values({ userId, userAgent: userAgent.slice(0, USER_AGENT_LENGTH) })
    .returning(['id as sessionId', 'generation', 'userId'])
    .executeTakeFirstOrThrow();
}

export async function deleteUserSessions(trx: Db, userId: string): Promise<void> {
  await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function grantFor({ db, settings }: Base, session: Session): Promise<Required<Grant>> {
  return {
    accessToken: await signToken(settings, 'access', session),
    refreshToken: await signToken(settings, 'refresh', session),
    user: await getMe(db, session.userId),
  };
}

/**
 * The previous token is answered with the current generation for as long as the device may not
 * have received it: a second request at the same moment, or a reply lost to a weak signal.
 * Any later use of an old token means that two parties hold it, so the session ends.
 */
export async function refreshSession(context: Context, refreshToken: unknown) {
  const { sessionId, generation } = await readToken(context.settings, 'refresh', refreshToken);
  await context.db
    .updateTable('sessions')
    .set({ generation: generation + 1, generationUsedAt: null, refreshedAt: sql`now()` })
    .where('id', '=', sessionId)
    .where('generation', '=', generation)
    .execute();

  const session = await liveSessions(context.db)
    .select(['sessions.id as sessionId', 'generation', 'userId'])
    .where('sessions.id', '=', sessionId)
    .where('generation', '=', generation + 1)
    .where(sql`coalesce(generation_used_at, now())`, '>', secondsFromNow(-OVERLAP_SECONDS))
    .executeTakeFirst();
  if (session) return grantFor(context, session);

  await endSession(context, sessionId);
  throw new Refusal('session_revoked');
}

export async function signOut(context: Context, refreshToken: unknown): Promise<void> {
  // A token that no longer reads is as signed out as it can be.
  const claims = await readToken(context.settings, 'refresh', refreshToken).catch(() => undefined);
  if (claims) await endSession(context, claims.sessionId);
}

async function endSession({ db, realtime }: Context, sessionId: string): Promise<void> {
  const ended = await db
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .returning('userId')
    .execute();
  await realtime.reviewAccess(ended.map(({ userId }) => userId));
}
