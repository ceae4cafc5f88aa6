import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFailureToast } from '../../../components';
import { useConfirm, useToast } from '../../../components/ui';
import { useAccount } from '../../../core/session';
import { fetchDevices, revokeOtherSessions, revokeSession } from '../../../services/auth';

const DEVICES_KEY = ['signed-in-devices'];

export function useSignedInDevices() {
  const { http } = useAccount();
  return useQuery({ queryKey: DEVICES_KEY, queryFn: () => fetchDevices(http) });
}

export function useDeviceSignOut() {
  const { t } = useTranslation();
  const { http, queryClient } = useAccount();
  const confirm = useConfirm();
  const showToast = useToast();
  const { mutate } = useMutation({
    mutationFn: (sendRequest: () => Promise<void>) => sendRequest(),
    onSuccess: () => showToast({ variant: 'success', text: t('auth.devices.signedOut') }),
    onError: useFailureToast(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: DEVICES_KEY }),
  });

  async function confirmSignOut(title: string, sendRequest: () => Promise<void>) {
    const isConfirmed = await confirm({
      title,
      text: t('auth.devices.consequence'),
      confirmLabel: t('auth.devices.signOut'),
      danger: true,
    });
    if (isConfirmed) mutate(sendRequest);
  }

  return {
    signOutDevice: (sessionId: string, name: string) =>
      confirmSignOut(t('auth.devices.confirmOne', { name }), () => revokeSession(http, sessionId)),
    signOutOtherDevices: () =>
      confirmSignOut(t('auth.devices.confirmOthers'), () => revokeOtherSessions(http)),
  };
}
