import { AREAS } from '@bunkbell/server/areas';
import { mergeAreaSection } from '@bunkbell/server/platform/area';
import { runDueJobs } from '@bunkbell/server/platform/jobs/worker';
import { createLogger } from '@bunkbell/server/platform/logger';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApiCaller } from '../../dev/server/api-caller';
import { buildDevServer } from '../../dev/server/build-dev-server';
import { getDatabaseUrl } from '../../dev/server/databases';
import { cloneDatabase } from './databases';

const ERROR_LOG_LEVEL = '"level":50';

/** Holds a free loopback port until `releasePort` is called. */
export async function reservePort() {
  const placeholder = createServer().listen(0, '127.0.0.1');
  await once(placeholder, 'listening');
  return { port: placeholder.address().port, releasePort: () => once(placeholder.close(), 'close') };
}

/** graphile-worker records a job's result after `runOnce` has resolved, and a locked job cannot be rescheduled. */
async function waitForJobRelease(pool) {
  const lockedJobsQuery = `select from graphile_worker.jobs where locked_at > now() - interval '5 seconds'`;
  while ((await pool.query(lockedJobsQuery)).rowCount > 0) await sleep(5);
}

/** Starts the server with stand-ins on loopback, on a database of its own. Jobs and sweeps run only on request. */
export async function startTestServer({ databaseName, ...options } = {}) {
  databaseName ??= await cloneDatabase();
  const { port, releasePort } = await reservePort();
  const url = `http://127.0.0.1:${port}`;
  const logLines = [];
  const log = createLogger('info', {
    write(line) {
      logLines.push(line);
      if (line.includes(ERROR_LOG_LEVEL)) console.error(line);
    },
  });
  const server = await buildDevServer({
    databaseUrl: getDatabaseUrl(databaseName),
    publicUrl: url,
    log,
    runsWorker: false,
    ...options,
  });
  await server.http.ready();
  await releasePort();
  await server.http.listen({ host: '127.0.0.1', port });

  return {
    ...server,
    url,
    databaseName,
    logLines,
    db: server.context.db,
    anonymous: createApiCaller(server.http),
    /** Runs every queued job once, including those that are waiting to be retried. */
    async runJobs() {
      await server.context.pool.query(
        'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())',
      );
      await runDueJobs(server.context, AREAS);
      await waitForJobRelease(server.context.pool);
    },
    runSweep: (name) => mergeAreaSection(AREAS, 'sweeps')[name](server.context),
    close() {
      // Chromium opens spare connections that never carry a request, and Node does not count those as idle.
      server.http.server.closeAllConnections();
      return server.http.close();
    },
  };
}
