import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFailureToast } from '../../../components';
import { BellOffIcon, Button, Notice } from '../../../components/ui';
import { usePushStatus } from '../hooks/usePushStatus';

export function PushPermissionHint() {
  const { t } = useTranslation();
  const showFailure = useFailureToast();
  const { data: status } = usePushStatus();
  if (status !== 'denied') return null;
  return (
    <Notice
      variant="accent"
      icon={BellOffIcon}
      text={t('settings.notifications.denied')}
      action={
        Platform.OS !== 'web' && (
          <Button
            variant="plain"
            size="compact"
            label={t('settings.notifications.openSystemSettings')}
            onPress={() => openSettings().catch(showFailure)}
          />
        )
      }
    />
  );
}
