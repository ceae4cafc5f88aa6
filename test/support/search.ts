import { expect } from 'vitest';
import { searchApi, type MessageSearchResult } from '@kairan/contract';
import { indexNextBatch } from '../../server/src/features/search/indexer';

/** Follows the cursor to the last page. */
export async function searchAllPages(user, q: string, roomId?: string) {
  const results: MessageSearchResult[] = [];
  let cursor: string | undefined;
  do {
    const page = await user.call(searchApi.messages, { query: { q, roomId, cursor } });
    results.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return results;
}

export async function searchTexts(user, q: string, roomId?: string) {
  return (await searchAllPages(user, q, roomId)).map(({ text }) => text);
}

export const readSearchQueue = (db) => db.selectFrom('searchQueue').selectAll().execute();

/** Indexes everything now, concurrently with the server's own indexer. */
export async function drainSearchQueue(db) {
  const indexAndReadQueue = () => indexNextBatch(db).then(() => readSearchQueue(db));
  await expect.poll(indexAndReadQueue).toEqual([]);
}
