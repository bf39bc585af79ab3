import { arrivalsRoutes } from '@bunkbell/core/arrivals/routes';
import { bandsRoutes } from '@bunkbell/core/bands/routes';
import { DEMO_SESSION_IDS, type DemoCamp } from '../demo-camp';

const FIRST_TAG_SERIAL = 0xa224b2c35e00;

export default async function seedBands(camp: DemoCamp): Promise<void> {
  const staff = await camp.signInAs('staff');
  const { items: stays } = await staff.call(arrivalsRoutes.listStays, {
    sessionId: DEMO_SESSION_IDS.running,
    stage: 'atCamp',
  });
  for (const [index, { child }] of stays.entries()) {
    if (child.firstName === 'Kit') continue;
    camp.setTime(-2, `10:${13 + index}`);
    const id = `04${(FIRST_TAG_SERIAL + index).toString(16)}`;
    await staff.call(bandsRoutes.createBand, { id, childId: child.id, locked: child.firstName !== 'Oscar' });
  }
}
