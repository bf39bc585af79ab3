import { appendFile, cp } from 'node:fs/promises';
import { expect, getButton, getVisibleText, test } from '../support/browser-test';
import { openAppPage } from '../support/chromium';
import { createRollCallCamp } from '../support/sync-records';
import { startTestServer } from '../support/test-server';
import { emergencyRoutes } from '@bunkbell/core/emergency/routes';
import { publishAccountChange } from '@bunkbell/server/platform/realtime/publish';

const RELEASE_NOTICE = /A new version of Bunkbell is ready/;

/** The production web app, installed on a staff phone and showing a roll call. */
const installedAppTest = test.extend({
  installedApp: async ({ browser }, provide, testInfo) => {
    const webAppDirectory = testInfo.outputPath('web');
    await cp('app/dist/web', webAppDirectory, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
    const server = await startTestServer({ webAppDirectory });
    const camp = await createRollCallCamp(server, 1);
    const requestedUrls = [];
    const page = await openAppPage(browser, server.url, camp.staff, '/today', {
      serviceWorkers: 'allow',
      beforeLoad: (newPage) => newPage.context().on('request', (request) => requestedUrls.push(request.url())),
    });
    await getButton(page, /^Otters, /).click();
    await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');

    async function deployRelease() {
      await appendFile(`${webAppDirectory}/service-worker.js`, '\n// next release');
      // Makes the socket reconnect, as a server restart does.
      publishAccountChange(server.context, camp.orgId, [camp.staff.id]);
      await expect(getButton(page, RELEASE_NOTICE)).toBeVisible();
    }
    await provide({ server, camp, page, requestedUrls, deployRelease });
    await page.context().close();
    await server.close();
  },
});

installedAppTest(
  'the production web app contacts no other host',
  async ({ installedApp: { server, requestedUrls } }) => {
    expect([...new Set(requestedUrls.map((url) => new URL(url).origin))]).toEqual([server.url]);
  },
);

installedAppTest(
  'a new release reaches the installed app without losing an unsent mark',
  async ({ installedApp: { camp, page, deployRelease } }) => {
    await page
      .context()
      .route('**/sync/marks', (route) => route.fulfill({ status: 500, json: { code: 'internal', message: 'Failed' } }));
    await page.getByRole('radio', { name: `${camp.children[0].name}: Present` }).click();
    await deployRelease();

    await Promise.all([page.waitForEvent('load'), getButton(page, RELEASE_NOTICE).click()]);

    expect((await camp.pullChanges()).rollMarks).toEqual([]);
    await page.context().unrouteAll();
    await expect.poll(async () => (await camp.pullChanges()).rollMarks).toMatchObject([{ state: 'present' }]);
  },
);

installedAppTest(
  'a new release is not offered during an emergency',
  async ({ installedApp: { camp, page, deployRelease } }) => {
    await deployRelease();

    await camp.coordinator.call(emergencyRoutes.startEmergency, { sessionId: camp.session.id, type: 'evacuation' });
    await getButton(page, 'I’m responding').click();

    await expect(getVisibleText(page, RELEASE_NOTICE)).toBeHidden();
  },
);

test('a parent downloads their children’s data from Account', async ({ camp, openApp }) => {
  await camp.addChild();
  const page = await openApp(camp.parent, '/account');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /Download my children’s data/).click(),
  ]);

  expect(download.suggestedFilename()).toMatch(/^Test Camp .*\.zip$/);
});
