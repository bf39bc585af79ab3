import { test as baseTest } from 'vitest';
import { createCamp } from '../support/camp';
import { startProductionServer } from '../support/production-server';
import { startSmtpServer } from '../support/smtp-server';
import { startTestServer } from '../support/test-server';

export const POLL_OPTIONS = { timeout: 20_000, interval: 50 };

export const test = baseTest.extend({
  smtp: async ({}, provide) => {
    const smtp = await startSmtpServer();
    await provide(smtp);
    await smtp.close();
  },

  /** An in-process server without a worker, used only to insert and inspect rows. */
  database: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },

  camp: async ({ database }, provide) => {
    const camp = await createCamp(database);
    const session = await camp.addSession();
    await provide({ ...camp, session, children: await camp.addChildren(20, { session }) });
  },

  /** `startProcess(settings)` starts one more production process on the test's database. */
  startProcess: async ({ database, smtp }, provide) => {
    const servers = [];
    await provide(async (settings, databaseName = database.databaseName) => {
      const server = await startProductionServer(databaseName, smtp, settings);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
  },
});
