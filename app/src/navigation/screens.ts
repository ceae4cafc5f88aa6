/** Which screens exist in each state of the session, and their addresses. */

import type { LinkingOptions } from '@react-navigation/native';
import { adminScreens } from '../features/admin';
import { accountScreens, guestScreens, serverScreens } from '../features/auth';
import { bookmarkScreens } from '../features/bookmarks';
import { chatScreens } from '../features/chat';
import { circularScreens } from '../features/circulars';
import { fileScreens } from '../features/files';
import { peopleScreens } from '../features/people';
import { roomScreens } from '../features/rooms';
import { searchScreens } from '../features/search';
import { settingsScreens } from '../features/settings';
import { transcriptScreens } from '../features/transcripts';
import { wikiScreens } from '../features/wiki';
import type { Routes, Screens } from '../shared/routes';

export type Flow = ReturnType<typeof createFlow>;

function createFlow(home: keyof Routes, screens: Screens) {
  const addresses = Object.entries(screens).map(([name, { component: _, ...address }]) => [
    name,
    address,
  ]);
  const linking: LinkingOptions<Routes> = {
    // The system delivers https links only for the host that app.config.js associates.
    prefixes: ['kairan://', 'https://*'],
    config: { path: 'app', initialRouteName: home, screens: Object.fromEntries(addresses) },
  };
  return { home, screens, linking };
}

export const FLOWS = {
  withoutServer: createFlow('ServerAddress', serverScreens),
  guest: createFlow('SignIn', guestScreens),
  member: createFlow('RoomList', {
    ...accountScreens,
    ...adminScreens,
    ...bookmarkScreens,
    ...chatScreens,
    ...circularScreens,
    ...fileScreens,
    ...peopleScreens,
    ...roomScreens,
    ...searchScreens,
    ...settingsScreens,
    ...transcriptScreens,
    ...wikiScreens,
  }),
};
