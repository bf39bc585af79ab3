import { getRandomBytes, randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from './device-database';
import { secureStorage } from './secure-storage';

const CREDENTIALS_KEY = 'bunkbell.database';
const KEY_BYTE_COUNT = 32;

interface Credentials {
  fileName: string;
  hexKey: string;
}

// The file name is stored with the key. A file restored without its key is unreadable, and is then simply not used.
async function loadCredentials(): Promise<Credentials> {
  const storedCredentials = await secureStorage.getItem(CREDENTIALS_KEY);
  if (storedCredentials) return JSON.parse(storedCredentials) as Credentials;

  const hexKey = Array.from(getRandomBytes(KEY_BYTE_COUNT), (byte) => byte.toString(16).padStart(2, '0')).join('');
  const credentials = { fileName: `bunkbell-${randomUUID()}.db`, hexKey };
  await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  return credentials;
}

/** Opens the encrypted database. Only a browser tab can be blocked, so a phone never calls `_onBlocked`. */
export async function openSqlite(_onBlocked: (takeOver: () => void) => void): Promise<SqlDriver> {
  const { fileName, hexKey } = await loadCredentials();
  const database = await openDatabaseAsync(fileName);
  await database.execAsync(`pragma key = "x'${hexKey}'"`);
  return database;
}
