import { expect } from '@playwright/test';
import { insertHistory } from '../../dev/populate';
import { CANDIDATES_PER_REQUEST } from '../../server/src/features/search/matches';
import { startIme } from '../support/browserSteps';
import { test } from '../support/browserTest';
import { button, messageRow } from '../support/steps';

const getQueryField = (page) => page.getByRole('searchbox', { name: 'Keywords' });
const getResult = (page, text: string) =>
  page.getByRole('main').getByRole('link').filter({ hasText: text });

test('acceptance 5: a colleague finds an open room, joins it and reads its history @both', async ({
  open,
  hana,
  ken,
  aoi,
}) => {
  const room = await hana.createRoom([ken], { name: 'Autumn festival', visibility: 'open' });
  await hana.send(room.id, 'Stall permits are due on Friday');
  const page = await open(aoi);
  await button(page, 'Search').click();
  await page.getByRole('tab', { name: 'Rooms' }).click();
  await getQueryField(page).fill('autumn');

  const card = page.getByRole('group', { name: 'Autumn festival' });
  await expect(card).toContainText('2 members');
  await button(card, 'Join').click();
  await expect(messageRow(page, 'Stall permits are due on Friday')).toBeVisible();
});

test('a result opens its message, and Back returns to the results', async ({
  site,
  open,
  hana,
  ken,
  room,
}) => {
  // These are false positives, so the first response is an empty page with a cursor.
  const otherTexts = Array(2 * CANDIDATES_PER_REQUEST).fill('予算 算会 会議');
  const texts = [...otherTexts.slice(0, 500), '明日の予算会議', ...otherTexts];
  await insertHistory(
    site.db,
    room.id,
    texts.map((text) => ({ senderId: ken.id, text })),
  );
  const page = await open(hana, 'search');
  await getQueryField(page).fill('予算会議');
  await getResult(page, '明日の予算会議').click();
  await expect(messageRow(page, '明日の予算会議')).toBeInViewport({ ratio: 0.9 });

  await page.goBack();
  await expect(getQueryField(page)).toHaveValue('予算会議');
  await expect(getResult(page, '明日の予算会議')).toBeVisible();
});

test('no search runs during IME composition', async ({ open, hana, room }) => {
  await hana.send(room.id, '明日の予算会議');
  const page = await open(hana, 'search');
  const searchRequest = page.waitForRequest(/\/search\/messages\?q=/);
  const ime = await startIme(page);
  await getQueryField(page).focus();
  await page.clock.install();

  await ime.composeText('かいぎ');
  await expect(button(page, 'Clear')).toBeVisible();
  await page.clock.runFor(1000);
  await ime.commitText('会議');
  expect(new URL((await searchRequest).url()).searchParams.get('q')).toBe('会議');
});
