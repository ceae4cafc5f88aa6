import { createStore } from 'zustand';
import type { DeviceStorage } from '../../services/device';

export type StoredMap<Value> = Awaited<ReturnType<typeof openStoredMap<Value>>>;

/**
 * Values that survive a restart. Each has a storage key of its own, so two browser tabs never
 * overwrite each other's, and each tab follows what the other writes.
 */
export async function openStoredMap<Value>(storage: DeviceStorage, prefix: string) {
  const store = createStore<Record<string, Value>>(() => ({}));
  let isClosed = false;

  function hold(key: string, value: Value | undefined) {
    store.setState(
      ({ [key]: _, ...rest }) => (value === undefined ? rest : { ...rest, [key]: value }),
      true,
    );
  }

  function adopt(storageKey: string, json: string | null) {
    if (storageKey.startsWith(prefix))
      hold(storageKey.slice(prefix.length), json ? JSON.parse(json) : undefined);
  }

  const stopWatching = storage.watch(adopt);
  const ownKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  await Promise.all(ownKeys.map(async (key) => adopt(key, await storage.getItem(key))));

  /** Takes effect at once, and resolves when it is stored. `undefined` removes the value. */
  async function set(key: string, value: Value | undefined): Promise<void> {
    if (isClosed) return;
    hold(key, value);
    await (value === undefined
      ? storage.removeItem(prefix + key)
      : storage.setItem(prefix + key, JSON.stringify(value)));
  }

  return {
    store,
    set,
    get: (key: string): Value | undefined => store.getState()[key],
    async close({ erase }: { erase: boolean }) {
      stopWatching();
      const erasures = erase ? Object.keys(store.getState()).map((key) => set(key, undefined)) : [];
      isClosed = true;
      await Promise.all(erasures);
    },
  };
}
