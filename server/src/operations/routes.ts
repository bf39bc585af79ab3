import { operationsRoutes } from '@bunkbell/core/operations/routes';
import { defineArea } from '../platform/area';
import { unlockAbandonedJobs } from '../platform/jobs/queue';
import { listAuditEntries } from './audit-log';
import { exportFamily, exportOrganisation } from './export-data';
import { getHealth } from './health';
import { getServiceStatus, sendTestMail } from './service-status';

export const operationsArea = defineArea({
  routes: operationsRoutes,
  handlers: { getHealth, listAuditEntries, getServiceStatus, sendTestMail, exportOrganisation, exportFamily },
  sweeps: { unlockAbandonedJobs },
});
