import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useDeviceSession, useSessionState } from '../../../core/session';
import { useSubmittedForm } from '../../../shared/useSubmittedForm';

export function useServerAddressForm() {
  const { t } = useTranslation();
  const session = useDeviceSession();
  const navigation = useNavigation();
  const { serverUrl } = useSessionState();

  const address = z
    .string()
    .normalize('NFKC')
    .trim()
    .transform((typed) => (typed.includes('://') ? typed : `https://${typed}`))
    .pipe(z.url({ protocol: /^https?$/, error: t('auth.server.invalid') }));

  return useSubmittedForm(z.object({ address }), { address: serverUrl ?? '' }, async (values) => {
    await session.chooseServer(new URL(values.address).origin);
    if (serverUrl) navigation.goBack();
  });
}
