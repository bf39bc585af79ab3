import { SettingError } from '@bunkbell/server/settings';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { DEMO_ORGANISATION_ID } from '../demo/logins';
import { createDatabase, DEV_DATABASE_URL, dropDatabase, listDatabaseNames, runWithPool } from './databases';

const EXAMPLE_URL = 'postgres://user:password@localhost:5432/bunkbell_dev';
const UNDEFINED_TABLE = '42P01';
const INSUFFICIENT_PRIVILEGE = '42501';
/** The comment that the `organisations` table gets once seeding has finished. */
export const SEEDED_COMMENT = 'demo seeded';

export async function assertPortFree(host: string, port: number, flagName: string): Promise<void> {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch(() => {
    throw new SettingError(
      `Port ${port} is taken. Stop what uses it, or run: npm run dev -- --${flagName} ${port + 1}`,
    );
  });
  await once(probe.close(), 'close');
}

export function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanInterface) throw new SettingError('--lan needs a network. Join the same Wi-Fi as the phone.');
  return lanInterface.address;
}

async function inspectDatabase(databaseName: string) {
  const statement = `select bool_or(id <> $1) as "hasRealOrganisation", obj_description('organisations'::regclass) = $2 as "isSeeded" from organisations`;
  try {
    const { rows } = await runWithPool(databaseName, (pool) =>
      pool.query<{ hasRealOrganisation: boolean; isSeeded: boolean }>(statement, [
        DEMO_ORGANISATION_ID,
        SEEDED_COMMENT,
      ]),
    );
    return rows[0];
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === UNDEFINED_TABLE) return undefined;
    throw error;
  }
}

function describeDatabaseError({ code = '', message }: NodeJS.ErrnoException): string {
  if (code === INSUFFICIENT_PRIVILEGE)
    return `PostgreSQL refused: ${message}. Grant the user CREATEDB, or set DATABASE_URL to one who has it.`;
  if (code.startsWith('28') || message.includes('SASL'))
    return `PostgreSQL refused the login. Set DATABASE_URL, like ${EXAMPLE_URL}`;
  return `PostgreSQL can't be reached (${message || code}). Start it, or set DATABASE_URL, like ${EXAMPLE_URL}`;
}

/** Creates the dev database, replacing it on `shouldReset` or after an interrupted seed. Resolves to whether it needs seeding. */
export async function prepareDevDatabase(shouldReset: boolean): Promise<boolean> {
  try {
    const databaseName = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));
    if (!(await listDatabaseNames()).includes(databaseName)) await createDatabase(databaseName);
    const state = await inspectDatabase(databaseName);
    if (!state) return true;
    if (state.hasRealOrganisation) {
      throw new SettingError(
        `The database ${databaseName} holds a real organisation. Set DATABASE_URL to another database for the demo.`,
      );
    }
    if (state.isSeeded && !shouldReset) return false;
    await dropDatabase(databaseName);
    await createDatabase(databaseName);
    return true;
  } catch (error) {
    throw error instanceof SettingError ? error : new SettingError(describeDatabaseError(error as Error));
  }
}
