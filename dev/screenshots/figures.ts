/** The figures of the README and the guides. Each shows its screens side by side. */

import type { Page } from '@playwright/test';
import type { Language } from '@kairan/contract';
import { en } from '../../app/src/i18n/locales/en';
import { ja } from '../../app/src/i18n/locales/ja';

/** Navigates from the Room list to the state to capture. */
type OpenScreen = (page: Page) => Promise<void>;

export interface Figure {
  name: string;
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

export function listFigures(language: Language): Figure[] {
  const { admin, common, wiki } = STRINGS[language];

  async function searchMessages(page: Page) {
    await clickButtons(page, common.search);
    await page.getByRole('searchbox').fill(language === 'ja' ? '水' : 'shelter');
  }

  return [
    { name: 'phone', viewport: PHONE, screens: [async () => {}, openRoom, searchMessages] },
    { name: 'desktop', viewport: DESKTOP, screens: [(page) => openRoom(page, `${wiki.title}$`)] },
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
