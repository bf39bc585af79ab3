import { addBand, tapSimulatedBand } from '../support/bands';
import { expect, getButton, getVisibleText, test } from '../support/browser-test';

let zara, ben;

const listBands = (server, child) =>
  server.db.selectFrom('bands').selectAll().where('childId', '=', child.id).orderBy('writtenAt').execute();

test.beforeEach(async ({ camp }) => {
  const session = await camp.addSession();
  zara = await camp.addChild({ session, firstName: 'Zara', lastName: 'Okafor' });
  ben = await camp.addChild({ session, firstName: 'Ben', lastName: 'Carter' });
});

test('acceptance check 8: a band written and locked for one child cannot be rewritten for another', async ({
  camp,
  openApp,
}) => {
  const page = await openApp(camp.staff, '/bands');
  await getButton(page, /^Zara Okafor/).click();
  await tapSimulatedBand(page, 'Blank');
  await getButton(page, 'Next: Ben').click();

  await tapSimulatedBand(page, zara.name);

  await expect(getVisibleText(page, 'Locked – cannot rewrite')).toBeVisible();
});

test('offline, a failed lock is retried, and the band reaches the server later', async ({ server, camp, openApp }) => {
  const page = await openApp(camp.staff, `/bands?childId=${ben.id}`);
  await expect(getVisibleText(page, 'Tap a new band')).toBeVisible();
  await page.context().setOffline(true);
  await tapSimulatedBand(page, 'Won’t lock');
  await expect(getVisibleText(page, 'Written, not locked')).toBeVisible();

  await getButton(page, 'Try again').click();
  await tapSimulatedBand(page, ben.name);
  await expect(getVisibleText(page, 'Written and locked')).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(() => listBands(server, ben)).toMatchObject([{ locked: true }]);
});

test('a replaced band is not recognised', async ({ camp, openApp }) => {
  await addBand(camp, zara);
  const page = await openApp(camp.staff, `/bands?childId=${zara.id}`);
  await getButton(page, 'Replace the NFC band').click();
  await getButton(page, 'Replace band').click();
  await expect(getVisibleText(page, 'Tap a new band')).toBeVisible();

  await page.goto('/app/going-home');
  await getButton(page, 'Scan band').click();
  await tapSimulatedBand(page, `${zara.name} (old)`);

  await expect(getVisibleText(page, 'Band not recognised')).toBeVisible();
});
