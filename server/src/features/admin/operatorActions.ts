/** What the operator's commands do. They run without a signed-in caller and without sockets. */

import { Refusal, type Invitation } from '@kairan/contract';
import type { Base } from '../../context';
import type { Db } from '../../db/database';
import { recordAuditEntry } from '../audit/actions';
import { insertInvitees, resendInvitation } from './invitationActions';
import { runAdminTransaction } from './transaction';
import { mergeAttributes, updateAttributes } from './userAttributes';

export function addMunicipality(base: Base, name: string, firstAdmin: Invitation): Promise<string> {
  return base.db.transaction().execute(async (trx) => {
    const { id } = await trx
      .insertInto('municipalities')
      .values({ name })
      .returning('id')
      .executeTakeFirstOrThrow();
    const actor = { municipalityId: id, actorId: null };
    await recordAuditEntry(trx, { ...actor, action: 'municipality_created' });
    await insertInvitees(base, trx, actor, [{ ...firstAdmin, role: 'admin' }]);
    return id;
  });
}

/** Promotes the municipality's invited or active user with `email`, or invites a new one. */
export function addAdmin(base: Base, municipalityId: string, email: string) {
  const actor = { municipalityId, actorId: null };
  return runAdminTransaction(base.db, actor, async (trx) => {
    await trx
      .selectFrom('municipalities')
      .select('id')
      .where('id', '=', municipalityId)
      .executeTakeFirstOrThrow(() => new Error(`No municipality has the id ${municipalityId}.`));
    const user = await trx
      .selectFrom('users')
      .select(['id', 'displayName', 'department', 'role'])
      .where('municipalityId', '=', municipalityId)
      .where('email', '=', email)
      .where('status', 'in', ['invited', 'active'])
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!user) {
      await insertInvitees(base, trx, actor, [{ email, role: 'admin' }]);
      return 'invited';
    }
    const next = mergeAttributes(user, { role: 'admin' });
    await updateAttributes(base, trx, actor, [{ userId: user.id, previous: user, next }]);
    return 'promoted';
  });
}

export async function reinviteAdmin(base: Base, email: string): Promise<void> {
  const { id, municipalityId } = await base.db
    .selectFrom('users')
    .select(['id', 'municipalityId'])
    .where('email', '=', email)
    .where('role', '=', 'admin')
    .where('status', 'in', ['invited', 'active'])
    .executeTakeFirstOrThrow(() => new Refusal('admin_not_found'));
  await resendInvitation(base, { municipalityId, actorId: null }, id, { allowActive: true });
}

export async function listMunicipalities(db: Db) {
  const municipalities = await db
    .selectFrom('municipalities')
    .select(['id', 'name'])
    .orderBy('name')
    .execute();
  const admins = await db
    .selectFrom('users')
    .select(['municipalityId', 'email', 'status'])
    .where('role', '=', 'admin')
    .orderBy('email')
    .execute();
  return municipalities.map((municipality) => ({
    ...municipality,
    admins: admins.filter(({ municipalityId }) => municipalityId === municipality.id),
  }));
}
