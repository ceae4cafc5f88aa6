import type { Screens } from '../../shared/routes';
import { ServerAddressScreen } from './screens/ServerAddressScreen';
import { SetPasswordScreen } from './screens/SetPasswordScreen';
import { SignInScreen } from './screens/SignInScreen';

const SetPassword = { component: SetPasswordScreen, path: 'set-password' };

export const serverScreens: Screens = {
  ServerAddress: { component: ServerAddressScreen, path: 'server' },
};

export const guestScreens: Screens = {
  ...serverScreens,
  SignIn: { component: SignInScreen, path: 'sign-in' },
  SetPassword,
};

/** A mailed link also opens on a computer where someone else is signed in. */
export const accountScreens: Screens = { SetPassword };
