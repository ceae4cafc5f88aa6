import { expect, test } from '@jest/globals';
import { adminApi } from '@kairan/contract';
import {
  createFixtures,
  fillField,
  findByText,
  pressControl,
  renderSignedInApp,
} from '../support/phone';

async function openAdminScreen(admin: { email: string }, name: RegExp) {
  await renderSignedInApp(admin);
  await pressControl('Settings');
  await pressControl(/^Admin/);
  await pressControl(name);
}

test('an invited user appears in the user list', async () => {
  const { town, hana } = await createFixtures();
  await openAdminScreen(hana, /^Users/);

  await pressControl('Invite user');
  await fillField('Email', `yui@${town.domain}`);
  await fillField('Name', 'Yui Abe');
  await pressControl('Send invitation');

  expect(await findByText('Yui Abe')).toBeOnTheScreen();
});

test('unticking a file type saves the policy', async () => {
  const { hana } = await createFixtures();
  await openAdminScreen(hana, /^Policies/);

  await pressControl('PDF', 'checkbox');
  await pressControl('Save');

  await findByText('Saved');
  const response = await hana.request(adminApi.getPolicies.path);
  expect((await response.json()).allowedFileTypes).not.toContain('pdf');
});
