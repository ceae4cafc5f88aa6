import { expect, type Page } from '@playwright/test';
import { downloadCsv, waitForServiceWorker } from '../support/browserSteps';
import {
  answerCircular,
  CIRCULAR_TEXT,
  getCircularStatus,
  sendCircular,
} from '../support/circulars';
import { test } from '../support/browserTest';
import { setMuted } from '../support/roomRequests';
import { button, composer, dialog, field, messageRow } from '../support/steps';

const getRadio = (page: Page, name: string) => page.getByRole('radio', { name });
const getStrip = (page: Page) => button(page, /^1 circular awaits your answer/);

async function expectBoardCounts(page: Page, { confirmed, read, unread }) {
  for (const name of [
    `Confirmed: ${confirmed}`,
    `Read, not confirmed: ${read}`,
    `Unread: ${unread}`,
  ])
    await expect(page.getByRole('checkbox', { name, exact: true })).toBeVisible();
}

async function submitCustomAnswers(page: Page, firstAnswer: string, secondAnswer: string) {
  await button(page, 'Ask for confirmation').click();
  await getRadio(page, 'Your own answers').click();
  await field(page, 'Answer 1').fill(firstAnswer);
  await field(page, 'Answer 2').fill(secondAnswer);
  await button(page, 'Add to message').click();
}

async function disconnectNetwork(page: Page) {
  await page.context().setOffline(true);
  await expect(page.getByText('You are offline').last()).toBeVisible();
}

test('a safety check is answered, reminded and exported @both', async ({
  open,
  site,
  town,
  hana,
  ken,
  aoi,
}) => {
  const yui = await town.addStaff('Yui Abe', { department: 'Welfare' });
  const roomPath = `rooms/${(await hana.createRoom([ken, aoi, yui])).id}`;
  const hanaPage = await open(hana, roomPath);

  await test.step('Hana sends it', async () => {
    await button(hanaPage, 'Ask for confirmation').click();
    await getRadio(hanaPage, 'Safety check').click();
    await getRadio(hanaPage, 'In 1 hour').click();
    await button(hanaPage, 'Add to message').click();
    await button(hanaPage, 'Send').click();
    await button(hanaPage, 'View answers').click();
    await expectBoardCounts(hanaPage, { confirmed: 0, read: 0, unread: 3 });
  });

  await test.step('Ken answers', async () => {
    await getRadio(await open(ken, roomPath), 'Safe and can come in').click();
    await expectBoardCounts(hanaPage, { confirmed: 1, read: 0, unread: 2 });
  });

  await test.step('Aoi answers offline and reconnects', async () => {
    const aoiPage = await open(aoi, roomPath);
    await expectBoardCounts(hanaPage, { confirmed: 1, read: 1, unread: 1 });
    await disconnectNetwork(aoiPage);
    await getRadio(aoiPage, 'Need help').click();
    await expect(
      aoiPage.getByText('Your answer will be sent when you are back online'),
    ).toBeVisible();
    await expectBoardCounts(hanaPage, { confirmed: 1, read: 1, unread: 1 });
    await aoiPage.context().setOffline(false);
    await expectBoardCounts(hanaPage, { confirmed: 2, read: 0, unread: 1 });
    await expect(button(hanaPage, /Aoi Mori.*Need help/)).toBeVisible();
  });

  await test.step('Yui only reads', async () => {
    const yuiPage = await open(yui, roomPath);
    await expect(yuiPage.getByText('2 of 3 confirmed')).toBeVisible();
    await expect(button(yuiPage, 'View answers')).toBeHidden();
    await expectBoardCounts(hanaPage, { confirmed: 2, read: 1, unread: 0 });
  });

  await test.step('the reminder reaches only Yui', async () => {
    await button(hanaPage, 'Remind the rest').click();
    await expect(hanaPage.getByText('Reminded 1 person')).toBeVisible();
    await expect(button(hanaPage, 'Remind the rest')).toBeDisabled();
    await site.mailTo(yui.email);
    const addresses = site.inbox.mails.map(({ to }) => to).filter((to) => to.endsWith(town.domain));
    expect(addresses).toEqual([yui.email]);
  });

  await test.step('the export matches the board', async () => {
    const csv = await downloadCsv(hanaPage);
    const rows = csv.trim().split('\r\n').slice(1);
    expect(rows.map((row) => row.split(',').slice(0, 5))).toEqual([
      ['Ken Sato', 'Disaster Prevention', 'Midori City', 'Confirmed', 'Safe and can come in'],
      ['Aoi Mori', 'Welfare', 'Midori City', 'Confirmed', 'Need help'],
      ['Yui Abe', 'Welfare', 'Midori City', 'Read but not confirmed', ''],
    ]);
  });
});

test('a muted room’s circular is confirmed from the strip while offline', async ({
  open,
  hana,
  ken,
  room,
}) => {
  await setMuted(ken, room, true);
  const page = await open(ken, '', { serviceWorkers: 'allow' });
  const message = await sendCircular(hana, room, {});
  await waitForServiceWorker(page);
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain(`["pending-circulars"],[{"id":"${message.id}"`);
  await disconnectNetwork(page);
  await page.reload();

  await getStrip(page).click();
  await button(page, 'Confirm').click();
  await expect(getStrip(page)).toBeHidden();
  await page.context().setOffline(false);

  await expect(page.getByText(/^You confirmed at/)).toBeVisible();
  expect((await getCircularStatus(ken, message)).totals.confirmedCount).toBe(1);
});

test('signing out warns of an unsent answer', async ({ open, hana, ken, room }) => {
  await sendCircular(hana, room);
  const page = await open(ken, 'circulars');
  await expect(getRadio(page, 'Need help')).toBeVisible();
  await disconnectNetwork(page);
  await getRadio(page, 'Need help').click();

  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();

  await expect(page.getByText('Your answer to a circular has not been sent.')).toBeVisible();
});

test('the form rejects a duplicate answer until it is changed', async ({ open, hana, room }) => {
  const page = await open(hana, `rooms/${room.id}`);
  await submitCustomAnswers(page, 'Morning', 'Morning');
  await expect(page.getByText('Each answer must be different.')).toBeVisible();
  await field(page, 'Answer 2').fill('Afternoon');
  await button(page, 'Add to message').click();
  await expect(page.getByText('Morning / Afternoon')).toBeVisible();
});

test('the form keeps the typed message', async ({ open, hana, room }) => {
  const page = await open(hana, `rooms/${room.id}`);
  await composer(page).fill('Which drill will you attend?');
  await submitCustomAnswers(page, 'Morning', 'Afternoon');
  await button(page, 'Send').click();
  await expect(messageRow(page, 'Which drill will you attend?')).toContainText('Afternoon');
});

test('typed answers survive switching to a preset and back', async ({ open, hana, room }) => {
  const page = await open(hana, `rooms/${room.id}/new-circular`);
  await getRadio(page, 'Your own answers').click();
  await field(page, 'Answer 1').fill('Morning');

  await getRadio(page, 'Safety check').click();
  await getRadio(page, 'Your own answers').click();

  await expect(field(page, 'Answer 1')).toHaveValue('Morning');
});

test('a department’s progress leads to its recipients', async ({ open, hana, ken, aoi }) => {
  const message = await sendCircular(hana, await hana.createRoom([ken, aoi]));
  await answerCircular(ken, message, 0);
  const page = await open(hana, `rooms/${message.roomId}/circulars/${message.id}`);

  await page.getByRole('tab', { name: 'Departments' }).click();
  await button(page, /^Welfare.*0 of 1 confirmed/).click();

  await expect(button(page, /Aoi Mori.*Unread/)).toBeVisible();
  await expect(button(page, /Ken Sato/)).toBeHidden();
});

test.describe('the sender’s menu of a circular', () => {
  let page: Page;

  test.beforeEach(async ({ open, hana, room }) => {
    await sendCircular(hana, room);
    page = await open(hana, `rooms/${room.id}`);
    await button(messageRow(page, CIRCULAR_TEXT), 'Message actions').click();
  });

  test('has no Edit', async () => {
    await expect(button(dialog(page), 'Delete')).toBeVisible();
    await expect(button(dialog(page), 'Edit')).toBeHidden();
  });

  test('warns that Delete erases the answers', async () => {
    await button(dialog(page), 'Delete').click();
    await expect(page.getByText('Everyone’s answers are erased with it')).toBeVisible();
  });

  test('deletes it from a recipient’s strip', async ({ open, ken }) => {
    const kenPage = await open(ken);
    await expect(getStrip(kenPage)).toBeVisible();
    await button(dialog(page), 'Delete').click();
    await button(page.getByRole('dialog', { name: 'Delete this circular?' }), 'Delete').click();
    await expect(getStrip(kenPage)).toBeHidden();
  });
});
