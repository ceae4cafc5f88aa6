import Fastify from 'fastify';
import { afterEach, expect, test, vi } from 'vitest';
import addAppLinks from '../../app/app.config';
import { expo as config } from '../../app/app.json';
import { serveAppLinks } from '../../server/src/http/appLinks';
import { readSettings } from '../../server/src/settings';
import { validEnvironment } from '../support/validEnvironment';

const IOS_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';
const FINGERPRINT = Array(32).fill('AB').join(':');

function requestFile(path: string, variables = {}) {
  const app = Fastify();
  serveAppLinks(app, readSettings({ ...validEnvironment, ...variables }));
  return app.inject(path);
}

function buildConfig(serverUrl: string) {
  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', serverUrl);
  return addAppLinks({ config });
}

afterEach(() => vi.unstubAllEnvs());

test.each([IOS_PATH, ANDROID_PATH])('%s is not served without its setting', async (path) => {
  expect((await requestFile(path)).statusCode).toBe(404);
});

test('the iOS file names the app for every page except the single sign-on callback', async () => {
  const response = await requestFile(IOS_PATH, { IOS_APP_ID: 'ABCDE12345.jp.city.kairan' });

  expect(response.json().applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.jp.city.kairan'],
      components: [{ '/': '/app/sso', exclude: true }, { '/': '/app/*' }],
    },
  ]);
});

test('the Android file names the package and its upper-case fingerprint', async () => {
  const response = await requestFile(ANDROID_PATH, {
    ANDROID_PACKAGE: 'jp.city.kairan',
    ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
  });

  expect(response.json()[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'jp.city.kairan',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

test.each([
  [{ IOS_APP_ID: 'jp.city.kairan' }, 'IOS_APP_ID: must'],
  [
    { ANDROID_PACKAGE: 'jp.city.kairan', ANDROID_CERT_SHA256: 'AB:CD' },
    'ANDROID_CERT_SHA256: must',
  ],
  [{ ANDROID_PACKAGE: 'jp.city.kairan' }, 'must be set together'],
  [{ ANDROID_CERT_SHA256: FINGERPRINT }, 'must be set together'],
])('the settings %j are rejected', (variables, expectedMessage) => {
  expect(() => readSettings({ ...validEnvironment, ...variables })).toThrow(expectedMessage);
});

test('an iOS build is associated with the host of its server', () => {
  expect(buildConfig('https://chat.city.example').ios.associatedDomains).toContain(
    'applinks:chat.city.example',
  );
});

test('an Android build opens the invitation and message links of its server', () => {
  expect(buildConfig('https://chat.city.example').android.intentFilters[0].data).toEqual([
    { scheme: 'https', host: 'chat.city.example', pathPrefix: '/app/set-password' },
    { scheme: 'https', host: 'chat.city.example', pathPrefix: '/app/rooms/' },
  ]);
});

test.each(['', 'http://192.168.1.10:3000'])('a build for "%s" has no app links', (serverUrl) => {
  expect(buildConfig(serverUrl)).toEqual(config);
});

test.each(['chat.city.example', 'https://chat.city.example/'])(
  'a build for "%s" is rejected',
  (serverUrl) => expect(() => buildConfig(serverUrl)).toThrow('EXPO_PUBLIC_SERVER_URL must'),
);
