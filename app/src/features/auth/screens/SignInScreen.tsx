import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FailureNotice, FormField } from '../../../components';
import { Button, MailIcon } from '../../../components/ui';
import { useDevice } from '../../../core/session';
import type { ScreenProps } from '../../../shared/routes';
import { Doorway } from '../components/Doorway';
import { PasswordField } from '../components/PasswordField';
import { useSignInForm } from '../hooks/useSignInForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { control, submit, isSubmitting, error } = useSignInForm();
  const hasFixedServer = useDevice().serverUrl !== undefined;

  return (
    <Doorway title={t('common.appName')} subtitle={t('auth.tagline')}>
      <FormField
        control={control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        icon={MailIcon}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FailureNotice error={error} />
      <View style={styles.buttons}>
        <Button label={t('auth.signIn')} busy={isSubmitting} onPress={submit} />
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
    </Doorway>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 12, marginTop: 10 },
});
