import { useQuery } from '@tanstack/react-query';
import { use, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Me } from '@kairan/contract';
import { fetchMe } from '../../services/people';
import { queryKeys } from '../query/keys';
import { DEFAULT_PREFERENCES, type Preferences } from '../storage/preferences';
import { AccountContext } from './AccountProvider';
import { SessionContext } from './SessionProvider';

function useProvided() {
  const provided = use(SessionContext);
  if (!provided) throw new Error('SessionProvider is missing');
  return provided;
}

export const useDevice = () => useProvided().device;
export const useDeviceSession = () => useProvided().session;
export const useSessionState = () => useStore(useDeviceSession().state);

/** For screens that are shown only while someone is signed in. */
export function useAccount() {
  const account = use(AccountContext);
  if (!account) throw new Error('Nobody is signed in');
  return account;
}

export function useMe(): Me {
  const { http, signedInAs } = useAccount();
  return (
    useQuery({ queryKey: queryKeys.me, queryFn: () => fetchMe(http), staleTime: Infinity }).data ??
    signedInAs
  );
}

export const useLinkStatus = () => useStore(useAccount().link.state, (state) => state.status);

export function useIsInFront(): boolean {
  const { presence } = useDevice();
  return useSyncExternalStore(presence.onFrontChange, presence.isInFront);
}

export function usePreference<Name extends keyof Preferences>(name: Name) {
  const { preferences } = useProvided();
  const value = useStore(preferences.store, (values) => values[name] ?? DEFAULT_PREFERENCES[name]);
  return [
    value as Preferences[Name],
    (chosen: Preferences[Name]) => void preferences.set(name, chosen),
  ] as const;
}
