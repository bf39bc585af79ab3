import { getRandomValues, randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from './device-database';
import { secureStorage } from './secure-storage';

const KEY_BYTE_COUNT = 32;

interface Credentials {
  fileName: string;
  hexKey: string;
}

// The file name is stored with the key. A file restored without its key is unreadable, and is then simply not used.
async function loadCredentials(credentialsKey: string): Promise<Credentials> {
  const storedCredentials = await secureStorage.getItem(credentialsKey);
  if (storedCredentials) return JSON.parse(storedCredentials) as Credentials;

  const keyBytes = getRandomValues(new Uint8Array(KEY_BYTE_COUNT));
  const hexKey = Array.from(keyBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  const credentials = { fileName: `bunkbell-${randomUUID()}.db`, hexKey };
  await secureStorage.setItem(credentialsKey, JSON.stringify(credentials));
  return credentials;
}

/** Opens the SQLCipher database whose file name and key the secure store holds under `credentialsKey`. */
export async function openEncryptedDatabase(credentialsKey: string): Promise<SqlDriver> {
  const { fileName, hexKey } = await loadCredentials(credentialsKey);
  const database = await openDatabaseAsync(fileName);
  await database.execAsync(`pragma key = "x'${hexKey}'"`);
  return database;
}
