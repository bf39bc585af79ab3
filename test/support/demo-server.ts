import { createDemoCamp } from '../../dev/demo/demo-camp';
import { seedDemoCamp } from '../../dev/demo/seed';
import { createDatabase, getDatabaseUrl, listDatabaseNames, runWithPool } from '../../dev/server/databases';
import { cloneDatabase, getRunDatabaseName } from './databases';
import { startTestServer } from './test-server';

/** Seeds the demo template once per run, under a lock that other workers wait on. */
function ensureDemoTemplate() {
  const templateName = getRunDatabaseName('demo');
  return runWithPool('postgres', async (pool) => {
    const lockClient = await pool.connect();
    try {
      await lockClient.query('select pg_advisory_lock(hashtext($1))', [templateName]);
      if ((await listDatabaseNames()).includes(templateName)) return;
      const seededName = await cloneDatabase();
      await seedDemoCamp(getDatabaseUrl(seededName));
      await createDatabase(templateName, seededName);
    } finally {
      lockClient.release(true);
    }
  });
}

/** Starts a test server on a fresh copy of the demo camp, and returns that camp. */
export async function startDemoServer(options) {
  await ensureDemoTemplate();
  return createDemoCamp(await startTestServer({ ...options, databaseName: await cloneDatabase('demo') }));
}
