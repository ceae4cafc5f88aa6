import type { List } from '@kairan/contract';

/** Cuts rows that were fetched with a limit of `size + 1` to one page. */
export function pageOf<Row>(rows: Row[], size: number, cursorOf: (last: Row) => string): List<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size), next: last === undefined ? null : cursorOf(last) };
}
