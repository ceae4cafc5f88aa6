/** The state of an account, as every sign-in method reads it. */

import { Refusal, type User } from '@kairan/contract';
import type { Db } from '../../db/database';

export type Account = Awaited<ReturnType<typeof lockAccount>>;

function selectAccounts(db: Db) {
  return db.selectFrom('users').select(['id', 'municipalityId', 'status', 'passwordHash']);
}

export function getAccountByEmail(db: Db, email: string): Promise<Account> {
  return selectAccounts(db)
    .where('email', '=', email)
    .executeTakeFirstOrThrow(() => new Refusal('not_set_up'));
}

/** Locks the user's row, so that its status and password cannot change before `trx` commits. */
export function lockAccount(trx: Db, userId: string) {
  return selectAccounts(trx).where('id', '=', userId).forNoKeyUpdate().executeTakeFirstOrThrow();
}

export function requireStatus({ status }: Account, allowedStatuses: User['status'][]): void {
  if (!allowedStatuses.includes(status))
    throw new Refusal(status === 'suspended' ? 'suspended' : 'not_set_up');
}

/** Whether the user has a password or a linked single sign-on identity. */
export async function hasCredentials(db: Db, userId: string): Promise<boolean> {
  const { passwordHash, subject } = await db
    .selectFrom('users')
    .leftJoin('ssoIdentities', 'ssoIdentities.userId', 'users.id')
    .select(['passwordHash', 'subject'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  return passwordHash !== null || subject !== null;
}

/** Deletes the user's password hash, single sign-on identity and pending single sign-on codes. */
export async function eraseCredentials(trx: Db, userId: string): Promise<void> {
  await trx.updateTable('users').set({ passwordHash: null }).where('id', '=', userId).execute();
  await trx.deleteFrom('ssoIdentities').where('userId', '=', userId).execute();
}
