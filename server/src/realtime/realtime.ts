/** The Socket.IO server, as features use it. */

import type { Server as HttpServer } from 'node:http';
import { Gauge } from 'prom-client';
import { Server, type Socket } from 'socket.io';
import { MAX_PAYLOAD_BYTES, type ServerEventName, type ServerEvents } from '@kairan/contract';
import { identify } from '../access/caller';
import type { Base } from '../context';
import { createRateLimiter } from '../http/rateLimiter';
import { createEventDispatcher, createRefusalBody } from './clientEvents';
import { joinCluster } from './cluster/cluster';
import { createConnectionGuard } from './connectionGuard';
import { corkWhileFlushing } from './corking';
import { createRecoveryScheduler } from './recovery';
import { dropSlowReaders } from './slowReaders';
import { createSubscriptions, type Subscriptions } from './subscriptions';

export type Realtime = ReturnType<typeof createRealtime>;

function authenticateSockets(base: Base, io: Server, subscriptions: Subscriptions) {
  const checkRate = createRateLimiter(base.settings.USER_REQUESTS_PER_MINUTE);

  async function authenticateSocket(socket: Socket) {
    const caller = await identify(base, socket.handshake.auth.token);
    await checkRate(caller.id);
    socket.data = caller;
    await subscriptions.addSubscriber({ socket, caller });
  }

  io.use((socket, next) => {
    authenticateSocket(socket).then(
      () => next(),
      (error: unknown) => {
        const data = createRefusalBody(base, socket, error);
        next(Object.assign(new Error(data.message), { data }));
      },
    );
  });
}

export function createRealtime(base: Base, httpServer: HttpServer) {
  const connectionGuard = createConnectionGuard(base);
  const io = new Server(httpServer, {
    serveClient: false,
    pingInterval: 15_000,
    pingTimeout: 15_000,
    maxHttpBufferSize: MAX_PAYLOAD_BYTES,
    allowRequest: (_request, respond) => respond(undefined, connectionGuard.isAccepting()),
  });
  io.engine.on('connection', connectionGuard.trackConnection);
  const dispatcher = createEventDispatcher(base, io);
  const subscriptions = createSubscriptions(base.db);
  const scheduleRecovery = createRecoveryScheduler(base, io, subscriptions);
  const cluster = base.settings.CLUSTER
    ? joinCluster(base, { io, subscriptions, onLoss: scheduleRecovery })
    : undefined;

  corkWhileFlushing(io);
  dropSlowReaders(io, base);
  authenticateSockets(base, io, subscriptions);
  // A write may have committed just before its connection failed, and then emitted no event.
  base.databaseEvents.on('connectionLost', scheduleRecovery);
  base.databaseEvents.on('accessRevoked', (userId) => void subscriptions.reviewUsers([userId]));

  const socketCount: Gauge = new Gauge({
    name: 'kairan_sockets',
    help: 'Authenticated sockets on this server',
    registers: [base.metrics],
    collect: () => socketCount.set(io.sockets.sockets.size),
  });

  return {
    /** Encodes the event once, and sends it once to each socket in any of the channels. */
    emit<Name extends ServerEventName>(
      channels: string | string[],
      name: Name,
      payload: ServerEvents[Name],
    ) {
      // Socket.IO would take an empty list to mean everyone.
      if (!channels.length) return;
      io.local.to(channels).emit<string>(name, payload);
      cluster?.forwardEvent([channels, name, payload]);
    },

    handle: dispatcher.addHandler,

    /** Await this after changing users' memberships, sessions or status, and before emitting. */
    async reviewAccess(userIds: string[]) {
      if (!userIds.length) return;
      await Promise.all([subscriptions.reviewUsers(userIds), cluster?.forwardReview(userIds)]);
    },

    async close() {
      await dispatcher.drainHandlers();
      connectionGuard.closePermanently();
    },
  };
}
