import type { Screens } from '../../shared/routes';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { DevicesScreen } from './screens/DevicesScreen';
import { PasswordResetScreen } from './screens/PasswordResetScreen';
import { ServerAddressScreen } from './screens/ServerAddressScreen';
import { SetPasswordScreen } from './screens/SetPasswordScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SsoCallbackScreen } from './screens/SsoCallbackScreen';

export { useSignedInDevices } from './hooks/useSignedInDevices';

const SetPassword = { component: SetPasswordScreen, path: 'set-password' };

export const serverScreens: Screens = {
  ServerAddress: { component: ServerAddressScreen, path: 'server' },
};

export const guestScreens: Screens = {
  ...serverScreens,
  SignIn: { component: SignInScreen, path: 'sign-in' },
  SsoCallback: { component: SsoCallbackScreen, path: 'sso' },
  ForgotPassword: { component: PasswordResetScreen, path: 'forgot-password' },
  SetPassword,
};

export const accountScreens: Screens = {
  ChangePassword: { component: ChangePasswordScreen, path: 'settings/password' },
  ForgotPassword: { component: PasswordResetScreen, path: 'settings/password/reset' },
  Devices: { component: DevicesScreen, path: 'settings/devices' },
  // A mailed link must also open on a computer where another user is signed in.
  SetPassword,
};
