/**
 * Modules that are left out of the browser's first load. Unlike `React.lazy`, a preloaded module
 * renders without suspending, and a failed download can be retried.
 *
 * Metro moves code that two such modules share back into the first load, so a large library must
 * be reachable from only one of them.
 */

import { useEffect } from 'react';
import { Platform } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

/** Lets a browser paint its first screen. A phone's bundle already contains every module. */
const PRELOAD_DELAY_MS = Platform.OS === 'web' ? 300 : 0;

interface ModuleState<Exports> {
  exports?: Exports;
  hasFailed: boolean;
}

export interface LazyModule<Exports> {
  store: StoreApi<ModuleState<Exports>>;
  /** Never rejects: a failure sets `hasFailed`. */
  loadModule(): Promise<void>;
}

const preloadedModules: Pick<LazyModule<unknown>, 'loadModule'>[] = [];

export function createLazyModule<Exports>(
  importModule: () => Promise<Exports>,
  { isPreloaded = true } = {},
): LazyModule<Exports> {
  const store = createStore<ModuleState<Exports>>(() => ({ hasFailed: false }));

  async function loadModule() {
    if (store.getState().exports) return;
    store.setState({ hasFailed: false });
    try {
      store.setState({ exports: await importModule() });
    } catch (error) {
      console.warn('Failed to load a module.', error);
      store.setState({ hasFailed: true });
    }
  }

  if (isPreloaded) preloadedModules.push({ loadModule });
  return { store, loadModule };
}

export function useLazyModule<Exports>({ store, loadModule }: LazyModule<Exports>) {
  useEffect(() => void loadModule(), [loadModule]);
  return useStore(store);
}

/**
 * Loads the modules one at a time, so that an open tab still has them when it goes offline or a
 * release replaces their files. Returns the function that cancels it.
 */
export function scheduleModulePreload(): () => void {
  const timer = setTimeout(async () => {
    for (const { loadModule } of preloadedModules) await loadModule();
  }, PRELOAD_DELAY_MS);
  return () => clearTimeout(timer);
}
