import { expect } from 'vitest';
import { BOOKMARK_PAGE_SIZE, bookmarksApi } from '@kairan/contract';
import { insertHistory } from '../../dev/populate';
import { deleteMessage, getMessagePage } from '../support/messageRequests';
import { removeMember } from '../support/roomRequests';
import { expectRefusal, test } from '../support/serverTest';

const addBookmark = (user, message, options = {}) =>
  user.call(bookmarksApi.create, { body: { messageId: message.id, ...options } });
const removeBookmark = (user, { id }) => user.call(bookmarksApi.remove, { params: { id } });
const fetchBookmarks = (user, query = {}) => user.call(bookmarksApi.list, { query });
const fetchTexts = async (user, query = {}) =>
  (await fetchBookmarks(user, query)).items.map(({ message }) => message.text);

test('bookmarks are listed latest saved first', async ({ hana, ken, room }) => {
  const firstMessage = await ken.send(room.id, 'First');
  await addBookmark(hana, await ken.send(room.id, 'Second'));
  await addBookmark(hana, firstMessage);
  expect(await fetchTexts(hana)).toEqual(['First', 'Second']);
});

test('bookmarking a message twice returns the same bookmark', async ({ hana, room }) => {
  const message = await hana.send(room.id, 'Budget');
  const [first, second] = await Promise.all([
    addBookmark(hana, message),
    addBookmark(hana, message),
  ]);
  expect(second.id).toBe(first.id);
});

test('messageId filters the list', async ({ hana, room }) => {
  const { messageId } = await addBookmark(hana, await hana.send(room.id, 'First'));
  await addBookmark(hana, await hana.send(room.id, 'Second'));
  expect(await fetchTexts(hana, { messageId })).toEqual(['First']);
});

test('createdAt restores a removed bookmark to its position', async ({ hana, room }) => {
  const bookmark = await addBookmark(hana, await hana.send(room.id, 'First'));
  await addBookmark(hana, await hana.send(room.id, 'Second'));
  await removeBookmark(hana, bookmark);
  await addBookmark(hana, bookmark.message, { createdAt: bookmark.createdAt });
  expect(await fetchTexts(hana)).toEqual(['Second', 'First']);
});

test('pages cover bookmarks that share a createdAt exactly once', async ({ site, hana, room }) => {
  const messageCount = BOOKMARK_PAGE_SIZE + 5;
  await insertHistory(
    site.db,
    room.id,
    Array(messageCount).fill({ senderId: hana.id, text: 'Note' }),
  );
  const { items: messages } = await getMessagePage(hana, room, { limit: messageCount });
  const createdAt = '2026-04-01T00:00:00.000Z';
  await Promise.all(messages.map((message) => addBookmark(hana, message, { createdAt })));

  const firstPage = await fetchBookmarks(hana);
  const secondPage = await fetchBookmarks(hana, { cursor: firstPage.next });
  const messageIds = [...firstPage.items, ...secondPage.items].map(({ messageId }) => messageId);
  expect(messageIds.toSorted()).toEqual(messages.map(({ id }) => id).toSorted());
  expect(secondPage.next).toBeNull();
});

test('a bookmark is private to its owner', async ({ hana, ken, room }) => {
  const bookmark = await addBookmark(hana, await ken.send(room.id, 'Budget'));
  expect(await fetchTexts(ken)).toEqual([]);
  await expectRefusal(removeBookmark(ken, bookmark), 'bookmark_not_found');
});

test('a non-member cannot bookmark a message', async ({ hana, aoi, room }) => {
  await expectRefusal(addBookmark(aoi, await hana.send(room.id, 'Budget')), 'message_not_found');
});

test('leaving a room hides its bookmarks', async ({ hana, ken, room }) => {
  await addBookmark(ken, await hana.send(room.id, 'Budget'));
  await removeMember(ken, room, ken);
  expect(await fetchTexts(ken)).toEqual([]);
});

test('the bookmark of a deleted message has no text', async ({ hana, ken, room }) => {
  const { messageId } = await addBookmark(ken, await hana.send(room.id, 'Confidential'));
  await deleteMessage(hana, { id: messageId });
  const { items } = await fetchBookmarks(ken);
  expect(items).toMatchObject([{ message: { deleted: true, text: '' } }]);
});

test('adding and removing each notify the owner’s devices', async ({ hana, room }) => {
  const connection = await hana.connect();
  await removeBookmark(hana, await addBookmark(hana, await hana.send(room.id, 'Budget')));
  await expect.poll(() => connection.heard('bookmarks:changed')).toHaveLength(2);
});

test('a malformed cursor is refused', async ({ hana }) => {
  for (const cursor of ['invalid', `0000-01-01T00:00:00Z_${hana.id}`]) {
    await expectRefusal(fetchBookmarks(hana, { cursor }), 'invalid_request');
  }
});
