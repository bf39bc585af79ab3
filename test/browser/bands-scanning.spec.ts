import { emergencyRoutes } from '@bunkbell/core/emergency/routes';
import { addBand, tapSimulatedBand } from '../support/bands';
import { expect, getButton, getField, test } from '../support/browser-test';
import { addOtters, getMarkToggle, getOttersTile, goOffline } from '../support/roll-call-page';

test('acceptance check 6: bands that one staff member scans turn safe on another’s board', async ({
  camp,
  openApp,
}) => {
  const { session, children } = await addOtters(camp, 3);
  for (const child of children) await addBand(camp, child);
  const colleague = await camp.addUser(['staff']);
  await camp.coordinator.call(emergencyRoutes.startEmergency, { sessionId: session.id, type: 'evacuation' });
  const [page, otherPage] = await Promise.all([openApp(camp.staff), openApp(colleague)]);
  for (const staffPage of [page, otherPage]) await getButton(staffPage, 'I’m responding').click();
  await expect(getField(otherPage, '0 safe, 3 unaccounted of 3')).toBeVisible();

  await getButton(page, 'Scan band').click();
  for (const child of children.slice(0, 2)) await tapSimulatedBand(page, child.name);

  await expect(getField(otherPage, '2 safe, 1 unaccounted of 3')).toBeVisible();
});

test('after an offline restart, a scanned child of another group is named and needs confirming', async ({
  camp,
  openApp,
}) => {
  const { session } = await addOtters(camp, 1);
  const visitor = await camp.addChild({ session, groupId: (await camp.addGroup(session, { name: 'Foxes' })).id });
  await addBand(camp, visitor);
  const page = await openApp(camp.staff, '/today', { serviceWorkers: 'allow' });
  await goOffline(page);
  await page.reload();
  await getOttersTile(page).click();

  await getButton(page, 'Scan band').click();
  await tapSimulatedBand(page, visitor.name);
  await expect(page.getByRole('dialog')).toContainText(`${visitor.name}From another group: Foxes`);
  await getButton(page, 'Mark present here').click();
  await getButton(page, 'Done').click();

  await expect(getMarkToggle(page, visitor, 'Present')).toBeChecked();
});

test('with NFC off and the camera refused, a settings prompt replaces Scan band', async ({ camp, openApp }) => {
  await addOtters(camp, 1);
  const page = await openApp(camp.staff, '/today', { permissions: [] });
  await getOttersTile(page).click();
  await getButton(page, 'Scan band').click();

  await tapSimulatedBand(page, 'NFC off');

  await expect(getButton(page, /allow NFC or the camera in settings/)).toBeVisible();
  await expect(getButton(page, 'Scan band')).toBeHidden();
});
