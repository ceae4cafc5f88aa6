/** Locates a roster's header row and maps its headings to columns. */

import { foldForSearch, Refusal } from '@kairan/contract';

/** The header must be within this many rows from the top. */
export const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_COLUMN_COUNT = 1000;

export const ROSTER_COLUMNS = ['email', 'displayName', 'department', 'role'] as const;
export type RosterColumn = (typeof ROSTER_COLUMNS)[number];

const HEADINGS: Record<RosterColumn, string[]> = {
  email: [
    'email',
    'email address',
    'mail',
    'mail address',
    'メールアドレス',
    'メール',
    'Eメール',
    'Eメールアドレス',
  ],
  displayName: [
    'name',
    'display name',
    'full name',
    '氏名',
    '名前',
    '表示名',
    '職員名',
    '職員氏名',
  ],
  department: ['department', '部署', '部署名', '所属', '所属名', '所属部署'],
  role: ['role', '権限'],
};

/** Ignores case, width, spaces, punctuation, and a "required" or "optional" annotation. */
function normalizeHeading(heading: string): string {
  return foldForSearch(heading).replace(/[^\p{L}\p{N}]|required|optional|必須|任意/gu, '');
}

const COLUMNS_BY_HEADING = new Map(
  ROSTER_COLUMNS.flatMap((column) =>
    HEADINGS[column].map((heading) => [normalizeHeading(heading), column] as const),
  ),
);

export function findColumn(heading: string): RosterColumn | undefined {
  return COLUMNS_BY_HEADING.get(normalizeHeading(heading));
}

/**
 * Returns the index of the row that has an email heading and the most other headings, or -1.
 * A title block above the header can contain an "Email" label too.
 */
export function findHeaderIndex(rows: string[][]): number {
  const headingCounts = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((cells) => {
    const columns = cells
      .slice(0, HEADER_SEARCH_COLUMN_COUNT)
      .flatMap((cell) => findColumn(cell) ?? []);
    return columns.includes('email') ? columns.length : 0;
  });
  const maxCount = Math.max(0, ...headingCounts);
  return maxCount > 0 ? headingCounts.indexOf(maxCount) : -1;
}

export function parseHeader(headings: string[]) {
  const columnIndexes = new Map<RosterColumn, number>();
  const ignoredColumns: string[] = [];
  for (const [index, heading] of headings.entries()) {
    const column = findColumn(heading);
    if (column === undefined) {
      if (heading !== '') ignoredColumns.push(heading);
      continue;
    }
    const firstIndex = columnIndexes.get(column);
    if (firstIndex !== undefined) {
      throw new Refusal('roster_duplicate_column', {
        firstHeading: headings[firstIndex],
        secondHeading: heading,
      });
    }
    columnIndexes.set(column, index);
  }
  return { columnIndexes, ignoredColumns };
}
