import { useTranslation } from 'react-i18next';
import { PASSWORD_LIMITS } from '@kairan/contract';
import { FailureNotice, Page, PageScroll } from '../../../components';
import { Button, Notice } from '../../../components/ui';
import type { ScreenProps } from '../../../shared/routes';
import { PasswordField } from '../components/PasswordField';
import { useChangePasswordForm } from '../hooks/useChangePasswordForm';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { control, submit, isSubmitting, error } = useChangePasswordForm();
  const footer = (
    <>
      <FailureNotice error={error} />
      <Button label={t('auth.changePassword.submit')} busy={isSubmitting} onPress={submit} />
    </>
  );

  return (
    <Page title={t('auth.changePassword.title')} ground="card" footer={footer}>
      <PageScroll>
        <PasswordField
          control={control}
          name="currentPassword"
          label={t('auth.changePassword.current')}
          autoComplete="current-password"
          onSubmitEditing={submit}
        />
        <PasswordField
          control={control}
          name="newPassword"
          label={t('auth.newPassword')}
          hint={t('auth.passwordHint', PASSWORD_LIMITS)}
          autoComplete="new-password"
          onSubmitEditing={submit}
        />
        <Notice text={t('auth.changePassword.consequence')} />
        <Button
          variant="plain"
          size="compact"
          label={t('auth.changePassword.reset')}
          onPress={() => navigation.navigate('ForgotPassword')}
        />
      </PageScroll>
    </Page>
  );
}
