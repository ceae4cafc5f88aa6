/** The code in the redirect back to the app. Redeeming it requires the verifier of `challenge`. */

import { sql } from 'kysely';
import { Refusal } from '@kairan/contract';
import type { Db } from '../../../db/database';
import { secondsFromNow } from '../../../db/expressions';
import { lockAccount, requireStatus, type Account } from '../accounts';
import { generateSecret, hashSecret } from '../secrets';

// Includes the time to load the browser app over a slow connection.
export const CODE_TTL_SECONDS = 2 * 60;

const NOW = sql<string>`now()`;

export async function issueOneTimeCode(db: Db, userId: string, challenge: string) {
  await db.deleteFrom('ssoCodes').where('expiresAt', '<', NOW).execute();
  const code = generateSecret();
  const expiresAt = secondsFromNow(CODE_TTL_SECONDS);
  await db.transaction().execute(async (trx) => {
    requireStatus(await lockAccount(trx, userId), ['invited', 'active']);
    await trx
      .insertInto('ssoCodes')
      .values({ codeHash: hashSecret(code), userId, challenge, expiresAt })
      .execute();
  });
  return code;
}

/** Deletes `code` and returns its account, locked in `trx`. */
export async function redeemOneTimeCode(trx: Db, code: string, verifier: string): Promise<Account> {
  const codeHash = hashSecret(code);
  const createRefusal = () => new Refusal('sso_expired');
  const { userId } = await trx
    .selectFrom('ssoCodes')
    .select('userId')
    .where('codeHash', '=', codeHash)
    .where('challenge', '=', hashSecret(verifier))
    .where('expiresAt', '>', NOW)
    .executeTakeFirstOrThrow(createRefusal);
  // The user row is locked before the code row, in the same order as in a user's removal.
  const account = await lockAccount(trx, userId);
  await trx
    .deleteFrom('ssoCodes')
    .where('codeHash', '=', codeHash)
    .returning('userId')
    .executeTakeFirstOrThrow(createRefusal);
  return account;
}
