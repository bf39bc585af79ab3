import { STAFF_ROLES, type Role } from '@bunkbell/core/accounts/roles';
import { LIMITS } from '@bunkbell/core/common/limits';
import type { SyncDevice } from '@bunkbell/core/sync/routes';
import { subDays } from 'date-fns';
import { sql } from 'kysely';
import { getNow, getToday, type ActorContext } from '../platform/context';
import { hasRecentEmergency } from '../sessions/visibility';

/** A phone that has been silent for longer is presumed to be out of use. */
const DEVICE_RETENTION_DAYS = 14;

function loadDevices({ db, actor, clock }: ActorContext, roles: readonly Role[]): Promise<SyncDevice[]> {
  return db
    .selectFrom('syncDevices')
    .innerJoin('users', 'users.id', 'syncDevices.userId')
    .select(['userId', 'users.name as userName', 'deviceId', 'lastSyncedAt'])
    .where('users.orgId', '=', actor.orgId)
    .where('users.removedAt', 'is', null)
    .where(sql<boolean>`users.roles && ${roles}`)
    .where('lastSyncedAt', '>', subDays(clock.now(), DEVICE_RETENTION_DAYS).toISOString())
    .orderBy('lastSyncedAt', 'desc')
    .limit(LIMITS.pageSize)
    .execute();
}

async function recordDeviceSync(context: ActorContext, deviceId: string): Promise<void> {
  const lastSyncedAt = getNow(context);
  await context.db
    .insertInto('syncDevices')
    .values({ userId: context.actor.userId, deviceId, lastSyncedAt })
    .onConflict((conflict) => conflict.columns(['userId', 'deviceId']).doUpdateSet({ lastSyncedAt }))
    .execute();
}

async function listHeldSessionIds(context: ActorContext): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from sessions
    where org_id = ${context.actor.orgId} and (
      status = 'running'
      or ${hasRecentEmergency(context)}
      or status = 'open' and (
        start_date <= ${getToday(context)}
        or (select true from registrations where session_id = sessions.id and status = 'checkedIn' limit 1)
      )
    )
    order by start_date, id`.execute(context.db);
  return rows.map(({ id }) => id);
}

export async function startSync(context: ActorContext, { deviceId }: { deviceId?: string }) {
  if (deviceId) await recordDeviceSync(context, deviceId);
  return {
    sessionIds: await listHeldSessionIds(context),
    medicDevices: context.actor.roles.includes('medic') ? await loadDevices(context, ['medic']) : [],
    serverTime: getNow(context),
  };
}

export async function listDevices(context: ActorContext) {
  return { items: await loadDevices(context, STAFF_ROLES), nextCursor: null };
}
