import '../support/phone/fileModules';

import { afterEach, beforeAll, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { bookmarksApi } from '@kairan/contract';
import { FLOWS } from '../../app/src/navigation/screens';
import { createFixtures, findWithListLayout, renderApp, storeSession } from '../support/phone';
import { setLaunchUrl, setWindowSize, WINDOW_SIZES } from '../support/phone/systemEvents';
import { saveWiki } from '../support/wiki';

/** For each route, a text that its screen shows once its data has loaded. */
const EXPECTED_TEXTS = {
  ServerAddress: 'Connect',
  SignIn: 'Use single sign-on',
  SetPassword: 'Set your password',
  ForgotPassword: 'Send the link',
  SsoCallback: 'Back to sign-in',
  ChangePassword: 'Save new password',
  Devices: 'This device',
  RoomList: 'Typhoon 14 response',
  NewRoom: 'Disaster Prevention',
  NewDirectChat: 'Disaster Prevention',
  Room: 'East gym is open',
  AboutRoom: 'Disaster Prevention',
  EditRoom: 'Joinable by search',
  AddMembers: 'Disaster Prevention',
  Profile: 'Disaster Prevention · Midori City',
  Wiki: 'Keys',
  WikiEditor: 'Preview',
  WikiHistory: 'Edited the text',
  WikiVersion: 'Keys',
  CircularOptions: 'Add to message',
  CircularBoard: 'Remind the rest',
  PendingCirculars: 'No circular awaits your answer.',
  Transcript: 'First day',
  ReadLater: 'East gym is open',
  Search: 'All rooms',
  FileViewer: 'Save or share',
  SharedFiles: 'report.pdf',
  MyFiles: 'report.pdf',
  Settings: 'Signed-in devices',
  MyProfile: 'Choose icon',
  Notifications: 'Notifications on',
  Preferences: 'Same as device',
  Admin: 'Audit log',
  AdminUsers: 'Ken Sato',
  AdminUser: 'Suspend',
  AdminInvite: 'Send invitation',
  AdminRoster: 'Download template',
  AdminPolicies: 'Office documents',
  AdminAudit: 'Nothing has been recorded yet.',
};

/** Jest has no native scroll view, so the timeline's initial scroll never arrives. */
const SCROLL_WARNING = 'LegendList bootstrap initial scroll aborted';

let hana;
let pathParams;
let consoleSpies;

beforeAll(async () => {
  const fixtures = await createFixtures();
  const { ken, room } = fixtures;
  hana = fixtures.hana;
  const message = await ken.send(room.id, 'East gym is open');
  await hana.call(bookmarksApi.create, { body: { messageId: message.id } });
  await saveWiki(ken, room, '# Shelter\n- [ ] Keys\n\n| Gym | Beds |\n|---|---|\n| East | 80 |');
  const { createFile, sendFile } = globalThis.host.uploads;
  const { attachment } = await sendFile(hana, createFile(room));
  const circular = await hana.send(room.id, 'Please confirm the rota', { circular: {} });
  pathParams = {
    roomId: room.id,
    userId: ken.id,
    messageId: circular.id,
    attachmentId: attachment.id,
    version: 1,
  };
});

beforeEach(() => {
  consoleSpies = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockReturnValue());
});
afterEach(() => consoleSpies.forEach((spy) => spy.mockRestore()));

function listConsoleMessages() {
  return consoleSpies
    .flatMap((spy) => spy.mock.calls.map((values) => values.join(' ')))
    .filter((message) => !message.includes(SCROLL_WARNING));
}

async function launchRoute(routeName: string) {
  const memberScreen = FLOWS.member.screens[routeName];
  const { path } = memberScreen ?? FLOWS.guest.screens[routeName];
  setLaunchUrl(`kairan://app/${path.replace(/:(\w+)/g, (_, name) => pathParams[name])}`);
  if (memberScreen) await storeSession(hana);
  await renderApp();
}

test('every route has an expected text', () => {
  const routeNames = Object.values(FLOWS).flatMap(({ screens }) => Object.keys(screens));

  expect(new Set(Object.keys(EXPECTED_TEXTS))).toEqual(new Set(routeNames));
});

describe.each(['phone', 'tablet'])('on a %s', (sizeName) => {
  test.each(Object.entries(EXPECTED_TEXTS))(
    '%s renders without an error or a warning',
    async (routeName, expectedText) => {
      setWindowSize(WINDOW_SIZES[sizeName]);

      await launchRoute(routeName);

      await findWithListLayout(() => screen.getAllByText(expectedText)[0]);
      expect(listConsoleMessages()).toEqual([]);
    },
  );
});
