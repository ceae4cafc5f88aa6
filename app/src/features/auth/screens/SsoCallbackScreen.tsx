/** Where a browser returns after single sign-on. On success the member screens replace it. */

import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../../components';
import { Button, Spinner } from '../../../components/ui';
import type { ScreenProps } from '../../../shared/routes';
import { AuthLayout } from '../components/AuthLayout';
import { useSsoCallback } from '../hooks/useSsoCallback';

export function SsoCallbackScreen({ route, navigation }: ScreenProps<'SsoCallback'>) {
  const { t } = useTranslation();
  const { error } = useSsoCallback(route.params);

  if (!error) {
    return (
      <AuthLayout title={t('common.appName')} subtitle={t('auth.sso.pending')}>
        <Spinner size="inline" />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title={t('common.appName')} subtitle={t('auth.sso.failed')}>
      <FailureNotice error={error} />
      <Button label={t('auth.sso.backToSignIn')} onPress={() => navigation.popTo('SignIn')} />
    </AuthLayout>
  );
}
