import { expect } from '@playwright/test';
import { test } from '../support/browserTest';
import { createDirectChat } from '../support/roomRequests';
import { button, composer, field, messageRow, roomRow } from '../support/steps';

test('a new display name reaches a colleague’s room list', async ({ open, hana, ken }) => {
  await createDirectChat(hana, ken);
  const [kenPage, hanaPage] = await Promise.all([open(ken, 'settings'), open(hana)]);
  await expect(roomRow(hanaPage, 'Ken Sato')).toBeVisible();

  await button(kenPage, /^Ken Sato, .+, edit profile$/).click();
  await field(kenPage, 'Display name').fill('佐藤 健');
  await button(kenPage, 'Save').click();
  await expect(button(kenPage, /^佐藤 健, .+, edit profile$/)).toBeVisible();
  await expect(roomRow(hanaPage, '佐藤 健')).toBeVisible();
});

test('with Ctrl+Enter as the send key, Enter inserts a line break after a reload @wide', async ({
  open,
  ken,
  room,
}) => {
  const page = await open(ken, 'settings');
  await button(page, /^Send with/).click();
  await page.getByRole('radio', { name: /^Ctrl\+Enter/ }).press('Space');

  await page.goto(`rooms/${room.id}`);
  await composer(page).pressSequentially('East gym\nis open');
  await expect(composer(page)).toHaveValue('East gym\nis open');
  await composer(page).press('Control+Enter');
  await expect(messageRow(page, 'East gym is open')).toBeVisible();
});
