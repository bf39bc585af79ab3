import closeWithGrace from 'close-with-grace';
import { fileURLToPath } from 'node:url';
import { buildServer } from './build-server';
import { createLogger } from './platform/logger';
import { systemClock } from './platform/open-context';
import { readServerSettings, SettingError } from './settings';
import { createGateways, exitOnStartupError } from './startup';

const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;
// Registration opens with a burst of connections that would overflow Node's default backlog of 511.
const CONNECTION_BACKLOG = 4096;

async function startServer(): Promise<void> {
  const settings = readServerSettings(process.env);
  const log = createLogger(settings.LOG_LEVEL);
  const { http } = await buildServer({
    databaseUrl: settings.DATABASE_URL,
    publicUrl: settings.PUBLIC_URL,
    trustedProxies: settings.TRUSTED_PROXIES,
    webAppDirectory: fileURLToPath(new URL('../../app/dist/web', import.meta.url)),
    gateways: await createGateways(settings),
    clock: systemClock,
    runsWorker: true,
    log,
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: log }, async ({ err }) => {
    if (err) log.error({ err }, 'uncaught error');
    // A keep-alive connection whose request was in flight would otherwise stay open after its response.
    setInterval(() => http.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    await http.close();
  });
  await http.listen({ host: settings.HOST, port: settings.PORT, backlog: CONNECTION_BACKLOG }).catch((error: Error) => {
    throw new SettingError(`HOST and PORT name an address that cannot be listened on: ${error.message}`);
  });
}

await startServer().catch(exitOnStartupError);
