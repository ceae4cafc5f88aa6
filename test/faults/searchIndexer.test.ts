import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { readSearchQueue, searchTexts } from '../support/search';
import { test } from '../support/serverTest';

const SERVER_ENTRY = fileURLToPath(new URL('../../server/src/main.ts', import.meta.url));

/** Blocks the indexer after it has dequeued a batch and before it writes. Reads are unaffected. */
async function blockIndexWrites(site) {
  const client = new pg.Client(site.environment.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin; lock table search_blocks in share mode');

  async function countBlockedWriters() {
    const { rowCount } = await client.query(
      `select from pg_locks where relation = 'search_blocks'::regclass and not granted`,
    );
    return rowCount;
  }

  return {
    waitForIndexer: () => expect.poll(countBlockedWriters).toBeGreaterThan(0),
    release: () => client.query('rollback'),
  };
}

test('a message is searchable while the indexer is stalled', async ({ site, hana, room }) => {
  const lock = await blockIndexWrites(site);
  await hana.send(room.id, '避難所を開設しました');
  await lock.waitForIndexer();
  expect(await searchTexts(hana, '避難所')).toEqual(['避難所を開設しました']);
});

test('a crash between sending and indexing loses no message', async ({ site, hana, room }) => {
  await expect.poll(() => readSearchQueue(site.db)).toEqual([]);
  await site.whileStopped(async () => {
    const lock = await blockIndexWrites(site);
    const serverProcess = spawn(process.execPath, ['--import', 'tsx', SERVER_ENTRY], {
      env: { ...process.env, ...site.environment },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    const exited = once(serverProcess, 'exit');
    try {
      await expect.poll(() => site.guest.request('/healthz')).toHaveProperty('status', 200);
      await hana.send(room.id, '避難所を開設しました');
      await lock.waitForIndexer();
    } finally {
      serverProcess.kill('SIGKILL');
      await exited;
      await lock.release();
    }
  });

  await expect.poll(() => readSearchQueue(site.db)).toEqual([]);
  expect(await searchTexts(hana, '避難所')).toEqual(['避難所を開設しました']);
});
