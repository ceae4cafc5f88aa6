/** Signing in with a password, setting one with a mailed code, and changing it. */

import { Refusal } from '@kairan/contract';
import type { Caller } from '../../access/caller';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { recordAuditEntry } from '../audit/actions';
import { getAccountByEmail, lockAccount, requireStatus } from './accounts';
import { deleteOtherSessions } from './devices';
import { getUserIdByCode, voidCodes } from './mailedCodes';
import { hashPassword, verifyPassword } from './passwords';
import { deleteUserSessions } from './sessions';
import { completeSignIn, recordFailedSignIn, type ClientInfo } from './signIn';

async function storePassword(trx: Db, userId: string, passwordHash: string): Promise<void> {
  await trx
    .updateTable('users')
    .set({ passwordHash, failedSignIns: 0, nextSignInAt: null })
    .where('id', '=', userId)
    .execute();
  await voidCodes(trx, userId);
}

export async function signInWithPassword(
  context: Context,
  { email, password }: { email: string; password: string },
  client: ClientInfo,
) {
  const account = await getAccountByEmail(context.db, email);
  // The `suspended` status is disclosed only after the password is verified.
  requireStatus(account, ['active', 'suspended']);
  const verifiedHash = await verifyPassword(context.db, account, password, client);
  if (!verifiedHash) throw new Refusal('wrong_password');
  if (account.status === 'suspended') {
    await recordFailedSignIn(context.db, account, 'suspended', client);
    throw new Refusal('suspended');
  }

  return completeSignIn(context, client, {
    auditAction: 'password_sign_in',
    async authenticate(trx) {
      const lockedAccount = await lockAccount(trx, account.id);
      if (lockedAccount.passwordHash !== verifiedHash) throw new Refusal('wrong_password');
      return lockedAccount;
    },
  });
}

export async function setPasswordByCode(
  context: Context,
  { code, password }: { code: string; password: string },
  client: ClientInfo,
) {
  const userId = await getUserIdByCode(context.db, code);
  const passwordHash = await hashPassword(password);

  return completeSignIn(context, client, {
    auditAction: 'password_set',
    async authenticate(trx) {
      const account = await lockAccount(trx, userId);
      // A concurrent request can consume `code` before the lock is acquired.
      await getUserIdByCode(trx, code);
      await storePassword(trx, userId, passwordHash);
      await deleteUserSessions(trx, userId);
      return account;
    },
  });
}

export async function changePassword(
  { db, realtime }: Context,
  caller: Caller,
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
  client: ClientInfo,
): Promise<void> {
  const verifiedHash = await verifyPassword(db, caller, currentPassword, client);
  if (!verifiedHash) throw new Refusal('wrong_current_password');
  const passwordHash = await hashPassword(newPassword);

  await db.transaction().execute(async (trx) => {
    const account = await lockAccount(trx, caller.id);
    requireStatus(account, ['active']);
    if (account.passwordHash !== verifiedHash) throw new Refusal('wrong_current_password');
    await storePassword(trx, caller.id, passwordHash);
    await deleteOtherSessions(trx, caller);
    await recordAuditEntry(trx, {
      municipalityId: caller.municipalityId,
      actorId: caller.id,
      action: 'password_changed',
      details: { ipAddress: client.ipAddress },
    });
  });
  await realtime.reviewAccess([caller.id]);
}
