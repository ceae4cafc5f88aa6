/** The figures of the README and the guides. Each shows its screens side by side. */

import type { Page } from '@playwright/test';
import type { Language } from '@kairan/contract';
import { en } from '../../app/src/i18n/locales/en';
import { ja } from '../../app/src/i18n/locales/ja';

/** Navigates from the Room list to the state to capture. */
type OpenScreen = (page: Page) => Promise<void>;

export interface Figure {
  name: string;
  /** The sample user who signs in. The administrator by default. */
  email?: string;
  viewport: { width: number; height: number };
  screens: OpenScreen[];
}

const PHONE = { width: 390, height: 760 };
const DESKTOP = { width: 1360, height: 760 };
const ROOM_NAME = 'Typhoon 14 response';

export const STRINGS = { en, ja };

async function clickButtons(page: Page, ...names: string[]) {
  for (const name of names) {
    await page
      .getByRole('button', { name: new RegExp(`^${name}`) })
      .last()
      .click();
  }
}

async function openRoom(page: Page, ...buttonNames: string[]) {
  await page.getByRole('link', { name: ROOM_NAME }).last().click();
  await page.getByRole('article').first().waitFor();
  await clickButtons(page, ...buttonNames);
}

function openSafetyCheck(page: Page) {
  return page.getByRole('link', { name: 'All staff' }).last().click();
}

export function listFigures(language: Language): Figure[] {
  const { admin, circulars, common, wiki } = STRINGS[language];

  async function composeSafetyCheck(page: Page) {
    await openRoom(page, circulars.ask);
    await page.getByRole('radio', { name: circulars.form.safety }).click();
  }

  async function openBoard(page: Page) {
    await openSafetyCheck(page);
    await clickButtons(page, circulars.card.openBoard);
  }

  async function searchMessages(page: Page) {
    await clickButtons(page, common.search);
    await page.getByRole('searchbox').fill(language === 'ja' ? '水' : 'shelter');
  }

  return [
    { name: 'phone', viewport: PHONE, screens: [async () => {}, openRoom, searchMessages] },
    { name: 'desktop', viewport: DESKTOP, screens: [(page) => openRoom(page, `${wiki.title}$`)] },
    {
      name: 'circular',
      // Yui is both a recipient of the sample safety check and the owner of its room.
      email: 'yui@midori.example',
      viewport: PHONE,
      screens: [composeSafetyCheck, openSafetyCheck, openBoard],
    },
    {
      name: 'admin',
      viewport: PHONE,
      screens: [admin.users, admin.roster, admin.policies].map(
        ({ title }) =>
          (page) =>
            clickButtons(page, common.settings, admin.title, title),
      ),
    },
  ];
}
