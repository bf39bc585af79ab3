import { STAFF_ROLES } from '@bunkbell/core/accounts/roles';
import { SYNC_CHANNEL } from '@bunkbell/core/sync/events';
import { recordListRoutes } from '@bunkbell/core/sync/list-routes';
import { syncRoutes } from '@bunkbell/core/sync/routes';
import { defineArea } from '../platform/area';
import { compactRosterChanges } from './compact-roster-changes';
import { listDevices, startSync } from './devices';
import { getChanges } from './get-changes';
import { recordListHandlers } from './list-records';
import { uploadFacts } from './upload-facts';

export const syncArea = defineArea({
  routes: { ...syncRoutes, ...recordListRoutes },
  handlers: { uploadFacts, getChanges, startSync, listDevices, ...recordListHandlers },
  channels: { [SYNC_CHANNEL]: { access: STAFF_ROLES } },
  sweeps: { compactRosterChanges },
});
