/** Messages that the server has not acknowledged. They are stored first, and sent in order per room. */

import { isRefusal, type OutgoingMessage, type Quote, type RefusalBody } from '@kairan/contract';
import { pause } from '../../shared/async';
import type { StoredMap } from '../storage/storedMap';

const MOST_ATTEMPTS = 3;

export interface OutboxEntry {
  outgoing: OutgoingMessage;
  /** For showing the quote until the server supplies it. */
  quote: Quote | null;
  queuedAt: number;
  /** A `failed` entry holds up those behind it. A `refused` one does not. */
  state: 'waiting' | 'failed' | 'refused';
  refusal?: RefusalBody;
}

interface OutboxParts {
  entries: StoredMap<OutboxEntry>;
  isOnline(): boolean;
  /** Resolves once the server has stored the message and the cache has it. */
  transmit(outgoing: OutgoingMessage): Promise<void>;
  retryDelayMs?: number;
}

export function inSendingOrder(
  entries: Record<string, OutboxEntry>,
  roomId?: string,
): OutboxEntry[] {
  return Object.values(entries)
    .filter(({ outgoing }) => roomId === undefined || outgoing.roomId === roomId)
    .sort((a, b) => a.queuedAt - b.queuedAt);
}

export function createOutbox({ entries, isOnline, transmit, retryDelayMs = 1000 }: OutboxParts) {
  const failures = new Map<string, number>();
  const draining = new Set<string>();
  let lastSave: Promise<unknown> = Promise.resolve();

  const queued = (roomId?: string) => inSendingOrder(entries.store.getState(), roomId);

  function save(clientId: string, entry: OutboxEntry | undefined) {
    const saving = entries.set(clientId, entry);
    // If the device's storage is full, the entry is still held in memory and still sent.
    lastSave = saving.catch(() => {});
    return saving;
  }

  function mark(clientId: string, state: OutboxEntry['state'], refusal?: RefusalBody) {
    const entry = entries.get(clientId);
    failures.delete(clientId);
    if (entry) void save(clientId, { ...entry, state, refusal });
  }

  async function attempt(outgoing: OutgoingMessage) {
    const { clientId } = outgoing;
    try {
      await transmit(outgoing);
      remove(clientId);
    } catch (error) {
      if (isRefusal(error) && !error.isPassing) {
        return mark(clientId, 'refused', {
          ...error.details,
          code: error.code,
          message: error.message,
        });
      }
      if (!isOnline()) return;
      const failed =
        (failures.get(clientId) ?? 0) + (isRefusal(error, 'too_many_requests') ? 0 : 1);
      if (failed >= MOST_ATTEMPTS) return mark(clientId, 'failed');
      failures.set(clientId, failed);
      await pause(retryDelayMs);
    }
  }

  async function drain(roomId: string) {
    if (draining.has(roomId)) return;
    draining.add(roomId);
    for (;;) {
      await lastSave;
      const first = queued(roomId).find(({ state }) => state !== 'refused');
      if (first?.state !== 'waiting' || !isOnline()) break;
      await attempt(first.outgoing);
    }
    draining.delete(roomId);
  }

  function drainAll() {
    for (const { outgoing } of queued()) void drain(outgoing.roomId);
  }

  function remove(clientId: string) {
    if (!entries.get(clientId)) return;
    failures.delete(clientId);
    void save(clientId, undefined);
    drainAll();
  }

  return {
    store: entries.store,

    /** Shows at once. Rejects if the device could not store it, though it is sent all the same. */
    add(outgoing: OutgoingMessage, quote: Quote | null = null): Promise<void> {
      const queuedAt = Math.max(Date.now(), (queued().at(-1)?.queuedAt ?? 0) + 1);
      const saving = save(outgoing.clientId, { outgoing, quote, queuedAt, state: 'waiting' });
      drainAll();
      return saving;
    },

    retry(clientId: string) {
      mark(clientId, 'waiting');
      drainAll();
    },

    /** For a message that the user discards, or that turns out to be stored after all. */
    remove,

    /** A new connection gives failed messages another chance. */
    resume() {
      for (const { outgoing, state } of queued()) {
        if (state === 'failed') mark(outgoing.clientId, 'waiting');
      }
      drainAll();
    },
  };
}
