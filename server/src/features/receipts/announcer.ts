/** Tells a room of new read counts, at most twice a second however many people are reading. */

import { setTimeout as pause } from 'node:timers/promises';
import type { Context } from '../../context';
import { roomChannel } from '../../realtime/channels';
import { countRange, widen, type SeqRange } from './counting';

const ANNOUNCE_EVERY_MS = 500;

export async function announceReadCounts(
  { db, realtime }: Context,
  range: SeqRange,
): Promise<void> {
  realtime.emit(roomChannel(range.roomId), 'read:updated', await countRange(db, range));
}

export function createReadAnnouncer(context: Context) {
  const changed = new Map<string, SeqRange>();
  const announcing = new Map<string, Promise<void>>();
  let isStopping = false;

  async function announceUntilQuiet(roomId: string) {
    for (let range = changed.get(roomId); range && !isStopping; range = changed.get(roomId)) {
      changed.delete(roomId);
      try {
        await announceReadCounts(context, range);
      } catch (err) {
        context.log.warn({ err }, 'could not count readers, and will try again');
        widen(changed, range);
      }
      await pause(ANNOUNCE_EVERY_MS);
    }
    announcing.delete(roomId);
  }

  context.onStop(() => {
    isStopping = true;
    return Promise.all(announcing.values());
  });

  return (ranges: SeqRange[]) => {
    for (const range of ranges) widen(changed, range);
    for (const { roomId } of ranges) {
      if (!announcing.has(roomId)) announcing.set(roomId, announceUntilQuiet(roomId));
    }
  };
}
