import { expect, type Page } from '@playwright/test';
import { test } from '../support/browserTest';
import { PASSWORD } from '../support/site';
import { button, dialog, field, messageRow, roomRow, signIn } from '../support/steps';

/** Every script but those that `index.html` names. */
const LAZY_SCRIPT_URL = /\/js\/web\/(?!index-|__)/;

async function openWithoutLazyModules(page: Page, email: string) {
  await page.route(LAZY_SCRIPT_URL, (route) => route.abort());
  await page.goto('');
  await signIn(page, email, PASSWORD);
}

test('the first load suffices to sign in, open a room and open a menu', async ({
  newBrowser,
  hana,
  room,
}) => {
  await hana.send(room.id, 'East gym is open');
  const page = await newBrowser();
  await openWithoutLazyModules(page, hana.email);

  await roomRow(page, room.name).click();
  await button(messageRow(page, 'East gym is open'), 'Message actions').click();

  await expect(button(dialog(page), 'Quote')).toBeInViewport({ ratio: 1 });
});

test('Retry loads a screen whose download failed', async ({ newBrowser, hana }) => {
  const page = await newBrowser();
  await openWithoutLazyModules(page, hana.email);
  await button(page, 'Search').click();
  await expect(page.getByText('This could not be loaded.')).toBeVisible();
  await page.waitForLoadState('networkidle');

  await page.unroute(LAZY_SCRIPT_URL);
  await button(page, 'Retry').click();

  await expect(page.getByRole('tab', { name: 'Messages' })).toBeVisible();
});

test('the emoji picker opens for the first time offline, without a service worker', async ({
  open,
  hana,
  room,
}) => {
  const page = await open(hana, `rooms/${room.id}`);
  await expect(field(page, 'Message')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => performance.getEntries().map(({ name }) => name)))
    .toContainEqual(expect.stringContaining('EmojiPicker'));
  await page.context().setOffline(true);

  await button(page, 'Emoji').click();

  await expect(button(dialog(page), 'grinning face')).toBeVisible();
});

test('a start-up whose handshake stalls shows the offline banner', async ({ open, hana }) => {
  const page = await open(hana);
  await page.routeWebSocket(/socket\.io/, () => {});

  await page.reload();
  await expect(button(page, 'New room')).toBeVisible();

  // Socket.IO's own timeout would show the banner after 20 s.
  await expect(page.getByText('You are offline')).toBeVisible({ timeout: 15_000 });
});
