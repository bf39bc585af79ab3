import { createPool } from '@bunkbell/server/platform/database/connection';
import pg from 'pg';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost:5432/bunkbell_dev';

/** The URL of `databaseName` on the server that `DEV_DATABASE_URL` names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function runWithPool<Result>(
  databaseName: string,
  work: (pool: pg.Pool) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(getDatabaseUrl(databaseName), { warn: () => undefined });
  try {
    return await work(pool);
  } finally {
    await pool.end();
  }
}

export async function listDatabaseNames(): Promise<string[]> {
  const { rows } = await runWithPool('postgres', (pool) =>
    pool.query<{ datname: string }>('select datname from pg_database'),
  );
  return rows.map((row) => row.datname);
}

export async function createDatabase(databaseName: string, templateName = 'template0'): Promise<void> {
  const statement = `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`;
  await runWithPool('postgres', (pool) => pool.query(statement));
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runWithPool('postgres', (pool) =>
    pool.query(`drop database if exists ${pg.escapeIdentifier(databaseName)} (force)`),
  );
}
