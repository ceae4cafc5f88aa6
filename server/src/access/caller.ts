/** Who is calling. The database is asked each time, so ending a session takes effect at once. */

import { sql } from 'kysely';
import { Refusal, type User } from '@kairan/contract';
import type { Base } from '../context';
import type { Db } from '../db/database';
import { readToken } from './tokens';

export interface Caller extends Pick<User, 'id' | 'municipalityId' | 'role'> {
  sessionId: string;
}

export function liveSessions(db: Db) {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .where('users.status', '=', 'active');
}

export async function identify({ db, settings }: Base, accessToken: unknown): Promise<Caller> {
  const { sessionId, generation } = await readToken(settings, 'access', accessToken);
  const found = await liveSessions(db)
    .select(['users.id', 'municipalityId', 'role', 'generation', 'generationUsedAt'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  if (!found) throw new Refusal('signed_out');

  if (found.generation === generation && !found.generationUsedAt) {
    await db
      .updateTable('sessions')
      .set({ generationUsedAt: sql`now()` })
      .where('id', '=', sessionId)
      .where('generation', '=', generation)
      .execute();
  }
  return { id: found.id, municipalityId: found.municipalityId, role: found.role, sessionId };
}

export function requireAdmin(caller: Caller): void {
  if (caller.role !== 'admin') throw new Refusal('admins_only');
}
