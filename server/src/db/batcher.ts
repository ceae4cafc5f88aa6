/** Group commit: what arrives while one batch is being written goes into the next. */

import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import { isConnectionError } from './connectionErrors';

interface BatcherOptions<Item, Result> {
  /** Answers each item in order. An `Error` in an item's place fails that item alone. */
  run(items: Item[]): Promise<(Result | Error)[]>;
  maxSize: number;
  /** The least time between batches. The first item after a quiet spell never waits. */
  restMs?: number;
}

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

export function createBatcher<Item, Result>({
  run,
  maxSize,
  restMs,
}: BatcherOptions<Item, Result>) {
  const queue: Waiting<Item, Result>[] = [];
  let working: Promise<void> | undefined;

  async function runBatch(batch: Waiting<Item, Result>[]) {
    try {
      const results = await run(batch.map(({ item }) => item));
      results.forEach((result, index) =>
        result instanceof Error ? batch[index]?.reject(result) : batch[index]?.resolve(result),
      );
    } catch (error) {
      // After a connection error, each retry could wait for its own connection timeout.
      if (batch.length === 1 || isConnectionError(error)) {
        for (const entry of batch) entry.reject(error);
        return;
      }
      // One invalid item must not fail the other items of its batch.
      for (const entry of batch) await runBatch([entry]);
    }
  }

  async function work() {
    await nextTurn();
    while (queue.length) {
      await runBatch(queue.splice(0, maxSize));
      if (restMs) await pause(restMs);
    }
    working = undefined;
  }

  return {
    add: (item: Item) =>
      new Promise<Result>((resolve, reject) => {
        queue.push({ item, resolve, reject });
        working ??= work();
      }),
    finished: async () => working,
  };
}
