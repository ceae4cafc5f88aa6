/** Links, crashes, the keyboard, Android's Back, gestures and screen readers. */
import { describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo, Keyboard, Platform, RefreshControl, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { phoneFiles } from '../../app/src/platform/phone/files';
import {
  createFixtures,
  fillField,
  findByRole,
  findByText,
  longPressText,
  openRoom,
  pressControl,
  renderApp,
  renderSignedInApp,
  signIn,
  site,
  storeSession,
} from '../support/phone';
import {
  openLink,
  pressAndroidBack,
  setKeyboardHeight,
  setLaunchUrl,
  setWindowSize,
  WINDOW_SIZES,
} from '../support/phone/systemEvents';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

const APP_URL = 'https://chat.city.example/app';

async function renderRoom(messageText = 'East gym is open', deviceOverrides = {}) {
  const fixtures = await createFixtures();
  await fixtures.ken.send(fixtures.room.id, messageText);
  await renderSignedInApp(fixtures.hana, deviceOverrides);
  await openRoom(fixtures.room.name);
  return fixtures;
}

describe('an https link', () => {
  test('opens its screen in the running app', async () => {
    const { hana, room } = await createFixtures();
    await renderSignedInApp(hana);

    await openLink(`${APP_URL}/rooms/${room.id}`);

    expect(await findByRole('heading', room.name)).toBeOnTheScreen();
  });

  test('that launched the app opens after signing in', async () => {
    const { hana, room } = await createFixtures();
    setLaunchUrl(`${APP_URL}/rooms/${room.id}`);
    await renderApp();

    await signIn(hana);

    expect(await findByRole('heading', room.name)).toBeOnTheScreen();
  });

  test('that launched the app does not open again when the activity is recreated', async () => {
    setLaunchUrl(`${APP_URL}/set-password?code=1`);
    await renderApp();
    await findByText('Set your password');

    await screen.unmount();
    await renderApp();

    expect(await findByRole('button', 'Sign in')).toBeOnTheScreen();
  });

  test('supplies its code to a password form that is already open', async () => {
    const { ken } = await createFixtures();
    await renderApp();
    await fillField('Email', ken.email);
    await pressControl('Forgot your password?');
    await pressControl('Send the link');
    await pressControl('I have the code');

    await openLink(`${APP_URL}/set-password?code=${(await site.mailTo(ken.email)).code}`);
    await fillField('New password', 'typhoon season shelter');
    await pressControl('Set password and sign in');

    expect(await findByRole('button', 'New room')).toBeOnTheScreen();
  });
});

describe('after a room screen crashes', () => {
  async function crashRoomWithDraft() {
    const useIsCrashing = create(() => false);
    function DropTarget({ children }) {
      if (useIsCrashing()) throw new Error('Injected render error');
      return children;
    }
    await renderRoom(undefined, { files: { ...phoneFiles, DropTarget } });
    await fillField('Message', 'Blankets are on the way');
    const consoleError = jest.spyOn(console, 'error').mockReturnValue();
    useIsCrashing.setState(true);
    await findByText(/^This screen could not be shown/);
    useIsCrashing.setState(false);
    consoleError.mockRestore();
  }

  test('Back leads to the room list, which shows the draft', async () => {
    await crashRoomWithDraft();

    await pressControl('Back');

    expect(await findByText('Draft: Blankets are on the way')).toBeOnTheScreen();
  });

  test('Retry restores the composer with its draft', async () => {
    await crashRoomWithDraft();

    await pressControl('Retry');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Blankets are on the way');
  });
});

describe('the message menu', () => {
  test('opens on a long press of a link', async () => {
    await renderRoom('https://example.org/alerts');

    await userEvent.longPress(await findByRole('link', 'https://example.org/alerts'));

    expect(await findByRole('button', 'Quote')).toBeOnTheScreen();
  });

  test('gives haptic feedback on a long press', async () => {
    jest.mocked(impactAsync).mockClear();
    await renderRoom();

    await longPressText('East gym is open');

    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test('does not cover a toast', async () => {
    let emitPushEvent;
    const onNotification = (listener) => void (emitPushEvent = listener);
    await renderRoom(undefined, { push: { register: async () => undefined, onNotification } });
    await longPressText('East gym is open');

    emitPushEvent({ type: 'received', notification: { title: 'All staff', body: 'Drill at 10' } });

    const [overlay] = screen.container.queryAll(({ type }) => /Modal|FullWindowOverlay/.test(type));
    expect(await within(overlay).findByText('Drill at 10')).toBeOnTheScreen();
  });

  test('has a visible button while a screen reader runs', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
    await renderRoom();

    const button = await findByRole('button', 'Message actions');

    await waitFor(() => expect(button).toBeVisible());
  });
});

describe('the keyboard', () => {
  function sumAncestorPadding(element): number {
    if (!element) return 0;
    const { paddingBottom = 0 } = StyleSheet.flatten(element.props.style) ?? {};
    return paddingBottom + sumAncestorPadding(element.parent);
  }

  test('is dismissed when a dialog opens', async () => {
    const { hana } = await createFixtures();
    await renderSignedInApp(hana);
    await pressControl('New room');
    await fillField('Name', 'Autumn festival');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressControl('Back');

    await findByRole('button', 'Discard');
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('raises a sheet whose search field is focused', async () => {
    await renderRoom();
    await pressControl('Emoji');
    const searchField = await findByRole('searchbox', /emoji/i);
    const initialPadding = sumAncestorPadding(searchField);

    await fireEvent(searchField.parent, 'focus');
    setKeyboardHeight(300);

    await waitFor(() => expect(sumAncestorPadding(searchField)).toBe(initialPadding + 300));
  });

  test('replaces the header on a phone in landscape', async () => {
    setWindowSize(WINDOW_SIZES.landscapePhone);
    const { room } = await renderRoom();
    await findByRole('heading', room.name);

    setKeyboardHeight(200);

    await waitFor(() => expect(screen.queryByRole('heading', { name: room.name })).toBeNull());
  });
});

test('pulling the room list fetches a change that no event announced', async () => {
  const { hana, room } = await createFixtures();
  await renderSignedInApp(hana);
  await findByText(room.name);
  await site.db
    .updateTable('rooms')
    .set({ name: 'Flood watch' })
    .where('id', '=', room.id)
    .execute();

  await RefreshControl.latestRef.props.onRefresh();

  expect(await findByText('Flood watch')).toBeOnTheScreen();
});

test('a connection that closes during a download is reported as unreachable', async () => {
  const body = { pipeTo: () => Promise.reject(new Error('The network connection was lost.')) };

  await expect(phoneFiles.createTemporaryFile({ body }, 'report.pdf')).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test('a refused sign-in is announced to the screen reader', async () => {
  await renderApp();

  await signIn({ email: 'nobody@city.example' });

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Your account has not been set up by an administrator.',
    ),
  );
});

test('a count of one is translated into Japanese', async () => {
  const { hana } = await createFixtures();
  const room = await hana.createRoom([], { name: 'Notes' });
  await AsyncStorage.setItem('preference/language', '"ja"');
  await storeSession(hana);
  setLaunchUrl(`${APP_URL}/rooms/${room.id}`);

  await renderApp();

  expect(await findByText('メンバー 1人')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  describe('Android’s Back', () => {
    test('closes the third pane and leaves the room open', async () => {
      setWindowSize(WINDOW_SIZES.tablet);
      const { room } = await renderRoom();
      await pressControl('Room info');
      await findByRole('heading', 'Room info');

      await pressAndroidBack();

      expect(screen.queryByRole('heading', { name: 'Room info' })).toBeNull();
      expect(screen.getByRole('heading', { name: room.name })).toBeOnTheScreen();
    });

    test('asks before it discards a form', async () => {
      const { hana } = await createFixtures();
      await renderSignedInApp(hana);
      await pressControl('New room');
      await fillField('Name', 'Autumn festival');

      await pressAndroidBack();

      expect(await findByRole('button', 'Discard')).toBeOnTheScreen();
    });
  });
}
