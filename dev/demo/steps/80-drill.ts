import { STAFF_ROLES } from '@bunkbell/core/accounts/roles';
import { emergencyRoutes } from '@bunkbell/core/emergency/routes';
import { syncRoutes } from '@bunkbell/core/sync/routes';
import { listUserIdsWithRoles } from '@bunkbell/server/platform/recipients';
import { randomUUID } from 'node:crypto';
import { DEMO_SESSION_IDS, type DemoCamp } from '../demo-camp';
import { DEMO_ORGANISATION_ID } from '../logins';

/** An evacuation drill on the first afternoon, in which each leader counts their own group. */
export default async function seedDrill(camp: DemoCamp): Promise<void> {
  const sessionId = DEMO_SESSION_IDS.running;
  const coordinator = await camp.signInAs('coordinator');
  camp.setTime(-2, '16:30');
  const drill = await coordinator.call(emergencyRoutes.startEmergency, {
    sessionId,
    type: 'evacuation',
    musterPoint: 'Top field',
    isDrill: true,
  });
  const getInstant = (elapsedSeconds: number) =>
    new Date(Date.parse(drill.startedAt) + elapsedSeconds * 1000).toISOString();
  const children = await camp.db
    .selectFrom('registrations')
    .leftJoin('groups', 'groups.id', 'registrations.groupId')
    .select(['childId', 'leaderId'])
    .where('registrations.sessionId', '=', sessionId)
    .where('status', '=', 'checkedIn')
    .execute();
  const marks = children.map(({ childId, leaderId }, index) => ({
    id: randomUUID(),
    rollCallId: drill.rollCallId,
    childId,
    state: 'safe',
    at: getInstant(95 + index * 4),
    deviceId: 'demo',
    byUserId: leaderId ?? coordinator.id,
  }));

  camp.setTime(-2, '16:36');
  for (const userId of await listUserIdsWithRoles(camp.server.context, DEMO_ORGANISATION_ID, STAFF_ROLES)) {
    const staffMember = await camp.signInUser(userId);
    await staffMember.call(syncRoutes.uploadFacts, {
      emergencyActions: [{ id: randomUUID(), emergencyId: drill.id, kind: 'acknowledge', at: getInstant(12) }],
      rollMarks: marks.filter(({ byUserId }) => byUserId === userId),
    });
  }
  await coordinator.call(emergencyRoutes.endEmergency, { id: drill.id });
}
