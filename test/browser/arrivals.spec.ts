import { arrivalsRoutes } from '@bunkbell/core/arrivals/routes';
import { addBand, tapSimulatedBand } from '../support/bands';
import { expect, getButton, getVisibleText, test } from '../support/browser-test';

const ZARA = { firstName: 'Zara', lastName: 'Okafor' };

test('a blocked check-in opens when the parent adds medical details, and leads to the band', async ({
  camp,
  openApp,
}) => {
  const zara = await camp.addChild({ ...ZARA, session: await camp.addSession(), status: 'accepted', medical: null });
  const page = await openApp(camp.staff, '/arrivals');
  await getButton(page, /Zara Okafor/).click();
  await expect(getButton(page, 'Check in Zara')).toBeDisabled();

  await page.request.put(`/children/${zara.id}/medical`, {
    headers: { authorization: `Bearer ${camp.parent.token}` },
    data: { allergies: [], conditions: 'None', dietary: 'None', gpDetails: 'Dr Lee' },
  });
  await getButton(page, 'Check in Zara').click();
  await getButton(page, 'Write the band').click();

  await expect(getVisibleText(page, 'Write Zara’s ID')).toBeVisible();
});

test('a scanned child is checked out only once the collector’s ID is confirmed', async ({ camp, openApp }) => {
  const zara = await camp.addChild({ ...ZARA, session: await camp.addSession() });
  await addBand(camp, zara);
  await camp.coordinator.call(arrivalsRoutes.setReleaseRestriction, { id: zara.id, note: 'Mark Doe' });
  const page = await openApp(camp.staff, '/going-home');
  await getButton(page, 'Scan band').click();
  await tapSimulatedBand(page, zara.name);
  await expect(getVisibleText(page, 'Do not release to: Mark Doe')).toBeVisible();
  await page.getByRole('radio', { name: /Pat Parent/ }).click();
  await getButton(page, 'Check out Zara').click();
  await expect(getVisibleText(page, 'Check their ID first')).toBeVisible();

  await page.getByRole('checkbox').click();
  await getButton(page, 'Check out Zara').click();

  await expect(getVisibleText(page, 'Collected by Pat Parent')).toBeVisible();
});
