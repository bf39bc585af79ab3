import { STAFF_ROLES } from '@bunkbell/core/accounts/roles';
import { SYNC_CHANNEL } from '@bunkbell/core/sync/events';
import { syncRoutes } from '@bunkbell/core/sync/routes';
import { sql } from 'kysely';
import { defineArea } from '../platform/area';
import type { Context } from '../platform/context';
import { listDevices, startSync } from './devices';
import { getChanges } from './get-changes';
import { uploadFacts } from './upload-facts';

/** Replaces each scope's rows by their sum, which leaves every roster version as it was. */
async function compactRosterChanges(context: Context): Promise<void> {
  await sql`
    with deleted as (
      delete from roster_changes
      where scope_id in (select scope_id from roster_changes group by scope_id, role having count(*) > 1)
      returning *
    )
    insert into roster_changes (scope_id, role, change_count)
    select scope_id, role, sum(change_count) from deleted group by scope_id, role`.execute(context.db);
}

export const syncArea = defineArea({
  routes: syncRoutes,
  handlers: { uploadFacts, getChanges, startSync, listDevices },
  channels: { [SYNC_CHANNEL]: { access: STAFF_ROLES } },
  sweeps: { compactRosterChanges },
});
