import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const GRACE_PERIOD_MS = 10_000;
const SWEEP_INTERVAL_MS = 25;

/** Returns a function that stops listening and gives active requests `GRACE_PERIOD_MS` to finish. */
export function createHttpCloser(app: FastifyInstance): () => Promise<void> {
  // Node's `closeAllConnections` skips upgraded connections, yet `close` waits for them.
  const connections = new Set<Socket>();
  app.server.on('connection', (connection: Socket) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });

  return async () => {
    const deadline = Date.now() + GRACE_PERIOD_MS;
    const sweepTimer = setInterval(() => {
      app.server.closeIdleConnections();
      for (const connection of connections) {
        // Node does not count a browser's preconnected, unused connection as idle.
        if (connection.bytesRead === 0 || Date.now() > deadline) connection.destroy();
      }
    }, SWEEP_INTERVAL_MS);
    await app.close().finally(() => clearInterval(sweepTimer));
  };
}
