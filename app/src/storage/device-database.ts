import { Mutex } from 'es-toolkit/promise';
import { DEVICE_MIGRATIONS } from './migrations';

// A write-ahead log needs one disk flush per commit. Deleted rows are overwritten, because they describe children.
const CONNECTION_PRAGMAS = `
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma secure_delete = on;`;

type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlDriver {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface DeviceDatabase {
  /** Transactions run one at a time. `afterCommit` runs before the next one starts. */
  runInTransaction<Result>(
    work: (driver: SqlDriver) => Promise<Result>,
    afterCommit?: (result: Result) => void,
  ): Promise<Result>;
  /** Empties the write-ahead log, which still holds copies of deleted rows. */
  truncateLog(): Promise<void>;
}

async function applyMigrations(driver: SqlDriver): Promise<void> {
  const [row] = await driver.getAllAsync<{ user_version: number }>('pragma user_version', []);
  for (const [index, migration] of DEVICE_MIGRATIONS.entries()) {
    if (index >= (row?.user_version ?? 0)) await driver.execAsync(`${migration}; pragma user_version = ${index + 1}`);
  }
}

export async function createDeviceDatabase(driver: SqlDriver): Promise<DeviceDatabase> {
  // expo-sqlite's own transactions interleave on a shared connection.
  const mutex = new Mutex();
  const database: DeviceDatabase = {
    async runInTransaction(work, afterCommit) {
      await mutex.acquire();
      try {
        await driver.execAsync('begin');
        const result = await work(driver);
        await driver.execAsync('commit');
        afterCommit?.(result);
        return result;
      } catch (error) {
        // After some errors, such as a full disk, SQLite has already rolled back.
        await driver.execAsync('rollback').catch(() => undefined);
        throw error;
      } finally {
        mutex.release();
      }
    },
    async truncateLog() {
      await mutex.acquire();
      await driver.execAsync('pragma wal_checkpoint(truncate)').finally(() => mutex.release());
    },
  };
  await driver.execAsync(CONNECTION_PRAGMAS);
  await database.runInTransaction(applyMigrations);
  return database;
}
