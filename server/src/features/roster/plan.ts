/** Compares validated rows with the stored users. The preview and the import share this plan. */

import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import type { UserAttributes } from '@kairan/contract';
import type { Db } from '../../db/database';
import { getInviteeAttributes } from '../admin/invitationActions';
import { selectActiveAdmins } from '../admin/transaction';
import { mergeAttributes, type AttributeUpdate } from '../admin/userAttributes';
import type { RowProblem } from './messages';
import type { RosterRecord } from './parse';
import type { ValidatedRow } from './validate';

export type PlannedRow = { record: RosterRecord } & (
  | { action: 'invite' | 'unchanged'; email: string; next: UserAttributes }
  | ({ action: 'update'; email: string } & AttributeUpdate)
  | { action: 'problem'; problem: RowProblem }
);

async function findUsersByEmail(db: Db, emails: string[]) {
  const users = await db
    .selectFrom('users')
    .select(['id', 'municipalityId', 'email', 'displayName', 'department', 'role'])
    .where('email', '=', sql<string>`any(${emails}::text[])`)
    .execute();
  return new Map(users.map((user) => [user.email, user]));
}

/** If `plan` demotes every user in `activeAdminIds`, turns those rows into problems. */
function rejectLastAdminDemotion(plan: PlannedRow[], activeAdminIds: Set<string>): PlannedRow[] {
  const isDemotion = (row: PlannedRow) =>
    row.action === 'update' && activeAdminIds.has(row.userId) && row.next.role !== 'admin';
  if (plan.filter(isDemotion).length < activeAdminIds.size) return plan;
  return plan.map((row) =>
    isDemotion(row)
      ? { record: row.record, action: 'problem', problem: { code: 'last_admin' } }
      : row,
  );
}

export async function planImport(
  db: Db,
  municipalityId: string,
  rows: ValidatedRow[],
): Promise<PlannedRow[]> {
  const emails = rows.flatMap(({ values }) => values?.email ?? []);
  const usersByEmail = await findUsersByEmail(db, emails);

  const plan = rows.map(({ record, values, problem }): PlannedRow => {
    if (problem) return { record, action: 'problem', problem };
    const { email } = values;
    const user = usersByEmail.get(email);
    if (!user) return { record, action: 'invite', email, next: getInviteeAttributes(values) };
    if (user.municipalityId !== municipalityId) {
      return { record, action: 'problem', problem: { code: 'email_taken' } };
    }
    const previous = mergeAttributes(user);
    const next = mergeAttributes(user, values);
    if (isDeepStrictEqual(previous, next)) return { record, action: 'unchanged', email, next };
    return { record, action: 'update', email, userId: user.id, previous, next };
  });

  const activeAdmins = await selectActiveAdmins(db, municipalityId).execute();
  return rejectLastAdminDemotion(plan, new Set(activeAdmins.map(({ id }) => id)));
}
