import { expect } from 'vitest';
import {
  adminApi,
  auditApi,
  BYTES_PER_MB,
  Refusal,
  ROSTER_LIMITS,
  rosterApi,
} from '@kairan/contract';
import { getUser, inviteUser, suspendUser } from '../support/adminRequests';
import { expectRefusal, test } from '../support/serverTest';

async function postRoster(admin, content: string, apply: boolean) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'roster.csv');
  const response = await admin.request(`/admin/roster?apply=${apply}`, {
    method: 'POST',
    body: form,
  });
  if (!response.ok) throw Refusal.from(await response.json());
  return rosterApi.importRoster.answer.parse(await response.json());
}

const previewRoster = async (admin, content: string) =>
  (await postRoster(admin, content, false)).items;
const applyRoster = async (admin, content: string) =>
  (await postRoster(admin, content, true)).items;
const createCsv = (...lines: string[]) => ['Email,Name,Department,Role', ...lines].join('\n');
const listUsers = (admin, cursor?: string) => admin.call(adminApi.listUsers, { query: { cursor } });

test('the preview reports the action of each row', async ({ town, hana, ken, aoi }) => {
  const csv = createCsv(
    `yui@${town.domain},Yui Abe,,`,
    `${ken.email},,Waterworks,`,
    `${aoi.email},Aoi Mori,Welfare,Member`,
    'riku,Riku Kato,,',
  );
  expect(await previewRoster(hana, csv)).toMatchObject([
    { row: 2, action: 'invite', displayName: 'Yui Abe' },
    {
      row: 3,
      action: 'update',
      department: 'Waterworks',
      previous: { department: 'Disaster Prevention' },
    },
    { row: 4, action: 'unchanged' },
    { row: 5, action: 'problem', problem: 'The email address is not valid.' },
  ]);
});

test('the preview changes nothing', async ({ town, hana, ken }) => {
  const usersBefore = await listUsers(hana);
  await previewRoster(hana, createCsv(`yui@${town.domain},Yui Abe,,`, `${ken.email},,Waterworks,`));
  expect(await listUsers(hana)).toEqual(usersBefore);
});

test('an import mails each new address, despite a problem in another row', async ({
  site,
  town,
  hana,
}) => {
  await applyRoster(hana, createCsv('invalid,,,', `taro@${town.domain},髙橋 太郎,税務課,`));
  expect((await site.mailTo(`taro@${town.domain}`)).text).toContain('髙橋 太郎 様');
});

test('mail progress counts only the invitations of that import', async ({ town, hana }) => {
  await inviteUser(hana, `earlier@${town.domain}`);
  const { importedAt } = await postRoster(
    hana,
    createCsv(`yui@${town.domain}`, `riku@${town.domain}`),
    true,
  );
  await expect
    .poll(() => hana.call(rosterApi.getMailProgress, { query: { importedAt } }))
    .toEqual({ totalCount: 2, unsentCount: 0, failedCount: 0 });
});

test('a second import of the same file changes nothing', async ({ town, hana, ken }) => {
  const csv = createCsv(`yui@${town.domain},,,`, `${ken.email},Ken Ito,Waterworks,Admin`);
  await applyRoster(hana, csv);
  const auditLogBefore = await hana.call(auditApi.listEntries, { query: {} });

  expect(await applyRoster(hana, csv)).toMatchObject([
    { action: 'unchanged' },
    { action: 'unchanged' },
  ]);
  expect(await hana.call(auditApi.listEntries, { query: {} })).toEqual(auditLogBefore);
});

test('a blank cell and an absent column keep the stored values', async ({ hana }) => {
  await applyRoster(hana, `Email,Name,Department\n${hana.email},Hana Ito,`);
  expect(await getUser(hana, hana)).toMatchObject({
    displayName: 'Hana Ito',
    department: 'Tax Division',
    role: 'admin',
  });
});

test('a user without a row stays active', async ({ hana, ken }) => {
  await applyRoster(hana, createCsv(`${hana.email},,Waterworks,`));
  expect(await getUser(hana, ken)).toMatchObject({ status: 'active' });
});

test('a suspended user is updated and stays suspended', async ({ hana, ken }) => {
  await suspendUser(hana, ken);
  await applyRoster(hana, createCsv(`${ken.email},,Waterworks,`));
  expect(await getUser(hana, ken)).toMatchObject({ status: 'suspended', department: 'Waterworks' });
});

test('a row for another municipality’s user is a problem that reveals no attribute', async ({
  site,
  hana,
}) => {
  const riku = await (
    await site.addTown('Aoba Town')
  ).addStaff('Riku Kato', { department: 'Waterworks' });
  expect(await applyRoster(hana, createCsv(`${riku.email},,,Admin`))).toMatchObject([
    { action: 'problem', displayName: '', department: '' },
  ]);
});

test('demoting the last active administrator is a problem', async ({ town, hana }) => {
  const csv = createCsv(`${hana.email},,,Member`, `yui@${town.domain},,,Admin`);
  expect(await applyRoster(hana, csv)).toMatchObject([
    { problem: 'This would leave no active administrator.' },
    { action: 'invite' },
  ]);
});

test('one import can move the administrator role to another active user', async ({ hana, ken }) => {
  await applyRoster(hana, createCsv(`${hana.email},,,一般`, `${ken.email},,,管理者`));
  expect(await getUser(ken, hana)).toMatchObject({ role: 'member' });
});

test('the user list pages through all imported users', async ({ town, hana }) => {
  await applyRoster(
    hana,
    createCsv(
      ...Array.from({ length: 60 }, (_, index) => `user${index}@${town.domain},Same Name,,`),
    ),
  );
  const firstPage = await listUsers(hana);
  const secondPage = await listUsers(hana, firstPage.next);
  const userIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect([userIds.length, new Set(userIds).size]).toEqual([61, 61]);
});

test.for(['en', 'ja'])(
  'the %s template is importable once filled in',
  async (language, { town, hana }) => {
    const response = await hana.request(rosterApi.getTemplate.path, {
      headers: { 'accept-language': language },
    });
    const csv = `${await response.text()}yui@${town.domain},Yui Abe,Welfare,Admin`;
    expect(await previewRoster(hana, csv)).toMatchObject([
      { displayName: 'Yui Abe', department: 'Welfare', role: 'admin' },
    ]);
  },
);

test('a file over the size limit is refused', async ({ hana }) => {
  const content = 'a'.repeat(ROSTER_LIMITS.fileSizeMB * BYTES_PER_MB + 1);
  await expectRefusal(previewRoster(hana, content), 'roster_too_large');
});
