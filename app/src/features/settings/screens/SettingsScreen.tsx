import { useTranslation } from 'react-i18next';
import { Page, PageScroll } from '../../../components';
import {
  BellIcon,
  KeyboardIcon,
  KeyRoundIcon,
  LanguagesIcon,
  LogOutIcon,
  MenuRow,
  Section,
  ShieldIcon,
  SmartphoneIcon,
} from '../../../components/ui';
import { useMe, usePreference } from '../../../core/session';
import { useFromRooms } from '../../../core/sync/hooks';
import { hasPhysicalKeyboard } from '../../../shared/keyboard';
import type { ScreenProps } from '../../../shared/routes';
import { useSignedInDevices } from '../../auth';
import { StorageMeter } from '../../files';
import { ProfileCard } from '../components/ProfileCard';
import { PushPermissionHint } from '../components/PushPermissionHint';
import { useSignOut } from '../hooks/useSignOut';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const me = useMe();
  const signOut = useSignOut();
  const [language] = usePreference('language');
  const [sendKey] = usePreference('sendKey');
  const deviceCount = useSignedInDevices().data?.length;
  const mutedCount = useFromRooms((rooms) => rooms.filter(({ muted }) => muted).length);

  return (
    <Page title={t('common.settings')}>
      <PageScroll>
        <ProfileCard />
        <StorageMeter />
        <PushPermissionHint />
        <Section title={t('settings.preferences')}>
          <MenuRow
            icon={BellIcon}
            label={t('settings.notifications.title')}
            value={
              mutedCount ? t('settings.notifications.mutedRooms', { count: mutedCount }) : undefined
            }
            onPress={() => navigation.navigate('Notifications')}
          />
          <MenuRow
            icon={LanguagesIcon}
            label={t('settings.language.title')}
            value={t(`settings.language.${language}`)}
            onPress={() => navigation.navigate('Preferences')}
          />
          {hasPhysicalKeyboard() && (
            <MenuRow
              icon={KeyboardIcon}
              label={t('settings.sendKey.title')}
              value={t(`settings.sendKey.${sendKey}.label`)}
              onPress={() => navigation.navigate('Preferences')}
            />
          )}
        </Section>
        <Section title={t('settings.account')}>
          <MenuRow
            icon={SmartphoneIcon}
            label={t('auth.devices.title')}
            value={deviceCount?.toString()}
            onPress={() => navigation.navigate('Devices')}
          />
          <MenuRow
            icon={KeyRoundIcon}
            label={t('auth.changePassword.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </Section>
        {me.role === 'admin' && (
          <Section title={me.municipalityName}>
            <MenuRow
              icon={ShieldIcon}
              label={t('settings.admin.label')}
              description={t('settings.admin.description')}
              onPress={() => navigation.navigate('Admin')}
            />
          </Section>
        )}
        <Section>
          <MenuRow
            variant="danger"
            icon={LogOutIcon}
            label={t('settings.signOut.action')}
            onPress={signOut}
          />
        </Section>
      </PageScroll>
    </Page>
  );
}
