import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { roomsApi } from '@kairan/contract';
import { insertHistory } from '../../dev/populate';
import { deleteMessage, editMessage, getMessagePage } from '../support/messageRequests';
import { expectRefusal, test } from '../support/serverTest';

const createRange = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

describe('sending', () => {
  test('the acknowledgement, the event and a fetch hold the same message', async ({
    hana,
    ken,
    room,
  }) => {
    const connection = await ken.connect();
    const message = await hana.send(room.id, 'Hello 👋 <b>\'"\\');
    expect(await connection.hears('message:new')).toEqual(message);
    expect((await getMessagePage(ken, room)).items).toEqual([
      { ...message, text: 'Hello 👋 <b>\'"\\', countedAt: expect.any(Number) },
    ]);
  });

  test('concurrent messages get consecutive seq values', async ({ hana, ken, room }) => {
    const connections = [await hana.connect(), await ken.connect()];
    const messages = await Promise.all(
      createRange(1, 100).map((index) => connections[index % 2].send(room.id, `${index}`)),
    );
    expect(messages.map(({ seq }) => seq).sort((a, b) => a - b)).toEqual(createRange(1, 100));
  });

  test('a repeated clientId stores one message and consumes one seq', async ({ hana, room }) => {
    const connection = await hana.connect();
    const clientId = randomUUID();
    const [first, second] = await Promise.all(
      [1, 2].map(() => connection.send(room.id, 'Once', { clientId })),
    );
    expect(second.id).toBe(first.id);
    expect((await connection.send(room.id, 'Next')).seq).toBe(2);
  });

  test('a clientId from another room is refused', async ({ hana, room }) => {
    const { clientId } = await hana.send(room.id, 'First');
    const otherRoom = await hana.createRoom([]);
    await expectRefusal(hana.send(otherRoom.id, 'Second', { clientId }), 'client_id_reused');
  });

  test('3,999 letters and an emoji are within the limit', async ({ hana, room }) => {
    const text = `${'a'.repeat(3999)}👋`;
    expect((await hana.send(room.id, text)).text).toBe(text);
  });

  test.for([
    ['message_too_long', { text: 'a'.repeat(4001) }],
    ['message_empty', { text: ' \n\u3000' }],
    ['unstorable_text', { text: 'a\0b' }],
    ['unstorable_text', { text: '\ud83d' }],
    ['invalid_request', { text: 42 }],
    ['invalid_request', { clientId: 'not a uuid' }],
    ['room_not_found', { roomId: randomUUID() }],
    ['quote_not_found', { quotedMessageId: randomUUID() }],
    ['attachment_not_found', { attachmentIds: [randomUUID()] }],
  ])(
    'a message refused with %s does not affect others in its batch',
    async ([code, fields], { hana, room }) => {
      const connection = await hana.connect();
      const [before, , after] = await Promise.all([
        connection.send(room.id, 'Before'),
        expectRefusal(connection.send(room.id, 'Invalid', fields), code),
        connection.send(room.id, 'After'),
      ]);
      expect([before.seq, after.seq]).toEqual([1, 2]);
    },
  );

  test('a quote of a message in another room is refused', async ({ hana, room }) => {
    const original = await hana.send((await hana.createRoom([])).id, 'Confidential');
    await expectRefusal(
      hana.send(room.id, 'See', { quotedMessageId: original.id }),
      'quote_not_found',
    );
  });

  test('a non-member receives no event from the room', async ({ hana, aoi, room }) => {
    const sharedRoom = await hana.createRoom([aoi]);
    const connection = await aoi.connect();
    await hana.send(room.id, 'Confidential');
    await hana.send(sharedRoom.id, 'Public');
    await connection.hears('message:new');
    expect(connection.events).toMatchObject([{ payload: { text: 'Public' } }]);
  });
});

describe('paging', () => {
  test.for([
    [{}, 71, 120, 71],
    [{ beforeSeq: 71 }, 21, 70, 21],
    [{ beforeSeq: 21 }, 1, 20, null],
    [{ afterSeq: 10 }, 11, 60, 60],
    [{ afterSeq: 100 }, 101, 120, null],
    [{ aroundSeq: 60 }, 36, 85, 36],
    [{ aroundSeq: 1 }, 1, 50, null],
    [{ afterRev: 60 }, 61, 110, 110],
  ])(
    '%o returns seq %i to %i',
    async ([query, firstSeq, lastSeq, expectedNext], { site, hana, room }) => {
      await insertHistory(
        site.db,
        room.id,
        createRange(1, 120).map((index) => ({ senderId: hana.id, text: `${index}` })),
      );
      const { items, next } = await getMessagePage(hana, room, query);
      expect(items.map(({ seq }) => seq)).toEqual(createRange(firstSeq, lastSeq));
      expect(next).toBe(expectedNext);
    },
  );
});

describe('editing and deleting', () => {
  async function insertOldMessage(site, user, room, ageHours: number) {
    const createdAt = new Date(Date.now() - ageHours * 3_600_000);
    await insertHistory(site.db, room.id, [{ senderId: user.id, text: 'Old', createdAt }]);
    return (await getMessagePage(user, room)).items[0];
  }

  test('an edit reaches the other members with a higher rev', async ({ hana, ken, room }) => {
    const connection = await ken.connect();
    const message = await hana.send(room.id, '41 people');
    await editMessage(hana, message, { text: '42 people' });
    expect(await connection.hears('message:edited')).toMatchObject({
      id: message.id,
      text: '42 people',
      rev: 2,
      editedAt: expect.any(String),
    });
  });

  test('a message can be edited after 23.9 hours', async ({ site, hana, room }) => {
    const message = await insertOldMessage(site, hana, room, 23.9);
    expect((await editMessage(hana, message, { text: 'New' })).text).toBe('New');
  });

  test('a message cannot be edited after 24.1 hours', async ({ site, hana, room }) => {
    const message = await insertOldMessage(site, hana, room, 24.1);
    await expectRefusal(editMessage(hana, message, { text: 'New' }), 'edit_window_closed');
  });

  test('a message can be deleted after a year', async ({ site, hana, room }) => {
    const message = await insertOldMessage(site, hana, room, 365 * 24);
    expect(await deleteMessage(hana, message)).toMatchObject({ deleted: true, text: '' });
  });

  test('the room owner cannot change another member’s message', async ({ hana, ken, room }) => {
    const message = await ken.send(room.id, 'Mine');
    await expectRefusal(editMessage(hana, message, { text: 'Changed' }), 'sender_only');
    await expectRefusal(deleteMessage(hana, message), 'sender_only');
  });

  test('a deleted message cannot be edited', async ({ hana, room }) => {
    const message = await deleteMessage(hana, await hana.send(room.id, 'Wrong room'));
    await expectRefusal(editMessage(hana, message, { text: 'Restored' }), 'message_deleted');
  });

  test('deleting erases the text from quotes and previews', async ({ hana, ken, room }) => {
    const original = await hana.send(room.id, 'Confidential');
    await ken.send(room.id, 'Reply', { quotedMessageId: original.id });
    await deleteMessage(hana, original);
    const page = await getMessagePage(ken, room, { afterRev: 2 });
    expect(page.items).toMatchObject([{ deleted: true }, { quote: { deleted: true } }]);
    expect(JSON.stringify([page, await ken.call(roomsApi.list)])).not.toContain('Confidential');
  });
});
