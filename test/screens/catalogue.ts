import { expect, test } from '@playwright/test';
import { readdir } from 'node:fs/promises';
import { DEV_WEB_APP_DIRECTORY } from '../support/browser-test';
import { openAppPage } from '../support/chromium';
import { startDemoServer } from '../support/demo-server';

const AREAS_DIRECTORY = new URL('areas/', import.meta.url);
const ANIMATION_SETTLE_MS = 350;

export async function waitForStableScreen(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.locator('[role="progressbar"][aria-busy="true"]:visible')).toHaveCount(0);
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
}

/**
 * Declares one test per screen listed in `areas/`, each area on its own copy of the demo camp.
 * An entry is `{ name, login?, path, prepare? }`: `login` is a key of `DEMO_LOGINS`, `path` is a string or
 * `async (camp) => string`, and `prepare(page, camp)` reaches a state that has no URL, such as an open sheet.
 */
export async function declareScreenTests(inspectScreen) {
  for (const fileName of await readdir(AREAS_DIRECTORY)) {
    const areaName = fileName.replace('.ts', '');
    const { default: entries } = await import(new URL(fileName, AREAS_DIRECTORY).href);

    test.describe(() => {
      let camp;
      test.beforeAll(async () => {
        camp = await startDemoServer({ webAppDirectory: DEV_WEB_APP_DIRECTORY });
      });
      test.afterEach(({ browser }) => Promise.all(browser.contexts().map((context) => context.close())));
      test.afterAll(() => camp?.server.close());

      for (const { name, login, path, prepare } of entries) {
        test(`${areaName}-${name}`, async ({ browser }) => {
          const consoleErrors = [];
          const screenPath = typeof path === 'string' ? path : await path(camp);
          const page = await openAppPage(browser, camp.server.url, login && (await camp.signInAs(login)), screenPath, {
            beforeLoad(newPage) {
              newPage.on('pageerror', (error) => consoleErrors.push(error.message));
              newPage.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
            },
          });
          await prepare?.(page, camp);
          await waitForStableScreen(page);
          await inspectScreen(page, `${areaName}-${name}`);
          expect(consoleErrors).toEqual([]);
        });
      }
    });
  }
}
