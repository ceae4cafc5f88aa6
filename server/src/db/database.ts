import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Base } from '../context';
import type { Tables } from './tables';

/** The pool or a transaction. */
export type Db = Kysely<Tables>;

const { INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseDate: (value: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

// Rows arrive in the shapes of the contract: counts as numbers, times as ISO 8601.
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(TIMESTAMPTZ, (value) => parseDate(value).toISOString());

export function createPool(
  { settings, log }: Pick<Base, 'settings' | 'log'>,
  { max = 10, options = '' } = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // Compiling a plan costs far more than any of these short queries could gain.
    options: `-c jit=off ${options}`,
    max,
    types,
  });
  // A cut connection raises `error` on the pool while idle, and on the client while in use.
  pool.on('error', (err) => log.warn({ err }, 'lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

export function createDb(pool: pg.Pool): Db {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
