import { sql } from 'kysely';
import {
  PEOPLE_LIMITS,
  Refusal,
  type Invitation,
  type ManagedUser,
  type UserAttributes,
} from '@kairan/contract';
import type { Base } from '../../context';
import type { Db } from '../../db/database';
import { recordAuditEntries, recordAuditEntry } from '../audit/actions';
import { voidCodes } from '../auth/mailedCodes';
import { nameColumns } from '../people/names';
import { enqueueInvitations } from './invitationMail';
import { getManagedUser } from './queries';
import { runAdminTransaction, type Actor } from './transaction';

/** Fills in the attributes that `invitation` omits. The default name is the address's local part. */
export function getInviteeAttributes(invitation: Invitation): UserAttributes {
  const localPart = invitation.email.replace(/@.*/, '');
  return {
    displayName: invitation.displayName ?? localPart.slice(0, PEOPLE_LIMITS.nameLength),
    department: invitation.department ?? '',
    role: invitation.role ?? 'member',
  };
}

/** Creates invited users, audits them, enqueues their mail, and returns their ids. */
export async function insertInvitees(
  base: Base,
  trx: Db,
  actor: Actor,
  invitations: Invitation[],
): Promise<string[]> {
  const rows = invitations.map((invitation) => {
    const { displayName, department, role } = getInviteeAttributes(invitation);
    return { email: invitation.email, role, ...nameColumns(displayName, department) };
  });
  const { rows: users } = await sql<Pick<ManagedUser, 'id' | 'role'>>`
    insert into users (municipality_id, email, role, display_name, department, search_key)
    select ${actor.municipalityId}, email, role, "displayName", department, "searchKey"
    from json_to_recordset(${JSON.stringify(rows)})
      as (email text, role text, "displayName" text, department text, "searchKey" text)
    on conflict (email) do nothing
    returning id, role
  `.execute(trx);
  if (users.length < invitations.length) throw new Refusal('email_taken');

  await recordAuditEntries(
    trx,
    users.map(({ id, role }) => ({
      ...actor,
      action: 'user_invited',
      targetUserId: id,
      details: { role },
    })),
  );
  const userIds = users.map(({ id }) => id);
  await enqueueInvitations(base, trx, userIds);
  return userIds;
}

export function inviteUser(base: Base, actor: Actor, invitation: Invitation): Promise<ManagedUser> {
  return runAdminTransaction(base.db, actor, async (trx) => {
    const [userId] = await insertInvitees(base, trx, actor, [invitation]);
    return getManagedUser(trx, actor.municipalityId, userId!);
  });
}

/** With `allowActive`, an active user also gets a code, with which they set a new password. */
export function resendInvitation(
  base: Base,
  actor: Actor,
  userId: string,
  { allowActive = false } = {},
): Promise<ManagedUser> {
  return runAdminTransaction(base.db, actor, async (trx) => {
    const { status } = await getManagedUser(trx, actor.municipalityId, userId, { lock: true });
    const isEligible = status === 'invited' || (allowActive && status === 'active');
    if (!isEligible) throw new Refusal('user_not_invited');

    await enqueueInvitations(base, trx, [userId], status);
    await voidCodes(trx, userId);
    await recordAuditEntry(trx, { ...actor, action: 'invitation_resent', targetUserId: userId });
    return getManagedUser(trx, actor.municipalityId, userId);
  });
}
