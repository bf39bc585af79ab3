import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { Migrator, sql, type Kysely } from 'kysely';
import { mapValues } from 'es-toolkit';
import type pg from 'pg';
import { createQueryBuilder } from './connection';
import { MIGRATIONS } from './migrations';

const MIGRATION_LOCK_KEY = 'bunkbell.migrate';

async function migrateSchema(pool: pg.Pool): Promise<void> {
  const migrations = mapValues(MIGRATIONS, (statements) => ({
    up: async (db: Kysely<unknown>) => {
      await sql.raw(statements).execute(db);
    },
  }));
  const migrator = new Migrator({
    db: createQueryBuilder(pool),
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error(`Database migration failed: ${(error as Error).message}`, { cause: error });
}

/** Applies pending migrations under an advisory lock, so that concurrently starting processes migrate once. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query('select pg_advisory_lock(hashtext($1))', [MIGRATION_LOCK_KEY]);
    await migrateJobQueue({ pgPool: pool });
    await migrateSchema(pool);
  } finally {
    // Destroying the connection releases the lock.
    lockClient.release(true);
  }
}
