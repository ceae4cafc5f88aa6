/** Compares what an app client has cached with what the server returns. */
import { expect, vi } from 'vitest';
import { messagesApi, room as roomSchema, roomsApi, type Message } from '@kairan/contract';
import type { AppClient } from './appClient';

const omitCountTime = ({ countedAt: _, ...message }: Message) => message;

/** The room list does not display or update its preview's read count. */
function normalizeRoom(cachedRoom: unknown) {
  const room = roomSchema.parse(cachedRoom);
  return { ...room, lastMessage: { ...room.lastMessage, readCount: 0, countedAt: 0 } };
}

export async function fetchAllMessages({ http }: AppClient, roomId: string): Promise<Message[]> {
  const messages: Message[] = [];
  for (let afterSeq: number | null = 0; afterSeq !== null;) {
    const page = await http.call(messagesApi.page, {
      params: { id: roomId },
      query: { afterSeq, limit: 200 },
    });
    messages.push(...page.items);
    afterSeq = page.next;
  }
  return messages;
}

export async function expectConvergence(client: AppClient, roomId: string) {
  await vi.waitFor(
    async () => {
      const expectedMessages = await fetchAllMessages(client, roomId);
      const expectedRoom = await client.http.call(roomsApi.one, { params: { id: roomId } });
      expect(client.getMessages(roomId).map(omitCountTime)).toEqual(
        expectedMessages.map(omitCountTime),
      );
      expect(normalizeRoom(client.sync.rooms.get(roomId))).toEqual(normalizeRoom(expectedRoom));
    },
    { timeout: 30_000, interval: 100 },
  );
}
