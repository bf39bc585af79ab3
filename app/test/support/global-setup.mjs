import { fork } from 'node:child_process';

/** Starts the servers in a child process, because Jest cannot load their ES modules. */
export default async function startServerProcess() {
  const serverProcess = fork(new URL('server-process.mts', import.meta.url), { execArgv: ['--import', 'tsx'] });
  globalThis.serverProcess = serverProcess;
  const urlsByPlatform = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) => reject(new Error(`The server process exited with code ${exitCode}`)));
  });
  process.env.BUNKBELL_TEST_SERVER_URLS = JSON.stringify(urlsByPlatform);
}
