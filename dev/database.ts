/** The PostgreSQL server that development, tests and benchmarks keep their databases on. */

import { randomBytes } from 'node:crypto';
import { config as loadEnvFile } from 'dotenv';
import pg from 'pg';

loadEnvFile({ path: new URL('../.env', import.meta.url), quiet: true });

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://kairan:kairan@localhost:5432/kairan_dev';

const NO_SUCH_DATABASE = '3D000';

function urlOf(database: string): string {
  return Object.assign(new URL(DATABASE_URL), { pathname: database }).href;
}

async function run(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

function explainUnreachable(cause: NodeJS.ErrnoException): never {
  const { host, username } = new URL(DATABASE_URL);
  throw new Error(
    `Cannot use PostgreSQL at ${host} as "${username}": ${cause.message || cause.code}.
Start PostgreSQL 15 or later, and either set DATABASE_URL (in the environment or in .env) to a role
that may create databases, or create the default role:
  sudo -u postgres psql -c "create role kairan login createdb password 'kairan'"`,
  );
}

function createDatabase(name: string): Promise<void> {
  return run(
    urlOf('postgres'),
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  ).catch(explainUnreachable);
}

export async function ensureDevelopmentDatabase(): Promise<void> {
  await run(DATABASE_URL, 'select').catch((error: NodeJS.ErrnoException) =>
    error.code === NO_SUCH_DATABASE
      ? createDatabase(decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1)))
      : explainUnreachable(error),
  );
}

export async function createScratchDatabase() {
  const name = `kairan_scratch_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return { url: urlOf(name), drop: () => run(urlOf('postgres'), `drop database ${name}`) };
}
