/** The browser steps that attach files. */

import type { Locator, Page } from '@playwright/test';
import { button, dialog } from './steps';

export interface SampleFile {
  name: string;
  buffer: Buffer;
}

export async function chooseFiles(trigger: Locator, files: SampleFile[]) {
  const [fileChooser] = await Promise.all([
    trigger.page().waitForEvent('filechooser'),
    trigger.click(),
  ]);
  await fileChooser.setFiles(
    files.map((file) => ({ ...file, mimeType: 'application/octet-stream' })),
  );
}

export async function attachFiles(page: Page, ...files: SampleFile[]) {
  await button(page, /^(Attach|添付)$/).click();
  await chooseFiles(button(dialog(page), /^(Choose files|ファイルを選択)$/), files);
}

export const getUploadChip = (page: Page, name: string) =>
  page.getByRole('group', { name, exact: true });

/** Returns a live array of the `Content-Range` header of each upload request. */
export function recordUploadRanges(page: Page): string[] {
  const ranges: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/attachments'))
      ranges.push(request.headers()['content-range']);
  });
  return ranges;
}
