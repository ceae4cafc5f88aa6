/** Users who keep sending to one room through the app's real outbox and merge code. */

import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, vi } from 'vitest';
import { MESSAGE_LIMITS } from '@kairan/contract';
import { createMemoryDevice, startAppClient } from '../../support/appClient';
import { until } from '../../support/until';
import type { Deployment } from './deployment';
import { createRandom } from './runSettings';

const SENDER_COUNT = 3;
const MAX_OUTBOX_LENGTH = 5;
const CONVERGENCE_TIMEOUT_MS = 30_000;

export async function startConversation(deployment: Deployment, serverUrl: string) {
  const random = createRandom();
  // The last user only receives, so no acknowledgement can reveal a lost event to that client.
  const users = await deployment.createUsers(SENDER_COUNT + 1);
  const room = await users[0].createRoom(users.slice(1));
  const clients = await Promise.all(
    users.map((user) => startAppClient(createMemoryDevice(serverUrl), user)),
  );
  await Promise.all(clients.map((client) => client.openRoom(room.id)));

  const queuedTexts: string[][] = users.map(() => []);
  let isSending = true;
  onTestFinished(() => {
    isSending = false;
    for (const client of clients) client.stop();
  });

  async function sendContinuously() {
    for (let messageIndex = 0; isSending; messageIndex++) {
      const senderIndex = random.getInteger(0, SENDER_COUNT - 1);
      if (clients[senderIndex].getOutboxEntries().length < MAX_OUTBOX_LENGTH) {
        const text = `Message ${messageIndex}`;
        queuedTexts[senderIndex].push(text);
        await clients[senderIndex].queueMessage(room.id, text);
      }
      await sleep(random.getInteger(0, 4));
    }
  }
  const sendLoop = sendContinuously();

  const getStoredMessages = () =>
    deployment.db
      .selectFrom('messages')
      .select(['id', 'seq', 'senderId', 'text'])
      .where('roomId', '=', room.id)
      .orderBy('seq')
      .execute();

  return {
    /** Waits for a random number of further messages, so that a fault interrupts active sends. */
    async waitForProgress() {
      const targetCount = (await getStoredMessages()).length + random.getInteger(5, 30);
      await until(async () => (await getStoredMessages()).length >= targetCount);
    },

    /** Stops sending. Each message must be stored once and in order, and be on every client. */
    async expectConsistency() {
      isSending = false;
      await sendLoop;
      await expect.poll(() => clients.flatMap((client) => client.getOutboxEntries())).toEqual([]);

      const storedMessages = await getStoredMessages();
      const storedTexts = users.map((user) =>
        storedMessages.filter(({ senderId }) => senderId === user.id).map(({ text }) => text),
      );
      expect(storedTexts).toEqual(queuedTexts);
      expect(storedMessages.map(({ seq }) => seq)).toEqual(
        storedMessages.map((_, index) => index + 1),
      );
      for (const client of clients) {
        await vi.waitFor(() => {
          // A client that fell far behind restarts from the newest page, so it may hold a suffix.
          const messages = client.getMessages(room.id);
          expect(messages).toMatchObject(
            storedMessages.slice(-Math.max(messages.length, MESSAGE_LIMITS.page)),
          );
        }, CONVERGENCE_TIMEOUT_MS);
      }
    },
  };
}
