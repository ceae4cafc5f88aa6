import { expect, type Page } from '@playwright/test';
import { adminApi } from '@kairan/contract';
import { updatePolicies, updateUser } from '../support/adminRequests';
import { downloadCsv } from '../support/browserSteps';
import { test } from '../support/browserTest';
import { createXlsx } from '../support/roster';
import { PASSWORD } from '../support/site';
import { button, composer, dialog, field, messageRow, signIn } from '../support/steps';

async function confirmAction(page: Page, action: string) {
  await button(page, new RegExp(`^${action}`)).click();
  await button(dialog(page), action).click();
}

test('acceptance 1: an invited user signs in to an empty room list @both', async ({
  site,
  town,
  hana,
  open,
  newBrowser,
}) => {
  const email = `yui@${town.domain}`;
  const adminPage = await open(hana, 'settings');
  await button(adminPage, /^Admin/).click();
  await button(adminPage, /^Users/).click();
  await button(adminPage, 'Invite user').click();
  await field(adminPage, 'Email').fill(email);
  await field(adminPage, 'Name').fill('Yui Abe');
  await button(adminPage, 'Send invitation').click();
  await expect(button(adminPage, /Yui Abe/)).toContainText('Invited');

  const inviteePage = await newBrowser();
  await inviteePage.goto((await site.mailTo(email)).link);
  await field(inviteePage, 'New password').fill(PASSWORD);
  await button(inviteePage, 'Set password and sign in').click();

  await expect(
    inviteePage.getByText('No conversations yet. Create a room or start a direct chat.'),
  ).toBeVisible();
  await expect(button(adminPage, /Yui Abe/)).toContainText('Active');
});

test('acceptance 10: turning contact off hides external users and makes a shared room read-only @both', async ({
  site,
  hana,
  ken,
  open,
}) => {
  await updatePolicies(hana, { allowCrossContact: true });
  const otherTown = await site.addTown('Aoba Town', { allowCrossContact: true });
  const riku = await otherTown.addStaff('Riku Kato', { department: otherTown.domain });
  const room = await ken.createRoom([riku], { name: 'River liaison' });
  const [adminPage, roomPage, directoryPage] = await Promise.all([
    open(hana, 'admin/policies'),
    open(ken, `rooms/${room.id}`),
    open(ken, 'new-direct-chat'),
  ]);
  await directoryPage.getByRole('searchbox').fill(otherTown.domain);
  await expect(directoryPage.getByText(otherTown.domain)).toBeVisible();
  await expect(composer(roomPage)).toBeVisible();

  await adminPage.getByRole('switch', { name: 'Allow contact with other municipalities' }).click();
  await button(adminPage, 'Save').click();
  await expect(dialog(adminPage)).toContainText('1 room or direct chat becomes read-only');
  await button(dialog(adminPage), 'Turn off').click();

  await expect(directoryPage.getByText('No matches.')).toBeVisible();
  await expect(roomPage.getByText(/read-only/)).toBeVisible();
  await expect(composer(roomPage)).toBeHidden();
});

test('file policies are saved from the screen', async ({ hana, open }) => {
  const page = await open(hana, 'admin/policies');
  await page.getByRole('checkbox', { name: 'PDF' }).click();
  await field(page, 'Maximum file size (MB)').fill('２０');
  await button(page, 'Save').click();

  await expect(button(page, 'Save')).toBeDisabled();
  expect(await hana.call(adminApi.getPolicies)).toMatchObject({
    allowedFileTypes: ['image', 'office', 'text', 'archive', 'video'],
    maxFileSizeMB: 20,
  });
});

test('a member is refused an admin page until promoted', async ({ hana, ken, open }) => {
  const [adminPage, memberPage] = await Promise.all([
    open(hana, `admin/users/${ken.id}`),
    open(ken, 'admin/users'),
  ]);
  await expect(memberPage.getByText('Only administrators can open this page.')).toBeVisible();

  await adminPage.getByRole('radio', { name: 'Admin' }).click();
  await button(adminPage, 'Save').click();

  await expect(button(memberPage, 'Invite user')).toBeVisible();
});

test('a suspended user is signed out and cannot sign in until restored', async ({
  hana,
  ken,
  open,
}) => {
  const [adminPage, memberPage] = await Promise.all([
    open(hana, `admin/users/${ken.id}`),
    open(ken),
  ]);
  await confirmAction(adminPage, 'Suspend');
  await signIn(memberPage, ken.email, PASSWORD);
  await expect(memberPage.getByText('Your account is suspended.')).toBeVisible();

  await button(adminPage, /^Restore/).click();
  await expect(adminPage.getByText('Ken Sato was restored.')).toBeVisible();
  await signIn(memberPage, ken.email, PASSWORD);
  await expect(button(memberPage, 'New room')).toBeVisible();
});

test('a removed user becomes “Former user” in an open room', async ({ hana, ken, aoi, open }) => {
  const room = await ken.createRoom([aoi]);
  await ken.send(room.id, 'East gym is open');
  const [adminPage, memberPage] = await Promise.all([
    open(hana, `admin/users/${ken.id}`),
    open(aoi, `rooms/${room.id}`),
  ]);
  await expect(messageRow(memberPage, 'East gym is open')).toContainText('Ken Sato');

  await confirmAction(adminPage, 'Remove');

  await expect(messageRow(memberPage, 'East gym is open')).toContainText('Former user');
});

test('an XLSX roster is previewed and then applied with mail progress', async ({
  town,
  hana,
  ken,
  open,
}) => {
  const buffer = await createXlsx({
    名簿: [
      ['メールアドレス', '氏名', '所属'],
      [`taro@${town.domain}`, '髙橋 太郎', '税務課'],
      [ken.email, null, 'Waterworks'],
      [null, 'Yui Abe', 'Welfare'],
    ],
  });
  const page = await open(hana, 'admin/roster');
  const fileChooser = page.waitForEvent('filechooser');
  await button(page, 'Choose file').click();
  await (
    await fileChooser
  ).setFiles({ name: '名簿.xlsx', mimeType: 'application/octet-stream', buffer });
  await expect(page.getByRole('article')).toContainText(/Row 4.*The email address is missing/);
  await page.getByRole('tab', { name: 'Update 1' }).click();
  await expect(page.getByText('Department: Disaster Prevention → Waterworks')).toBeVisible();

  await button(page, 'Apply 2 changes').click();

  await expect(page.getByText('Imported: 1 invited, 1 updated.')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Invitations sent: 1 of 1' })).toBeVisible();
});

test('the audit log shows a change', async ({ hana, ken, open }) => {
  await updateUser(hana, ken, { role: 'admin' });
  const page = await open(hana, 'admin/audit');
  await expect(page.getByText('User: Ken Sato · By: Hana Tanaka')).toBeVisible();
});

test('the audit log is exported as CSV', async ({ hana, ken, open }) => {
  await updateUser(hana, ken, { role: 'admin' });
  const page = await open(hana, 'admin/audit');
  expect(await downloadCsv(page)).toContain('Role: Member → Administrator');
});
