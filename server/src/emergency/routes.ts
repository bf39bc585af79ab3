import { STAFF_ROLES } from '@bunkbell/core/accounts/roles';
import { emergencyRoutes } from '@bunkbell/core/emergency/routes';
import { defineArea } from '../platform/area';
import { getMusterSheet } from './muster-sheet';
import { getEmergency } from './read-board';
import { listEmergencies } from './read-emergencies';
import { getEmergencyReport } from './report';
import { getEmergencyReportPdf } from './report-pdf';
import { endEmergency, startEmergency } from './start-and-end';

export const emergencyArea = defineArea({
  routes: emergencyRoutes,
  handlers: {
    startEmergency,
    endEmergency,
    listEmergencies,
    getEmergency,
    getEmergencyReport,
    getEmergencyReportPdf,
    getMusterSheet,
  },
  resources: { emergency: { table: 'emergencies' } },
  channels: { emergency: { access: STAFF_ROLES, resource: 'emergency' } },
});
