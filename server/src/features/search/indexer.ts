/** Drains `search_queue` by rebuilding the signature of each enqueued block from its messages. */

import { scheduler } from 'node:timers/promises';
import { sql } from 'kysely';
import { foldForSearch } from '@kairan/contract';
import type { Base } from '../../context';
import type { Db } from '../../db/database';
import { CREATION_TIME_US, SEARCHABLE_TEXT } from './columns';
import { BLOCK_SIZE, buildSignature } from './signature';

const POLL_INTERVAL_MS = 1000;
const BLOCKS_PER_BATCH = 128;
/** The indexer yields to the event loop after hashing for this long. */
const TIME_SLICE_MS = 4;

interface BlockId {
  roomId: string;
  blockIndex: number;
}

interface BlockContent extends BlockId {
  oldestTimeUs: number;
  newestTimeUs: number;
  messages: [seq: number, text: string][];
}

/** Without the lock, a server could overwrite a signature with one built from an older snapshot. */
async function tryLockIndex(trx: Db): Promise<boolean> {
  const { isLocked } = await trx
    .selectNoFrom(sql<boolean>`pg_try_advisory_xact_lock(hashtext('search_index'))`.as('isLocked'))
    .executeTakeFirstOrThrow();
  return isLocked;
}

/** Deletes the queue rows and reads the messages in one snapshot, so no change is skipped. */
async function dequeueBlocks(trx: Db, blockIds: BlockId[]): Promise<BlockContent[]> {
  const { rows } = await sql<BlockContent>`
    with batch as (
      select * from unnest(
        ${blockIds.map(({ roomId }) => roomId)}::uuid[],
        ${blockIds.map(({ blockIndex }) => blockIndex)}::integer[]
      ) as block (room_id, block_index)
    ), dequeued as (
      delete from search_queue where (room_id, block_index) in (select * from batch)
    )
    select * from batch, lateral (
      select min(${CREATION_TIME_US}) as oldest_time_us, max(${CREATION_TIME_US}) as newest_time_us,
        json_agg(json_build_array(seq, ${SEARCHABLE_TEXT})) as messages
      from messages
      where room_id = batch.room_id
        and seq >= batch.block_index * ${BLOCK_SIZE} and seq < (batch.block_index + 1) * ${BLOCK_SIZE}
    ) as content
  `.execute(trx);
  return rows;
}

async function buildIndexRows(blocks: BlockContent[]) {
  const rows = [];
  let deadline = performance.now() + TIME_SLICE_MS;
  for (const { messages, ...block } of blocks) {
    const signature = buildSignature(
      messages.map(([seq, text]) => ({ seq, foldedText: foldForSearch(text) })),
    );
    // An array literal, because pg quotes and escapes every element of an array parameter.
    rows.push({ ...block, signature: sql<number[]>`${`{${signature.join()}}`}` });
    if (performance.now() > deadline) {
      await scheduler.yield();
      deadline = performance.now() + TIME_SLICE_MS;
    }
  }
  return rows;
}

/** Returns the number of blocks indexed. After a crash, the rollback restores their queue rows. */
export async function indexNextBatch(db: Db): Promise<number> {
  const blockIds = await db
    .selectFrom('searchQueue')
    .select(['roomId', 'blockIndex'])
    .distinct()
    .limit(BLOCKS_PER_BATCH)
    .execute();
  if (!blockIds.length) return 0;

  return db.transaction().execute(async (trx) => {
    if (!(await tryLockIndex(trx))) return 0;
    const rows = await buildIndexRows(await dequeueBlocks(trx, blockIds));
    await trx
      .insertInto('searchBlocks')
      .values(rows)
      .onConflict((conflict) =>
        conflict.columns(['roomId', 'blockIndex']).doUpdateSet((eb) => ({
          oldestTimeUs: eb.ref('excluded.oldestTimeUs'),
          newestTimeUs: eb.ref('excluded.newestTimeUs'),
          signature: eb.ref('excluded.signature'),
        })),
      )
      .execute();
    return rows.length;
  });
}

export function startIndexer({ db, log, onStop }: Base): void {
  let isStopping = false;
  let activeDrain: Promise<void> | undefined;

  async function drainQueue() {
    try {
      let isBatchFull = true;
      while (isBatchFull && !isStopping) {
        isBatchFull = (await indexNextBatch(db)) === BLOCKS_PER_BATCH;
      }
    } catch (err) {
      log.warn({ err }, `search indexing failed; retrying within ${POLL_INTERVAL_MS} ms`);
    }
    activeDrain = undefined;
  }

  const timer = setInterval(() => (activeDrain ??= drainQueue()), POLL_INTERVAL_MS);
  onStop(() => {
    isStopping = true;
    clearInterval(timer);
    return activeDrain;
  });
}
