/** Emits a message's totals to its room, throttled so that a burst of reactions is a few events. */

import type { ReactionUpdate } from '@kairan/contract';
import type { Context } from '../../context';
import { roomChannel } from '../../realtime/channels';

const MIN_INTERVAL_MS = 250;
/** Caps one message's events at 1,000 deliveries a second, whatever the size of its room. */
const INTERVAL_MS_PER_MEMBER = 1;

interface Throttle {
  timer: NodeJS.Timeout;
  pendingUpdate?: ReactionUpdate;
}

export function createReactionBroadcaster({ realtime, onStop }: Context) {
  const throttles = new Map<string, Throttle>();
  const emitUpdate = (update: ReactionUpdate) =>
    realtime.emit(roomChannel(update.roomId), 'reactions:updated', update);

  function broadcastUpdate(update: ReactionUpdate, memberCount: number): void {
    const { messageId } = update;
    const throttle = throttles.get(messageId);
    if (throttle) {
      throttle.pendingUpdate = update;
      return;
    }
    emitUpdate(update);
    const intervalMs = Math.max(MIN_INTERVAL_MS, memberCount * INTERVAL_MS_PER_MEMBER);
    const timer = setTimeout(() => {
      const pendingUpdate = throttles.get(messageId)?.pendingUpdate;
      throttles.delete(messageId);
      if (pendingUpdate) broadcastUpdate(pendingUpdate, memberCount);
    }, intervalMs);
    throttles.set(messageId, { timer });
  }

  onStop(() => {
    for (const { timer, pendingUpdate } of throttles.values()) {
      clearTimeout(timer);
      // Clients of the cluster's other servers stay connected, and would not catch up.
      if (pendingUpdate) emitUpdate(pendingUpdate);
    }
  });

  return broadcastUpdate;
}
