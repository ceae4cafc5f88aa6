import { useQuery } from '@tanstack/react-query';
import { useDeviceSession } from '../../../core/session';
import { finishSso, getSsoCode, type SsoRedirectParams } from '../../../services/auth';

/** Redeems the one-time code in `params`. A query, unlike an effect, never sends it twice at once. */
export function useSsoCallback(params: SsoRedirectParams = {}) {
  const session = useDeviceSession();
  return useQuery({
    queryKey: ['sso-callback', params],
    async queryFn() {
      const code = getSsoCode(params);
      await session.signIn((http) => finishSso(http, { code }));
      return null;
    },
    staleTime: Infinity,
  });
}
