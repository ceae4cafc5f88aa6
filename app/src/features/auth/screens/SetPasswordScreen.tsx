import { useTranslation } from 'react-i18next';
import { PASSWORD_LIMITS } from '@kairan/contract';
import { FailureNotice, FormField } from '../../../components';
import { Button, TicketIcon } from '../../../components/ui';
import type { ScreenProps } from '../../../shared/routes';
import { AuthLayout } from '../components/AuthLayout';
import { PasswordField } from '../components/PasswordField';
import { useSetPasswordForm } from '../hooks/useSetPasswordForm';

export function SetPasswordScreen(props: ScreenProps<'SetPassword'>) {
  // A link that arrives while this screen is open changes `code`, which must reset the form.
  return <SetPasswordForm key={props.route.params?.code} {...props} />;
}

function SetPasswordForm({ route, navigation }: ScreenProps<'SetPassword'>) {
  const { t } = useTranslation();
  const linkedCode = route.params?.code;
  const { control, submit, isSubmitting, error } = useSetPasswordForm(linkedCode);

  return (
    <AuthLayout
      title={t('auth.setPassword.title')}
      subtitle={t('auth.setPassword.subtitle')}
      onBack={navigation.goBack}
    >
      {!linkedCode && (
        <FormField
          control={control}
          name="code"
          label={t('auth.setPassword.code')}
          icon={TicketIcon}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <PasswordField
        control={control}
        name="password"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint', PASSWORD_LIMITS)}
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      <FailureNotice error={error} />
      <Button label={t('auth.setPassword.submit')} busy={isSubmitting} onPress={submit} />
    </AuthLayout>
  );
}
