/** Requests as other programs send them, and behaviour that spans several features. */

import { describe, expect } from 'vitest';
import { adminApi, bookmarksApi, peopleApi, pushApi, rosterApi } from '@kairan/contract';
import { removeUser, updatePolicies } from '../support/adminRequests';
import { markRead } from '../support/messageRequests';
import {
  addMembers,
  createDirectChat,
  getRoom,
  joinRoom,
  leaveRoom,
} from '../support/roomRequests';
import { expectRefusal, test } from '../support/serverTest';

describe('requests', () => {
  test.for([
    ['DELETE', '/me/icon', 'application/json', 204],
    ['POST', '/rooms/:id/join', 'application/json', 200],
    ['POST', '/rooms/:id/join', 'application/x-www-form-urlencoded', 200],
  ] as const)(
    '%s %s accepts the content type %s without a body',
    async ([method, path, contentType, expectedStatus], { hana, room }) => {
      const headers = { 'content-type': contentType };

      const response = await hana.request(path.replace(':id', room.id), { method, headers });

      expect(response.status).toBe(expectedStatus);
    },
  );

  test.for(['/rooms/:id/messages?beforeSeq=', '/search/messages?q=Hello&roomId=&cursor='])(
    '%s treats an empty parameter as absent',
    async (path, { hana, room }) => {
      const { id } = await hana.send(room.id, 'Hello');

      const response = await hana.request(path.replace(':id', room.id));

      expect(await response.json()).toMatchObject({ items: [{ id }] });
    },
  );

  test.for(['/admin/roster', '/me/icon'])(
    '%s refuses a truncated multipart body',
    async (path, { hana }) => {
      const response = await hana.request(path, {
        method: 'POST',
        headers: { 'content-type': 'multipart/form-data; boundary=part' },
        body: '--part\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\nemail',
      });

      expect(await response.json()).toMatchObject({ code: 'invalid_request' });
    },
  );

  test('a time with an offset is stored as the same instant', async ({ hana, room }) => {
    const { id: messageId } = await hana.send(room.id, 'Hello');

    const bookmark = await hana.call(bookmarksApi.create, {
      body: { messageId, createdAt: '2020-04-01T08:30:00+09:00' },
    });

    expect(bookmark.createdAt).toBe('2020-03-31T23:30:00.000Z');
  });

  test.for(['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-12:00'])(
    'the time %s is refused',
    async (importedAt, { hana }) => {
      await expectRefusal(
        hana.call(rosterApi.getMailProgress, { query: { importedAt } }),
        'invalid_request',
      );
    },
  );

  test.for([peopleApi.directory, adminApi.listUsers])(
    '$path treats a hidden user as an unknown cursor',
    async (endpoint, { site, hana }) => {
      const hiddenTown = await site.addTown('Aoba Town');
      const hiddenUser = await hiddenTown.addStaff('Aiko Abe');
      const partnerTown = await site.addTown('Sakura Village', { allowCrossContact: true });
      await partnerTown.addStaff('Yui Ito');
      await updatePolicies(hana, { allowCrossContact: true });

      const { items } = await hana.call(endpoint, { query: { cursor: hiddenUser.id } });

      expect(items).toEqual([]);
    },
  );

  test('concurrent registrations leave a session with one device token', async ({ site, hana }) => {
    const tokens = [1, 2, 3, 4].map((index) => `${hana.id}-${index}`);

    await Promise.all(
      tokens.map((token) =>
        hana.call(pushApi.registerDevice, { body: { token, platform: 'ios' } }),
      ),
    );

    expect(
      await site.db
        .selectFrom('deviceTokens')
        .select('token')
        .where('token', 'in', tokens)
        .execute(),
    ).toHaveLength(1);
  });
});

describe('a direct chat with a removed user', () => {
  test('is listed as read-only', async ({ hana, ken }) => {
    const chat = await createDirectChat(hana, ken);

    await removeUser(hana, ken);

    expect((await getRoom(hana, chat)).readOnly).toBe(true);
  });

  test('refuses a message', async ({ hana, ken }) => {
    const chat = await createDirectChat(hana, ken);

    await removeUser(hana, ken);

    await expectRefusal(hana.send(chat.id, 'Hello'), 'room_read_only');
  });
});

test.for([
  ['joins', ({ ken, room }) => joinRoom(ken, room)],
  ['is added', ({ hana, ken, room }) => addMembers(hana, room, [ken])],
] as const)(
  'read counts are announced when a former reader %s again',
  async ([, readmitUser], { hana, ken }) => {
    const room = await hana.createRoom([ken], { visibility: 'open' });
    const { seq } = await hana.send(room.id, 'Hello');
    await markRead(ken, room, seq);
    await leaveRoom(ken, room);
    const connection = await hana.connect();

    await readmitUser({ hana, ken, room });

    await expect.poll(() => connection.heard('read:updated').at(-1)?.counts).toEqual([1]);
  },
);
