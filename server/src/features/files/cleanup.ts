import type { Context } from '../../context';
import { anyOf, secondsFromNow } from '../../db/expressions';
import type { Job } from '../../jobs/jobs';
import { discardUnsentUpload, pruneStoredFiles } from './erasure';
import { selectUnsentUploads } from './queries';

const SECONDS_PER_HOUR = 60 * 60;
const UNSENT_RETENTION_SECONDS = 72 * SECONDS_PER_HOUR;
/** By then, requests that were writing when the row last changed have ended. */
const PRUNING_DELAY_SECONDS = SECONDS_PER_HOUR;
const MAX_ROWS_PER_RUN = 20_000;

async function discardExpiredUploads(context: Context): Promise<void> {
  const cutoff = secondsFromNow(-UNSENT_RETENTION_SECONDS);
  const expiredRows = await selectUnsentUploads(context.db)
    .select(['id', 'ownerId'])
    .where('updatedAt', '<', cutoff)
    .limit(MAX_ROWS_PER_RUN)
    .execute();
  for (const { id, ownerId } of expiredRows) {
    await discardUnsentUpload(context, ownerId, (eb) =>
      eb('id', '=', id).and('updatedAt', '<', cutoff),
    );
  }
}

/**
 * Repeats the pruning that follows a commit, in case the server stopped between the two. Only
 * directories that this database has a row for are touched, so a wrong DATABASE_URL erases nothing.
 */
async function pruneChangedAttachments(context: Context): Promise<void> {
  const { db } = context;
  const cutoff = secondsFromNow(-PRUNING_DELAY_SECONDS);
  const rows = await db
    .selectFrom('attachments')
    .select(['id', 'storageKey'])
    .where('needsPruning', '=', true)
    .where('updatedAt', '<', cutoff)
    .limit(MAX_ROWS_PER_RUN)
    .execute();
  const prunedIds: string[] = [];
  for (const row of rows) if (await pruneStoredFiles(context, row)) prunedIds.push(row.id);

  // The `updatedAt` condition excludes a row that was deleted during the loop.
  await db
    .deleteFrom('attachments')
    .where('id', '=', anyOf(prunedIds))
    .where('updatedAt', '<', cutoff)
    .where('status', '=', 'deleted')
    .where('messageId', 'is', null)
    .execute();
  await db
    .updateTable('attachments')
    .set({ needsPruning: false })
    .where('id', '=', anyOf(prunedIds))
    .where('updatedAt', '<', cutoff)
    .execute();
}

export const fileCleanupJob: Job<object, Context> = {
  name: 'file-cleanup',
  schedule: '*/10 * * * *',
  async run(context) {
    await discardExpiredUploads(context);
    await pruneChangedAttachments(context);
  },
};
