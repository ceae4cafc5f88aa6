/** The steps that every sign-in method shares. */

import { MAX_SESSIONS_PER_USER, type RefusalCode } from '@kairan/contract';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { Exchange } from '../../http/router';
import { recordAuditEntry } from '../audit/actions';
import { announcePeople } from '../people/actions';
import { requireStatus, type Account } from './accounts';
import { voidCodes } from './mailedCodes';
import { grantFor, insertSession } from './sessions';

export interface ClientInfo {
  userAgent: string | undefined;
  ipAddress: string;
}

interface SignInMethod {
  auditAction: 'password_sign_in' | 'password_set' | 'sso_sign_in';
  /** Verifies or consumes the credential, and returns the account, locked in `trx`. */
  authenticate(trx: Db): Promise<Account>;
}

export function getClientInfo({ request }: Exchange): ClientInfo {
  return { userAgent: request.headers['user-agent'], ipAddress: request.ip };
}

export function recordFailedSignIn(
  db: Db,
  account: { id?: string; municipalityId: string },
  reason: RefusalCode,
  { ipAddress }: ClientInfo,
): Promise<void> {
  return recordAuditEntry(db, {
    municipalityId: account.municipalityId,
    actorId: null,
    action: 'sign_in_failed',
    targetUserId: account.id,
    details: { reason, ipAddress },
  });
}

async function activateAccount(trx: Db, userId: string): Promise<void> {
  await trx.updateTable('users').set({ status: 'active' }).where('id', '=', userId).execute();
  await voidCodes(trx, userId);
}

async function deleteExcessSessions(trx: Db, userId: string): Promise<void> {
  const excessSessionIds = trx
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('refreshedAt', 'desc')
    .offset(MAX_SESSIONS_PER_USER);
  await trx.deleteFrom('sessions').where('id', 'in', excessSessionIds).execute();
}

/** Authenticates, creates the session and writes the audit entry in one transaction. */
export async function completeSignIn(context: Context, client: ClientInfo, method: SignInMethod) {
  const { account, session } = await context.db.transaction().execute(async (trx) => {
    const account = await method.authenticate(trx);
    requireStatus(account, ['invited', 'active']);
    if (account.status === 'invited') await activateAccount(trx, account.id);
    const session = await insertSession(trx, account.id, client.userAgent);
    await deleteExcessSessions(trx, account.id);
    await recordAuditEntry(trx, {
      municipalityId: account.municipalityId,
      actorId: account.id,
      action: method.auditAction,
      details: { ipAddress: client.ipAddress },
    });
    return { account, session };
  });

  await context.realtime.reviewAccess([account.id]);
  if (account.status === 'invited')
    await announcePeople(context, account.municipalityId, [account.id]);
  return grantFor(context, session);
}
