import { isRefusal } from '@kairan/contract';

/** Events overtake one another, so a gap is given a moment to close by itself. */
const GRACE_MS = 400;
const RETRY_MS = 3000;

export type Repairs = ReturnType<typeof createRepairs>;

/** Background fetches that must succeed in the end. Offline they lapse, as reconnecting redoes them. */
export function createRepairs(isOnline: () => boolean) {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  function soon(key: string, task: () => Promise<unknown>, delayMs = GRACE_MS) {
    if (timers.has(key)) return;
    const timer = setTimeout(() => {
      timers.delete(key);
      if (isOnline()) void now(key, task);
    }, delayMs);
    timers.set(key, timer);
  }

  async function now(key: string, task: () => Promise<unknown>) {
    try {
      await task();
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (error.isPassing) soon(key, task, RETRY_MS * (0.5 + Math.random()));
    }
  }

  return { now, soon, stop: () => timers.forEach((timer) => clearTimeout(timer)) };
}
