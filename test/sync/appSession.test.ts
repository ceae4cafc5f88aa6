/** The app's session code against the real server. */

import { expect, onTestFinished, vi } from 'vitest';
import { authApi, peopleApi, sessionsApi } from '@kairan/contract';
import { refreshTokens, setPassword } from '../../app/src/services/auth';
import { createMemoryDevice, startAppClient } from '../support/appClient';
import { expectRefusal, test } from '../support/serverTest';
import { PASSWORD, type Site, type Staff } from '../support/site';
import { until } from '../support/until';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

async function startApp(site: Site, user: Staff) {
  const device = createMemoryDevice(site.url);
  const app = await startAppClient(device, user);
  onTestFinished(app.stop);
  await until(() => app.link.isOnline() && !app.link.state.getState().isCatchingUp);
  return {
    ...app,
    device,
    getState: app.session.state.getState,
    getDraftKeys: async () =>
      (await device.storage.getAllKeys()).filter((key) => key.startsWith('draft/')),
  };
}

function advanceClock(durationMs: number) {
  vi.setSystemTime(Date.now() + durationMs);
  onTestFinished(() => void vi.useRealTimers());
}

/** Passes each response from `path` through `intercept`, and returns that function as a spy. */
function interceptResponses(path: string, intercept = async (response: Response) => response) {
  const interceptor = vi.fn(intercept);
  const realFetch = globalThis.fetch;
  vi.stubGlobal('fetch', async (url, init) => {
    const response = await realFetch(url, init);
    return String(url).endsWith(path) ? interceptor(response) : response;
  });
  onTestFinished(() => void vi.unstubAllGlobals());
  return interceptor;
}

test('two calls that get 401 together share one refresh', async ({ site, ken }) => {
  const app = await startApp(site, ken);
  const onRefresh = interceptResponses('/auth/refresh');
  advanceClock(16 * MINUTE_MS);

  const users = await Promise.all([1, 2].map(() => app.http.call(peopleApi.me, {})));
  expect(users).toMatchObject([{ id: ken.id }, { id: ken.id }]);
  expect(onRefresh).toHaveBeenCalledOnce();
});

test('the session survives a lost refresh response', async ({ site, ken }) => {
  const app = await startApp(site, ken);
  interceptResponses('/auth/refresh').mockRejectedValueOnce(new TypeError('fetch failed'));
  advanceClock(16 * MINUTE_MS);

  await expectRefusal(app.http.call(peopleApi.me, {}), 'unreachable');
  expect((await app.http.call(peopleApi.me, {})).id).toBe(ken.id);
});

test('an expired session keeps only the drafts', async ({ site, ken, room }) => {
  const app = await startApp(site, ken);
  await app.drafts.set(room.id, { text: 'Unfinished' });
  advanceClock(31 * DAY_MS);

  await expectRefusal(app.http.call(peopleApi.me, {}), 'signed_out');
  expect(app.getState().account).toBeUndefined();
  expect(await app.device.storage.getAllKeys()).toEqual([`draft/${ken.id}/${room.id}`]);
});

test('a device that is signed out remotely erases its data', async ({ site, ken, room }) => {
  const app = await startApp(site, await site.newDevice(ken.id));
  await app.drafts.set(room.id, { text: 'Unfinished' });
  await ken.call(sessionsApi.revokeOthers);

  await expect.poll(() => app.device.storage.getAllKeys()).toEqual([]);
  expect(app.getState().endedBy?.code).toBe('session_revoked');
});

test('resetting the password while signed in keeps the drafts', async ({ site, ken, room }) => {
  const app = await startApp(site, ken);
  await app.drafts.set(room.id, { text: 'Unfinished' });
  await site.guest.call(authApi.requestPasswordReset, { body: { email: ken.email } });
  const { code } = await site.mailTo(ken.email);
  const readRefreshToken = vi.spyOn(app.device.tokens, 'read');
  // The socket's disconnection, which triggers a refresh, arrives before the response.
  interceptResponses('/auth/password', async (response) => {
    await until(() => !app.link.isOnline());
    return response;
  });

  await app.session.signIn((http) => setPassword(http, { code, password: PASSWORD }));
  expect(readRefreshToken).not.toHaveBeenCalled();
  expect(await app.getDraftKeys()).toHaveLength(1);
});

test('an offline sign-out reaches the server before the next sign-in', async ({
  site,
  hana,
  ken,
}) => {
  const app = await startApp(site, ken);
  await site.whileStopped(() => app.session.signOut());
  await app.session.signIn((http) => refreshTokens(http, hana.refreshToken));
  await expectRefusal(ken.call(peopleApi.me), 'signed_out');
});

test('the previous user’s client cannot call as the next user', async ({ site, hana, ken }) => {
  const app = await startApp(site, ken);
  await app.session.signIn((http) => refreshTokens(http, hana.refreshToken));
  await expectRefusal(app.http.call(peopleApi.me, {}), 'signed_out');
});
