import { sql } from 'kysely';
import type { DeviceToken, Language } from '@kairan/contract';
import type { Caller } from '../../access/caller';
import type { Context } from '../../context';

/** Replaces the session's previous token, and takes `token` from any other session that has it. */
export async function registerDevice(
  { db }: Context,
  { sessionId }: Caller,
  { token, platform }: DeviceToken,
  language: Language,
): Promise<void> {
  const columns = { sessionId, platform, language, updatedAt: sql<string>`now()` };
  await db.transaction().execute(async (trx) => {
    await trx.deleteFrom('deviceTokens').where('sessionId', '=', sessionId).execute();
    await trx
      .insertInto('deviceTokens')
      .values({ token, ...columns })
      .onConflict((conflict) => conflict.column('token').doUpdateSet(columns))
      .execute();
  });
}
