/** The indexed search over `search_key` that the directory and the room search share. */

import { sql, type SqlBool } from 'kysely';
import { searchWords, type List } from '@kairan/contract';
import { findOtherContactableMunicipalityIds } from '../../access/boundary';
import type { Caller } from '../../access/caller';
import type { Db } from '../../db/database';
import { containsAll } from '../../db/expressions';
import { pageOf } from '../../db/paging';

/** The first condition is implied by the second. It allows a scan of the GIN index of characters. */
export function matchesSearchKey(column: 'users.searchKey' | 'rooms.searchKey', query: string) {
  const words = searchWords(query);
  if (!words.length) return sql<SqlBool>`true`;
  return sql<SqlBool>`(
    string_to_array(${sql.ref(column)}, null) @> string_to_array(${words.join('')}, null)
    and ${containsAll(column, words)}
  )`;
}

/**
 * Lists the caller's municipality before the others. As separate queries, each can read an index
 * in order and stop after `rowLimit` rows. The cursor is the id of the page's last row.
 */
export async function listOwnMunicipalityFirst<Row extends { id: string }>(
  db: Db,
  caller: Caller,
  pageSize: number,
  findRows: (municipalityIds: string[], rowLimit: number) => Promise<Row[]>,
): Promise<List<Row>> {
  const rows = await findRows([caller.municipalityId], pageSize + 1);
  if (rows.length <= pageSize) {
    const otherIds = await findOtherContactableMunicipalityIds(db, caller);
    if (otherIds.length) rows.push(...(await findRows(otherIds, pageSize + 1 - rows.length)));
  }
  return pageOf(rows, pageSize, ({ id }) => id);
}
