import { expect } from '@playwright/test';
import { test as browserTest } from '../support/browserTest';
import { installRenderCounter, listRerenderedRows } from '../support/renderCounter';
import { PASSWORD } from '../support/site';
import { button, composer, roomRow, signIn } from '../support/steps';

const MESSAGE_ROW = '[role=article]';
const ROOM_ROW = '[role=navigation] [role=link]';

const test = browserTest.extend({
  /** Hana's open room, with three messages from Ken whose read counts are final. */
  async roomPage({ newBrowser, hana, ken, room }, provide) {
    await ken.createRoom([hana], { name: 'Budget' });
    await ken.send(room.id, 'East gym is open');
    await ken.send(room.id, 'West gym is full');
    await ken.send(room.id, 'North hall needs blankets');

    const page = await newBrowser();
    await installRenderCounter(page);
    await page.goto(`rooms/${room.id}`);
    await signIn(page, hana.email, PASSWORD);
    // A row that moves under the pointer would re-render for its hover state.
    await page.mouse.move(0, 0);
    await expect(button(page, 'Read by 1')).toHaveCount(3);
    await provide(page);
  },
});

test('a keystroke re-renders no message', async ({ roomPage: page }) => {
  const rows = await listRerenderedRows(page, MESSAGE_ROW, async () => {
    await composer(page).pressSequentially('On my way');
  });

  expect(rows).toEqual([]);
});

test('an incoming message re-renders no other message', async ({ roomPage: page, ken, room }) => {
  const rows = await listRerenderedRows(page, MESSAGE_ROW, async () => {
    await ken.send(room.id, 'The bridge is closed');
    await expect(button(page, 'Read by 1')).toHaveCount(4);
  });

  // The new row re-renders once its read count changes from 0 to 1.
  expect(rows).toEqual([expect.stringContaining('The bridge is closed')]);
});

test('an incoming message re-renders no other room @wide', async ({
  roomPage: page,
  ken,
  room,
}) => {
  await expect(roomRow(page, 'Budget')).toBeVisible();

  const rows = await listRerenderedRows(page, ROOM_ROW, async () => {
    await ken.send(room.id, 'The bridge is closed');
    await expect(button(page, 'Read by 1')).toHaveCount(4);
  });

  expect(rows).toEqual([expect.stringContaining(room.name)]);
});
