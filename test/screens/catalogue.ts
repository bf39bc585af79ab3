import { expect, test } from '@playwright/test';
import { readdir } from 'node:fs/promises';
import { DEV_WEB_APP_DIRECTORY } from '../support/browser-test';
import { openAppPage, PHONE_VIEWPORT } from '../support/chromium';
import { startDemoServer } from '../support/demo-server';

const AREAS_DIRECTORY = new URL('areas/', import.meta.url);
const ANIMATION_SETTLE_MS = 350;

export async function waitForStableScreen(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.locator('[role="progressbar"][aria-busy="true"]:visible')).toHaveCount(0);
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
}

function declareAreaTests(areaName, entries, inspectScreen) {
  const consoleErrors = [];
  let camp;
  /** The previous entry's device, if no `prepare` has changed it. Reloading it is faster than opening a new one. */
  let reusableDevice;

  const closeDevices = (browser) => Promise.all(browser.contexts().map((context) => context.close()));

  async function openScreen(browser, login, screenPath) {
    if (reusableDevice && reusableDevice.login === login) {
      await reusableDevice.page.setViewportSize(PHONE_VIEWPORT);
      await reusableDevice.page.goto(`/app${screenPath}`);
      return reusableDevice.page;
    }
    await closeDevices(browser);
    return openAppPage(browser, camp.server.url, login && (await camp.signInAs(login)), screenPath, {
      beforeLoad(page) {
        page.on('pageerror', (error) => consoleErrors.push(error.message));
        page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
      },
    });
  }

  test.describe.configure({ mode: 'default' });
  test.beforeAll(async () => {
    camp = await startDemoServer({ webAppDirectory: DEV_WEB_APP_DIRECTORY });
  });
  test.afterAll(async ({ browser }) => {
    await closeDevices(browser);
    await camp?.server.close();
  });

  for (const { name, login, path, prepare } of entries) {
    test(`${areaName}-${name}`, async ({ browser }) => {
      const page = await openScreen(browser, login, typeof path === 'string' ? path : await path(camp));
      reusableDevice = prepare ? undefined : { page, login };
      await prepare?.(page, camp);
      await waitForStableScreen(page);
      await inspectScreen(page, `${areaName}-${name}`);
      expect(consoleErrors).toEqual([]);
    });
  }
}

/**
 * Declares one test per screen listed in `areas/`, each area on its own copy of the demo camp.
 * An entry is `{ name, login?, path, prepare? }`: `login` is a key of `DEMO_LOGINS`, `path` is a string or
 * `async (camp) => string`, and `prepare(page, camp)` reaches a state that has no URL, such as an open sheet.
 */
export async function declareScreenTests(inspectScreen) {
  test.describe.configure({ mode: 'parallel' });
  for (const fileName of await readdir(AREAS_DIRECTORY)) {
    const { default: entries } = await import(new URL(fileName, AREAS_DIRECTORY).href);
    test.describe(() => declareAreaTests(fileName.replace('.ts', ''), entries, inspectScreen));
  }
}
