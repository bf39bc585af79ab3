import type { SqlDriver } from './device-database';
import { openEncryptedDatabase } from './encrypted-database';

/** Opens the camp's database. Only a browser tab can be blocked, so a phone never calls `_onBlocked`. */
export function openSqlite(_onBlocked: (takeOver: () => void) => void): Promise<SqlDriver> {
  return openEncryptedDatabase('bunkbell.database');
}
