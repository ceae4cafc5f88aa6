import { sql } from 'kysely';
import { Refusal, type DeviceToken, type Language } from '@kairan/contract';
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
    // The lock serializes this with a sign-out and with another registration of the same session.
    await trx
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new Refusal('signed_out'));
    await trx.deleteFrom('deviceTokens').where('sessionId', '=', sessionId).execute();
    await trx
      .insertInto('deviceTokens')
      .values({ token, ...columns })
      .onConflict((conflict) => conflict.column('token').doUpdateSet(columns))
      .execute();
  });
}
