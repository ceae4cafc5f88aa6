import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, ScrollView } from 'react-native';
import { removeUser } from '../support/adminRequests';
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
import { createDirectChat, getRoom } from '../support/roomRequests';

test('a room’s row shows its draft', async () => {
  const { hana, room } = await createFixtures();
  await renderSignedInApp(hana);
  await openRoom(room.name);

  await fillField('Message', 'Blankets\nare on the way');
  await pressControl('Back');

  expect(await findByText('Draft: Blankets are on the way')).toBeOnTheScreen();
});

test('New room scrolls its search field to the top when the keyboard opens', async () => {
  const { town, hana } = await createFixtures();
  // The list scrolls only if its content is taller than its viewport.
  for (let index = 0; index < 20; index++) await town.addStaff(`Member ${index}`);
  await renderSignedInApp(hana);
  await pressControl('New room');
  await findByRole('checkbox', /Ken Sato/);
  const searchField = screen.getByLabelText('Name or department');
  let container = searchField;
  while (!container.props.onLayout) container = container.parent;
  await fireEvent(container, 'layout', { nativeEvent: { layout: { y: 340 } } });
  await fireEvent(searchField, 'focus');

  await act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 340 })),
  );
});

test('an open direct chat becomes read-only when the other user is removed', async () => {
  const { hana, ken } = await createFixtures();
  await createDirectChat(hana, ken);
  await renderSignedInApp(hana);
  await openRoom('Ken Sato');

  await act(() => removeUser(hana, ken));

  expect(await findByText(/the other person’s account has been removed/)).toBeOnTheScreen();
});

describe('Room info', () => {
  test('a direct chat offers no membership controls', async () => {
    const { hana, ken } = await createFixtures();
    await createDirectChat(hana, ken);
    await renderSignedInApp(hana);
    await openRoom('Ken Sato');

    await pressControl('Room info');

    await findByRole('button', /Ken Sato/);
    expect(
      screen.queryAllByRole('button', { name: /Leave room|Edit room|Add members|Actions for/ }),
    ).toEqual([]);
  });

  test('the owner of a read-only room can remove members, but not manage the room', async () => {
    const { owner, room, disableCrossContact } = await createExternalRoom(site);
    await disableCrossContact(owner);
    await renderSignedInApp(owner);
    await openRoom(room.name);

    await pressControl('Room info');
    await pressControl('Actions for Daisuke Ito');

    expect(await findByRole('button', 'Remove from room')).toBeOnTheScreen();
    expect(
      screen.queryAllByText(/Make owner|Edit room|Add members/, { includeHiddenElements: true }),
    ).toEqual([]);
  });
});

describe('Settings', () => {
  test('a member on a phone sees neither Admin nor the send key', async () => {
    const { ken } = await createFixtures();
    await renderSignedInApp(ken);

    await pressControl('Settings');

    await findByRole('button', 'Sign out');
    expect(screen.queryAllByText(/^(Admin|Send with)$/)).toEqual([]);
  });

  test('turning off a room’s switch mutes it', async () => {
    const { ken, room } = await createFixtures();
    await renderSignedInApp(ken);
    await pressControl('Settings');
    await pressControl(/^Notifications/);

    await pressControl(room.name, 'switch');
    await pressControl('Back');

    expect(await findByText('1 room muted')).toBeOnTheScreen();
    expect((await getRoom(ken, room)).muted).toBe(true);
  });

  test('a language change applies immediately', async () => {
    const { ken } = await createFixtures();
    await renderSignedInApp(ken);
    await pressControl('Settings');
    await pressControl(/^Language/);

    await pressControl('日本語', 'radio');

    expect(await findByText('端末の設定に従う')).toBeOnTheScreen();
  });
});

describe('push', () => {
  async function renderWithPushService({ isPermissionGranted = true } = {}) {
    const { ken, room } = await createFixtures();
    const deviceToken = { token: `token-${ken.id}`, platform: 'ios' };
    const onNotification = jest.fn((_listener) => () => {});
    const register = async () => (isPermissionGranted ? deviceToken : null);
    await renderSignedInApp(ken, { push: { register, onNotification } });

    const notification = { roomId: room.id, title: room.name, body: 'Hana Tanaka: Hello' };
    const [listener] = onNotification.mock.lastCall;
    const emitEvent = (type) => act(() => listener({ type, notification }));
    return { room, deviceToken, emitEvent };
  }

  test('the device token is registered after sign-in', async () => {
    const { deviceToken } = await renderWithPushService();

    await waitFor(async () => {
      const rows = await site.db.selectFrom('deviceTokens').select(['token', 'platform']).execute();
      expect(rows).toContainEqual(deviceToken);
    });
  });

  test('tapping an in-app notification opens its room', async () => {
    const { emitEvent } = await renderWithPushService();

    await emitEvent('received');
    await pressControl(/Hana Tanaka: Hello/, 'link');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  test('tapping a system notification opens its room', async () => {
    const { emitEvent } = await renderWithPushService();

    await emitEvent('opened');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  test('the visible room raises no in-app notification', async () => {
    const { room, emitEvent } = await renderWithPushService();
    await openRoom(room.name);

    await emitEvent('received');

    expect(screen.queryByText('Hana Tanaka: Hello')).toBeNull();
  });

  test('a denied permission shows a hint that opens the system settings', async () => {
    await renderWithPushService({ isPermissionGranted: false });

    await pressControl('Settings');
    await pressControl('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
