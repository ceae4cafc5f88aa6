import { useTranslation } from 'react-i18next';
import { FailureNotice, FormField } from '../../../components';
import { Button, ServerIcon } from '../../../components/ui';
import { AuthLayout } from '../components/AuthLayout';
import { useServerAddressForm } from '../hooks/useServerAddressForm';

export function ServerAddressScreen() {
  const { t } = useTranslation();
  const { control, submit, isSubmitting, error } = useServerAddressForm();

  return (
    <AuthLayout title={t('common.appName')} subtitle={t('auth.server.subtitle')}>
      <FormField
        control={control}
        name="address"
        label={t('auth.server.address')}
        hint={t('auth.server.hint')}
        icon={ServerIcon}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <FailureNotice error={error} />
      <Button label={t('auth.server.connect')} busy={isSubmitting} onPress={submit} />
    </AuthLayout>
  );
}
