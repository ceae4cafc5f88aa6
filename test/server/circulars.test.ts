import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { receiptsApi } from '@kairan/contract';
import { listAuditEntries, removeUser, suspendUser } from '../support/adminRequests';
import {
  answerCircular,
  getBoard,
  getCircularStatus,
  getPendingIds,
  SAFETY_CHECK,
  sendCircular,
} from '../support/circulars';
import { deleteMessage, editMessage } from '../support/messageRequests';
import { addMembers, createDirectChat, leaveRoom, setMuted } from '../support/roomRequests';
import { expectRefusal, test } from '../support/serverTest';

async function downloadRecord(user, { id }, language = 'en') {
  const response = await user.request(`/messages/${id}/confirmations.csv`, {
    headers: { 'accept-language': language },
  });
  // `response.text()` would strip the byte-order mark.
  return Buffer.from(await response.arrayBuffer()).toString();
}

describe('sending', () => {
  test('members receive the circular with its deadline in UTC', async ({ hana, ken, room }) => {
    const connection = await ken.connect();
    const day = new Date(Date.now() + 7 * 24 * 60 * 60 * 1000).toISOString().slice(0, 10);
    await sendCircular(hana, room, { ...SAFETY_CHECK, dueAt: `${day}T17:00:00+09:00` });
    expect((await connection.hears('message:new')).circular).toEqual({
      ...SAFETY_CHECK,
      dueAt: `${day}T08:00:00.000Z`,
    });
  });

  test('a plain message has no circular field', async ({ hana, room }) => {
    expect(await hana.send(room.id, 'Hello', { circular: null })).not.toHaveProperty('circular');
  });

  test('a resend creates no second circular', async ({ hana, ken, room }) => {
    const fields = { clientId: randomUUID(), circular: SAFETY_CHECK };
    const message = await hana.send(room.id, 'Are you safe?', fields);
    await hana.send(room.id, 'Are you safe?', fields);
    expect(await getPendingIds(ken)).toEqual([message.id]);
  });

  test('the recipients are the other active members', async ({ hana, ken, aoi }) => {
    const room = await hana.createRoom([ken, aoi]);
    await suspendUser(hana, aoi);
    const { recipients } = await getBoard(hana, await sendCircular(hana, room));
    expect(recipients.map(({ user }) => user.id)).toEqual([ken.id]);
  });

  test.for([
    [{ choices: ['Yes'] }, 'choice_count_invalid'],
    [{ choices: [...'1234567'] }, 'choice_count_invalid'],
    [{ choices: ['Yes', ' '] }, 'choice_empty'],
    [{ choices: ['Yes', 'Yes '] }, 'choice_duplicated'],
    [{ choices: ['Yes', 'あ'.repeat(51)] }, 'text_too_long'],
    [{ choices: ['Yes', 'No'], urgentChoice: 2 }, 'invalid_request'],
    [{ dueAt: '9999-01-01T00:00:00Z' }, 'deadline_out_of_range'],
  ])('%j is refused with %s', async ([circular, expectedCode], { hana, room }) => {
    await expectRefusal(sendCircular(hana, room, circular), expectedCode);
  });

  test('a circular cannot be edited', async ({ hana, room }) => {
    const { id } = await sendCircular(hana, room);
    await expectRefusal(editMessage(hana, { id }, { text: 'Changed' }), 'circular_not_editable');
  });
});

describe('answering', () => {
  test('a circular without choices is confirmed without one', async ({ hana, ken, room }) => {
    const status = await answerCircular(ken, await sendCircular(hana, room, {}));
    expect(status).toMatchObject({
      confirmation: { choice: null },
      totals: { confirmedCount: 1, choiceCounts: [] },
    });
  });

  test('a choice can be given by its text', async ({ hana, ken, room }) => {
    const { confirmation } = await answerCircular(ken, await sendCircular(hana, room), 'Need help');
    expect(confirmation.choice).toBe(2);
  });

  test.for([undefined, 3, 'Maybe'])('choice %s is refused', async (choice, { hana, ken, room }) => {
    await expectRefusal(
      answerCircular(ken, await sendCircular(hana, room), choice),
      'choice_invalid',
    );
  });

  test('a changed answer replaces the earlier one', async ({ hana, ken, room }) => {
    const message = await sendCircular(hana, room);
    await answerCircular(ken, message, 0);
    const { totals } = await answerCircular(ken, message, 2);
    expect(totals).toMatchObject({ confirmedCount: 1, choiceCounts: [0, 0, 1] });
  });

  test('a repeated answer keeps its time', async ({ hana, ken, room }) => {
    const message = await sendCircular(hana, room);
    const { confirmedAt } = (await answerCircular(ken, message, 0)).confirmation;
    expect((await answerCircular(ken, message, 0)).confirmation.confirmedAt).toBe(confirmedAt);
  });

  test('a queued answer does not replace a later one from another device', async ({
    site,
    hana,
    ken,
    room,
  }) => {
    const message = await sendCircular(hana, room);
    await answerCircular(await site.newDevice(ken.id), message, 2);
    expect((await answerCircular(ken, message, 0, 3_600_000)).confirmation.choice).toBe(2);
  });

  test('simultaneous answers reach the room as fewer events with exact totals', async ({
    town,
    hana,
  }) => {
    const members = await Promise.all(
      Array.from({ length: 30 }, (_, index) => town.addStaff(`Staff ${index}`)),
    );
    const message = await sendCircular(hana, await hana.createRoom(members));
    const connection = await hana.connect();

    await Promise.all(members.map((member, index) => answerCircular(member, message, index % 3)));

    expect(
      await connection.hears('circular:updated', ({ confirmedCount }) => confirmedCount === 30),
    ).toEqual({
      messageId: message.id,
      roomId: message.roomId,
      rev: expect.any(Number),
      recipientCount: 30,
      confirmedCount: 30,
      choiceCounts: [10, 10, 10],
    });
    expect(connection.heard('circular:updated').length).toBeLessThan(15);
  });
});

describe('the pending list', () => {
  test('includes muted rooms, newest first', async ({ hana, ken, room }) => {
    await setMuted(ken, room, true);
    const [first, second] = [await sendCircular(hana, room), await sendCircular(hana, room)];
    expect(await getPendingIds(ken)).toEqual([second.id, first.id]);
  });

  test('excludes an answered circular', async ({ hana, ken, room }) => {
    await answerCircular(ken, await sendCircular(hana, room), 0);
    expect(await getPendingIds(ken)).toEqual([]);
  });

  test('includes a circular again after its recipient rejoins', async ({ hana, ken, room }) => {
    const message = await sendCircular(hana, room);
    await leaveRoom(ken, room);
    await addMembers(hana, room, [ken]);
    expect(await getPendingIds(ken)).toEqual([message.id]);
  });
});

describe('the board', () => {
  test('separates confirmed, read and unread recipients', async ({ town, hana, ken, aoi }) => {
    const yui = await town.addStaff('Yui Abe');
    const message = await sendCircular(hana, await hana.createRoom([ken, aoi, yui]));
    await answerCircular(ken, message, 1);
    await aoi.call(receiptsApi.markRead, {
      params: { id: message.roomId },
      body: { seq: message.seq },
    });

    expect((await getBoard(hana, message)).recipients).toMatchObject([
      { user: { id: yui.id }, state: 'unread', readAt: null },
      { user: { id: ken.id }, state: 'confirmed', choice: 1, confirmedAt: expect.any(String) },
      { user: { id: aoi.id }, state: 'read', readAt: expect.any(String) },
    ]);
  });

  test('is open to a sender who does not own the room', async ({ ken, room }) => {
    expect((await getBoard(ken, await sendCircular(ken, room))).recipients).toHaveLength(1);
  });

  test('is closed to a recipient', async ({ hana, ken, room }) => {
    await expectRefusal(getBoard(ken, await sendCircular(hana, room)), 'sender_or_owner_only');
  });

  test('is closed to the recipient who started a direct chat', async ({ hana, ken }) => {
    const message = await sendCircular(ken, await createDirectChat(hana, ken));
    await expectRefusal(getBoard(hana, message), 'sender_or_owner_only');
  });

  test('keeps the answer of a recipient who left', async ({ hana, ken, room }) => {
    const message = await sendCircular(hana, room);
    await answerCircular(ken, message, 2);
    await leaveRoom(ken, room);
    expect((await getBoard(hana, message)).recipients).toMatchObject([
      { choice: 2, unavailableReason: 'left' },
    ]);
  });

  test('marks a recipient who was suspended after sending', async ({ hana, ken, room }) => {
    const message = await sendCircular(hana, room);
    await suspendUser(hana, ken);
    expect((await getBoard(hana, message)).recipients).toMatchObject([
      { state: 'unread', unavailableReason: 'suspended' },
    ]);
  });
});

describe('the record', () => {
  test('is Japanese UTF-8 with a byte-order mark and CRLF', async ({ town, hana }) => {
    const takahashi = await town.addStaff('髙橋 誠', { department: '市民課' });
    const message = await sendCircular(hana, await hana.createRoom([takahashi]));
    expect(await downloadRecord(hana, message, 'ja')).toBe(
      '\ufeff氏名,部署,自治体,状況,回答,確認日時（Asia/Tokyo）,既読日時（Asia/Tokyo）,備考\r\n' +
        '髙橋 誠,市民課,Midori City,未読,,,,\r\n',
    );
  });

  test('has no formula cell', async ({ town, hana }) => {
    const member = await town.addStaff('=1+1', { department: '@SUM(A1)' });
    const message = await sendCircular(hana, await hana.createRoom([member]), {
      choices: ['+1', '-1'],
    });
    await answerCircular(member, message, 0);
    expect(await downloadRecord(hana, message)).toContain(
      "\r\n'=1+1,'@SUM(A1),Midori City,Confirmed,'+1,",
    );
  });

  test('shows a removed recipient as a former user', async ({ hana, ken, room }) => {
    const message = await sendCircular(hana, room);
    await removeUser(hana, ken);
    expect(await downloadRecord(hana, message)).toContain(
      '\r\nFormer user,,Midori City,Unread,,,,Account removed\r\n',
    );
  });
});

describe('deleting', () => {
  test('erases the choices from the message', async ({ hana, room }) => {
    expect(await deleteMessage(hana, await sendCircular(hana, room))).not.toHaveProperty(
      'circular',
    );
  });

  test('erases the answers', async ({ site, hana, ken, room }) => {
    const message = await sendCircular(hana, room);
    await answerCircular(ken, message, 2);
    await deleteMessage(hana, message);
    await expectRefusal(getCircularStatus(ken, message), 'message_deleted');
    expect(
      await site.db
        .selectFrom('circularRecipients')
        .selectAll()
        .where('messageId', '=', message.id)
        .execute(),
    ).toEqual([]);
  });

  test('leaves one audit entry, even if it is repeated', async ({ hana, ken, room }) => {
    const message = await sendCircular(hana, room);
    await answerCircular(ken, message, 0);
    await deleteMessage(hana, message);
    await deleteMessage(hana, message);
    const entries = await listAuditEntries(hana, 'changes');
    expect(entries).toMatchObject([
      {
        action: 'circular_deleted',
        actor: { id: hana.id },
        details: { messageId: message.id, recipientCount: 1, confirmedCount: 1 },
      },
    ]);
  });
});
