/** Links between a provider's subjects and users. Every lookup is scoped to one municipality. */

import { Refusal } from '@kairan/contract';
import type { Db } from '../../../db/database';
import { recordAuditEntry } from '../../audit/actions';
import { getAccountByEmail, lockAccount, requireStatus } from '../accounts';
import type { ProviderIdentity } from './oidcClient';

async function findLinkedUserId(db: Db, municipalityId: string, subject: string) {
  const identity = await db
    .selectFrom('ssoIdentities')
    .select('userId')
    .where('municipalityId', '=', municipalityId)
    .where('subject', '=', subject)
    .executeTakeFirst();
  return identity?.userId;
}

function linkIdentity(db: Db, municipalityId: string, subject: string, email: string) {
  return db.transaction().execute(async (trx) => {
    const account = await getAccountByEmail(trx, email);
    if (account.municipalityId !== municipalityId) throw new Refusal('not_set_up');
    requireStatus(await lockAccount(trx, account.id), ['invited', 'active']);
    await trx
      .insertInto('ssoIdentities')
      .values({ userId: account.id, municipalityId, subject })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    if ((await findLinkedUserId(trx, municipalityId, subject)) !== account.id)
      throw new Refusal('sso_identity_mismatch');
    return account.id;
  });
}

/** Returns the user linked to the subject. An unknown subject is linked by its trusted address. */
export async function resolveUserId(
  db: Db,
  municipalityId: string,
  identity: ProviderIdentity,
): Promise<string> {
  const linkedUserId = await findLinkedUserId(db, municipalityId, identity.subject);
  if (linkedUserId) return linkedUserId;
  const email = await identity.fetchTrustedEmail();
  if (!email) throw new Refusal('sso_email_unverified');
  return linkIdentity(db, municipalityId, identity.subject, email);
}

export function unlinkIdentity(db: Db, email: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const { userId, municipalityId } = await trx
      .deleteFrom('ssoIdentities')
      .where('userId', '=', trx.selectFrom('users').select('id').where('email', '=', email))
      .returning(['userId', 'municipalityId'])
      .executeTakeFirstOrThrow(() => new Error(`${email} has no linked single sign-on identity.`));
    await recordAuditEntry(trx, {
      municipalityId,
      actorId: null,
      action: 'sso_identity_unlinked',
      targetUserId: userId,
    });
  });
}
