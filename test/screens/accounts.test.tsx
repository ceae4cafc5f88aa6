/** @jest-environment <rootDir>/support/phone/ssoEnvironment.cjs */
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import {
  createFixtures,
  fillField,
  findByRole,
  findByText,
  pressControl,
  renderApp,
  signIn,
  site,
} from '../support/phone';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: randomFillSync,
    randomUUID,
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});

const { enableSso, completeBrowserLogin } = globalThis.host.sso;
let ken;
let provider;

beforeEach(async () => {
  ({ ken } = await createFixtures());
  provider = await enableSso(site, ken.municipalityId);
});
afterEach(() => provider.stop());

function mockProviderLogin(form: Record<string, string>) {
  jest.mocked(openAuthSessionAsync).mockImplementationOnce(async (startUrl) => {
    const returnUrl = await completeBrowserLogin(startUrl, form);
    return { type: 'success', url: returnUrl.href };
  });
}

async function startSso() {
  await renderApp();
  await fillField('Email', ken.email);
  await pressControl('Use single sign-on');
}

test('single sign-on stores the refresh token in the secure store', async () => {
  mockProviderLogin({ email: ken.email });
  await startSso();
  await findByRole('button', 'New room');
  expect(await SecureStore.getItemAsync('refresh-token')).toMatch(/^eyJ/);
});

test('a refused single sign-on shows its reason on Sign-in', async () => {
  mockProviderLogin({ cancel: '' });
  await startSso();
  expect(await findByText('Single sign-on was cancelled or not permitted.')).toBeTruthy();
});

test('closing the browser sheet leaves Sign-in usable', async () => {
  jest.mocked(openAuthSessionAsync).mockClear().mockResolvedValueOnce({ type: 'cancel' });
  await startSso();
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Use single sign-on', busy: false });
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a forgotten password is replaced by pasting the mailed link', async () => {
  await renderApp();
  await pressControl('Forgot your password?');
  await fillField('Email', ken.email);
  await pressControl('Send the link');
  await pressControl('I have the code');
  await fillField('Link or code from the email', (await site.mailTo(ken.email)).link);
  await fillField('New password', 'typhoon season shelter');
  await pressControl('Set password and sign in');
  expect(await findByRole('button', 'New room')).toBeTruthy();
});

test('a build without a server address asks for it before Sign-in', async () => {
  await renderApp({ serverUrl: undefined });
  await fillField('Server address', `${site.url}/app/set-password?code=1`);
  await pressControl('Connect');
  expect(await findByRole('button', 'Sign in')).toBeTruthy();
});

test('the phone appears in the device list with its operating system', async () => {
  await renderApp();
  await signIn(ken);
  const osName = Platform.OS === 'ios' ? 'iOS' : 'Android';
  await pressControl('Settings');
  await pressControl(/^Signed-in devices/);
  expect(await findByText(`Kairan on ${osName}`)).toBeTruthy();
});
