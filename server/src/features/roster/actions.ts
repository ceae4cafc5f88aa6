import type { Language, RosterItem, RosterResult } from '@kairan/contract';
import type { Context } from '../../context';
import { insertInvitees } from '../admin/invitationActions';
import { runAdminTransaction, type Actor } from '../admin/transaction';
import { updateAttributes } from '../admin/userAttributes';
import { recordAuditEntry } from '../audit/actions';
import { announcePeople } from '../people/actions';
import { translateProblem } from './messages';
import { parseRoster } from './parse';
import { planImport, type PlannedRow } from './plan';
import { getTransactionTime } from './queries';
import { validateRecords, type ValidatedRow } from './validate';

/** Plans and writes in one transaction, so that either all valid rows are imported or none. */
async function applyRows(context: Context, actor: Actor, rows: ValidatedRow[]) {
  const { updates, ...result } = await runAdminTransaction(context.db, actor, async (trx) => {
    const plan = await planImport(trx, actor.municipalityId, rows);
    const updates = plan.filter((row) => row.action === 'update');
    const invitations = plan.flatMap((row) =>
      row.action === 'invite' ? { email: row.email, ...row.next } : [],
    );
    if (invitations.length > 0 || updates.length > 0) {
      await insertInvitees(context, trx, actor, invitations);
      await updateAttributes(context, trx, actor, updates);
      const details = { invitedCount: invitations.length, updatedCount: updates.length };
      await recordAuditEntry(trx, { ...actor, action: 'roster_imported', details });
    }
    return { plan, updates, importedAt: await getTransactionTime(trx) };
  });

  const updatedIds = updates.map(({ userId }) => userId);
  if (updatedIds.length > 0) await announcePeople(context, actor.municipalityId, updatedIds);
  return result;
}

function toRosterItem(row: PlannedRow, language: Language): RosterItem {
  const item = { row: row.record.row, action: row.action, previous: null, problem: null };
  if (row.action === 'problem') {
    const { email, displayName, department } = row.record;
    const problem = translateProblem(language, row.problem.code, row.problem.values);
    return { ...item, email, displayName, department, role: null, problem };
  }
  const previous = row.action === 'update' ? row.previous : null;
  return { ...item, email: row.email, ...row.next, previous };
}

export async function importRoster(
  context: Context,
  actor: Actor,
  bytes: Buffer,
  { apply, language }: { apply: boolean; language: Language },
): Promise<RosterResult> {
  const { records, ignoredColumns } = await parseRoster(bytes);
  const rows = validateRecords(records);
  const { plan, importedAt } = apply
    ? await applyRows(context, actor, rows)
    : { plan: await planImport(context.db, actor.municipalityId, rows), importedAt: null };
  const items = plan.map((row) => toRosterItem(row, language));
  return { items, next: null, importedAt, ignoredColumns };
}
