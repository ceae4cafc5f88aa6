import type { Socket } from 'socket.io';
import type { Base } from '../context';

type Connection = Socket['conn'];

/**
 * Holds no socket connection while the control connection is down, because revocations would be
 * missed. Closing the transport flushes its buffer first, and clients reconnect with a backoff.
 */
export function createConnectionGuard({ databaseEvents }: Base) {
  const connections = new Set<Connection>();
  let hasControlConnection = true;
  let isClosed = false;

  function closeConnections() {
    for (const connection of connections) connection.close();
  }

  databaseEvents.on('controlLost', () => {
    hasControlConnection = false;
    closeConnections();
  });
  databaseEvents.on('controlRestored', () => (hasControlConnection = true));

  return {
    isAccepting: () => hasControlConnection && !isClosed,

    trackConnection(connection: Connection) {
      connections.add(connection);
      connection.once('close', () => connections.delete(connection));
    },

    closePermanently() {
      isClosed = true;
      closeConnections();
    },
  };
}
