import { expect, type Locator } from '@playwright/test';
import { test } from '../support/browserTest';
import { insertReports } from '../support/history';
import { PASSWORD } from '../support/site';
import { button, composer, dialog, field, messageRow, roomRow } from '../support/steps';

const MAX_TAB_COUNT = 20;

/** Presses `key` until `target` has the focus, and fails after `MAX_TAB_COUNT` presses. */
async function tabTo(target: Locator, key: 'Tab' | 'Shift+Tab' = 'Tab') {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await target.page().keyboard.press(key);
  }
  await expect(target).toBeFocused();
}

async function activateControl(target: Locator, key?: 'Tab' | 'Shift+Tab') {
  await tabTo(target, key);
  await target.page().keyboard.press('Enter');
}

test('the keyboard alone signs in, sends, quotes and attaches @both', async ({
  newBrowser,
  hana,
  room,
}) => {
  const page = await newBrowser();
  const { keyboard } = page;
  await page.goto('');

  await tabTo(field(page, 'Email'));
  await keyboard.type(hana.email);
  await tabTo(field(page, 'Password'));
  await keyboard.type(`${PASSWORD}\n`);

  await activateControl(roomRow(page, room.name));
  await tabTo(composer(page));
  await keyboard.type('The gym is open\n');
  await expect(button(page, 'Read by 0')).toBeVisible();

  await activateControl(button(page, 'Message actions'), 'Shift+Tab');
  await activateControl(button(dialog(page), 'Quote'));
  await expect(composer(page)).toBeFocused();
  await keyboard.type('Here is the list');

  await activateControl(button(page, 'Attach'), 'Shift+Tab');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    activateControl(button(dialog(page), 'Choose files')),
  ]);
  await fileChooser.setFiles({
    name: 'list.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('42'),
  });
  await expect(page.getByText('list.txt')).toBeVisible();
  await activateControl(composer(page));

  await expect(messageRow(page, 'Here is the list')).toContainText(
    /The gym is open.*list\.txt.*Read by 0/,
  );
});

test.describe('in a room of 200 messages @wide', () => {
  test.beforeEach(async ({ site, hana, room }) => {
    await insertReports(site, room, hana, 200);
  });

  test('Tab reaches the composer without visiting every room and message', async ({
    open,
    hana,
    room,
  }) => {
    for (let index = 1; index <= 15; index++) await hana.createRoom([], { name: `Team ${index}` });
    const page = await open(hana, `rooms/${room.id}?seq=100`);
    await expect(messageRow(page, 'Report 100.')).toBeInViewport();
    await roomRow(page, 'Team 15').focus();
    await tabTo(composer(page));
  });

  test('the arrow keys move between messages', async ({ open, hana, room }) => {
    const page = await open(hana, `rooms/${room.id}`);
    await tabTo(messageRow(page, 'Report 200.'), 'Shift+Tab');
    for (let reportNumber = 199; reportNumber >= 180; reportNumber--) {
      await expect(messageRow(page, `Report ${reportNumber}.`)).toBeAttached();
      await page.keyboard.press('ArrowUp');
      await expect(messageRow(page, `Report ${reportNumber}.`)).toBeFocused();
    }
    await expect(messageRow(page, 'Report 180.')).toBeInViewport();
  });
});

test('a screen takes the focus, and returns it to its opener @wide', async ({ open, hana }) => {
  const page = await open(hana);
  await activateControl(button(page, 'Settings'));
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeFocused();
  await activateControl(button(page, /^Language/));

  await activateControl(button(page, 'Back'), 'Shift+Tab');
  await expect(button(page, /^Language/)).toBeFocused();
  await activateControl(button(page, 'Back'), 'Shift+Tab');
  await expect(button(page, 'Settings')).toBeFocused();
});

test('Escape closes a sheet or a pane, and returns the focus to its opener @both', async ({
  open,
  hana,
  room,
}) => {
  await hana.send(room.id, 'The gym is open');
  const page = await open(hana, `rooms/${room.id}`);
  const panel = dialog(page).or(page.getByRole('complementary'));

  for (const name of ['Message actions', 'Read by 0', 'Emoji']) {
    await button(page, name).press('Enter');
    await expect(panel.and(page.locator(':focus-within'))).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(panel).toBeHidden();
    await expect(button(page, name)).toBeFocused();
  }
});

test('a dialog opened from a menu returns the focus to the menu’s button', async ({
  open,
  hana,
  room,
}) => {
  await hana.send(room.id, 'The gym is open');
  const page = await open(hana, `rooms/${room.id}`);
  await button(page, 'Message actions').press('Enter');
  await activateControl(button(dialog(page), 'Delete'));
  await expect(button(dialog(page), 'Cancel')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Message actions')).toBeFocused();
});
