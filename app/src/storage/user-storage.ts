import { Mutex } from 'es-toolkit/promise';
import type { SqlDriver } from './device-database';
import { openEncryptedDatabase } from './encrypted-database';

const SCHEMA = `
  pragma secure_delete = on;
  create table if not exists user_values (key text primary key, value text not null);`;

// expo-sqlite runs statements concurrently, and an older draft must not overwrite a newer one.
const mutex = new Mutex();
let database: SqlDriver | undefined;

// Encrypted, because a registration draft holds medical answers.
async function openUserDatabase(): Promise<SqlDriver> {
  const driver = await openEncryptedDatabase('bunkbell.userDatabase');
  await driver.execAsync(SCHEMA);
  return driver;
}

async function runStatement(source: string, parameters: string[] = []): Promise<{ value: string }[]> {
  await mutex.acquire();
  try {
    database ??= await openUserDatabase();
    return await database.getAllAsync(source, parameters);
  } finally {
    mutex.release();
  }
}

/** Reads a small JSON value that belongs to the signed-in user. All such values are cleared at sign-out. */
export async function readUserValue<Value>(key: string): Promise<Value | null> {
  const [row] = await runStatement('select value from user_values where key = ?', [key]);
  return JSON.parse(row?.value ?? 'null') as Value | null;
}

export async function writeUserValue(key: string, value: unknown): Promise<void> {
  await runStatement('replace into user_values values (?, ?)', [key, JSON.stringify(value)]);
}

export async function removeUserValue(key: string): Promise<void> {
  await runStatement('delete from user_values where key = ?', [key]);
}

export async function clearUserValues(): Promise<void> {
  await runStatement('delete from user_values');
}
