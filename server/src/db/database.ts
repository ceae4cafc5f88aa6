import type { EventEmitter } from 'node:events';
import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Base } from '../context';
import type { Settings } from '../settings';
import { isConnectionError } from './connectionErrors';
import type { Tables } from './tables';

/** The pool or a transaction. */
export type Db = Kysely<Tables>;

export type DatabaseEvents = EventEmitter<{
  /** A pooled connection failed, so the outcome of its last commit may be unknown. */
  connectionLost: [];
  controlLost: [];
  controlRestored: [];
  accessRevoked: [userId: string];
}>;

const { INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseDate: (value: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

// Rows arrive in the shapes of the contract: counts as numbers, times as ISO 8601.
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(TIMESTAMPTZ, (value) => parseDate(value).toISOString());

export function getConnectionConfig({ DATABASE_URL }: Settings): pg.ClientConfig {
  return {
    connectionString: DATABASE_URL,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // The operating system's default is two hours.
    keepAliveInitialDelayMillis: 10_000,
  };
}

type PoolDependencies = Pick<Base, 'settings' | 'log'> & { databaseEvents?: DatabaseEvents };

export function createPool(
  { settings, log, databaseEvents }: PoolDependencies,
  { max = 10, options = '', applicationName = 'kairan' } = {},
): pg.Pool {
  const pool = new pg.Pool({
    ...getConnectionConfig(settings),
    application_name: applicationName,
    // JIT compilation costs more than these short queries gain. The default random_page_cost
    // assumes a rotating disk, and makes joins scan whole tables that are in memory.
    options: `-c jit=off -c random_page_cost=1.1 ${options}`,
    max,
    // With the default of 10 s, a request after an idle period waits for a new connection.
    idleTimeoutMillis: 0,
    types,
  });
  const reportLoss = () => databaseEvents?.emit('connectionLost');
  // A lost connection emits `error` on its client, and on the pool too if it was idle.
  pool.on('error', (err) => log.warn({ err }, 'lost a database connection'));
  pool.on('connect', (client) => client.on('error', reportLoss));
  // `pool.query` discards a failed client before it can emit `error`.
  pool.on('release', (error) => isConnectionError(error) && reportLoss());
  return pool;
}

export async function checkDatabase(db: Db): Promise<void> {
  const { encoding } = await db
    .selectNoFrom(sql<string>`current_setting('server_encoding')`.as('encoding'))
    .executeTakeFirstOrThrow();
  if (encoding !== 'UTF8') throw new Error(`its encoding is ${encoding}, expected UTF8`);
}

export function createDb(pool: pg.Pool): Db {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
