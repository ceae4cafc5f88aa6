import { Refusal, type User } from '@kairan/contract';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { ownerOfCode, voidCodes } from './mailedCodes';
import { hashPassword, verifyPassword } from './passwords';
import { grantFor, insertSession } from './sessions';

function requireStatus(status: User['status'], allowed: User['status'][]): void {
  if (!allowed.includes(status))
    throw new Refusal(status === 'suspended' ? 'suspended' : 'not_set_up');
}

/** Holds the account, so that a suspension or a new password cannot slip in before the commit. */
function lockAccount(trx: Db, userId: string) {
  return trx
    .selectFrom('users')
    .select(['status', 'passwordHash'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export async function signIn(
  context: Context,
  { email, password }: { email: string; password: string },
  userAgent?: string,
) {
  const { db } = context;
  const user = await db
    .selectFrom('users')
    .select(['id', 'status'])
    .where('email', '=', email)
    .executeTakeFirstOrThrow(() => new Refusal('not_set_up'));
  // Only someone who knows the password learns that the account is suspended.
  requireStatus(user.status, ['active', 'suspended']);
  const verifiedHash = await verifyPassword(db, user.id, password);

  const session = await db.transaction().execute(async (trx) => {
    const account = await lockAccount(trx, user.id);
    requireStatus(account.status, ['active']);
    if (account.passwordHash !== verifiedHash) throw new Refusal('wrong_password');
    return insertSession(trx, user.id, userAgent);
  });
  return grantFor(context, session);
}

export async function setPasswordByCode(
  context: Context,
  { code, password }: { code: string; password: string },
  userAgent?: string,
) {
  const userId = await ownerOfCode(context.db, code);
  const passwordHash = await hashPassword(password);

  const session = await context.db.transaction().execute(async (trx) => {
    requireStatus((await lockAccount(trx, userId)).status, ['invited', 'active']);
    // Again under the lock: another request may have spent the code meanwhile.
    await ownerOfCode(trx, code);
    await voidCodes(trx, userId);
    await trx
      .updateTable('users')
      .set({ passwordHash, status: 'active', failedSignIns: 0, nextSignInAt: null })
      .where('id', '=', userId)
      .execute();
    await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
    return insertSession(trx, userId, userAgent);
  });
  await context.realtime.reviewAccess([userId]);
  return grantFor(context, session);
}
