import { readFile, writeFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { BYTES_PER_MB, filesApi, peopleApi } from '@kairan/contract';
import { createPdfContent } from '../../dev/uploadForm';
import { updatePolicies } from '../support/adminRequests';
import { test } from '../support/browserTest';
import { attachFiles, chooseFiles, getUploadChip, recordUploadRanges } from '../support/fileSteps';
import { createJapanesePdf, createSolidImage, getPixelColor } from '../support/sampleFiles';
import { button, composer, dialog, messageRow, say } from '../support/steps';
import {
  computeChecksum,
  createFile,
  downloadBytes,
  downloadChecksum,
  sendFile,
} from '../support/uploads';

test('acceptance 7: a 12 MP photo is stored at 2048 px and the meter rises by that size @both', async ({
  open,
  hana,
  ken,
  room,
}) => {
  const [page, connection] = await Promise.all([open(hana, `rooms/${room.id}`), ken.connect()]);
  const uploadRanges = recordUploadRanges(page);
  const buffer = await createSolidImage(4000, 3000, 'teal').jpeg().toBuffer();

  await attachFiles(page, { name: 'damage.jpg', buffer });
  await button(page, 'Send').click();

  const [attachment] = (await connection.hears('message:new')).attachments;
  const storedImage = await downloadBytes(ken, `/attachments/${attachment.id}`);
  expect(await sharp(storedImage).metadata()).toMatchObject({ width: 2048, height: 1536 });
  expect(uploadRanges).toEqual([`bytes 0-${storedImage.length - 1}/${storedImage.length}`]);
  await expect(button(page, 'Open damage.jpg').locator('img')).toHaveJSProperty(
    'naturalWidth',
    640,
  );
  await page.goto('settings');
  await expect(
    page.getByText(`${Math.ceil(storedImage.length / 1024)} KB of 300 MB used`),
  ).toBeVisible();
});

test('acceptance 8: with 299 MB used, a 5 MB file is refused before upload @both', async ({
  open,
  site,
  hana,
  room,
}) => {
  await site.db
    .updateTable('users')
    .set({ storageUsedBytes: 299 * BYTES_PER_MB })
    .where('id', '=', hana.id)
    .execute();
  const page = await open(hana, `rooms/${room.id}`);
  const uploadRanges = recordUploadRanges(page);

  await attachFiles(page, { name: 'report.pdf', buffer: createPdfContent(5 * BYTES_PER_MB) });

  await expect(page.getByRole('alert')).toHaveText('Storage full. Delete files to free space.');
  await button(page, 'My files').click();
  await expect(page.getByText('299 MB of 300 MB used')).toBeVisible();
  expect(uploadRanges).toEqual([]);
  expect((await hana.call(filesApi.listOwnFiles, { query: {} })).items).toEqual([]);
});

test('acceptance 9: a PDF is rejected once the administrator has disallowed PDFs @both', async ({
  open,
  hana,
  ken,
  room,
}) => {
  await updatePolicies(hana, { allowedFileTypes: ['image', 'text'] });
  const page = await open(ken, `rooms/${room.id}`);
  const uploadRanges = recordUploadRanges(page);

  await attachFiles(page, { name: 'report.pdf', buffer: createPdfContent(1000) });

  await expect(page.getByRole('alert')).toHaveText(
    'Your administrator does not allow this file type (PDF).',
  );
  expect(uploadRanges).toEqual([]);
});

test('files dropped onto the room are sent in one message @wide', async ({
  open,
  hana,
  ken,
  room,
}, testInfo) => {
  const [page, connection] = await Promise.all([open(hana, `rooms/${room.id}`), ken.connect()]);
  const fileNames = ['shelters.csv', 'memo.txt'];
  const paths = fileNames.map((fileName) => testInfo.outputPath(fileName));
  await Promise.all(paths.map((path) => writeFile(path, 'East gym,42')));
  await expect(composer(page)).toBeVisible();

  // The DevTools protocol produces the same trusted events as a drag from the desktop.
  const devTools = await page.context().newCDPSession(page);
  const drag = { x: 800, y: 400, data: { items: [], files: paths, dragOperationsMask: 1 } };
  await devTools.send('Input.dispatchDragEvent', { type: 'dragEnter', ...drag });
  await devTools.send('Input.dispatchDragEvent', { type: 'dragOver', ...drag });
  await expect(page.getByText('Drop files here to attach them')).toBeVisible();
  await devTools.send('Input.dispatchDragEvent', { type: 'drop', ...drag });
  await button(page, 'Send').click();

  const { attachments } = await connection.hears('message:new');
  expect(attachments.map(({ fileName }) => fileName)).toEqual(fileNames);
});

test('a pasted screenshot is attached @wide', async ({ open, hana, room }) => {
  const page = await open(hana, `rooms/${room.id}`, { permissions: ['clipboard-write'] });
  const png = await createSolidImage(40, 30, 'teal').png().toBuffer();
  await composer(page).focus();
  await page.evaluate(
    (bytes) => {
      const blob = new Blob([new Uint8Array(bytes)], { type: 'image/png' });
      return navigator.clipboard.write([new ClipboardItem({ 'image/png': blob })]);
    },
    [...png],
  );

  await page.keyboard.press('ControlOrMeta+V');

  await expect(getUploadChip(page, 'image.jpg')).toContainText('JPG');
});

test('the browser converts HEIC, rotated and transparent images to upright, opaque JPEGs', async ({
  open,
  hana,
  ken,
  room,
}) => {
  const [page, connection] = await Promise.all([open(hana, `rooms/${room.id}`), ken.connect()]);
  const rotatedImage = createSolidImage(400, 200, 'teal').withMetadata({ orientation: 6 });
  await attachFiles(
    page,
    {
      name: 'IMG_0001.HEIC',
      buffer: await readFile(new URL('../fixtures/redBlue.heic', import.meta.url)),
    },
    { name: 'rotated.jpg', buffer: await rotatedImage.jpeg().toBuffer() },
    { name: 'plan.png', buffer: await createSolidImage(50, 50, 'transparent').png().toBuffer() },
  );
  // A chip has the name on the device, so this conversion was not the server's.
  await expect(getUploadChip(page, 'IMG_0001.jpg')).toBeVisible();
  await button(page, 'Send').click();

  const { attachments } = await connection.hears('message:new');
  expect(attachments).toMatchObject([
    { fileName: 'IMG_0001.jpg', mimeType: 'image/jpeg', width: 320, height: 240 },
    { fileName: 'rotated.jpg', mimeType: 'image/jpeg', width: 200, height: 400 },
    { fileName: 'plan.jpg', mimeType: 'image/jpeg', width: 50, height: 50 },
  ]);
  const flattenedImage = await downloadBytes(ken, `/attachments/${attachments[2].id}`);
  expect(await getPixelColor(flattenedImage, 25, 25)).toEqual([255, 255, 255]);
});

test('an empty file shows a reason, and the composer still sends text', async ({
  open,
  hana,
  room,
}) => {
  const page = await open(hana, `rooms/${room.id}`);

  await attachFiles(page, { name: 'memo.txt', buffer: Buffer.alloc(0) });
  await expect(page.getByRole('alert')).toHaveText('This file is empty.');
  await say(page, 'The memo will follow');

  await expect(messageRow(page, 'The memo will follow')).toContainText('Read by 0');
});

test.describe('a Japanese PDF', () => {
  const fileName = '議事録 (案).pdf';
  let page: Page;

  test.beforeEach(async ({ open, hana, ken, room }) => {
    await sendFile(hana, createFile(room, { fileName, content: createJapanesePdf() }));
    page = await open(ken, `rooms/${room.id}`);
    await page
      .getByRole('article')
      .getByRole('button', { name: `${fileName} PDF` })
      .click();
  });

  test('shows its text in the preview', async () => {
    await expect(page.getByTitle(fileName).contentFrame().getByText('議事録')).toBeVisible();
  });

  test('downloads under its name', async () => {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(page, 'Download').click(),
    ]);
    expect(download.suggestedFilename()).toBe(fileName);
    expect(await readFile(await download.path())).toEqual(createJapanesePdf());
  });
});

test('a file sent offline survives closing the tab and arrives after reconnecting', async ({
  open,
  hana,
  ken,
  room,
}) => {
  const [page, connection] = await Promise.all([open(hana, `rooms/${room.id}`), ken.connect()]);
  const context = page.context();
  const buffer = createPdfContent(BYTES_PER_MB);
  await expect(composer(page)).toBeVisible();
  await context.setOffline(true);
  await attachFiles(page, { name: 'report.pdf', buffer });
  await say(page, 'Damage report');
  await expect(messageRow(page, 'Damage report')).toContainText('Paused · 0 KB of 1 MB');

  await page.close();
  await context.setOffline(false);
  await (await context.newPage()).goto('');

  const { attachmentIds } = await connection.hears('message:new');
  expect(await downloadChecksum(ken, attachmentIds[0])).toBe(computeChecksum(buffer));
});

test('a file deleted in My files shows as "File deleted" to the other member', async ({
  open,
  hana,
  ken,
  room,
}) => {
  await sendFile(hana, createFile(room, { sizeBytes: 2 * BYTES_PER_MB }));
  const [ownerPage, memberPage] = await Promise.all([
    open(hana, 'settings/files'),
    open(ken, `rooms/${room.id}`),
  ]);
  await expect(ownerPage.getByText('2 MB of 300 MB used')).toBeVisible();

  await button(ownerPage, 'Delete report.pdf').click();
  await button(dialog(ownerPage), 'Delete').click();

  await expect(messageRow(memberPage, 'File deleted')).toBeVisible();
  await expect(ownerPage.getByText('0 KB of 300 MB used')).toBeVisible();
});

test('an icon is cropped to the square that the user drags into view', async ({ open, hana }) => {
  const page = await open(hana, 'settings/profile');
  const buffer = await createSolidImage(300, 300, 'red')
    .extend({ right: 300, background: 'blue' })
    .png()
    .toBuffer();
  await chooseFiles(button(page, 'Choose icon'), [{ name: 'portrait.png', buffer }]);
  await button(page, 'Use as icon').click({ trial: true });

  const box = await page.getByRole('img', { name: 'Icon preview' }).boundingBox();
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await page.mouse.move(center.x + 90, center.y);
  await page.mouse.down();
  await page.mouse.move(center.x - 90, center.y, { steps: 12 });
  await page.mouse.up();
  await button(page, 'Use as icon').click();
  await expect(button(page, 'Remove icon')).toBeVisible();

  const icon = await downloadBytes(hana, (await hana.call(peopleApi.me)).iconUrl);
  expect(await getPixelColor(icon, 20, 20)).toEqual([0, 0, 255]);
});
