import { describe, expect, onTestFinished } from 'vitest';
import { reactionsApi } from '@kairan/contract';
import { insertStaff } from '../../dev/populate';
import { runWithIndexerBlocked } from '../../dev/searchIndex';
import { writeReactions } from '../../server/src/features/reactions/records';
import { createMemoryDevice, startAppClient } from '../support/appClient';
import { deleteMessage, getMessagePage } from '../support/messageRequests';
import { setReaction } from '../support/reactions';
import { getRoom } from '../support/roomRequests';
import { drainSearchQueue, readSearchQueue } from '../support/search';
import { expectRefusal, test as serverTest } from '../support/serverTest';

const test = serverTest.extend({
  message: async ({ hana, room }, provide) => provide(await hana.send(room.id, 'Gym is open')),
});

const TWENTY_EMOJI = Array.from({ length: 20 }, (_, index) =>
  String.fromCodePoint(0x1f600 + index),
);

async function fetchMessage(user, { roomId }) {
  const { items } = await getMessagePage(user, { id: roomId });
  return items[0];
}

const fetchCounts = async (user, message) => (await fetchMessage(user, message)).reactions?.counts;
const fetchReactors = (user, { id }, query = {}) =>
  user.call(reactionsApi.listReactors, { params: { id }, query });

describe('totals', () => {
  test('are in order of first use', async ({ hana, ken, message }) => {
    await setReaction(ken, message, '🙏');
    await setReaction(ken, message, '👍');
    await setReaction(hana, message, '👍');
    expect(await fetchCounts(hana, message)).toEqual([
      { emoji: '🙏', count: 1 },
      { emoji: '👍', count: 2 },
    ]);
  });

  test('come with only the caller’s own emoji', async ({ hana, ken, message }) => {
    await setReaction(ken, message, '🙏');
    await setReaction(hana, message, '👍');
    expect((await fetchMessage(hana, message)).ownReactions.emoji).toEqual(['👍']);
  });

  test('count concurrent repeats once for each user', async ({ hana, ken, message }) => {
    await Promise.all([hana, ken, hana, ken].map((user) => setReaction(user, message, '👍')));
    expect(await fetchCounts(hana, message)).toEqual([{ emoji: '👍', count: 2 }]);
  });

  test('lose an emoji with its last reaction', async ({ ken, message }) => {
    await setReaction(ken, message, '👍');
    await setReaction(ken, message, '👍', false);
    expect(await fetchCounts(ken, message)).toEqual([]);
  });

  test('are unchanged by removing another user’s emoji', async ({ hana, ken, message }) => {
    await setReaction(ken, message, '👍');
    await setReaction(hana, message, '👍', false);
    expect(await fetchCounts(ken, message)).toEqual([{ emoji: '👍', count: 1 }]);
  });
});

describe('refusals', () => {
  test('text is not a reaction', async ({ ken, message }) => {
    await expectRefusal(setReaction(ken, message, '了解'), 'invalid_emoji');
  });

  test('a message with 20 emoji accepts only those', async ({ hana, ken, message }) => {
    await Promise.all(TWENTY_EMOJI.map((emoji) => setReaction(ken, message, emoji)));
    await expectRefusal(setReaction(hana, message, '👍'), 'too_many_reactions');
    expect((await setReaction(hana, message, '😀')).ownReactions.emoji).toEqual(['😀']);
  });

  test('a deleted message takes no reaction', async ({ hana, ken, message }) => {
    await deleteMessage(hana, message);
    await expectRefusal(setReaction(ken, message, '👍'), 'message_deleted');
  });
});

describe('the list of who reacted', () => {
  test('can be filtered by emoji', async ({ hana, ken, message }) => {
    await setReaction(ken, message, '🙏');
    await setReaction(hana, message, '👍');
    const { items } = await fetchReactors(hana, message, { emoji: '🙏' });
    expect(items).toMatchObject([{ user: { id: ken.id }, emoji: ['🙏'] }]);
  });

  test('continues after 100 people', async ({ site, town, hana, message }) => {
    const staff = Array.from({ length: 101 }, (_, index) => ({
      email: `reactor${index}@${town.domain}`,
      displayName: `Staff ${index}`,
    }));
    const userIds = await insertStaff(site.db, town.id, staff, '');
    const requests = userIds.map((userId) => ({ userId, emoji: '👍', reacted: true }));
    await writeReactions(site.db, message.id, requests);

    const firstPage = await fetchReactors(hana, message);
    const secondPage = await fetchReactors(hana, message, { cursor: firstPage.next });

    expect(secondPage).toMatchObject({ items: [{ user: { id: userIds[0] } }], next: null });
  });

  test('is erased with the message', async ({ hana, ken, message }) => {
    await setReaction(ken, message, '👍');
    await deleteMessage(hana, message);
    expect((await fetchReactors(hana, message)).items).toEqual([]);
  });
});

describe('a reaction', () => {
  test('leaves the room’s row unchanged', async ({ hana, ken, room, message }) => {
    const { unreadCount, rev, lastMessageAt } = await getRoom(hana, room);
    await setReaction(ken, message, '👍');
    expect(await getRoom(hana, room)).toMatchObject({ unreadCount, rev, lastMessageAt });
  });

  test('does not re-index the message', async ({ site, ken, message }) => {
    await drainSearchQueue(site.db);
    await runWithIndexerBlocked(site.db, async () => {
      await setReaction(ken, message, '👍');
      expect(await readSearchQueue(site.db)).toEqual([]);
    });
  });

  test('is shown as their own on the user’s other device', async ({ site, ken, message }) => {
    const client = await startAppClient(createMemoryDevice(site.url), await site.newDevice(ken.id));
    onTestFinished(client.stop);
    await client.openRoom(message.roomId);

    await setReaction(ken, message, '👍');

    const getOwnEmoji = () => client.getMessages(message.roomId)[0].ownReactions?.emoji;
    await expect.poll(getOwnEmoji).toEqual(['👍']);
  });
});
