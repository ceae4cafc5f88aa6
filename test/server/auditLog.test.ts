import { expect } from 'vitest';
import { listAuditEntries, removeUser, updatePolicies, updateUser } from '../support/adminRequests';
import { logIn } from '../support/authRequests';
import { expectRefusal, test } from '../support/serverTest';

const exportCsv = async (admin, query = '') =>
  Buffer.from(await (await admin.request(`/admin/audit.csv${query}`)).arrayBuffer()).toString();

test('records who changed what', async ({ hana, ken }) => {
  await updateUser(hana, ken, { role: 'admin', displayName: ken.displayName });
  expect(await listAuditEntries(hana)).toMatchObject([
    {
      action: 'user_updated',
      actor: { id: hana.id },
      target: { id: ken.id },
      detailLines: ['Role: Member → Administrator'],
    },
  ]);
});

test('records nothing for a refused change', async ({ hana }) => {
  await expectRefusal(updateUser(hana, hana, { role: 'member' }), 'last_admin');
  expect(await listAuditEntries(hana)).toEqual([]);
});

test('separates sign-ins from changes', async ({ site, hana, ken }) => {
  await logIn(site, ken.email);
  await updatePolicies(hana, { maxFileSizeMB: 20 });
  expect(await listAuditEntries(hana, 'signIns')).toMatchObject([{ action: 'password_sign_in' }]);
  expect(await listAuditEntries(hana, 'changes')).toMatchObject([
    { detailLines: ['Maximum file size (MB): 50 → 20'] },
  ]);
});

test('excludes other municipalities', async ({ site, hana, ken }) => {
  const riku = await (await site.addTown('Aoba Town')).addStaff('Riku Kato', { role: 'admin' });
  await updateUser(hana, ken, { role: 'admin' });
  expect(await listAuditEntries(riku)).toEqual([]);
});

test('identifies a removed user only by id', async ({ hana, ken }) => {
  await updateUser(hana, ken, { displayName: 'Ken Ito', department: 'Waterworks' });
  await removeUser(hana, ken);
  const csv = await exportCsv(hana);
  expect(csv).toContain(`Former user,,${ken.id}`);
  expect(csv).not.toMatch(/Ken|Waterworks/);
});

test('exports a byte-order mark and headings with the time zone', async ({ hana }) => {
  expect(await exportCsv(hana, '?timeZone=UTC')).toMatch(
    /^\ufeffTime \(UTC\),Action,.*\r\n\d{4}-\d\d-\d\d \d\d:\d\d:\d\d,/,
  );
});

test('exports a name that starts with = as text', async ({ hana, ken }) => {
  await updateUser(hana, ken, { displayName: '=1+1' });
  expect(await exportCsv(hana)).toContain(`,'=1+1,${ken.email},`);
});
