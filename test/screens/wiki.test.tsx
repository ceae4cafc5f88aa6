import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { createExternalRoom } from '../support/externalRoom';
import {
  createFixtures,
  fillField,
  findByRole,
  findByText,
  openRoom,
  pressControl,
  renderSignedInApp,
  site,
} from '../support/phone';
import { getWiki, saveWiki } from '../support/wiki';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));

async function openWiki(user, room) {
  await renderSignedInApp(user);
  await openRoom(room.name);
  await pressControl(/^Wiki: /);
}

test('pressing a checkbox saves it', async () => {
  const { hana, ken, room } = await createFixtures();
  await saveWiki(ken, room, '# Shelter\n- [ ] Keys');
  await openWiki(hana, room);

  await pressControl('Keys', 'checkbox');

  await findByText(/^Last edited by Hana Tanaka/);
  expect((await getWiki(ken, room)).body).toBe('# Shelter\n- [x] Keys');
});

test('a link opens in the in-app browser', async () => {
  const { hana, room } = await createFixtures();
  await saveWiki(hana, room, '[Map](https://example.org/map)');
  await openWiki(hana, room);

  await pressControl('Map', 'link');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.org/map');
});

test('the toolbar formats the native selection', async () => {
  const { hana, room } = await createFixtures();
  await saveWiki(hana, room, '必ず施錠する');
  await openWiki(hana, room);
  await pressControl('Edit wiki');
  const input = await screen.findByLabelText('Wiki text');

  await fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 2, end: 4 } } });
  await pressControl('Bold');

  expect(input).toHaveDisplayValue('必ず**施錠**する');
});

test('a body above the length limit disables Save with a reason', async () => {
  const { hana, room } = await createFixtures();
  await saveWiki(hana, room, 'text');
  await openWiki(hana, room);
  await pressControl('Edit wiki');

  await fillField('Wiki text', 'a'.repeat(20_001));

  expect(await findByText('A wiki can have at most 20,000 characters.')).toBeOnTheScreen();
  expect(await findByRole('button', 'Save')).toBeDisabled();
});

test('a read-only room offers no way to change the wiki', async () => {
  const { room, owner, guest, disableCrossContact } = await createExternalRoom(site);
  await saveWiki(owner, room, '- [ ] Keys');
  await disableCrossContact(guest);

  await openWiki(guest, room);

  expect(await findByRole('checkbox', 'Keys')).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Edit wiki' })).toBeNull();
});

test('a refused checkbox change is reverted', async () => {
  const { room, owner, guest, disableCrossContact } = await createExternalRoom(site);
  await saveWiki(owner, room, '- [ ] Keys');
  await openWiki(guest, room);
  await findByRole('checkbox', 'Keys');
  await disableCrossContact(guest);

  await pressControl('Keys', 'checkbox');

  await findByText(/^This room is read-only/);
  expect(await screen.findByRole('checkbox', { name: 'Keys', checked: false })).toBeOnTheScreen();
});
