import { migrateDatabase } from '@bunkbell/server/platform/database/migrate';
import { Cli } from 'kysely-codegen';
import path from 'node:path';
import { createDatabase, dropDatabase, getDatabaseUrl, runWithPool } from '../server/databases';

const databaseName = `bunkbell_codegen_${process.pid}`;

await createDatabase(databaseName);
try {
  await runWithPool(databaseName, migrateDatabase);
  await new Cli().generate({
    url: getDatabaseUrl(databaseName),
    dialect: 'postgres',
    camelCase: true,
    includePattern: 'public.*',
    // Mirrors the type parsers in connection.ts. JSON columns are narrowed where they are selected.
    typeMapping: { timestamptz: 'string', date: 'string', int8: 'number', jsonb: 'unknown' },
    outFile: path.resolve(import.meta.dirname, '../../server/src/platform/database/tables.ts'),
    logLevel: 'error',
  });
} finally {
  await dropDatabase(databaseName);
}
