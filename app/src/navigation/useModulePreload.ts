import { useEffect } from 'react';
import { useSessionState } from '../core/session';
import { scheduleModulePreload } from '../shared/lazyModule';

/** Preloads lazy modules after the first screen, and retries failed ones on each connect. */
export function useModulePreload(): void {
  const { isReady, account } = useSessionState();

  useEffect(() => (isReady ? scheduleModulePreload() : undefined), [isReady]);

  useEffect(() => {
    account?.link.socket.on('connect', scheduleModulePreload);
    return () => void account?.link.socket.off('connect', scheduleModulePreload);
  }, [account]);
}
