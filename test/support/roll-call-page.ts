import { expect, getButton, getVisibleText } from './browser-test';

/** A running session with one group, Otters, led by `camp.staff`. */
export async function addOtters(camp, childCount, sessionFields) {
  const session = await camp.addSession(sessionFields);
  const group = await camp.addGroup(session, { leaderId: camp.staff.id });
  const children = await camp.addChildren(childCount, { session, groupId: group.id });
  return { session, group, children };
}

export function getOttersTile(page) {
  return getButton(page, /^Otters, /);
}

export function getMarkToggle(scope, child, state) {
  return scope.getByRole('radio', { name: `${child.name}: ${state}` });
}

/** Resolves once each mark shows, which is after it has been saved on the device. */
export async function markChildren(scope, children, state = 'Present') {
  for (const child of children) {
    await getMarkToggle(scope, child, state).click();
    await expect(getMarkToggle(scope, child, state)).toBeChecked();
  }
}

/** Cuts the network once the app has cached itself and downloaded the camp. The page must allow service workers. */
export async function goOffline(page) {
  await getOttersTile(page).waitFor();
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null), { timeout: 30_000 })
    .toBe(true);
  await page.context().setOffline(true);
  await expect(getVisibleText(page, /^No signal/)).toBeVisible();
}
