/** Steps that use the browser itself: its service worker, downloads and input method. */

import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { button } from './steps';

const IME_KEY_CODE = 229;

export function waitForServiceWorker(page: Page) {
  return expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

/** Presses "Export CSV", and returns the text of the downloaded file. */
export async function downloadCsv(page: Page): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export CSV').click(),
  ]);
  return readFile(await download.path(), 'utf8');
}

/** Sends an IME's events to the focused input. */
export async function startIme(page: Page) {
  const session = await page.context().newCDPSession(page);
  return {
    composeText: (text: string) =>
      session.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      }),
    pressEnter: () =>
      session.send('Input.dispatchKeyEvent', {
        type: 'rawKeyDown',
        key: 'Enter',
        windowsVirtualKeyCode: IME_KEY_CODE,
      }),
    commitText: (text: string) => session.send('Input.insertText', { text }),
  };
}
