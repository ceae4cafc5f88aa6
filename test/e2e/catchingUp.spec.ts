import { expect } from '@playwright/test';
import { insertHistory } from '../../dev/populate';
import { test } from '../support/browserTest';
import { button, messageRow } from '../support/steps';

test('an open room that missed many messages offers a jump to the latest', async ({
  site,
  open,
  hana,
  ken,
  room,
}) => {
  await insertHistory(site.db, room.id, Array(30).fill({ senderId: hana.id, text: 'All clear' }));
  await ken.send(room.id, 'East gym is open');
  const page = await open(hana, `rooms/${room.id}`);
  await expect(button(messageRow(page, 'East gym is open'), 'Read by 1')).toBeVisible();
  await page.context().setOffline(true);

  const text = 'The river is rising';
  await insertHistory(site.db, room.id, Array(40).fill({ senderId: ken.id, text }));
  await page.context().setOffline(false);
  await expect(messageRow(page, text).first()).toBeVisible();

  await expect(button(page, 'Jump to latest')).toBeVisible();
});
