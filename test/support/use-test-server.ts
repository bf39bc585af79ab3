import { afterAll, afterEach, beforeAll } from 'vitest';
import { startTestServer } from './test-server';

/** One server for the calling test file. Give each test its own organisation with `createCamp`. */
export function useTestServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterEach(() => server.clock.resetTime());
  afterAll(() => server.close());
  return server;
}
