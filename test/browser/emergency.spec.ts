import { test as baseTest, expect, getButton, getField, getVisibleText } from '../support/browser-test';
import { createEmergencyCamp } from '../support/emergency-camp';

const test = baseTest.extend({ camp: async ({ server }, provide) => provide(await createEmergencyCamp(server)) });

const getMarkButton = (page, child) => getButton(page, `Mark safe: ${child.name}`);
const getUndoButton = (page, child) => getButton(page, `Undo safe mark: ${child.name}`);
const acknowledgeAlert = (page) => getButton(page, 'I’m responding').click();

function expectCounts(page, safe, unaccounted) {
  return expect(getField(page, `${safe} safe, ${unaccounted} unaccounted of ${safe + unaccounted}`)).toBeVisible();
}

async function confirmTwice(page, buttonName, finalButtonName = 'Alert all staff') {
  await getButton(page, buttonName).click();
  await getButton(page, 'Continue').click();
  await getButton(page, finalButtonName).click();
}

/** Collects each audio element that the page plays in `window.playedAudio`. */
function recordAudio(page) {
  return page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    window.playedAudio = [];
    HTMLMediaElement.prototype.play = function recordPlay() {
      window.playedAudio.push(this);
      return play.call(this);
    };
  });
}

/** Keeps the latest notification that the page shows in `window.shownNotification`. */
function recordNotifications(page) {
  return page.addInitScript(() => {
    window.Notification = class extends Notification {
      constructor(...parameters) {
        super(...parameters);
        window.shownNotification = this;
      }
    };
  });
}

test('acceptance checks 5 and 6: a start takes over a staff phone, and its marks reach the other board', async ({
  camp,
  openApp,
}) => {
  const [child] = await camp.addChildren(37, { session: camp.session });
  const staffPage = await openApp(camp.staff, '/emergency');
  await expect(getVisibleText(staffPage, 'No emergency right now')).toBeVisible();
  const coordinatorPage = await openApp(camp.coordinator, '/emergency/start');
  await getField(coordinatorPage, 'Muster point').fill('Top field');
  await confirmTwice(coordinatorPage, 'Start evacuation');
  await expectCounts(coordinatorPage, 0, 40);

  await expect(getVisibleText(staffPage.getByRole('dialog'), 'Muster at Top field')).toBeVisible();
  await acknowledgeAlert(staffPage);
  await expect(getButton(coordinatorPage, /Live · 2 of 3 staff responded/)).toBeVisible();
  await getMarkButton(staffPage, child).click();
  await expectCounts(coordinatorPage, 1, 39);
});

test('acceptance check 7: End is blocked until an override reason is entered', async ({ camp, openApp }) => {
  const board = await camp.startEmergency();
  await camp.markSafe(board, [camp.children[0]]);
  const page = await openApp(camp.coordinator);
  await expectCounts(page, 1, 2);
  await getButton(page, 'End emergency').click();
  await getButton(page, 'End anyway').click();
  await expect(getVisibleText(page, 'Give a reason, or keep looking')).toBeVisible();

  await getField(page, 'Reason for ending anyway').fill('Both are at the hospital');
  await getButton(page, 'End anyway').click();
  await expect
    .poll(() => camp.getBoard(board))
    .toMatchObject({ status: 'ended', overrideReason: 'Both are at the hospital' });
});

test('two coordinators who start offline end with one emergency and all the safe marks', async ({ camp, openApp }) => {
  const coordinators = [camp.coordinator, await camp.addUser(['coordinator'])];
  const pages = await Promise.all(coordinators.map((user) => openApp(user, '/emergency/start')));
  for (const [index, page] of pages.entries()) {
    await getButton(page, 'Start evacuation').waitFor();
    await page.waitForLoadState('networkidle');
    await page.context().setOffline(true);
    await confirmTwice(page, 'Start evacuation');
    await expect(getVisibleText(page, /Nobody else has been alerted yet/)).toBeVisible();
    await getMarkButton(page, camp.children[index]).click();
  }

  for (const page of pages) await page.context().setOffline(false);
  for (const page of pages) await expectCounts(page, 2, 1);
  expect(await camp.listEmergencies()).toMatchObject([{ status: 'active' }]);
});

test('a coordinator starts the emergency from a staff member’s alarm, whose marks count', async ({ camp, openApp }) => {
  const staffPage = await openApp(camp.staff, '/emergency/start');
  await confirmTwice(staffPage, 'Raise the alarm', 'Alert the coordinators');
  await getMarkButton(staffPage, camp.children[0]).click();

  const coordinatorPage = await openApp(camp.coordinator);
  await getButton(coordinatorPage, 'Decide what to do').click();
  await confirmTwice(coordinatorPage, 'Start evacuation');
  await expectCounts(coordinatorPage, 1, 2);
  await expect(getButton(staffPage, /^Live/)).toBeVisible();
});

test('a child who turns safe keeps their row until the list is left alone', async ({ camp, openApp }) => {
  await camp.startEmergency();
  const [firstChild, secondChild] = camp.children;
  const page = await openApp(camp.coordinator, '/', { beforeLoad: (newPage) => newPage.clock.install() });
  await getButton(page, /^Live/).waitFor();
  const initialBox = await getMarkButton(page, secondChild).boundingBox();

  await getMarkButton(page, firstChild).click();
  await expect(getUndoButton(page, firstChild)).toBeVisible();
  expect(await getMarkButton(page, secondChild).boundingBox()).toEqual(initialBox);
  await page.clock.fastForward(3000);
  await expect(getUndoButton(page, firstChild)).toBeHidden();
});

test('Undo takes back the user’s own mark, and names the one that still stands', async ({ camp, openApp }) => {
  const board = await camp.startEmergency();
  const [child] = camp.children;
  for (const user of [camp.coordinator, camp.staff]) await camp.markSafe(board, [child], user);
  const page = await openApp(camp.coordinator);
  await page.getByRole('tab', { name: 'Safe 1' }).click();

  await getUndoButton(page, child).click();
  await expect(getVisibleText(page, `${child.name} is still marked safe by Sam Staff`)).toBeVisible();
  await getUndoButton(page, child).click();
  await getButton(page, 'Mark unaccounted').click();
  await expectCounts(page, 0, 3);
});

test('a socket that silently stops delivering is shown on the board within 15 seconds', async ({ camp, openApp }) => {
  await camp.startEmergency();
  let isDelivering = true;
  async function interceptSocket(page) {
    await page.clock.install();
    await page.routeWebSocket(/\/ws$/, (socket) =>
      socket.connectToServer().onMessage((frame) => isDelivering && socket.send(frame)),
    );
  }
  const page = await openApp(camp.coordinator, '/', { beforeLoad: interceptSocket });
  await getButton(page, /^Live/).waitFor();

  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));
  isDelivering = false;
  await page.clock.runFor(15_000);
  await expect(getButton(page, /Not live. Counts may be behind/)).toBeVisible();
});

test('a lockdown is silent, and an evacuation sounds until it is acknowledged', async ({ camp, openApp }) => {
  const lockdown = await camp.startEmergency({ type: 'lockdown' });
  const page = await openApp(camp.staff, '/', { beforeLoad: recordAudio });
  const listPlayingStates = () =>
    page.evaluate(() => window.playedAudio.map((audio) => !audio.paused && audio.duration > 0));
  await acknowledgeAlert(page);
  expect(await listPlayingStates()).toEqual([]);

  await camp.uploadRecords(camp.coordinator, { emergencies: [camp.buildStart({ previousId: lockdown.id })] });
  await expect.poll(listPlayingStates).toEqual([true]);
  await acknowledgeAlert(page);
  await expect.poll(listPlayingStates).toEqual([false]);
});

test('a bar leads back to the board until the all-clear', async ({ camp, openApp }) => {
  const board = await camp.startEmergency();
  const page = await openApp(camp.staff, '/account');
  await acknowledgeAlert(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Evacuation · 3 unaccounted').click();
  await expectCounts(page, 0, 3);

  await camp.markSafe(board, camp.children);
  await camp.endEmergency(board);
  await expect(page.getByRole('heading', { name: 'All clear' })).toBeVisible();
});

test('allowing notifications registers the device, and tapping a push opens its screen', async ({
  server,
  camp,
  openApp,
}) => {
  const page = await openApp(camp.staff, '/emergency', { beforeLoad: recordNotifications });
  await getButton(page, /Notifications are off/).click();
  await page.context().grantPermissions(['notifications']);
  await getButton(page, 'Continue').click();
  const { push } = server.context.gateways;
  await expect.poll(() => push.registrations.map(({ userId }) => userId)).toContain(camp.staff.id);

  await push.send([camp.staff.id], 'Title', 'Body', { screenPath: '/account' });
  await page.waitForFunction(() => window.shownNotification?.dispatchEvent(new Event('click')));
  await expect(page).toHaveURL(/\/account$/);
});
