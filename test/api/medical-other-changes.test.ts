import { accountsRoutes } from '@bunkbell/core/accounts/routes';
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

test('the time zone cannot change while a session has recorded doses, which would fall due again', async () => {
  camp.setTime('08:10');
  await camp.uploadDose(await camp.addOrder());

  const response = await camp.admin.request(accountsRoutes.updateOrganisation, { timezone: 'Atlantic/Azores' });

  expect(await camp.listDoses()).toMatchObject([{ state: 'given' }]);
  expect(response).toMatchObject({ status: 409, body: { code: 'timezone_locked' } });
});
