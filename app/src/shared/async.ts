export const pause = (ms: number) => new Promise<void>((resolve) => setTimeout(resolve, ms));

/** Runs tasks of the same key one after another, whether the earlier ones succeed or fail. */
export function createTurns() {
  const lastTasks = new Map<string, Promise<unknown>>();
  return function inTurn<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const result = (lastTasks.get(key) ?? Promise.resolve()).then(task, task);
    lastTasks.set(key, result);
    return result;
  };
}
