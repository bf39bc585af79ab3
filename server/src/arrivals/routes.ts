import { arrivalsRoutes } from '@bunkbell/core/arrivals/routes';
import { defineArea } from '../platform/area';
import { checkIn, undoCheckIn } from './check-in';
import { checkOut } from './check-out';
import { getStay, listDeskSessions, listStays } from './read-stays';
import { setReleaseRestriction } from './release-restriction';

export const arrivalsArea = defineArea({
  routes: arrivalsRoutes,
  handlers: { listDeskSessions, listStays, getStay, checkIn, undoCheckIn, checkOut, setReleaseRestriction },
});
