import { expect, type Page } from '@playwright/test';
import { test } from '../support/browserTest';
import { setReaction } from '../support/reactions';
import { button, chooseFromMenu, dialog, messageRow } from '../support/steps';

const getCheckbox = (page: Page, name: string) => page.getByRole('checkbox', { name });

test('two people add and remove a reaction live @both', async ({ open, hana, ken, room }) => {
  await hana.send(room.id, 'East gym is open');
  const hanaPage = await open(hana, `rooms/${room.id}`);
  const kenPage = await open(ken, `rooms/${room.id}`);

  await button(kenPage, 'Message actions').click();
  await getCheckbox(kenPage, 'React with 👍').click();
  await expect(getCheckbox(hanaPage, '👍 from 1 person')).not.toBeChecked();

  await getCheckbox(hanaPage, '👍 from 1 person').click();
  await getCheckbox(kenPage, '👍 from 2 people').click();
  await expect(getCheckbox(kenPage, '👍 from 1 person')).not.toBeChecked();
  await expect(getCheckbox(hanaPage, '👍 from 1 person')).toBeChecked();
});

test('an emoji from the full picker appears under who reacted', async ({
  open,
  hana,
  ken,
  room,
}) => {
  await setReaction(ken, await hana.send(room.id, 'East gym is open'), '🙏');
  const page = await open(hana, `rooms/${room.id}`);

  await chooseFromMenu(messageRow(page, 'East gym is open'), 'More emoji');
  await button(dialog(page), 'grinning face').click();
  await button(page, 'Who reacted').click();
  await expect(page.getByText('Disaster Prevention')).toBeVisible();
  await page.getByRole('tab', { name: '😀 from 1 person' }).click();

  await expect(page.getByText('Disaster Prevention')).toBeHidden();
  await expect(page.getByText('Tax Division')).toBeVisible();
});
