import { Counter } from 'prom-client';
import type { Server, Socket } from 'socket.io';
import type { Base } from '../context';

/** In UTF-16 code units. The largest batch, 500 messages of the maximum length, is about 2.3 million. */
const MAX_BUFFERED_LENGTH = 8_000_000;

/** engine.io buffers packets without a limit until the transport has written the previous ones. */
export function dropSlowReaders(io: Server, { metrics }: Pick<Base, 'metrics'>): void {
  const droppedConnections = new Counter({
    name: 'kairan_slow_readers_dropped_total',
    help: 'Socket connections closed because their write buffer was full',
    registers: [metrics],
  });

  io.engine.on('connection', (connection: Socket['conn']) => {
    let bufferedLength = 0;
    connection.on('flush', () => (bufferedLength = 0));
    connection.on('packetCreate', ({ data = '' }: { data?: string }) => {
      bufferedLength += data.length;
      if (bufferedLength <= MAX_BUFFERED_LENGTH) return;
      droppedConnections.inc();
      connection.close(true);
    });
  });
}
