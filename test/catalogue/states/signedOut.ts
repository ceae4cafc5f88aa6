import type { ScreenState } from '../screenState';

export const SIGNED_OUT_STATES: ScreenState[] = [
  {
    name: 'sign-in',
    route: 'SignIn',
    show: ({ t, openPath }) => openPath('sign-in', t('auth.tagline')),
  },
  {
    name: 'sign-in with invalid fields',
    route: 'SignIn',
    async show({ t, openPath, pressButton, waitForText }) {
      await openPath('sign-in', t('auth.tagline'));
      await pressButton('auth.signIn');
      await waitForText(t('refusals.password_required'));
    },
  },
  {
    name: 'sign-in refused',
    route: 'SignIn',
    async show({ t, openPath, pressButton, fillField, waitForText }) {
      await openPath('sign-in', t('auth.tagline'));
      await fillField('auth.email', 'unknown@midori.example');
      await fillField('auth.password', 'incorrect password');
      await pressButton('auth.signIn');
      await waitForText(t('refusals.not_set_up'));
    },
  },
  {
    name: 'single sign-on refused',
    route: 'SsoCallback',
    show: ({ t, openPath }) => openPath('sso?error=sso_denied', t('auth.sso.failed')),
  },
  {
    name: 'set password',
    route: 'SetPassword',
    show: ({ t, openPath }) => openPath('set-password', t('auth.setPassword.code')),
  },
  {
    name: 'password reset',
    route: 'ForgotPassword',
    show: ({ t, openPath }) => openPath('forgot-password', t('auth.reset.subtitle')),
  },
  {
    name: 'password reset sent',
    route: 'ForgotPassword',
    async show({ t, openPath, pressButton, fillField, waitForText }) {
      await openPath('forgot-password', t('auth.reset.subtitle'));
      await fillField('auth.email', 'unknown@midori.example');
      await pressButton('auth.reset.submit');
      await waitForText(t('auth.reset.sentTitle'));
    },
  },
];
