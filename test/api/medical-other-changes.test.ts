import { arrivalsRoutes } from '@bunkbell/core/arrivals/routes';
import { beforeEach, expect, test } from 'vitest';
import { createMedicalCamp } from '../support/medical-camp';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();
let camp;

beforeEach(async () => {
  camp = await createMedicalCamp(server);
});

test('a dose that fell due between an undone check-in and the real one is not missed', async () => {
  const { id: childId, registrationId: id } = await camp.addChild({ session: camp.session, status: 'accepted' });
  await camp.addOrder({ childId });
  await camp.staff.call(arrivalsRoutes.checkIn, { id });
  await camp.staff.call(arrivalsRoutes.undoCheckIn, { id });

  camp.setTime('15:00');
  await camp.staff.call(arrivalsRoutes.checkIn, { id });

  expect(await camp.listDoses()).toEqual([]);
});
