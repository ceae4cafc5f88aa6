import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Refusal } from '@kairan/contract';
import { createOutbox, type OutboxEntry } from '../../app/src/core/outbox/outbox';
import { openStoredMap } from '../../app/src/core/storage/storedMap';
import { createMemoryDevice } from '../support/appClient';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** `errorsByText` lists the errors that successive attempts to send each text fail with. */
async function createTestOutbox(errorsByText: Record<string, Error[]> = {}) {
  const network = { isOnline: true };
  const sentTexts: string[] = [];
  const outbox = createOutbox({
    entries: await openStoredMap<OutboxEntry>(createMemoryDevice('').storage, 'outbox/'),
    isOnline: () => network.isOnline,
    async transmit({ text }) {
      const error = errorsByText[text]?.shift();
      if (error?.message === 'disconnected') network.isOnline = false;
      if (error) throw error;
      sentTexts.push(text);
    },
  });
  async function queueTexts(texts: string[], roomId = 'room') {
    for (const text of texts) void outbox.add({ roomId, clientId: text, text });
    await vi.runAllTimersAsync();
  }
  async function reconnect() {
    network.isOnline = true;
    outbox.resume();
    await vi.runAllTimersAsync();
  }
  const getEntry = (text: string) => outbox.store.getState()[text];
  return { outbox, sentTexts, queueTexts, reconnect, getEntry };
}

const repeatError = (error: Error, count: number) => Array<Error>(count).fill(error);
const createThreeTimeouts = () => repeatError(new Error('timeout'), 3);

test('four queued messages arrive in order when the first fails once', async () => {
  const { sentTexts, queueTexts } = await createTestOutbox({ 1: [new Error('timeout')] });
  await queueTexts(['1', '2', '3', '4']);
  expect(sentTexts).toEqual(['1', '2', '3', '4']);
});

test('three failures mark the message as failed', async () => {
  const { queueTexts, getEntry } = await createTestOutbox({ a: createThreeTimeouts() });
  await queueTexts(['a']);
  expect(getEntry('a').state).toBe('failed');
});

test('a failed message blocks later messages of its own room only', async () => {
  const { sentTexts, queueTexts } = await createTestOutbox({ a: createThreeTimeouts() });
  await queueTexts(['a', 'b']);
  await queueTexts(['c'], 'other room');
  expect(sentTexts).toEqual(['c']);
});

test('retrying a failed message sends it before the later ones', async () => {
  const { outbox, sentTexts, queueTexts } = await createTestOutbox({ a: createThreeTimeouts() });
  await queueTexts(['a', 'b']);
  outbox.retry('a');
  await vi.runAllTimersAsync();
  expect(sentTexts).toEqual(['a', 'b']);
});

test('discarding a failed message unblocks the queue', async () => {
  const { outbox, sentTexts, queueTexts } = await createTestOutbox({ a: createThreeTimeouts() });
  await queueTexts(['a', 'b']);
  outbox.remove('a');
  await vi.runAllTimersAsync();
  expect(sentTexts).toEqual(['b']);
});

test('a reconnect retries a failed message', async () => {
  const { sentTexts, queueTexts, reconnect } = await createTestOutbox({ a: createThreeTimeouts() });
  await queueTexts(['a']);
  await reconnect();
  expect(sentTexts).toEqual(['a']);
});

test('attempts that end in a disconnect do not count as failures', async () => {
  const { queueTexts, reconnect, getEntry } = await createTestOutbox({
    a: repeatError(new Error('disconnected'), 3),
  });
  await queueTexts(['a']);
  await reconnect();
  await reconnect();
  expect(getEntry('a').state).toBe('waiting');
});

test('a permanent refusal keeps the text', async () => {
  const { queueTexts, getEntry } = await createTestOutbox({ a: [new Refusal('quote_not_found')] });
  await queueTexts(['a', 'b']);
  expect(getEntry('a')).toMatchObject({
    state: 'refused',
    refusal: { code: 'quote_not_found' },
    outgoing: { text: 'a' },
  });
});

test('a permanent refusal does not block the queue', async () => {
  const { sentTexts, queueTexts } = await createTestOutbox({ a: [new Refusal('quote_not_found')] });
  await queueTexts(['a', 'b']);
  expect(sentTexts).toEqual(['b']);
});

test('a rate limit only delays the queue', async () => {
  const { sentTexts, queueTexts } = await createTestOutbox({
    a: repeatError(new Refusal('too_many_requests'), 10),
  });
  await queueTexts(['a', 'b']);
  expect(sentTexts).toEqual(['a', 'b']);
});
