import { QueryClient } from '@tanstack/react-query';
import { queryKeys } from './keys';

const DAY_MS = 24 * 60 * 60 * 1000;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Our own socket decides what "online" means, and catching up refetches what is on screen.
      queries: { networkMode: 'always', refetchOnWindowFocus: false, retry: false, gcTime: DAY_MS },
      mutations: { networkMode: 'always' },
    },
  });
  // Merges keep unchanged rows identical already, so a deep comparison would only cost time.
  for (const key of [queryKeys.rooms, ['room']]) {
    queryClient.setQueryDefaults(key, { structuralSharing: false, gcTime: Infinity });
  }
  return queryClient;
}
