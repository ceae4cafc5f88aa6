import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../../components';
import { Button, Notice } from '../../../components/ui';
import type { ScreenProps } from '../../../shared/routes';
import { AuthLayout } from '../components/AuthLayout';
import { EmailField } from '../components/EmailField';
import { usePasswordResetForm } from '../hooks/usePasswordResetForm';

export function PasswordResetScreen({ navigation }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const { control, submit, isSubmitting, error, submittedEmail } = usePasswordResetForm();

  if (submittedEmail) {
    return (
      <AuthLayout
        title={t('auth.reset.sentTitle')}
        subtitle={t('auth.reset.sent', { email: submittedEmail })}
        onBack={navigation.goBack}
      >
        <Notice text={t('auth.reset.noMail')} />
        <Button
          label={t('auth.reset.haveCode')}
          onPress={() => navigation.navigate('SetPassword')}
        />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title={t('auth.reset.title')}
      subtitle={t('auth.reset.subtitle')}
      onBack={navigation.goBack}
    >
      <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={submit} />
      <FailureNotice error={error} />
      <Button label={t('auth.reset.submit')} busy={isSubmitting} onPress={submit} />
    </AuthLayout>
  );
}
