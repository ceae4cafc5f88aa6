import { expect } from '@playwright/test';
import { adminApi } from '@kairan/contract';
import { test } from '../support/browserTest';
import { PASSWORD } from '../support/site';
import { button, dialog, field, messageRow, roomRow, say, signIn } from '../support/steps';

test('an invited user sets a password from the mail and sees an empty room list', async ({
  site,
  town,
  hana,
  newBrowser,
}) => {
  const email = `yui@${town.domain}`;
  await hana.call(adminApi.invite, { body: { email, displayName: 'Yui Abe' } });
  const page = await newBrowser();
  await page.goto('');
  await signIn(page, email, PASSWORD);
  await expect(page.getByRole('alert')).toHaveText(
    'Your account has not been set up by an administrator.',
  );

  await page.goto((await site.mailTo(email)).link);
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Set password and sign in').click();
  await expect(
    page.getByText('No conversations yet. Create a room or start a direct chat.'),
  ).toBeVisible();
});

test('acceptance 2: a message with an emoji and a link arrives live in a new open room @both', async ({
  open,
  hana,
  ken,
}) => {
  const [a, b] = await Promise.all([open(hana), open(ken)]);
  await button(a, 'New room').click();
  await field(a, 'Name').fill('Autumn festival');
  await a.getByRole('radio', { name: 'Open' }).click();
  await a.getByRole('checkbox', { name: 'Ken Sato' }).click();
  await button(a, 'Create room').click();
  await roomRow(b, 'Autumn festival').click();

  await say(a, 'Hello 👋 see https://example.org');
  const received = messageRow(b, 'Hello 👋 see https://example.org');
  await expect(received.getByRole('link')).toHaveAttribute('href', 'https://example.org');
  await received.getByRole('link').click({ trial: true });
});

test('acceptance 3: the receipts sheet moves a reader to Read within 3 seconds @both', async ({
  open,
  hana,
  ken,
  room,
}) => {
  const [a, b] = await Promise.all([open(hana, `rooms/${room.id}`), open(ken)]);
  await say(a, 'Which shelters are open?');
  await button(a, 'Read by 0').click();
  await a.getByRole('tab', { name: 'Unread 1' }).click();
  await expect(a.getByText('Disaster Prevention')).toBeVisible();

  await roomRow(b, room.name).click();
  await expect(messageRow(b, 'Which shelters are open?')).toBeVisible();
  await expect(a.getByRole('tab', { name: 'Read 1', exact: true })).toBeVisible({ timeout: 3000 });
  await expect(a.getByText('Everyone has read this.')).toBeVisible();
  await a.getByRole('tab', { name: 'Read 1', exact: true }).click();
  await expect(a.getByText('Ken Sato')).toBeVisible();
  await button(a, 'Close').click();
  await expect(button(a, 'Read by 1')).toBeVisible();
});

test('acceptance 4: five messages make a badge of 5, which opening the room clears @both', async ({
  open,
  hana,
  ken,
  room,
}) => {
  const [a, b] = await Promise.all([open(hana, `rooms/${room.id}`), open(ken)]);
  for (const number of [1, 2, 3, 4, 5]) await say(a, `Shelter ${number} is open`);
  await expect(roomRow(b, room.name).getByText('5', { exact: true })).toBeVisible();
  await expect(b).toHaveTitle('(5) Kairan');

  await roomRow(b, room.name).click();
  await expect(b).toHaveTitle('Kairan');
  await b.goBack();
  await expect(roomRow(b, room.name)).not.toHaveAccessibleName(/unread/);
});

test('a direct chat is found by department, and is the same one from either side', async ({
  open,
  hana,
  ken,
  aoi,
}) => {
  const [a, b] = await Promise.all([open(hana, 'new-direct-chat'), open(ken, 'new-direct-chat')]);
  await expect(a.getByText(aoi.displayName)).toBeVisible();
  await a.getByRole('searchbox').fill('disaster');
  await expect(a.getByText(aoi.displayName)).toBeHidden();
  await button(a, /Ken Sato/).click();
  await say(a, 'Could you sign the sheet?');

  await button(b, /Hana Tanaka/).click();
  await expect(messageRow(b, 'Could you sign the sheet?')).toBeVisible();
});

test('a session survives a reload, and signing out leaves nothing on the device', async ({
  open,
  hana,
  ken,
  room,
}) => {
  await ken.send(room.id, 'Confidential');
  const page = await open(hana, `rooms/${room.id}`);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('Confidential');
  expect(await stored()).not.toContain('eyJ');

  await page.goto('settings');
  await button(page, 'Sign out').click();
  await button(dialog(page), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(stored).toBe('{}');
  expect(await page.context().cookies()).toEqual([]);
});
