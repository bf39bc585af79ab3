import { createLogger } from '@bunkbell/server/platform/logger';
import { exitOnStartupError } from '@bunkbell/server/startup';
import cors from '@fastify/cors';
import closeWithGrace from 'close-with-grace';
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/logins';
import { seedDemoCamp } from '../demo/seed';
import { buildDevServer } from './build-dev-server';
import { DEV_DATABASE_URL } from './databases';
import { assertPortFree, getLanAddress, prepareDevDatabase, SEEDED_COMMENT } from './preflight';

const { values: flags } = parseArgs({
  options: {
    lan: { type: 'boolean', default: false },
    reset: { type: 'boolean', default: false },
    'api-port': { type: 'string', default: '4000' },
    'app-port': { type: 'string', default: '8081' },
  },
});

function startExpo(apiUrl: string) {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(
    process.execPath,
    [expoCliPath, 'start', '--port', flags['app-port'], flags.lan ? '--lan' : '--localhost'],
    {
      cwd: path.resolve(import.meta.dirname, '..'),
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_PUBLIC_SERVER_URL: apiUrl,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
}

function printDemoLogins(appUrl: string, apiUrl: string): void {
  console.log(
    `\nBunkbell is at ${appUrl}/app (API: ${apiUrl})\n\nDemo logins, all with the password ${DEMO_PASSWORD}:`,
  );
  for (const { email, roles } of Object.values(DEMO_LOGINS)) console.log(`  ${email.padEnd(28)}${roles.join(', ')}`);
  console.log('The amber handle on the right edge opens the dev panel: one-tap sign-in and the mail inbox.\n');
}

async function startDevelopment(): Promise<void> {
  const listenHost = flags.lan ? '0.0.0.0' : 'localhost';
  const hostname = flags.lan ? getLanAddress() : 'localhost';
  const apiUrl = `http://${hostname}:${flags['api-port']}`;
  const appUrl = `http://${hostname}:${flags['app-port']}`;
  for (const flagName of ['api-port', 'app-port'] as const)
    await assertPortFree(listenHost, Number(flags[flagName]), flagName);

  if (await prepareDevDatabase(flags.reset)) {
    console.log('Creating the demo camp…');
    await seedDemoCamp(DEV_DATABASE_URL);
  }
  const { http, context } = await buildDevServer({
    databaseUrl: DEV_DATABASE_URL,
    publicUrl: appUrl,
    log: createLogger('warn'),
    runsWorker: true,
  });
  await context.pool.query(`comment on table organisations is '${SEEDED_COMMENT}'`);
  // Expo serves the app from another origin than the API.
  const origin = [hostname, 'localhost', '127.0.0.1'].map((name) => `http://${name}:${flags['app-port']}`);
  await http.register(cors, { origin, methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  await http.listen({ host: listenHost, port: Number(flags['api-port']) });

  printDemoLogins(appUrl, apiUrl);
  const expoProcess = startExpo(apiUrl);
  const shutdown = closeWithGrace({ logger: false }, async ({ err }) => {
    if (err) console.error(err);
    expoProcess.removeAllListeners('exit').kill();
    await http.close();
  });
  expoProcess.once('exit', () => shutdown.close());
}

await startDevelopment().catch(exitOnStartupError);
