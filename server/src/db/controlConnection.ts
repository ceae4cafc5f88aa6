/**
 * A server's dedicated PostgreSQL session. It holds the instance lock, and receives the
 * `access_revoked` notifications that triggers send for a change made by any process.
 */

import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Base } from '../context';
import { getConnectionConfig } from './database';

/** "KAIRAN" in ASCII. Advisory locks are scoped to one database. */
export const INSTANCE_LOCK_KEY = 0x4b41_4952_414e;
const LOCK_NOT_AVAILABLE = '55P03';
const RECONNECT_DELAY_MS = 500;

// The lock of a killed process is released within `lock_timeout`, and the keepalives release that
// of a crashed host within 25 seconds.
const SESSION_SETTINGS = `
  set lock_timeout = '2s'; set idle_session_timeout = 0;
  set tcp_keepalives_idle = 10; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 3
`;

class InstanceLockError extends Error {
  constructor() {
    super(
      'Another Kairan server is using the database at DATABASE_URL. Stop it, or set CLUSTER=true on every server.',
    );
  }
}

type ControlDependencies = Pick<Base, 'settings' | 'log' | 'databaseEvents' | 'onStop' | 'stop'>;

async function connectClient({ settings, log, databaseEvents }: ControlDependencies) {
  const client = new pg.Client({
    ...getConnectionConfig(settings),
    application_name: 'kairan-control',
  });
  client.on('error', (err) => log.warn({ err }, 'the control connection failed'));
  client.on('notification', ({ payload = '' }) => databaseEvents.emit('accessRevoked', payload));
  const lockFunction = settings.CLUSTER ? 'pg_advisory_lock_shared' : 'pg_advisory_lock';
  try {
    await client.connect();
    await client.query(SESSION_SETTINGS);
    await client.query(`select ${lockFunction}($1)`, [INSTANCE_LOCK_KEY]);
    await client.query('listen access_revoked');
    return client;
  } catch (error) {
    await client.end();
    const isLockHeld = error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE;
    throw isLockHeld ? new InstanceLockError() : error;
  }
}

export async function openControlConnection(dependencies: ControlDependencies): Promise<void> {
  const { log, databaseEvents, onStop, stop } = dependencies;
  let client = await connectClient(dependencies);
  let reconnection: Promise<void> | undefined;
  let isStopped = false;

  async function reconnectClient() {
    while (!isStopped) {
      try {
        client = await connectClient(dependencies);
        client.once('end', handleEnd);
        databaseEvents.emit('controlRestored');
        return;
      } catch (err) {
        if (err instanceof InstanceLockError) {
          log.fatal({ err }, 'stopping, because another server took the instance lock');
          return void stop();
        }
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  function handleEnd() {
    if (isStopped) return;
    databaseEvents.emit('controlLost');
    reconnection = reconnectClient();
  }

  client.once('end', handleEnd);
  onStop(async () => {
    isStopped = true;
    await reconnection;
    await client.end();
  });
}
