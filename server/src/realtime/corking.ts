import type { Server, Socket } from 'socket.io';

/** Sends the packets that engine.io flushes together as one TCP write instead of one each. */
export function corkWhileFlushing(io: Server): void {
  io.engine.on('connection', (connection: Socket['conn']) => {
    if (connection.transport.name !== 'websocket') return;
    const tcp = connection.request.socket;
    connection.on('flush', () => tcp.cork());
    connection.on('drain', () => tcp.uncork());
  });
}
