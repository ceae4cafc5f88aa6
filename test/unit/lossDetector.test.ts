import { expect, test } from 'vitest';
import {
  createLossDetector,
  MAX_STALLED_TICKS,
} from '../../server/src/realtime/cluster/lossDetector';

/** Each element of `sequencesByTick` lists the sequence numbers received before one tick. */
function countLosses(sequencesByTick: number[][]) {
  let lossCount = 0;
  const detector = createLossDetector(() => lossCount++);
  for (const sequences of sequencesByTick) {
    for (const sequence of sequences) detector.recordEnvelope('peer', sequence);
    detector.recordTick();
  }
  return lossCount;
}

const createHeartbeats = (firstSequence: number) =>
  Array.from({ length: MAX_STALLED_TICKS }, (_, index) => [firstSequence + index]);

test('reordered envelopes are not a loss', () => {
  expect(countLosses([[0, 2], [1, 3], ...createHeartbeats(4)])).toBe(0);
});

test('a gap that stays open is a loss', () => {
  expect(countLosses([[0, 2], ...createHeartbeats(3)])).toBe(1);
});

test('a silent peer is one loss', () => {
  expect(countLosses([[0], ...Array(3 * MAX_STALLED_TICKS).fill([])])).toBe(1);
});

test('a peer first seen after its first envelope is a loss', () => {
  expect(countLosses([[7]])).toBe(1);
});
