import { expect, type Page } from '@playwright/test';
import { peopleApi, type Room } from '@kairan/contract';
import { insertStaff } from '../../dev/populate';
import { test } from '../support/browserTest';
import { createDirectChat, getMemberIds, getRoom } from '../support/roomRequests';
import { button, composer, dialog, field } from '../support/steps';

test.describe('in Room info @both', () => {
  let room: Room;
  let page: Page;

  test.beforeEach(async ({ open, hana, ken, aoi }) => {
    room = await hana.createRoom([ken, aoi]);
    page = await open(hana, `rooms/${room.id}`);
    await button(page, 'Room info').click();
  });

  test('the owner removes a member', async ({ hana, aoi }) => {
    await button(page, 'Actions for Ken Sato').click();
    await button(dialog(page), 'Remove from room').click();
    await button(dialog(page), 'Remove').click();
    await expect(button(page, 'Actions for Ken Sato')).toBeHidden();
    await expect.poll(() => getMemberIds(aoi, room)).toEqual([hana.id, aoi.id]);
  });

  test('the owner transfers ownership', async () => {
    await button(page, 'Actions for Aoi Mori').click();
    await button(dialog(page), 'Make owner').click();
    await button(dialog(page), 'Hand over').click();
    await expect(button(page, /Aoi Mori.*Owner/)).toBeVisible();
    await expect(button(page, 'Edit room')).toBeHidden();
  });

  test('the owner leaves', async ({ ken, aoi }) => {
    await button(page, 'Leave room').click();
    await button(dialog(page), 'Leave').click();
    await expect(page.getByText('No conversations yet.')).toBeVisible();
    expect(await getMemberIds(aoi, room)).toEqual([ken.id, aoi.id]);
  });
});

test('opening a closed room requires confirmation', async ({ open, hana, room }) => {
  const page = await open(hana, `rooms/${room.id}/info`);
  await button(page, 'Edit room').click();
  await page.getByRole('radio', { name: 'Open' }).click();
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText('read all of its past messages');
  await button(dialog(page), 'Cancel').click();
  expect((await getRoom(hana, room)).visibility).toBe('closed');

  await button(page, 'Save').click();
  await button(dialog(page), 'Make open').click();
  await expect(page.getByText('Open · Joinable by search')).toBeVisible();
});

test('adding the first outsider requires confirmation', async ({ open, site }) => {
  const hostMunicipality = await site.addTown('Midori City', { allowCrossContact: true });
  const guestMunicipality = await site.addTown('Aoba Town', { allowCrossContact: true });
  const owner = await hostMunicipality.addStaff('Hana Tanaka');
  // The directory also lists other tests' municipalities, so the department must be unique.
  const guest = await guestMunicipality.addStaff('Daisuke Ito', {
    department: guestMunicipality.domain,
  });
  const room = await owner.createRoom([]);

  const page = await open(owner, `rooms/${room.id}/info`);
  await button(page, 'Add members').click();
  await page.getByRole('searchbox').fill(guest.department);
  await page.getByRole('checkbox', { name: guest.department }).click();
  await button(page, 'Add to room').click();
  await expect(dialog(page)).toContainText('from Aoba Town will be able to read');
  expect(await getMemberIds(owner, room)).toEqual([owner.id]);

  await button(dialog(page), 'Add and share history').click();
  await expect(button(page, /Daisuke Ito.*Aoba Town/)).toBeVisible();
});

test('a member is found among 5,000', async ({ open, site, town, hana }) => {
  const staff = Array.from({ length: 5000 }, (_, index) => ({
    email: `member${index}@${town.domain}`,
    displayName: `職員 ${index}`,
  }));
  const room = await hana.createRoom([], {
    memberIds: await insertStaff(site.db, town.id, staff, ''),
  });
  const page = await open(hana, `rooms/${room.id}/info`);
  await page.getByRole('searchbox', { name: 'Search members' }).fill('職員４９９９');
  await expect(button(page, /^Actions for/)).toHaveCount(1);
  await expect(button(page, 'Actions for 職員 4999')).toBeVisible();
});

test('New room asks before discarding typed text', async ({ open, hana }) => {
  const page = await open(hana);
  await button(page, 'New room').click();
  await field(page, 'Name').fill('Autumn festival');
  await button(page, 'Back').click();
  await button(dialog(page), 'Cancel').click();
  await expect(field(page, 'Name')).toHaveValue('Autumn festival');
});

test('Escape closes the room switcher and restores the focus @wide', async ({
  open,
  hana,
  room,
}) => {
  const page = await open(hana, `rooms/${room.id}`);
  await composer(page).focus();
  await page.keyboard.press('Control+k');
  await expect(page.getByRole('combobox')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(composer(page)).toBeFocused();
});

test('the room switcher is operated by keyboard alone @wide', async ({ open, hana, ken, room }) => {
  const directChat = await createDirectChat(hana, ken);
  await hana.createRoom([], { name: 'Weekend duty' });
  const page = await open(hana, `rooms/${room.id}`);
  await composer(page).focus();

  await page.keyboard.press('Meta+k');
  await page.getByRole('combobox').fill('KEN');
  await expect(page.getByRole('option')).toHaveText([/Weekend duty/, /Ken Sato/]);
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(new RegExp(directChat.id));
  await expect(composer(page)).toBeFocused();
});

test('an open member list follows a change of name', async ({ open, hana, ken, room }) => {
  const page = await open(hana, `rooms/${room.id}/info`);
  await expect(button(page, 'Actions for Ken Sato')).toBeVisible();
  await ken.call(peopleApi.changeProfile, { body: { displayName: 'Ken Yamada' } });
  await expect(button(page, 'Actions for Ken Yamada')).toBeVisible();
});
