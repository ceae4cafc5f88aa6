import type { Screens } from '../../shared/routes';
import { SettingsScreen } from './screens/SettingsScreen';

export function usePushNotifications() {}

export const settingsScreens: Screens = {
  Settings: { component: SettingsScreen, path: 'settings' },
};
