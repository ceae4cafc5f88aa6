import { sql } from 'kysely';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { authApi, peopleApi, SESSION_MODE_HEADER, sessionsApi } from '@kairan/contract';
import { listAuditEntries, suspendUser } from '../support/adminRequests';
import { createClient } from '../support/client';
import { expectRefusal, test } from '../support/serverTest';
import { PASSWORD, type Site, type Staff } from '../support/site';

const refreshTokens = (site: Site, refreshToken?: string) =>
  site.guest.call(authApi.refresh, { body: { refreshToken } });

const fetchMe = (site: Site, accessToken: string) =>
  createClient(site.url, accessToken).call(peopleApi.me);

function postJson(site: Site, path: string, body: object, headers: Record<string, string>) {
  return site.guest.request(path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

const logIn = (site: Site, { email }: Staff, headers = {}) =>
  postJson(site, '/auth/login', { email, password: PASSWORD }, headers);

function updateSessions(site: Site, user: Staff, columns) {
  return site.db.updateTable('sessions').set(columns).where('userId', '=', user.id).execute();
}

describe('refresh token rotation', () => {
  const ONE_MINUTE_EARLIER = {
    generationUsedAt: sql`generation_used_at - interval '1 minute'`,
    refreshedAt: sql`refreshed_at - interval '1 minute'`,
  };

  test('a refresh returns a different refresh token', async ({ site, ken }) => {
    const { refreshToken } = await refreshTokens(site, ken.refreshToken);
    expect(refreshToken).not.toBe(ken.refreshToken);
    expect((await refreshTokens(site, refreshToken)).user.id).toBe(ken.id);
  });

  test('two concurrent refreshes both return valid tokens', async ({ site, ken }) => {
    const grants = await Promise.all([1, 2].map(() => refreshTokens(site, ken.refreshToken)));
    for (const { accessToken } of grants)
      expect((await fetchMe(site, accessToken)).id).toBe(ken.id);
  });

  test('a refresh whose response was lost can be retried later', async ({ site, ken }) => {
    await refreshTokens(site, ken.refreshToken);
    await ken.call(peopleApi.me);
    await updateSessions(site, ken, ONE_MINUTE_EARLIER);
    expect((await refreshTokens(site, ken.refreshToken)).user.id).toBe(ken.id);
  });

  test('replaying a token after its successor was used ends the session', async ({ site, ken }) => {
    const { accessToken } = await refreshTokens(site, ken.refreshToken);
    await fetchMe(site, accessToken);
    await updateSessions(site, ken, ONE_MINUTE_EARLIER);

    await expectRefusal(refreshTokens(site, ken.refreshToken), 'session_revoked');
    await expectRefusal(fetchMe(site, accessToken), 'signed_out');
  });

  test('replaying a token that is two generations old ends the session', async ({ site, ken }) => {
    const secondGrant = await refreshTokens(site, ken.refreshToken);
    const thirdGrant = await refreshTokens(site, secondGrant.refreshToken);

    await expectRefusal(refreshTokens(site, ken.refreshToken), 'session_revoked');
    await expectRefusal(fetchMe(site, thirdGrant.accessToken), 'signed_out');
  });

  test('access and refresh tokens are not interchangeable', async ({ site, ken }) => {
    await expectRefusal(fetchMe(site, ken.refreshToken), 'signed_out');
    await expectRefusal(refreshTokens(site, ken.accessToken), 'signed_out');
  });

  test('an access token expires after 15 minutes', async ({ ken }) => {
    vi.setSystemTime(Date.now() + 901_000);
    onTestFinished(() => void vi.useRealTimers());
    await expectRefusal(ken.call(peopleApi.me), 'signed_out');
  });

  test('logging out invalidates the access token at once', async ({ site, ken }) => {
    await site.guest.call(authApi.logout, { body: { refreshToken: ken.refreshToken } });
    await expectRefusal(ken.call(peopleApi.me), 'signed_out');
  });
});

describe('cookie mode', () => {
  const COOKIE_MODE = { [SESSION_MODE_HEADER]: 'cookie' };
  const getCookie = (response: Response) => response.headers.getSetCookie()[0].split(';')[0];

  test('login puts the refresh token only in an HttpOnly cookie', async ({ site, ken }) => {
    const response = await logIn(site, ken, COOKIE_MODE);
    expect(response.headers.get('set-cookie')).toMatch(/Path=\/auth; HttpOnly; SameSite=Strict$/);
    expect(Object.keys(await response.json())).toEqual(['accessToken', 'user']);
  });

  test('a refresh rotates the cookie', async ({ site, ken }) => {
    const cookie = getCookie(await logIn(site, ken, COOKIE_MODE));
    const response = await postJson(site, '/auth/refresh', {}, { ...COOKIE_MODE, cookie });
    expect(Object.keys(await response.json())).toEqual(['accessToken', 'user']);
    expect(getCookie(response)).not.toBe(cookie);
  });

  test('the cookie is ignored without the mode header', async ({ site, ken }) => {
    const cookie = getCookie(await logIn(site, ken, COOKIE_MODE));
    expect((await postJson(site, '/auth/refresh', {}, { cookie })).status).toBe(401);
  });

  test('logging out revokes the cookie’s session', async ({ site, ken }) => {
    const headers = { ...COOKIE_MODE, cookie: getCookie(await logIn(site, ken, COOKIE_MODE)) };
    await postJson(site, '/auth/logout', {}, headers);
    expect((await postJson(site, '/auth/refresh', {}, headers)).status).toBe(401);
  });
});

describe('signed-in devices', () => {
  const EDGE =
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36 Edg/140.0.0.0';
  const listDevices = async (user: Staff) => (await user.call(sessionsApi.list)).items;

  test.for([
    [EDGE, { clientName: 'Microsoft Edge', osName: 'Windows', isMobile: false }],
    ['Kairan/1 (iPhone; Mobile)', { clientName: 'Kairan', osName: 'iOS', isMobile: true }],
    ['Kairan/1 (iPad; Mobile)', { clientName: 'Kairan', osName: 'iOS', isMobile: true }],
    ['Kairan/1 (Android; Mobile)', { clientName: 'Kairan', osName: 'Android', isMobile: true }],
    ['', { clientName: null, osName: null, isMobile: false }],
  ])('User-Agent "%s" is named', async ([userAgent, expectedDevice], { site, ken }) => {
    await logIn(site, ken, { 'user-agent': userAgent });
    expect(await listDevices(ken)).toMatchObject([{ isCurrent: true }, expectedDevice]);
  });

  test('an expired session is not listed', async ({ site, ken }) => {
    await updateSessions(site, ken, { refreshedAt: sql`now() - interval '31 days'` });
    expect(await listDevices(await site.newDevice(ken.id))).toHaveLength(1);
  });

  test('signing a device out ends its requests and its socket', async ({ site, ken }) => {
    const phone = await site.newDevice(ken.id);
    const { socket } = await phone.connect();
    const [phoneSession] = await listDevices(phone);
    await ken.call(sessionsApi.revoke, { params: phoneSession });

    await expectRefusal(phone.call(peopleApi.me), 'signed_out');
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('another user’s device cannot be signed out', async ({ hana, ken }) => {
    const [session] = await listDevices(ken);
    await expectRefusal(hana.call(sessionsApi.revoke, { params: session }), 'device_not_found');
  });

  test('signing out all other devices keeps the current one', async ({ site, ken }) => {
    await Promise.all([site.newDevice(ken.id), site.newDevice(ken.id)]);
    await ken.call(sessionsApi.revokeOthers);
    expect(await listDevices(ken)).toMatchObject([{ isCurrent: true }]);
  });

  test('signing a device out is audited', async ({ site, hana, ken }) => {
    await site.newDevice(ken.id);
    await ken.call(sessionsApi.revokeOthers);
    const entries = await listAuditEntries(hana);
    expect(entries).toMatchObject([{ action: 'device_signed_out', actor: { id: ken.id } }]);
  });

  test('the 101st session ends the least recently active one', async ({ site, ken }) => {
    const newerSessions = Array(99).fill({ userId: ken.id, userAgent: '' });
    await site.db.insertInto('sessions').values(newerSessions).execute();
    await logIn(site, ken);
    await expectRefusal(ken.call(peopleApi.me), 'signed_out');
  });
});

test('a user suspended while connected receives no later event', async ({ hana, ken, room }) => {
  const connection = await ken.connect();
  await suspendUser(hana, ken);
  await hana.send(room.id, 'Confidential');

  await expect.poll(() => connection.socket.connected).toBe(false);
  expect(connection.heard('message:new')).toEqual([]);
});
