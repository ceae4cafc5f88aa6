import argon2 from 'argon2';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { Refusal } from '@kairan/contract';
import type { Db } from '../../db/database';
import { secondsFromNow } from '../../db/expressions';

const FREE_ATTEMPTS = 5;
const LONGEST_WAIT_SECONDS = 300;

// Each hash takes 64 MiB, and a thread that file access and token checks also need.
const whenHasherIsFree = pLimit(2);

// A Japanese keyboard may type the same password in full-width characters.
const normalize = (password: string) => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return whenHasherIsFree(() => argon2.hash(normalize(password), { type: argon2.argon2id }));
}

/** Returns the hash that matched. Failures slow the account down, wherever they come from. */
export function verifyPassword(db: Db, userId: string, password: string): Promise<string> {
  return whenHasherIsFree(async () => {
    const { passwordHash, failedSignIns, retryAfterSeconds } = await db
      .selectFrom('users')
      .select([
        'passwordHash',
        'failedSignIns',
        sql<number>`coalesce(ceil(extract(epoch from next_sign_in_at - now())), 0)::int`.as(
          'retryAfterSeconds',
        ),
      ])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    if (retryAfterSeconds > 0) throw new Refusal('too_many_sign_ins', { retryAfterSeconds });

    const account = db.updateTable('users').where('id', '=', userId);
    if (passwordHash && (await argon2.verify(passwordHash, normalize(password)))) {
      if (failedSignIns) await account.set({ failedSignIns: 0, nextSignInAt: null }).execute();
      return passwordHash;
    }
    const excess = failedSignIns + 1 - FREE_ATTEMPTS;
    const nextSignInAt =
      excess < 0 ? null : secondsFromNow(Math.min(2 ** (excess + 1), LONGEST_WAIT_SECONDS));
    await account.set({ failedSignIns: sql`failed_sign_ins + 1`, nextSignInAt }).execute();
    throw new Refusal('wrong_password');
  });
}
