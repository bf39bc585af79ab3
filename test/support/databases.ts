import { migrateDatabase } from '@bunkbell/server/platform/database/migrate';
import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase, listDatabaseNames, runWithPool } from '../../dev/server/databases';

const CONCURRENT_DROP_COUNT = 20;

/** Every database of one test run starts with the same prefix, which worker processes inherit. */
export function getRunDatabaseName(suffix) {
  return `${process.env.BUNKBELL_TEST_DATABASE_PREFIX}_${suffix}`;
}

/** Global setup: migrates the template that tests clone. Returns the teardown, which drops the run's databases. */
export default async function setUpDatabases() {
  process.env.BUNKBELL_TEST_DATABASE_PREFIX = `bunkbell_test_${randomBytes(4).toString('hex')}`;
  await createDatabase(getRunDatabaseName('empty'));
  await runWithPool(getRunDatabaseName('empty'), migrateDatabase);

  return async function dropRunDatabases() {
    const databaseNames = (await listDatabaseNames()).filter((name) => name.startsWith(getRunDatabaseName('')));
    // Concurrent drops share the checkpoint that each one waits for.
    while (databaseNames.length > 0)
      await Promise.all(databaseNames.splice(0, CONCURRENT_DROP_COUNT).map(dropDatabase));
  };
}

export async function cloneDatabase(templateSuffix = 'empty') {
  const databaseName = getRunDatabaseName(randomBytes(4).toString('hex'));
  await createDatabase(databaseName, getRunDatabaseName(templateSuffix));
  return databaseName;
}
