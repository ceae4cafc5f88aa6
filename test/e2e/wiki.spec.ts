import { expect, type Page } from '@playwright/test';
import { waitForServiceWorker } from '../support/browserSteps';
import { test } from '../support/browserTest';
import { createExternalRoom } from '../support/externalRoom';
import { button, dialog, field } from '../support/steps';
import { getWiki, saveWiki } from '../support/wiki';

const getInput = (page: Page) => field(page, 'Wiki text');
const getStrip = (page: Page) => button(page, /^Wiki: /);
const getCheckbox = (page: Page, name: string) => page.getByRole('checkbox', { name });

test('a wiki written with the toolbar appears live in another member’s strip @both', async ({
  open,
  hana,
  ken,
  room,
}) => {
  const [writerPage, readerPage] = await Promise.all([
    open(hana, `rooms/${room.id}`),
    open(ken, `rooms/${room.id}`),
  ]);
  await button(writerPage, 'Wiki').click();
  await expect(
    writerPage.getByText('No wiki yet. Add tasks or procedures for this room.'),
  ).toBeVisible();
  await expect(getStrip(readerPage)).toBeHidden();

  await button(writerPage, 'Write the wiki').click();
  await button(writerPage, 'Heading').click();
  await writerPage.keyboard.type('Shelter opening\n');
  await button(writerPage, 'Checkbox').click();
  await writerPage.keyboard.type('Collect the ');
  await button(writerPage, 'Bold').click();
  await writerPage.keyboard.type('keys');
  await expect(getInput(writerPage)).toHaveValue('## Shelter opening\n- [ ] Collect the **keys**');
  await writerPage.getByRole('tab', { name: 'Preview' }).click();
  await expect(writerPage.getByRole('heading', { name: 'Shelter opening' })).toBeVisible();
  await button(writerPage, 'Save').click();

  await expect(getStrip(readerPage)).toHaveAccessibleName(
    'Wiki: Shelter opening / Collect the keys',
  );
  await getStrip(readerPage).click();
  await expect(readerPage.getByText('Last edited by Hana Tanaka')).toBeVisible();
});

test('two members check different checkboxes of the same version', async ({
  open,
  hana,
  ken,
  room,
}) => {
  await saveWiki(hana, room, '- [ ] Keys\n- [ ] Radio');
  const path = `rooms/${room.id}/wiki`;
  const [slowPage, fastPage] = await Promise.all([open(hana, path), open(ken, path)]);
  const requestRelease = Promise.withResolvers<void>();
  await slowPage.route('**/wiki/checkbox', (route) =>
    requestRelease.promise.then(() => route.continue()),
  );

  await getCheckbox(slowPage, 'Keys').click();
  await expect(getCheckbox(slowPage, 'Keys')).toBeChecked();
  await getCheckbox(fastPage, 'Radio').click();
  await expect(getCheckbox(slowPage, 'Radio')).toBeChecked();
  requestRelease.resolve();

  await expect(getCheckbox(fastPage, 'Keys')).toBeChecked();
  expect((await getWiki(hana, room)).body).toBe('- [x] Keys\n- [x] Radio');
});

test.describe('after a stale save', () => {
  let page: Page;

  test.beforeEach(async ({ open, hana, ken, room }) => {
    page = await open(hana, `rooms/${room.id}/wiki/edit`);
    await getInput(page).fill('Open the east gym');
    await saveWiki(ken, room, 'Open the west hall');
    await button(page, 'Save').click();
    await expect(page.getByRole('group', { name: 'Their version' })).toContainText('west hall');
    await expect(page.getByRole('group', { name: 'Your version' })).toContainText('east gym');
  });

  test('overwriting saves the draft', async ({ hana, room }) => {
    await button(page, 'Overwrite with mine').click();
    await expect(button(page, 'New room')).toBeVisible();
    expect(await getWiki(hana, room)).toMatchObject({ body: 'Open the east gym', version: 2 });
  });

  test('copying theirs continues from the current version', async ({ hana, room }) => {
    await button(page, 'Copy theirs').click();
    await button(dialog(page), 'Replace my text').click();
    await expect(getInput(page)).toHaveValue('Open the west hall');
    await getInput(page).fill('Open both');
    await button(page, 'Save').click();
    await expect.poll(() => getWiki(hana, room)).toMatchObject({ body: 'Open both' });
  });
});

test('an earlier version is restored from the history', async ({ open, hana, ken, room }) => {
  await saveWiki(ken, room, 'Original procedure');
  await saveWiki(ken, room, 'Accidental edit', 1);
  const page = await open(hana, `rooms/${room.id}/wiki`);
  await button(page, 'Wiki history').click();
  await page.getByRole('link', { name: 'Version 1' }).click();
  await button(page, 'Restore this version').click();
  await button(dialog(page), 'Restore').click();

  await expect(page.getByRole('link', { name: 'Restored version 1' })).toContainText('Current');
  await button(page, 'Back').click();
  await expect(page.getByText('Original procedure')).toBeVisible();
});

test('a refused save shows the reason and preserves the draft', async ({ open, site }) => {
  const { room, guest, disableCrossContact } = await createExternalRoom(site);
  const page = await open(guest, `rooms/${room.id}/wiki/edit`);
  await getInput(page).fill('Floodgate rota');
  await disableCrossContact(guest);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('This room is read-only');

  await button(page, 'Back').click();
  await button(dialog(page), 'Cancel').click();
  await expect(getInput(page)).toHaveValue('Floodgate rota');
});

test('the wiki is readable after a restart without the server', async ({ open, hana, room }) => {
  await saveWiki(hana, room, '# Shelter opening\n- [x] Keys');
  const page = await open(hana, `rooms/${room.id}/wiki`, { serviceWorkers: 'allow' });
  await waitForServiceWorker(page);
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain('Shelter opening');

  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByRole('status').getByText('You are offline')).toBeVisible();
  await expect(getCheckbox(page, 'Keys')).toBeChecked();
});

test('a draft survives restarts until it is discarded', async ({ open, hana, room }) => {
  const editorPath = `rooms/${room.id}/wiki/edit`;
  const page = await open(hana, editorPath);
  page.on('dialog', (unloadPrompt) => unloadPrompt.accept());
  await getInput(page).fill('Floodgate rota');
  await page.reload();
  await expect(getInput(page)).toHaveValue('Floodgate rota');

  await button(page, 'Back').click();
  await button(dialog(page), 'Discard').click();
  await page.goto(editorPath);
  await expect(getInput(page)).toHaveValue('');
});
