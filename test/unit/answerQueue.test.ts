import { expect, onTestFinished, test, vi } from 'vitest';
import { Refusal } from '@kairan/contract';
import { createAnswerQueue } from '../../app/src/core/circulars/answerQueue';
import { openStoredMap } from '../../app/src/core/storage/storedMap';
import { createRepairs } from '../../app/src/core/sync/repairs';
import { createMemoryDevice } from '../support/appClient';

async function createQueue({ isOnline = true, storage = createMemoryDevice('').storage } = {}) {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const transmit = vi.fn(async (_messageId, _request) => {});
  const queue = createAnswerQueue({
    answers: await openStoredMap(storage, 'answer/'),
    repairs: createRepairs(() => isOnline),
    isOnline: () => isOnline,
    transmit,
  });
  const getSentChoices = () => transmit.mock.calls.map(([, { choice }]) => choice);
  return { queue, storage, transmit, getSentChoices };
}

test('only the last offline answer is sent after a restart', async () => {
  const { queue: offlineQueue, storage } = await createQueue({ isOnline: false });
  await offlineQueue.addAnswer('message', 0);
  await offlineQueue.addAnswer('message', 2);

  const { queue, getSentChoices } = await createQueue({ storage });
  queue.sendAnswers();
  await vi.runAllTimersAsync();

  expect(getSentChoices()).toEqual([2]);
});

test('an answer changed during a request is sent after it', async () => {
  const { queue, transmit, getSentChoices } = await createQueue();
  transmit.mockImplementationOnce(() => queue.addAnswer('message', 2));
  await queue.addAnswer('message', 0);
  await vi.runAllTimersAsync();
  expect(getSentChoices()).toEqual([0, 2]);
});

test('a transient failure is retried', async () => {
  const { queue, transmit, getSentChoices } = await createQueue();
  transmit.mockRejectedValueOnce(new Refusal('unreachable'));
  await queue.addAnswer('message', 1);
  await vi.runAllTimersAsync();
  expect(getSentChoices()).toEqual([1, 1]);
});

test('a permanent refusal is stored for display', async () => {
  const { queue, transmit } = await createQueue();
  transmit.mockRejectedValue(new Refusal('room_read_only'));
  await queue.addAnswer('message', 1);
  await vi.runAllTimersAsync();
  expect(queue.store.getState().message.refusal.code).toBe('room_read_only');
});

test('an answer stays queued when the session has expired', async () => {
  const { queue, transmit } = await createQueue();
  transmit.mockRejectedValue(new Refusal('signed_out'));
  await queue.addAnswer('message', 1);
  await vi.runAllTimersAsync();
  expect(queue.countUnsentAnswers()).toBe(1);
});

test('an answer to a deleted circular is dropped', async () => {
  const { queue, transmit } = await createQueue();
  transmit.mockRejectedValue(new Refusal('message_deleted'));
  await queue.addAnswer('message', 1);
  await vi.runAllTimersAsync();
  expect(queue.store.getState()).toEqual({});
});
