import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { request } from 'undici';
import { getDatabaseUrl } from '../../dev/server/databases';
import { reservePort } from './test-server';

const HEALTH_POLL_INTERVAL_MS = 50;

/** Runs an entry point of the production build with only `settings` in its environment. */
export function spawnBuiltCommand(entryName, settings, commandArguments = []) {
  const entryPath = fileURLToPath(new URL(`../../server/dist/${entryName}.js`, import.meta.url));
  const child = spawn(process.execPath, [entryPath, ...commandArguments], { env: settings });
  const command = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (command.output += chunk));
  return command;
}

/** Starts the production build on loopback, and resolves once it is healthy. */
export async function startProductionServer(databaseName, smtpServer, extraSettings = {}) {
  const { port, releasePort } = await reservePort();
  const url = `http://127.0.0.1:${port}`;
  const settings = {
    DATABASE_URL: getDatabaseUrl(databaseName),
    PUBLIC_URL: url,
    PORT: String(port),
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'Camp <office@example.org>',
    ...extraSettings,
  };
  await releasePort();
  const command = spawnBuiltCommand('main', settings);

  /** Calls a route over HTTP as an outside program would: `sendRequest(user, 'POST /payments', body)`. */
  async function sendRequest(user, requestLine, body, dispatcher) {
    const [method, path] = requestLine.split(' ');
    const headers = {
      ...(user && { authorization: `Bearer ${user.token}` }),
      ...(body && { 'content-type': 'application/json' }),
    };
    const response = await request(url + path, { method, headers, body: body && JSON.stringify(body), dispatcher });
    const isJson = response.headers['content-type']?.startsWith('application/json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: await (isJson ? response.body.json() : response.body.bytes()),
    };
  }

  async function callRoute(user, requestLine, body, dispatcher) {
    const response = await sendRequest(user, requestLine, body, dispatcher);
    if (response.status !== 200)
      throw new Error(`${requestLine} responded with ${response.status}: ${JSON.stringify(response.body)}`);
    return response.body;
  }

  function stop(signal = 'SIGKILL') {
    command.child.kill(signal);
    return command.exitCode;
  }

  while (!(await callRoute(null, 'GET /health').catch(() => false))) {
    if (command.child.exitCode !== null) throw new Error(`The server exited during start-up: ${command.output}`);
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  return { url, settings, command, sendRequest, callRoute, stop };
}
