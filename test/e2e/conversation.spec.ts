import { expect } from '@playwright/test';
import { messagesApi } from '@kairan/contract';
import { startIme, waitForServiceWorker } from '../support/browserSteps';
import { test } from '../support/browserTest';
import { insertReports } from '../support/history';
import { getMessagePage } from '../support/messageRequests';
import { getRoom } from '../support/roomRequests';
import {
  button,
  chooseFromMenu,
  composer,
  dialog,
  messageRow,
  roomRow,
  say,
} from '../support/steps';

test('acceptance 6: a quote is shown, and becomes "Message deleted" with its original @both', async ({
  open,
  hana,
  ken,
  room,
}) => {
  await ken.send(room.id, 'The advisory is out');
  const [hanaPage, kenPage] = await Promise.all([
    open(hana, `rooms/${room.id}`),
    open(ken, `rooms/${room.id}`),
  ]);

  await messageRow(hanaPage, 'The advisory is out').getByText('The advisory is out').hover();
  await hanaPage.mouse.down();
  await expect(dialog(hanaPage)).toBeVisible();
  await hanaPage.mouse.up();
  await button(dialog(hanaPage), 'Quote').click();
  await say(hanaPage, 'Which shelters are open?');
  await expect(messageRow(kenPage, 'Which shelters are open?')).toContainText(
    'The advisory is out',
  );

  await chooseFromMenu(
    messageRow(kenPage, 'The advisory is out').filter({ hasNotText: 'shelters' }),
    'Delete',
  );
  await button(kenPage.getByRole('dialog', { name: 'Delete this message?' }), 'Delete').click();
  await expect(messageRow(hanaPage, 'Which shelters are open?')).toContainText('Message deleted');
  await expect(hanaPage.getByText('The advisory is out')).toHaveCount(0);
});

test('acceptance 12: messages written offline survive a restart and arrive once, in order @both', async ({
  open,
  hana,
  ken,
  room,
}) => {
  await ken.send(room.id, 'Report from the river');
  const page = await open(hana, `rooms/${room.id}`, { serviceWorkers: 'allow' });
  await waitForServiceWorker(page);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/timeline.*Report from the river/);

  await page.context().setOffline(true);
  await expect(page.getByText('You are offline').last()).toBeVisible();
  for (const text of ['Level 2.1 m', 'Level 2.4 m']) await say(page, text);
  await page.reload();
  await expect(messageRow(page, 'Report from the river')).toBeVisible();
  await expect(messageRow(page, 'Sending')).toHaveCount(2);

  await page.context().setOffline(false);
  await expect(messageRow(page, 'Sending')).toHaveCount(0);
  const { items } = await getMessagePage(ken, room, { afterSeq: 1 });
  expect(items.map(({ text }) => text)).toEqual(['Level 2.1 m', 'Level 2.4 m']);
});

test('a right click opens the menu, from which a message is edited @wide', async ({
  open,
  hana,
  room,
}) => {
  await hana.send(room.id, '41 people');
  const page = await open(hana, `rooms/${room.id}`);
  await messageRow(page, '41 people').getByText('41 people').click({ button: 'right' });
  await button(dialog(page), 'Edit').click();
  await composer(page).fill('42 people');
  await composer(page).press('Enter');
  await expect(messageRow(page, '42 people')).toContainText('Edited');
});

test('the menu stays open when a long press ends', async ({ open, hana, room }) => {
  await hana.send(room.id, '41 people');
  const page = await open(hana, `rooms/${room.id}`, { hasTouch: true, isMobile: true });
  const messageText = messageRow(page, '41 people').getByText('41 people');
  await messageText.hover();
  const { x, y } = (await messageText.boundingBox())!;
  const session = await page.context().newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  await expect(button(dialog(page), 'Delete')).toBeInViewport();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await button(dialog(page), 'Edit').tap();

  await expect(composer(page)).toHaveValue('41 people');
});

test('a refused edit shows the reason and keeps the text', async ({ site, open, hana, room }) => {
  const { id } = await hana.send(room.id, '41 people');
  const page = await open(hana, `rooms/${room.id}`);
  await chooseFromMenu(messageRow(page, '41 people'), 'Edit');
  await site.db
    .updateTable('messages')
    .set({ createdAt: '2020-01-01' })
    .where('id', '=', id)
    .execute();
  await composer(page).fill('42 people');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Messages can be edited for 24 hours after sending.',
  );
  await expect(composer(page)).toHaveValue('42 people');
});

test('a refused send shows the reason and keeps the text', async ({ site, open, ken, room }) => {
  const page = await open(ken, `rooms/${room.id}`);
  await say(page, 'First');
  await expect(button(page, 'Read by 0')).toBeVisible();
  await site.db.deleteFrom('memberships').where('userId', '=', ken.id).execute();
  await say(page, 'The bridge is closed');
  await expect(messageRow(page, 'The bridge is closed')).toContainText('you are not a member');
});

test('the Enter that confirms an IME conversion does not send', async ({ open, hana, room }) => {
  const page = await open(hana, `rooms/${room.id}`);
  await composer(page).click();
  const ime = await startIme(page);
  for (const text of ['かいぎ', '会議']) {
    await ime.composeText(text);
  }
  await ime.pressEnter();
  await ime.commitText('会議');
  await expect(composer(page)).toHaveValue('会議');
  await expect(page.getByRole('article')).toHaveCount(0);
});

test('an emoji found by its Japanese name is inserted at the caret', async ({
  open,
  hana,
  room,
}) => {
  const page = await open(hana, `rooms/${room.id}`);
  await composer(page).pressSequentially('ab');
  await composer(page).press('ArrowLeft');
  await button(page, 'Emoji').click();
  await page.getByRole('searchbox').fill('台風');
  await button(page, 'cyclone').click();
  await expect(composer(page)).toHaveValue('a🌀b');
});

test('a draft of 3,999 letters and an emoji survives a reload and is sent', async ({
  open,
  hana,
  room,
}) => {
  const text = `${'a'.repeat(3999)}👋`;
  const page = await open(hana, `rooms/${room.id}`);
  await composer(page).fill(text);
  await page.reload();
  await expect(page.getByText('4,000/4,000')).toBeVisible();
  await button(page, 'Send').click();
  await expect.poll(() => getRoom(hana, room)).toMatchObject({ lastMessage: { text } });
});

test('a message stays unread while its window is behind another', async ({
  open,
  hana,
  ken,
  room,
}) => {
  const page = await open(ken, `rooms/${room.id}`);
  await expect(composer(page)).toBeVisible();
  // Headless Chromium reports every page as focused.
  const setWindowFocus = (isFocused: boolean) =>
    page.evaluate((value) => {
      document.hasFocus = () => value;
      window.dispatchEvent(new Event(value ? 'focus' : 'blur'));
    }, isFocused);

  await setWindowFocus(false);
  for (const text of ['First', 'Second']) {
    await hana.send(room.id, text);
    await expect(messageRow(page, text)).toBeInViewport();
  }
  await expect(page).toHaveTitle('(2) Kairan');

  await setWindowFocus(true);
  await expect.poll(() => getRoom(ken, room)).toMatchObject({ unreadCount: 0 });
});

test('opening a room clears the badge when its last message is deleted', async ({
  open,
  hana,
  ken,
  room,
}) => {
  await hana.send(room.id, 'First');
  await hana.call(messagesApi.remove, { params: { id: (await hana.send(room.id, 'Second')).id } });
  const page = await open(ken);
  await expect(page).toHaveTitle('(2) Kairan');
  await roomRow(page, room.name).click();
  await expect(page).toHaveTitle('Kairan');
});

test('a room opens at the first unread message, and can jump to the latest', async ({
  site,
  open,
  hana,
  ken,
  room,
}) => {
  await insertReports(site, room, hana, 300);
  await site.db
    .updateTable('memberships')
    .set({ lastReadMessageSeq: 100 })
    .where('userId', '=', ken.id)
    .execute();
  const page = await open(ken, `rooms/${room.id}`);
  await expect(page.getByText('New messages')).toBeInViewport();
  await expect(messageRow(page, 'Report 101.')).toBeInViewport();
  await expect(page).toHaveTitle(/^\(19\d\)/);

  await button(page, 'Jump to latest').click();
  await expect(messageRow(page, 'Report 300.')).toBeInViewport();
  await expect(page).toHaveTitle('Kairan');
});

test('a tap on a quote shows the original, however old', async ({ site, open, hana, room }) => {
  const original = await hana.send(room.id, 'Keys are at the counter');
  await insertReports(site, room, hana, 500);
  await hana.send(room.id, 'Still true', { quotedMessageId: original.id });
  const page = await open(hana, `rooms/${room.id}`);
  await button(page, /^Quote of Hana Tanaka/).click();
  await expect(page.locator('[role=article][aria-current]')).toContainText(
    'Keys are at the counter',
  );
  await expect(messageRow(page, 'Report 1.')).toBeInViewport();
});

test('a message queued in one tab is shown in another and stored once', async ({
  open,
  hana,
  room,
}) => {
  const firstTab = await open(hana, `rooms/${room.id}`);
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(`rooms/${room.id}`);
  await expect(composer(secondTab)).toBeVisible();
  await firstTab.context().setOffline(true);
  await say(firstTab, 'From the first tab');
  await expect(messageRow(secondTab, 'From the first tab')).toContainText('Sending');

  await firstTab.context().setOffline(false);
  for (const tab of [firstTab, secondTab])
    await expect(tab.getByRole('article')).toHaveText([/Read by 0/]);
  expect((await getRoom(hana, room)).lastSeq).toBe(1);
});
