/** Single-use codes for setting a password. Only their hashes are stored. */

import { createHash, randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { Refusal } from '@kairan/contract';
import type { Base } from '../../context';
import type { Db } from '../../db/database';
import { secondsFromNow } from '../../db/expressions';

const hashOf = (code: string) => createHash('sha256').update(code).digest();

/** Call this from the job that mails the code, so that it never rests in the job queue. */
export async function issueCode({ db, settings }: Base, userId: string, validForSeconds: number) {
  const code = randomBytes(20).toString('hex');
  await db
    .insertInto('mailedCodes')
    .values({ codeHash: hashOf(code), userId, expiresAt: secondsFromNow(validForSeconds) })
    .execute();
  return { code, link: `${settings.PUBLIC_URL}/app/set-password?code=${code}` };
}

export async function ownerOfCode(db: Db, code: string): Promise<string> {
  const { userId } = await db
    .selectFrom('mailedCodes')
    .select('userId')
    .where('codeHash', '=', hashOf(code))
    .where('expiresAt', '>', sql<string>`now()`)
    .executeTakeFirstOrThrow(() => new Refusal('invalid_code'));
  return userId;
}

export async function voidCodes(trx: Db, userId: string): Promise<void> {
  await trx.deleteFrom('mailedCodes').where('userId', '=', userId).execute();
}
