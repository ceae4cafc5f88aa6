/** A local stand-in for a push provider: it forwards notifications to apps as Socket.IO events. */

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server } from 'socket.io';
import type { PushGateway } from '../../server/src/features/push/gateway';
import { PUSH_RELAY_PATH } from './relayPath';

export async function startPushRelay() {
  const httpServer = createServer();
  const io = new Server(httpServer, { path: PUSH_RELAY_PATH, serveClient: false });
  io.on('connection', (socket) => socket.join(String(socket.handshake.auth.token)));
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  const gateway: PushGateway = {
    async sendNotification(recipients, notification) {
      io.to(recipients.map(({ token }) => token)).emit('notification', notification);
    },
  };
  return { port: (httpServer.address() as AddressInfo).port, gateway, stop: () => io.close() };
}
