import { setTimeout as sleep } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Server } from 'socket.io';
import type { Base } from '../../context';
import { createPool } from '../../db/database';

/** NOTIFY requires fewer than 8000 bytes; the adapter's default admits exactly 8000. */
const MAX_NOTIFY_BYTES = 7999;
const POOL_END_TIMEOUT_MS = 2000;

export function attachPostgresAdapter({ settings, log, onStop }: Base, io: Server): void {
  // One connection listens; the other two publish and fetch large payloads.
  const pool = createPool({ settings, log }, { max: 3, applicationName: 'kairan-cluster' });
  // The adapter replaces a closed listener without releasing it, which would exhaust the pool.
  pool.on('connect', (client) => {
    client.once('end', () => {
      if (client.listenerCount('notification')) client.release(true);
    });
  });

  io.adapter(
    createAdapter(pool, {
      payloadThreshold: MAX_NOTIFY_BYTES,
      heartbeatTimeout: 4000,
      errorHandler: (err) => log.warn({ err }, 'the cluster adapter failed'),
    }),
  );

  onStop(async () => {
    await io.sockets.adapter.close();
    // The adapter never releases a listener that is still connecting when it is closed.
    await Promise.race([pool.end(), sleep(POOL_END_TIMEOUT_MS, undefined, { ref: false })]);
  });
}
