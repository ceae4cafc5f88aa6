import { sql } from 'kysely';
import { expect } from 'vitest';
import { runWithIndexerBlocked } from '../../dev/searchIndex';
import { readSearchQueue, searchTexts } from '../support/search';
import { test } from './support/singleServerTest';

const MESSAGE_TEXT = '避難所を開設しました';

/** Resolves once the indexer has dequeued a batch and is waiting to write it. */
async function waitForBlockedIndexer(db) {
  const blockedLocks = sql`
    select from pg_locks
    where database = (select oid from pg_database where datname = current_database())
      and relation = 'search_blocks'::regclass and not granted`;
  await expect.poll(async () => (await blockedLocks.execute(db)).rows).toHaveLength(1);
}

test('a message is searchable while the indexer is blocked', async ({ deployment }) => {
  const [user] = await deployment.createUsers(1);
  const room = await user.createRoom([]);
  await runWithIndexerBlocked(deployment.db, async () => {
    await user.send(room.id, MESSAGE_TEXT);
    await waitForBlockedIndexer(deployment.db);
    expect(await searchTexts(user, '避難所')).toEqual([MESSAGE_TEXT]);
  });
});

test('a crash between sending and indexing loses no message', async ({ deployment, server }) => {
  const { db } = deployment;
  const [user] = await deployment.createUsers(1);
  const room = await user.createRoom([]);
  await runWithIndexerBlocked(db, async () => {
    await user.send(room.id, MESSAGE_TEXT);
    await waitForBlockedIndexer(db);
    await server.stop('SIGKILL');
  });

  await server.start();
  await expect.poll(() => readSearchQueue(db)).toEqual([]);
  expect(await searchTexts(user, '避難所')).toEqual([MESSAGE_TEXT]);
});
