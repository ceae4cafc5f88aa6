/** The checks of roster records that need no database. */

import { isDeepStrictEqual } from 'node:util';
import {
  foldForSearch,
  invitation as invitationSchema,
  PEOPLE_LIMITS,
  type Invitation,
  type User,
} from '@kairan/contract';
import type { RowProblem } from './messages';
import type { RosterRecord } from './parse';

/** In `values`, the attribute of a blank cell is undefined. */
export type ValidatedRow =
  | { record: RosterRecord; values: Invitation; problem?: undefined }
  | { record: RosterRecord; values?: undefined; problem: RowProblem };

const ADMIN_LABELS = ['admin', 'administrator', '管理者'].map(foldForSearch);
const MEMBER_LABELS = [
  'member',
  'user',
  'staff',
  '一般',
  '一般職員',
  '一般ユーザー',
  '職員',
  'メンバー',
].map(foldForSearch);

// Excel writes `?` for a character that CP932 lacks, such as 𠮷. Decoders write U+FFFD.
const REPLACEMENT_CHARACTER = /[?\ufffd]/;

const CONTROL_CHARACTER = /\p{Cc}/u;

const FIELD_PROBLEMS: Record<string, RowProblem> = {
  displayName: { code: 'invalid_name', values: { limit: PEOPLE_LIMITS.nameLength } },
  department: { code: 'invalid_department', values: { limit: PEOPLE_LIMITS.departmentLength } },
};

function parseRole(cell: string): User['role'] | undefined {
  const label = foldForSearch(cell);
  if (ADMIN_LABELS.includes(label)) return 'admin';
  return MEMBER_LABELS.includes(label) ? 'member' : undefined;
}

function validateRecord(record: RosterRecord): ValidatedRow {
  if (record.hasExtraCells) return { record, problem: { code: 'extra_cells' } };
  if (record.email === '') return { record, problem: { code: 'missing_email' } };

  const role = parseRole(record.role);
  const result = invitationSchema.safeParse({
    email: record.email,
    displayName: record.displayName || undefined,
    department: record.department || undefined,
    role,
  });
  if (!result.success) {
    const field = String(result.error.issues[0]?.path[0]);
    return { record, problem: FIELD_PROBLEMS[field] ?? { code: 'invalid_email' } };
  }
  if (record.role !== '' && role === undefined) {
    return { record, problem: { code: 'unknown_role', values: { value: record.role } } };
  }
  const corruptCell = [record.displayName, record.department].find((cell) =>
    REPLACEMENT_CHARACTER.test(cell),
  );
  if (corruptCell) {
    return { record, problem: { code: 'replacement_character', values: { value: corruptCell } } };
  }
  if (CONTROL_CHARACTER.test([result.data.displayName, result.data.department].join(''))) {
    return { record, problem: { code: 'control_character' } };
  }
  return { record, values: result.data };
}

/**
 * Of several rows with one address, the first is imported only if all have the same values.
 * Otherwise the intended values are ambiguous, and every one of the rows is a problem.
 */
function rejectDuplicates(rows: ValidatedRow[]): ValidatedRow[] {
  const firstRowsByEmail = new Map<string, ValidatedRow>();
  const otherRowNumbers = new Map<ValidatedRow, number>();
  for (const row of rows) {
    if (!row.values) continue;
    const firstRow = firstRowsByEmail.get(row.values.email);
    if (!firstRow) {
      firstRowsByEmail.set(row.values.email, row);
      continue;
    }
    otherRowNumbers.set(row, firstRow.record.row);
    if (!isDeepStrictEqual(row.values, firstRow.values))
      otherRowNumbers.set(firstRow, row.record.row);
  }

  return rows.map((row) => {
    const otherRow = otherRowNumbers.get(row);
    if (otherRow === undefined) return row;
    return { record: row.record, problem: { code: 'duplicate_email', values: { otherRow } } };
  });
}

export function validateRecords(records: RosterRecord[]): ValidatedRow[] {
  return rejectDuplicates(records.map(validateRecord));
}
