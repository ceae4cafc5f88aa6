/** Every screen and state of the browser app, in groups that share one sign-in. */

import { expect } from '@playwright/test';
import type { CatalogueData } from './data';
import type { ScreenState, Steps } from './screenState';
import { ADMIN_STATES } from './states/admin';
import { CHAT_STATES } from './states/chat';
import { CIRCULAR_STATES } from './states/circulars';
import { FILE_STATES } from './states/files';
import { NEW_USER_STATES } from './states/newUser';
import { ROOM_STATES } from './states/rooms';
import { SEARCH_STATES } from './states/search';
import { SETTINGS_STATES } from './states/settings';
import { SIGNED_OUT_STATES } from './states/signedOut';
import { WIKI_STATES } from './states/wiki';

interface StateGroup {
  name: string;
  user?: 'admin' | 'newUser';
  states: ScreenState[];
}

export const CATALOGUE: StateGroup[] = [
  { name: 'sign-in', states: SIGNED_OUT_STATES },
  { name: 'new user', user: 'newUser', states: NEW_USER_STATES },
  { name: 'chat', user: 'admin', states: CHAT_STATES },
  { name: 'room and search', user: 'admin', states: [...ROOM_STATES, ...SEARCH_STATES] },
  { name: 'file and wiki', user: 'admin', states: [...FILE_STATES, ...WIKI_STATES] },
  { name: 'settings and admin', user: 'admin', states: [...SETTINGS_STATES, ...ADMIN_STATES] },
  { name: 'circular', user: 'admin', states: CIRCULAR_STATES },
];

/** A browser always knows its server, so it cannot display these. */
export const PHONE_ONLY_ROUTES = ['ServerAddress'];

/** Resets the network conditions of the previous state, shows `state`, and waits for its data. */
export async function showState(state: ScreenState, steps: Steps, data: CatalogueData) {
  const { page, t } = steps;
  await page.unrouteAll();
  await page.context().setOffline(false);
  await state.show(steps, data);
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
}
