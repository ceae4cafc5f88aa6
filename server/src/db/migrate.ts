import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import { MIGRATIONS } from '../../migrations';
import type { Db } from './database';

export async function migrate(db: Db): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, script]): [string, Migration] => [
    name,
    { up: async (trx) => void (await sql.raw(script).execute(trx)) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
