import { expect } from '@playwright/test';
import { bookmarksApi } from '@kairan/contract';
import { insertHistory } from '../../dev/populate';
import { test } from '../support/browserTest';
import { deleteMessage } from '../support/messageRequests';
import { button, chooseFromMenu, messageRow } from '../support/steps';

const getCard = (page, text: string) => page.getByRole('main').getByRole('link', { name: text });

async function sendBookmarkedMessage({ hana, ken, room }) {
  const { id } = await ken.send(room.id, 'The key is at the east gate');
  return hana.call(bookmarksApi.create, { body: { messageId: id } });
}

async function swipeLeft(card) {
  const { mouse } = card.page();
  await card.hover();
  const { y, height } = await card.boundingBox();
  await mouse.down();
  await mouse.move(20, y + height / 2, { steps: 10 });
  await mouse.up();
}

test('acceptance 11: a bookmark opens its room at a message thousands back @both', async ({
  site,
  open,
  hana,
  ken,
  room,
}) => {
  const page = await open(hana, `rooms/${room.id}`);
  const history = Array.from({ length: 3000 }, (_, index) => ({
    senderId: ken.id,
    text: `Report ${index}`,
  }));
  await insertHistory(site.db, room.id, history.slice(0, 5));
  await ken.send(room.id, 'The key is at the east gate');
  await chooseFromMenu(messageRow(page, 'east gate'), 'Read later');
  await expect(page.getByText('Saved to Read later')).toBeVisible();
  await insertHistory(site.db, room.id, history);

  const otherPage = await open(hana);
  await button(otherPage, 'Read later').click();
  await expect(getCard(otherPage, 'east gate')).toContainText(room.name);
  await getCard(otherPage, 'east gate').click();
  await expect(messageRow(otherPage, 'east gate')).toBeInViewport({ ratio: 0.9 });
  await expect(messageRow(otherPage, 'east gate')).toHaveAttribute('aria-current', 'true');

  await button(otherPage, 'Back').click();
  await expect(getCard(otherPage, 'east gate')).toBeVisible();
});

test('a swipe removes a bookmark, and Undo restores it', async ({ open, hana, ken, room }) => {
  await sendBookmarkedMessage({ hana, ken, room });
  const page = await open(hana, 'read-later');

  await swipeLeft(getCard(page, 'east gate'));
  await expect(page.getByText('Nothing saved yet.')).toBeVisible();

  await button(page, 'Undo').click();
  await expect(getCard(page, 'east gate')).toBeVisible();
});

test('a bookmark whose removal fails returns to the list', async ({ open, hana, ken, room }) => {
  await sendBookmarkedMessage({ hana, ken, room });
  const page = await open(hana, 'read-later');
  await page.route('**/bookmarks/*', (route) => route.abort());

  await swipeLeft(getCard(page, 'east gate'));
  await expect(page.getByText('Cannot reach the server.')).toBeVisible();
  await button(page, 'Dismiss').click();
  await getCard(page, 'east gate').click();
  await expect(messageRow(page, 'east gate')).toBeVisible();
});

test('deleting a message erases its snippet from an open list', async ({
  open,
  hana,
  ken,
  room,
}) => {
  const { messageId } = await sendBookmarkedMessage({ hana, ken, room });
  const page = await open(hana, 'read-later');
  await expect(getCard(page, 'east gate')).toBeVisible();

  await deleteMessage(ken, { id: messageId });
  await expect(getCard(page, 'Message deleted')).toBeVisible();
  await expect(page.getByText('east gate')).toHaveCount(0);
});
