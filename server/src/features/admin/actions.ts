import { PEOPLE_LIMITS, Refusal, type Invitation, type User } from '@kairan/contract';
import type { Caller } from '../../access/caller';
import type { Base } from '../../context';
import type { Db } from '../../db/database';
import { nameColumns } from '../people/names';
import { selectUsers } from '../people/queries';
import { mailInvitation } from './invitationMail';

async function insertInvitee(
  { jobs }: Base,
  trx: Db,
  municipalityId: string,
  { email, displayName, department = '', role }: Invitation,
) {
  const name = displayName ?? email.replace(/@.*/, '').slice(0, PEOPLE_LIMITS.nameLength);
  const { id } = await trx
    .insertInto('users')
    .values({ municipalityId, email, role, ...nameColumns(name, department) })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('email_taken'));
  await jobs.enqueue(trx, mailInvitation, [{ userId: id }]);
  return id;
}

export async function inviteUser(
  base: Base,
  caller: Caller,
  invitation: Invitation,
): Promise<User> {
  const id = await base.db
    .transaction()
    .execute((trx) => insertInvitee(base, trx, caller.municipalityId, invitation));
  return selectUsers(base.db).where('users.id', '=', id).executeTakeFirstOrThrow();
}

export function addMunicipality(base: Base, name: string, firstAdmin: Invitation): Promise<string> {
  return base.db.transaction().execute(async (trx) => {
    const { id } = await trx
      .insertInto('municipalities')
      .values({ name })
      .returning('id')
      .executeTakeFirstOrThrow();
    await insertInvitee(base, trx, id, { ...firstAdmin, role: 'admin' });
    return id;
  });
}
