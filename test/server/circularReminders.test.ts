import { randomUUID } from 'node:crypto';
import { afterEach, expect, vi } from 'vitest';
import { pushApi } from '@kairan/contract';
import { secondsFromNow } from '../../server/src/db/expressions';
import { reminderMailJob } from '../../server/src/features/circulars/notifications';
import { deadlineReminderJob } from '../../server/src/features/circulars/reminders';
import { updatePolicies } from '../support/adminRequests';
import {
  answerCircular,
  CIRCULAR_TEXT,
  getBoard,
  sendCircular,
  sendReminder,
} from '../support/circulars';
import { leaveRoom, setMuted } from '../support/roomRequests';
import { expectRefusal, test as serverTest } from '../support/serverTest';
import { createSiteFixture } from '../support/site';
import { until } from '../support/until';

const REMINDER_TEXT = 'A circular is waiting for your answer';

const sendNotification = vi.fn(async (_recipients, _notification) => {});
afterEach(() => void sendNotification.mockClear());

const test = serverTest.extend({
  site: [createSiteFixture({ pushGateway: { sendNotification } }), { scope: 'file' }],
});

function setReminderAge(site, { id }, ageSeconds: number) {
  return site.db
    .updateTable('circulars')
    .set({ remindedAt: secondsFromNow(-ageSeconds) })
    .where('messageId', '=', id)
    .execute();
}

test('the mail has a link and none of the message’s text', async ({ site, hana, ken, room }) => {
  const message = await sendCircular(hana, room);
  await sendReminder(hana, message);
  const { link, subject, text } = await site.mailTo(ken.email);
  expect(link).toBe(`${site.url}/app/rooms/${room.id}?seq=${message.seq}`);
  expect(subject + text).not.toContain(CIRCULAR_TEXT);
});

test('a recipient who muted the room still gets the mail', async ({ site, hana, ken, room }) => {
  await setMuted(ken, room, true);
  await sendReminder(hana, await sendCircular(hana, room));
  expect((await site.mailTo(ken.email)).subject).toContain(REMINDER_TEXT);
});

test('the push skips recipients who answered or muted the room', async ({
  town,
  hana,
  ken,
  aoi,
}) => {
  const yui = await town.addStaff('Yui Abe');
  const room = await hana.createRoom([ken, aoi, yui]);
  for (const user of [hana, ken, aoi, yui])
    await user.call(pushApi.registerDevice, { body: { token: randomUUID(), platform: 'ios' } });
  const message = await sendCircular(hana, room);
  await answerCircular(ken, message, 0);
  await setMuted(aoi, room, true);

  await sendReminder(hana, message);

  const [recipients] = await until(() =>
    sendNotification.mock.calls.find(([, { body }]) => body === REMINDER_TEXT),
  );
  expect(recipients.map(({ userId }) => userId)).toEqual([yui.id]);
});

test('a recipient who left is not reminded', async ({ hana, ken, room }) => {
  const message = await sendCircular(hana, room);
  await leaveRoom(ken, room);
  expect(await sendReminder(hana, message)).toEqual({ remindedCount: 0 });
});

test('a recipient for whom the room is read-only is not reminded', async ({ site, hana }) => {
  const otherTown = await site.addTown('Aoba Town', { allowCrossContact: true });
  const outsider = await otherTown.addStaff('Yui Ito', { role: 'admin' });
  await updatePolicies(hana, { allowCrossContact: true });
  const message = await sendCircular(hana, await hana.createRoom([outsider]));
  await updatePolicies(outsider, { allowCrossContact: false });
  expect(await sendReminder(hana, message)).toEqual({ remindedCount: 0 });
});

test('a queued mail is dropped once its recipient has answered', async ({
  site,
  hana,
  ken,
  room,
}) => {
  const message = await sendCircular(hana, room);
  await answerCircular(ken, message, 0);
  await reminderMailJob.run(site.context, { messageId: message.id, userId: ken.id });
  expect(site.inbox.mails.filter(({ to }) => to === ken.email)).toEqual([]);
});

test('only one of two simultaneous reminders is sent', async ({ hana, room }) => {
  const message = await sendCircular(hana, room);
  const results = await Promise.allSettled([
    sendReminder(hana, message),
    sendReminder(hana, message),
  ]);
  expect(results.map(({ reason }) => reason?.code ?? 'sent').sort()).toEqual([
    'reminder_too_soon',
    'sent',
  ]);
});

test('a reminder is refused nine minutes after the last', async ({ site, hana, room }) => {
  const message = await sendCircular(hana, room);
  await setReminderAge(site, message, 9 * 60);
  await expectRefusal(sendReminder(hana, message), 'reminder_too_soon');
});

test('a reminder is allowed ten minutes after the last', async ({ site, hana, room }) => {
  const message = await sendCircular(hana, room);
  await setReminderAge(site, message, 10 * 60);
  expect(await sendReminder(hana, message)).toEqual({ remindedCount: 1 });
});

test('a reminder is sent at the deadline', async ({ site, hana, ken, room }) => {
  const dueAtMs = Date.now() + 1200;
  const message = await sendCircular(hana, room, { dueAt: new Date(dueAtMs).toISOString() });
  await site.mailTo(ken.email);
  expect(Date.parse((await getBoard(hana, message)).remindedAt)).toBeGreaterThanOrEqual(dueAtMs);
});

test('a retry of the deadline job sends no second reminder', async ({ site, hana, room }) => {
  const message = await sendCircular(hana, room);
  await deadlineReminderJob.run(site.context, { messageId: message.id });
  await setReminderAge(site, message, 60 * 60);
  await deadlineReminderJob.run(site.context, { messageId: message.id });
  expect((await getBoard(hana, message)).reminderDelayMs).toBe(0);
});
