import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createReactionBroadcaster } from '../../server/src/features/reactions/broadcaster';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Returns the versions emitted when every member reacts within six seconds. */
function simulateBurst(memberCount: number): number[] {
  const emit = vi.fn();
  const broadcastUpdate = createReactionBroadcaster({ realtime: { emit }, onStop: () => {} });
  for (let version = 1; version <= memberCount; version++) {
    broadcastUpdate({ roomId: 'room', messageId: 'notice', reactions: { version } }, memberCount);
    vi.advanceTimersByTime(6000 / memberCount);
  }
  vi.runAllTimers();
  return emit.mock.calls.map(([, , update]) => update.reactions.version);
}

test('a burst of 1,500 reactions emits the first, the last and three in between', () => {
  expect(simulateBurst(1500)).toEqual([1, 375, 750, 1125, 1500]);
});

test('a larger room gets no more events per member', () => {
  expect(simulateBurst(3000).length).toBeLessThanOrEqual(simulateBurst(300).length);
});
