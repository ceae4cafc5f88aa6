/** Single-use codes for setting a password. Only their hashes are stored. */

import { sql } from 'kysely';
import { Refusal } from '@kairan/contract';
import type { Base } from '../../context';
import type { Db } from '../../db/database';
import { secondsFromNow } from '../../db/expressions';
import { generateSecret, hashSecret } from './secrets';

/** Call this inside the job that sends the mail, so that the job queue never stores the code. */
export async function issueCode({ db, settings }: Base, userId: string, validForSeconds: number) {
  const code = generateSecret();
  await db
    .insertInto('mailedCodes')
    .values({ codeHash: hashSecret(code), userId, expiresAt: secondsFromNow(validForSeconds) })
    .execute();
  return { code, link: `${settings.PUBLIC_URL}/app/set-password?code=${code}` };
}

export async function getUserIdByCode(db: Db, code: string): Promise<string> {
  const { userId } = await db
    .selectFrom('mailedCodes')
    .select('userId')
    .where('codeHash', '=', hashSecret(code))
    .where('expiresAt', '>', sql<string>`now()`)
    .executeTakeFirstOrThrow(() => new Refusal('invalid_code'));
  return userId;
}

export async function voidCodes(trx: Db, userId: string): Promise<void> {
  await trx.deleteFrom('mailedCodes').where('userId', '=', userId).execute();
}
