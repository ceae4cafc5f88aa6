/** Playwright's `test`, with the production app on a real server, and a browser for each person. */

import { fileURLToPath } from 'node:url';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Room } from '@kairan/contract';
import { CAST } from './cast';
import { createSiteFixture, PASSWORD, type Site, type Staff, type Town } from './site';
import { button, signIn } from './steps';

interface Fixtures {
  town: Town;
  hana: Staff;
  ken: Staff;
  aoi: Staff;
  room: Room;
  /** A browser in which nobody has signed in. */
  newBrowser(options?: BrowserContextOptions): Promise<Page>;
  /** Opens an address under `/app/` in a new browser, and signs in through the screen. */
  open(person: { email: string }, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures, { site: Site }>({
  site: [
    createSiteFixture({
      browserAppDir: fileURLToPath(new URL('../../app/dist/web', import.meta.url)),
    }),
    { scope: 'worker' },
  ],
  ...CAST,

  async newBrowser({ browser, site }, provide) {
    const problems: string[] = [];
    await provide(async (options) => {
      const context = await browser.newContext({ baseURL: `${site.url}/app/`, ...options });
      context.on('weberror', (error) => problems.push(String(error.error().stack)));
      context.on(
        'request',
        (request) =>
          /^https?:\/\/(?!localhost|127\.0\.0\.1)/.test(request.url()) &&
          problems.push(`Asked another host for ${request.url()}`),
      );
      context.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) problems.push(message.text());
      });
      return context.newPage();
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(problems).toEqual([]);
  },

  async open({ newBrowser }, provide) {
    await provide(async ({ email }, path = '', options = {}) => {
      const page = await newBrowser(options);
      await page.goto(path);
      await signIn(page, email, PASSWORD);
      await expect(button(page, /^(Sign in|ログイン)$/)).toBeHidden();
      return page;
    });
  },
});
