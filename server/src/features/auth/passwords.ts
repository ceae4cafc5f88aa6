/** Password hashing, and the per-account delay after failed attempts. */

import argon2 from 'argon2';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { Refusal } from '@kairan/contract';
import type { Db } from '../../db/database';
import { secondsFromNow } from '../../db/expressions';
import type { Account } from './accounts';
import { recordFailedSignIn, type ClientInfo } from './signIn';

const FAILURES_BEFORE_DELAY = 5;
const MAX_DELAY_SECONDS = 300;
const MAX_QUEUED_HASHES = 1000;
// Below the app's 30 s request timeout, so that no hash is computed for an abandoned request.
const QUEUE_TIMEOUT_MS = 25_000;

type AccountRef = Pick<Account, 'id' | 'municipalityId'>;

// Each hash uses 64 MiB and one libuv thread, which file access and token checks also need.
const hashQueue = pLimit(2);

async function enqueueHash<Result>(task: () => Promise<Result>): Promise<Result> {
  if (hashQueue.pendingCount >= MAX_QUEUED_HASHES) throw new Refusal('too_many_requests');
  const deadlineMs = performance.now() + QUEUE_TIMEOUT_MS;
  return hashQueue(async () => {
    if (performance.now() > deadlineMs) throw new Refusal('too_many_requests');
    return task();
  });
}

// A Japanese input method can produce the same password in full-width characters.
const normalizePassword = (password: string) => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return enqueueHash(() => argon2.hash(normalizePassword(password), { type: argon2.argon2id }));
}

function recordWrongPassword(db: Db, account: AccountRef, client: ClientInfo): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const updateUser = trx.updateTable('users').where('id', '=', account.id);
    const { failedSignIns } = await updateUser
      .set({ failedSignIns: sql`failed_sign_ins + 1` })
      .returning('failedSignIns')
      .executeTakeFirstOrThrow();
    if (failedSignIns >= FAILURES_BEFORE_DELAY) {
      const exponent = failedSignIns - FAILURES_BEFORE_DELAY + 1;
      const delaySeconds = Math.min(2 ** exponent, MAX_DELAY_SECONDS);
      await updateUser.set({ nextSignInAt: secondsFromNow(delaySeconds) }).execute();
    }
    await recordFailedSignIn(trx, account, 'wrong_password', client);
  });
}

/**
 * Returns the stored hash if `password` matches it, and null otherwise.
 * Throws `too_many_sign_ins` while the account's delay is running.
 */
export function verifyPassword(
  db: Db,
  account: AccountRef,
  password: string,
  client: ClientInfo,
): Promise<string | null> {
  // The delay is read inside the queue, so that it also applies to attempts sent in parallel.
  return enqueueHash(async () => {
    const { passwordHash, failedSignIns, retryAfterSeconds } = await db
      .selectFrom('users')
      .select([
        'passwordHash',
        'failedSignIns',
        sql<number>`coalesce(ceil(extract(epoch from next_sign_in_at - now())), 0)::int`.as(
          'retryAfterSeconds',
        ),
      ])
      .where('id', '=', account.id)
      .executeTakeFirstOrThrow();
    if (retryAfterSeconds > 0) throw new Refusal('too_many_sign_ins', { retryAfterSeconds });

    if (!passwordHash || !(await argon2.verify(passwordHash, normalizePassword(password)))) {
      await recordWrongPassword(db, account, client);
      return null;
    }
    if (failedSignIns > 0) {
      await db
        .updateTable('users')
        .set({ failedSignIns: 0, nextSignInAt: null })
        .where('id', '=', account.id)
        .execute();
    }
    return passwordHash;
  });
}
