/** Compares the database with FILES_DIR. A backup captures the two at different moments. */

import type { Base } from '../../context';
import {
  getAttachmentDirectory,
  getFileSize,
  getStoredPaths,
  listStoredAttachmentIds,
} from '../../storage/fileStore';
import { eraseAttachmentAndRevise, pruneStoredFiles } from './erasure';

/**
 * `missingIds` are ready attachments whose content is absent or incomplete; `orphanIds` are
 * directories without an attachment. `apply` marks the former deleted and removes the latter.
 */
export async function reconcileStoredFiles(base: Base, { apply = false } = {}) {
  // A row is committed before its directory exists, so in this order a new upload is no orphan.
  const directoryIds = await listStoredAttachmentIds(base.settings);
  const rows = await base.db
    .selectFrom('attachments')
    .select(['id', 'ownerId', 'roomId', 'storageKey', 'sizeBytes'])
    .where('status', '<>', 'deleted')
    .execute();

  const rowIds = new Set(rows.map(({ id }) => id));
  const orphanIds = directoryIds.filter((id) => !rowIds.has(id));
  const missingRows = [];
  for (const row of rows) {
    if (row.storageKey === null) continue;
    const paths = getStoredPaths(getAttachmentDirectory(base.settings, row.id), row.storageKey);
    if ((await getFileSize(paths.content)) !== row.sizeBytes) missingRows.push(row);
  }

  const missingIds = missingRows.map(({ id }) => id);
  if (apply) {
    for (const row of missingRows) await eraseAttachmentAndRevise(base.db, row);
    for (const id of [...missingIds, ...orphanIds])
      await pruneStoredFiles(base, { id, storageKey: null });
  }
  return { checkedCount: rows.length, missingIds, orphanIds };
}
