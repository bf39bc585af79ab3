import { emergencyRoutes } from '@bunkbell/core/emergency/routes';
import { beforeEach, describe, expect, test } from 'vitest';
import { createEmergencyCamp } from '../support/emergency-camp';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();
let camp;
let idsByKind;

beforeEach(async () => {
  camp = await createEmergencyCamp(server, 1);
  const emergency = await camp.endEmergency(await camp.startEmergency(), 'False alarm');
  await server.db.updateTable('sessions').set({ status: 'closed' }).where('id', '=', camp.session.id).execute();
  camp.advanceMinutes(61);
  idsByKind = { emergency: emergency.id, session: camp.session.id };
});

describe('once a session is closed', () => {
  test.each(['getEmergency', 'getEmergencyReport', 'getEmergencyReportPdf', 'getMusterSheet'])(
    'staff cannot read its children through %s',
    async (routeName) => {
      const route = emergencyRoutes[routeName];

      expect((await camp.staff.request(route, { id: idsByKind[route.references.id] })).status).toBe(403);
    },
  );

  test('its emergencies leave the history that staff see', async () => {
    expect(await camp.listEmergencies()).toEqual([]);
  });

  test('a coordinator can still read an emergency’s report', async () => {
    const report = await camp.coordinator.call(emergencyRoutes.getEmergencyReport, { id: idsByKind.emergency });

    expect(report.children).toMatchObject([{ name: camp.children[0].name }]);
  });
});
