import { arrivalsRoutes } from '@bunkbell/core/arrivals/routes';
import { getFullName } from '@bunkbell/core/registration/child';
import { DEMO_SESSION_IDS, type DemoCamp } from '../demo-camp';
import { DEMO_CHILDREN } from '../families';

const ARRIVED_CHILD_COUNT = 40;

export default async function seedArrivals(camp: DemoCamp): Promise<void> {
  const staff = await camp.signInAs('staff');
  const coordinator = await camp.signInAs('coordinator');
  const arrivedNames = new Set(DEMO_CHILDREN.running.slice(0, ARRIVED_CHILD_COUNT).map(([name]) => name));
  const { items: stays } = await staff.call(arrivalsRoutes.listStays, { sessionId: DEMO_SESSION_IDS.running });

  for (const [index, { id, child }] of stays.entries()) {
    if (!arrivedNames.has(getFullName(child))) continue;
    camp.setTime(-2, `10:${10 + index}`);
    await staff.call(arrivalsRoutes.checkIn, { id });
    if (getFullName(child) === 'Ben Carter') {
      const note = 'Martin Carter (father). There is a court order. Call Priya if he comes.';
      await coordinator.call(arrivalsRoutes.setReleaseRestriction, { id: child.id, note });
    }
  }
}
