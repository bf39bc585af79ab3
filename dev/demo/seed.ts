import { AREAS } from '@bunkbell/server/areas';
import { runDueJobs } from '@bunkbell/server/platform/jobs/worker';
import { createLogger } from '@bunkbell/server/platform/logger';
import { readdir } from 'node:fs/promises';
import { buildDevServer } from '../server/build-dev-server';
import { createDemoCamp, type DemoCamp } from './demo-camp';

const STEPS_DIRECTORY = new URL('steps/', import.meta.url);

/** Runs each module of `steps/` in name order, against a server of its own whose mail is discarded. */
export async function seedDemoCamp(databaseUrl: string): Promise<void> {
  const server = await buildDevServer({
    databaseUrl,
    publicUrl: 'http://localhost',
    log: createLogger('error'),
    runsWorker: false,
  });
  try {
    const camp = createDemoCamp(server);
    for (const fileName of (await readdir(STEPS_DIRECTORY)).sort()) {
      const { default: runStep } = (await import(new URL(fileName, STEPS_DIRECTORY).href)) as {
        default: (camp: DemoCamp) => Promise<void>;
      };
      await runStep(camp);
      server.clock.resetTime();
    }
    await runDueJobs(server.context, AREAS);
  } finally {
    await server.http.close();
  }
}
