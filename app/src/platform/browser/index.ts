import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Device, PendingLinkStore } from '../../services/device';
import { addDocumentStyles } from './documentStyles';
import { browserFiles } from './files';
import { browserSso } from './sso';

const PENDING_LINK_KEY = 'pending-link';

const pendingLink: PendingLinkStore = {
  readUrl: () => sessionStorage.getItem(PENDING_LINK_KEY),
  writeUrl(url) {
    if (url) sessionStorage.setItem(PENDING_LINK_KEY, url);
    else sessionStorage.removeItem(PENDING_LINK_KEY);
  },
};

function listen<E extends Event>(names: string[], listener: (event: E) => void) {
  const listening = new AbortController();
  for (const name of names) {
    window.addEventListener(name, listener as EventListener, { signal: listening.signal });
  }
  return () => listening.abort();
}

export function createBrowser(): Device {
  addDocumentStyles();
  return {
    serverUrl: window.location.origin,
    tokens: {
      mode: 'cookie',
      read: async () => undefined,
      write: async () => {},
      // Browsers offer locks only over HTTPS.
      exclusively: async (task) =>
        window.isSecureContext ? navigator.locks.request('kairan-session', task) : task(),
    },
    storage: {
      ...AsyncStorage,
      watch: (listener) =>
        listen<StorageEvent>(['storage'], ({ key, newValue }) => key && listener(key, newValue)),
    },
    presence: {
      isInFront: () => document.visibilityState === 'visible' && document.hasFocus(),
      onFrontChange: (listener) => listen(['focus', 'blur', 'visibilitychange'], listener),
      onNetworkChange: (listener) => listen(['online', 'offline'], listener),
    },
    files: browserFiles,
    sso: browserSso,
    pendingLink,
  };
}
