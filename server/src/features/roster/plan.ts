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
  | ({ action: 'update'; email: string; isActive: boolean } & AttributeUpdate)
  | { action: 'problem'; problem: RowProblem }
);

async function findUsersByEmail(db: Db, emails: string[]) {
  const users = await db
    .selectFrom('users')
    .select(['id', 'municipalityId', 'email', 'displayName', 'department', 'role', 'status'])
    .where('email', '=', sql<string>`any(${emails}::text[])`)
    .execute();
  return new Map(users.map((user) => [user.email, user]));
}

/** Returns 1 if `row` promotes an active user, -1 if it demotes one, and otherwise 0. */
function getAdminCountDelta(row: PlannedRow): number {
  if (row.action !== 'update' || !row.isActive || row.previous.role === row.next.role) return 0;
  return row.next.role === 'admin' ? 1 : -1;
}

/** If `plan` leaves no active administrator, turns its demotions into problems. */
function rejectLastAdminDemotion(plan: PlannedRow[], activeAdminCount: number): PlannedRow[] {
  const finalCount = plan.reduce((count, row) => count + getAdminCountDelta(row), activeAdminCount);
  if (finalCount > 0) return plan;
  return plan.map((row) =>
    getAdminCountDelta(row) < 0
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
    return {
      record,
      action: 'update',
      email,
      userId: user.id,
      isActive: user.status === 'active',
      previous,
      next,
    };
  });

  const activeAdmins = await selectActiveAdmins(db, municipalityId).execute();
  return rejectLastAdminDemotion(plan, activeAdmins.length);
}
