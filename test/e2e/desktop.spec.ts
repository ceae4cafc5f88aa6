import { expect } from '@playwright/test';
import { test } from '../support/browserTest';
import { insertReports } from '../support/history';
import { dialog, messageRow } from '../support/steps';

test.beforeEach(async ({ site, hana, room }) => {
  await insertReports(site, room, hana, 100);
});

test('a link to a message survives signing in and a reload @wide', async ({ open, hana, room }) => {
  const page = await open(hana, `rooms/${room.id}?seq=20`);
  await expect(messageRow(page, 'Report 20.')).toBeInViewport();
  await page.reload();
  await expect(messageRow(page, 'Report 20.')).toBeInViewport();
});

test('dragging over a message selects its text @wide', async ({ open, hana, room }) => {
  const page = await open(hana, `rooms/${room.id}`);
  const text = messageRow(page, 'Report 100.').getByText('Report 100.');
  const { width } = await text.boundingBox();
  await text.dragTo(text, {
    sourcePosition: { x: 1, y: 10 },
    targetPosition: { x: width - 1, y: 10 },
  });
  expect(await page.evaluate(() => getSelection().toString())).toBe('Report 100.');
  await expect(dialog(page)).toBeHidden();
});
