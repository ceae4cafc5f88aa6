import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, onTestFinished, vi } from 'vitest';
import { pushApi } from '@kairan/contract';
import { createLocalPushService } from '../../dev/app/localPushService';
import { startPushRelay } from '../../dev/push/relay';
import { addMembers, createDirectChat, removeMember, setMuted } from '../support/roomRequests';
import { expectRefusal, test as serverTest } from '../support/serverTest';
import { createSiteFixture } from '../support/site';
import { until } from '../support/until';

const sendNotification = vi.fn(async (_recipients, _notification) => {});
afterEach(() => void sendNotification.mockReset());

const test = serverTest.extend({
  site: [
    createSiteFixture({
      pushGateway: { sendNotification },
      environment: { LOG_LEVEL: 'silent' },
    }),
    { scope: 'file' },
  ],
});

async function registerDevice(user, token = randomUUID()) {
  await user.call(pushApi.registerDevice, { body: { token, platform: 'ios' } });
  return token;
}

async function waitForPush(callIndex = 0) {
  const [recipients, notification] = await until(() => sendNotification.mock.calls[callIndex]);
  return { recipients, notification, tokens: recipients.map(({ token }) => token).sort() };
}

async function sendJson(user, method, path, body, headers = {}) {
  const response = await user.request(path, {
    method,
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  expect(response.ok).toBe(true);
}

describe('recipients', () => {
  test('include every device of a member', async ({ site, hana, ken, room }) => {
    const expectedTokens = [
      await registerDevice(ken),
      await registerDevice(await site.newDevice(ken.id)),
    ];
    await hana.send(room.id, 'Hello');
    expect((await waitForPush()).tokens).toEqual(expectedTokens.sort());
  });

  test('carry the user, the platform and the language', async ({ hana, ken, room }) => {
    const device = { token: randomUUID(), platform: 'android' };
    await sendJson(ken, 'POST', '/devices', device, { 'accept-language': 'ja' });
    await hana.send(room.id, 'Hello');
    expect((await waitForPush()).recipients).toEqual([
      { ...device, userId: ken.id, language: 'ja' },
    ]);
  });

  test('exclude the sender', async ({ hana, ken, room }) => {
    await registerDevice(hana);
    const expectedToken = await registerDevice(ken);
    await hana.send(room.id, 'Hello');
    expect((await waitForPush()).tokens).toEqual([expectedToken]);
  });

  test.for([
    ['muted the room', ({ ken, room }) => setMuted(ken, room, true)],
    ['was removed from the room', ({ hana, ken, room }) => removeMember(hana, room, ken)],
    [
      'was suspended',
      ({ hana, ken }) => sendJson(hana, 'PATCH', `/admin/users/${ken.id}`, { status: 'suspended' }),
    ],
    [
      'signed out',
      ({ ken }) => sendJson(ken, 'POST', '/auth/logout', { refreshToken: ken.refreshToken }),
    ],
  ])(
    'exclude a member who %s while connected',
    async ([, applyChange], { hana, ken, aoi, room }) => {
      await addMembers(hana, room, [aoi]);
      const expectedToken = await registerDevice(aoi);
      await registerDevice(ken);
      await ken.connect();

      await applyChange({ hana, ken, room });
      await hana.send(room.id, 'Hello');
      expect((await waitForPush()).tokens).toEqual([expectedToken]);
    },
  );
});

describe('device tokens', () => {
  test('a new token replaces the session’s previous token', async ({ hana, ken, room }) => {
    await registerDevice(ken);
    const expectedToken = await registerDevice(ken);
    await hana.send(room.id, 'Hello');
    expect((await waitForPush()).tokens).toEqual([expectedToken]);
  });

  test('a token moves to the last user who registered it', async ({ hana, ken, aoi }) => {
    const room = await hana.createRoom([ken, aoi]);
    const token = await registerDevice(ken);
    await registerDevice(aoi, token);
    await hana.send(room.id, 'Hello');
    expect((await waitForPush()).recipients).toMatchObject([{ userId: aoi.id, token }]);
  });

  test.for([
    ['an empty token', { token: '', platform: 'ios' }],
    ['a 2,049-character token', { token: 'a'.repeat(2049), platform: 'ios' }],
    ['a token containing NUL', { token: 'a\0', platform: 'ios' }],
    ['an unknown platform', { token: 'a', platform: 'windows' }],
  ])('%s is rejected', async ([, body], { ken }) => {
    await expectRefusal(ken.call(pushApi.registerDevice, { body }), 'invalid_request');
  });
});

describe('notifications', () => {
  test('name the room and the sender in a group', async ({ hana, ken, room }) => {
    await registerDevice(ken);
    await hana.send(room.id, 'East gym\nis open');
    expect((await waitForPush()).notification).toEqual({
      roomId: room.id,
      title: 'Typhoon 14 response',
      body: 'Hana Tanaka: East gym is open',
    });
  });

  test('use the sender as the title in a direct chat', async ({ hana, ken }) => {
    const chat = await createDirectChat(hana, ken);
    await registerDevice(ken);
    await hana.send(chat.id, 'Hello');
    expect((await waitForPush()).notification).toEqual({
      roomId: chat.id,
      title: 'Hana Tanaka',
      body: 'Hello',
    });
  });

  test('truncate the text to 200 code points', async ({ hana, ken, room }) => {
    await registerDevice(ken);
    await hana.send(room.id, '👋'.repeat(201));
    expect((await waitForPush()).notification.body).toBe(`Hana Tanaka: ${'👋'.repeat(200)}`);
  });

  test('are not repeated for a resent clientId', async ({ hana, ken, room }) => {
    await registerDevice(ken);
    const { clientId } = await hana.send(room.id, 'First');
    await hana.send(room.id, 'First', { clientId });
    await hana.send(room.id, 'Second');
    expect((await waitForPush(1)).notification.body).toBe('Hana Tanaka: Second');
  });
});

test.for([
  ['rejects', () => Promise.reject(new Error('Provider unavailable'))],
  ['never settles', () => new Promise(() => {})],
])(
  'a gateway call that %s does not block the next message',
  async ([, implementation], { hana, ken, room }) => {
    sendNotification.mockImplementationOnce(implementation);
    await registerDevice(ken);
    await hana.send(room.id, 'First');
    await hana.send(room.id, 'Second');
    expect((await waitForPush(1)).notification.body).toBe('Hana Tanaka: Second');
  },
);

test('the development relay delivers a notification to the local PushService', async () => {
  const relay = await startPushRelay();
  onTestFinished(relay.stop);
  const storage = { getItem: async () => null, setItem: async () => {} };
  const service = createLocalPushService(
    { serverUrl: `http://127.0.0.1:${relay.port}`, storage },
    'ios',
  );
  const events = [];
  onTestFinished(service.onNotification((event) => events.push(event)));
  const recipient = await service.register();
  const notification = { roomId: randomUUID(), title: 'Hana Tanaka', body: 'Hello' };

  // The relay has no queue, so the send is repeated until the service's socket has connected.
  const event = await until(async () => {
    await relay.gateway.sendNotification([recipient], notification);
    return events[0];
  });
  expect(event).toEqual({ type: 'received', notification });
});
