/** Runs random operations on the server and on an in-memory model, and compares search results. */

import * as fc from 'fast-check';
import { expect } from 'vitest';
import { foldForSearch, roomsApi } from '@kairan/contract';
import { deleteMessage, editMessage } from '../support/messageRequests';
import { joinRoom } from '../support/roomRequests';
import { drainSearchQueue, searchAllPages } from '../support/search';
import { test } from '../support/serverTest';

const SEED = 20270108;
const ROOM_COUNT = 3;

// A small alphabet, so that random queries often match.
const character = fc.constantFrom(...'aAｂb1１かカｶﾞガ税%_\\𠮷 ');
const createTextArbitrary = (maxLength: number) =>
  fc.string({ unit: character, maxLength, size: 'max' }).filter((text) => text.trim() !== '');
const text = createTextArbitrary(30);
const roomIndex = fc.nat(ROOM_COUNT - 1);

const operation = fc.oneof(
  fc.record({
    type: fc.constant('send'),
    roomIndex,
    texts: fc.array(text, { maxLength: 40, size: 'max' }),
  }),
  fc.record({ type: fc.constant('edit'), messageIndex: fc.nat(), text }),
  fc.record({ type: fc.constant('delete'), messageIndex: fc.nat() }),
  fc.record({ type: fc.constant('toggleMembership'), roomIndex }),
  fc.record({ type: fc.constant('drainQueue') }),
  fc.record({
    type: fc.constant('search'),
    queries: fc.array(createTextArbitrary(4), { minLength: 3, maxLength: 3 }),
    roomIndex: fc.option(roomIndex, { freq: 2 }),
  }),
);

async function createModel(db, sender, searcher) {
  const rooms = await Promise.all(
    Array.from({ length: ROOM_COUNT }, () => sender.createRoom([searcher], { visibility: 'open' })),
  );
  const joinedRoomIds = new Set(rooms.map(({ id }) => id));
  /** Undeleted messages, oldest first. */
  const messages = [];

  function scanMessages(query: string, roomId?: string) {
    const words = foldForSearch(query).split(' ');
    return messages
      .filter((message) => joinedRoomIds.has(message.roomId))
      .filter((message) => !roomId || message.roomId === roomId)
      .filter((message) => words.every((word) => foldForSearch(message.text).includes(word)))
      .toReversed();
  }

  async function expectScanResults(query: string, roomId?: string) {
    const expectedResults = scanMessages(query, roomId).map(({ id, text }) => ({ id, text }));
    expect(await searchAllPages(searcher, query, roomId)).toMatchObject(expectedResults);
  }

  return {
    async send({ roomIndex, texts }) {
      const sent = await Promise.all(texts.map((text) => sender.send(rooms[roomIndex].id, text)));
      messages.push(...sent.toSorted((a, b) => a.seq - b.seq));
    },
    async edit({ messageIndex, text }) {
      const message = messages[messageIndex % messages.length];
      if (!message) return;
      const previousText = message.text;
      await editMessage(sender, message, { text });
      message.text = text;
      await expectScanResults(previousText);
      await expectScanResults(text);
    },
    async delete({ messageIndex }) {
      const [message] = messages.splice(messageIndex % messages.length, 1);
      if (!message) return;
      await deleteMessage(sender, message);
      await expectScanResults(message.text);
    },
    async toggleMembership({ roomIndex }) {
      const { id } = rooms[roomIndex];
      if (joinedRoomIds.has(id)) {
        await searcher.call(roomsApi.removeMember, { params: { id, userId: searcher.id } });
        joinedRoomIds.delete(id);
      } else {
        await joinRoom(searcher, { id });
        joinedRoomIds.add(id);
      }
    },
    drainQueue: () => drainSearchQueue(db),
    async search({ queries, roomIndex }) {
      const roomId = rooms[roomIndex]?.id;
      for (const query of queries) {
        await expectScanResults(query, joinedRoomIds.has(roomId) ? roomId : undefined);
      }
    },
  };
}

test('search equals a linear scan through sends, edits, deletions, joins and leaves', async ({
  site,
  town,
  hana,
}) => {
  const property = fc.asyncProperty(
    fc.array(operation, { minLength: 40, maxLength: 60 }),
    async (operations) => {
      const model = await createModel(site.db, hana, await town.addStaff('Ken Sato'));
      for (const { type, ...parameters } of operations) await model[type](parameters);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 6, endOnFailure: true });
});
