import { expect, type Page } from '@playwright/test';
import { peopleApi } from '@kairan/contract';
import { startIme } from '../support/browserSteps';
import { test } from '../support/browserTest';
import { ALL_MEMBERS, buildContent, sendContent } from '../support/mentions';
import { button, chooseFromMenu, composer, messageRow, roomRow } from '../support/steps';

const getOption = (page: Page, name: string) => page.getByRole('option', { name });

test('a mention marks the room’s row until it is read @both', async ({ open, hana, ken, room }) => {
  const hanaPage = await open(hana, `rooms/${room.id}`);
  const kenPage = await open(ken);

  await composer(hanaPage).pressSequentially('Ask @sa');
  await getOption(hanaPage, 'Ken Sato').click();
  await expect(composer(hanaPage)).toBeFocused();
  await hanaPage.keyboard.type('first');
  await button(hanaPage, 'Send').click();

  await expect(roomRow(kenPage, room.name)).toHaveAccessibleName(
    /You were mentioned.*Ask @Ken Sato first/,
  );
  await roomRow(kenPage, room.name).click();
  await expect(button(hanaPage, 'Read by 1')).toBeVisible();
  await kenPage.goBack();
  await expect(roomRow(kenPage, room.name)).not.toHaveAccessibleName(/You were mentioned/);
});

test('the keyboard inserts a mention in the middle of the text', async ({ open, hana, room }) => {
  const page = await open(hana, `rooms/${room.id}`);
  await composer(page).pressSequentially('come');
  await page.keyboard.press('Home');

  await page.keyboard.type('@');
  await expect(getOption(page, 'Ken Sato')).toBeVisible();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await page.keyboard.type('please ');

  await expect(composer(page)).toHaveValue('@Ken Sato please come');
});

test('the Enter that confirms an IME conversion selects nobody', async ({ open, town, hana }) => {
  const room = await hana.createRoom([await town.addStaff('佐藤 健')]);
  const page = await open(hana, `rooms/${room.id}`);
  await composer(page).fill('確認お願いします');
  const ime = await startIme(page);

  await ime.composeText('＠佐藤');
  await expect(getOption(page, '佐藤 健')).toBeVisible();
  await ime.pressEnter();
  await ime.commitText('＠佐藤');
  await expect(composer(page)).toHaveValue('確認お願いします＠佐藤');

  await page.keyboard.press('Enter');
  await expect(composer(page)).toHaveValue('確認お願いします@佐藤 健 ');
});

test('an option can be tapped during IME composition', async ({ open, hana, room }) => {
  const page = await open(hana, `rooms/${room.id}`);
  await composer(page).click();
  const ime = await startIme(page);
  await ime.composeText('＠ぜん');

  await getOption(page, 'Everyone in this room').click();

  await expect(composer(page)).toHaveValue('@all ');
});

test('a mention survives a reloaded draft and the outbox', async ({ open, hana, ken, room }) => {
  const connection = await ken.connect();
  const page = await open(hana, `rooms/${room.id}`);
  await composer(page).pressSequentially('@al');
  await getOption(page, 'Everyone in this room').click();

  await page.reload();
  await expect(composer(page)).toHaveValue('@all ');
  await page.context().setOffline(true);
  await button(page, 'Send').click();
  await page.context().setOffline(false);

  expect(await connection.hears('message:new')).toMatchObject(buildContent`${ALL_MEMBERS}`);
});

test('an edited message’s mention follows a change of name', async ({ open, hana, ken, room }) => {
  await sendContent(hana, room, buildContent`${ken} has the key`);
  const page = await open(hana, `rooms/${room.id}`);
  await chooseFromMenu(messageRow(page, 'has the key'), 'Edit');
  await composer(page).fill('Today @Ken Sato has the key');
  await button(page, 'Save').click();
  await expect(messageRow(page, 'Today @Ken Sato')).toBeVisible();

  await ken.call(peopleApi.changeProfile, { body: { displayName: 'Ken Yamada' } });

  await expect(messageRow(page, 'Today @Ken Yamada has the key')).toBeVisible();
});
