import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_MS = 30_000;

/** Waits for a value to become truthy, under any test runner. */
export async function until<Value>(
  read: () => Value | Promise<Value>,
): Promise<NonNullable<Value>> {
  for (const started = Date.now(); Date.now() - started < PATIENCE_MS; await pause(10)) {
    const value = await read();
    if (value) return value;
  }
  throw new Error(`Gave up waiting for ${read}`);
}
