import type { Screens } from '../../shared/routes';
import { MyProfileScreen } from './screens/MyProfileScreen';
import { NotificationsScreen } from './screens/NotificationsScreen';
import { PreferencesScreen } from './screens/PreferencesScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export { usePushNotifications } from './hooks/usePushNotifications';

export const settingsScreens: Screens = {
  Settings: { component: SettingsScreen, path: 'settings' },
  MyProfile: { component: MyProfileScreen, path: 'settings/profile' },
  Notifications: { component: NotificationsScreen, path: 'settings/notifications' },
  Preferences: { component: PreferencesScreen, path: 'settings/preferences' },
};
