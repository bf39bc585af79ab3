import { test as baseTest } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { createCamp } from './camp';
import { openAppPage } from './chromium';
import { startTestServer } from './test-server';

export { expect } from '@playwright/test';

export const DEV_WEB_APP_DIRECTORY = fileURLToPath(new URL('../../dev/dist/web', import.meta.url));

export const test = baseTest.extend({
  /** Serves the dev web app with stand-ins, and runs jobs as they are queued. */
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ webAppDirectory: DEV_WEB_APP_DIRECTORY, runsWorker: true });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** A new organisation. */
  camp: async ({ server }, provide) => {
    await provide(await createCamp(server));
  },

  /** `openApp(user, screenPath, contextOptions)` resolves to a page on a device of its own. */
  openApp: async ({ browser, server }, provide) => {
    await provide((user, screenPath, contextOptions) =>
      openAppPage(browser, server.url, user, screenPath, contextOptions),
    );
    await Promise.all(browser.contexts().map((context) => context.close()));
    server.clock.resetTime();
  },
});

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: typeof name === 'string' });
}

/** Screens below the current one stay in the page, hidden, so text is matched among visible elements only. */
export function getVisibleText(scope, text) {
  return scope.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });
}

export function getField(scope, label) {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}
