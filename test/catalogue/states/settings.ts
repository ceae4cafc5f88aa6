import { createShelterMapPng } from '../../../dev/sample/shelterDocuments';
import { chooseFiles } from '../../support/fileSteps';
import type { ScreenState } from '../screenState';

export const SETTINGS_STATES: ScreenState[] = [
  {
    name: 'settings',
    route: 'Settings',
    show: ({ t, openPath }) => openPath('settings', t('files.storage.title')),
  },
  {
    name: 'own profile',
    route: 'MyProfile',
    show: ({ t, openPath }) => openPath('settings/profile', t('files.icon.choose')),
  },
  {
    name: 'icon cropper',
    route: 'MyProfile',
    async show({ t, openPath, getButton, waitForText }) {
      await openPath('settings/profile', t('files.icon.choose'));
      await chooseFiles(getButton('files.icon.choose'), [
        { name: 'icon.png', buffer: await createShelterMapPng() },
      ]);
      await waitForText(t('files.icon.cropHint'));
    },
  },
  {
    name: 'notifications',
    route: 'Notifications',
    show: ({ t, openPath }) =>
      openPath('settings/notifications', t('settings.notifications.description')),
  },
  {
    name: 'preferences',
    route: 'Preferences',
    show: ({ t, openPath }) => openPath('settings/preferences', t('settings.language.system')),
  },
  {
    name: 'devices',
    route: 'Devices',
    show: ({ t, openPath }) => openPath('settings/devices', t('auth.devices.signOutOthers')),
  },
  {
    name: 'change password',
    route: 'ChangePassword',
    show: ({ t, openPath }) => openPath('settings/password', t('auth.changePassword.current')),
  },
];
