/**
 * Forwards events and access reviews to the other servers. The adapter delivers at most once and
 * reports no loss, so they are sent in numbered envelopes, which batch a burst into one NOTIFY.
 */

import { randomUUID } from 'node:crypto';
import type { Server } from 'socket.io';
import type { Base } from '../../context';
import type { Subscriptions } from '../subscriptions';
import { attachPostgresAdapter } from './adapter';
import { createLossDetector } from './lossDetector';

const HEARTBEAT_INTERVAL_MS = 1000;

type ForwardedEvent = [channels: string | string[], name: string, payload: unknown];

interface Envelope<Content> {
  serverId: string;
  sequence: number;
  content: Content;
}

interface ClusterDependencies {
  io: Server;
  subscriptions: Subscriptions;
  onLoss(): void;
}

export function joinCluster(base: Base, { io, subscriptions, onLoss }: ClusterDependencies) {
  attachPostgresAdapter(base, io);
  const serverId = randomUUID();
  const lossDetector = createLossDetector(onLoss);
  const pendingEvents: ForwardedEvent[] = [];
  let nextSequence = 0;

  function createEnvelope<Content>(content: Content): Envelope<Content> {
    return { serverId, sequence: nextSequence++, content };
  }

  /** Sent as JSON text: the adapter's MessagePack encoding would turn `undefined` into `null`. */
  function publishEvents() {
    io.serverSideEmit('events', createEnvelope(JSON.stringify(pendingEvents.splice(0))));
  }

  io.on('events', (envelope: Envelope<string>) => {
    lossDetector.recordEnvelope(envelope.serverId, envelope.sequence);
    const events: ForwardedEvent[] = JSON.parse(envelope.content);
    for (const [channels, name, payload] of events) io.local.to(channels).emit(name, payload);
  });

  io.on('review', (envelope: Envelope<string[]>, acknowledge: () => void) => {
    lossDetector.recordEnvelope(envelope.serverId, envelope.sequence);
    void subscriptions.reviewUsers(envelope.content).then(acknowledge);
  });

  // An empty envelope is the heartbeat that reveals the loss of the last event.
  const heartbeatTimer = setInterval(() => {
    publishEvents();
    lossDetector.recordTick();
  }, HEARTBEAT_INTERVAL_MS);
  base.onStop(() => clearInterval(heartbeatTimer));

  return {
    forwardEvent(event: ForwardedEvent) {
      if (!pendingEvents.length) setImmediate(publishEvents);
      pendingEvents.push(event);
    },

    /** Resolves when every server has reviewed `userIds`, or after the adapter's 5 s timeout. */
    async forwardReview(userIds: string[]) {
      try {
        await io.serverSideEmitWithAck('review', createEnvelope(userIds));
      } catch (err) {
        // A server that missed the envelope detects the gap and reviews all of its sockets.
        base.log.warn({ err }, 'a server did not acknowledge an access review');
      }
    },
  };
}
