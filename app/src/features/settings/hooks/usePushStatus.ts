import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount, useDevice } from '../../../core/session';
import { registerDevice } from '../../../services/push';

type PushStatus = 'unavailable' | 'denied' | 'registered';

/** Registers this device for push. Every reconnect refetches the query, which retries a failure. */
export function usePushStatus() {
  const { push } = useDevice();
  const { http } = useAccount();
  // The server stores the request's language with the token.
  const { language } = useTranslation().i18n;
  return useQuery({
    queryKey: ['push-status', language],
    async queryFn(): Promise<PushStatus> {
      if (!push) return 'unavailable';
      const deviceToken = await push.register();
      if (!deviceToken) return 'denied';
      await registerDevice(http, deviceToken);
      return 'registered';
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}
