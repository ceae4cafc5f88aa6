/** Links, crashes, the keyboard, Android's Back, gestures and screen readers. */
import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { phoneFiles } from '../../app/src/platform/phone/files';
import {
  createFixtures,
  fillField,
  findByRole,
  findByText,
  openRoom,
  pressControl,
  renderApp,
  renderSignedInApp,
  signIn,
  site,
} from '../support/phone';
import { openLink, setLaunchUrl } from '../support/phone/systemEvents';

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

    await fireEvent(await findByText('East gym is open'), 'longPress', { nativeEvent: {} });

    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test('has a visible button while a screen reader runs', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
    await renderRoom();

    const button = await findByRole('button', 'Message actions');

    await waitFor(() => expect(button).toBeVisible());
  });
});
