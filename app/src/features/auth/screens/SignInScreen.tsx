import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FailureNotice } from '../../../components';
import { BuildingIcon, Button } from '../../../components/ui';
import { useDevice } from '../../../core/session';
import type { ScreenProps } from '../../../shared/routes';
import { AuthLayout } from '../components/AuthLayout';
import { EmailField } from '../components/EmailField';
import { PasswordField } from '../components/PasswordField';
import { useSignInForm } from '../hooks/useSignInForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { control, submitForm, openPasswordReset, pendingMethod, error } = useSignInForm();
  const hasFixedServer = useDevice().serverUrl !== undefined;
  const submitPassword = () => submitForm('password');

  return (
    <AuthLayout title={t('common.appName')} subtitle={t('auth.tagline')}>
      <EmailField control={control} name="email" onSubmitEditing={submitPassword} />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitPassword}
      />
      <FailureNotice error={error} />
      <View style={styles.buttons}>
        <Button
          label={t('auth.signIn')}
          busy={pendingMethod === 'password'}
          onPress={submitPassword}
        />
        <Button
          variant="outlined"
          icon={BuildingIcon}
          label={t('auth.sso.start')}
          busy={pendingMethod === 'sso'}
          onPress={() => submitForm('sso')}
        />
      </View>
      <View>
        <Button
          variant="plain"
          size="compact"
          label={t('auth.forgotPassword')}
          onPress={openPasswordReset}
        />
        <Button
          variant="plain"
          size="compact"
          label={t('auth.haveInvitation')}
          onPress={() => navigation.navigate('SetPassword')}
        />
        {!hasFixedServer && (
          <Button
            variant="plain"
            size="compact"
            label={t('auth.server.change')}
            onPress={() => navigation.navigate('ServerAddress')}
          />
        )}
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 12, marginTop: 10 },
});
