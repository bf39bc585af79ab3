import { emergencyRoutes } from '@bunkbell/core/emergency/routes';
import { syncRoutes } from '@bunkbell/core/sync/routes';
import { randomUUID } from 'node:crypto';
import { createCamp } from './camp';

/** A camp with one running session of checked-in children, and builders for the records that phones upload. */
export async function createEmergencyCamp(server, childCount = 3) {
  const camp = await createCamp(server);
  const session = await camp.addSession();
  const children = await camp.addChildren(childCount, { session });
  const sessionId = session.id;
  const getInstant = (minuteOffset = 0) => new Date(server.clock.now().getTime() + minuteOffset * 60_000).toISOString();
  const uploadRecords = (user, records) => user.call(syncRoutes.uploadFacts, records);

  const buildMark = (emergency, child, at = getInstant()) => ({
    id: randomUUID(),
    rollCallId: emergency.id,
    childId: child.id,
    state: 'safe',
    at,
    deviceId: 'phone',
  });

  return {
    ...camp,
    session,
    children,
    getInstant,
    uploadRecords,
    buildMark,
    buildStart: (fields) => ({ id: randomUUID(), sessionId, type: 'evacuation', startedAt: getInstant(), ...fields }),
    buildAction: (kind, emergency, fields) => ({
      id: randomUUID(),
      kind,
      emergencyId: emergency.id,
      at: getInstant(),
      ...fields,
    }),
    buildWithdrawal: ({ id, rollCallId, childId }) => ({
      id: randomUUID(),
      rollCallId,
      childId,
      markIds: [id],
      at: getInstant(),
    }),
    advanceMinutes: (minuteCount) => server.clock.setTime(getInstant(minuteCount)),
    startEmergency: (fields, user = camp.coordinator) =>
      user.call(emergencyRoutes.startEmergency, { sessionId, type: 'evacuation', ...fields }),
    endEmergency: ({ id }, overrideReason) =>
      camp.coordinator.call(emergencyRoutes.endEmergency, { id, overrideReason }),
    getBoard: ({ id }) => camp.staff.call(emergencyRoutes.getEmergency, { id }),
    listEmergencies: async () => (await camp.staff.call(emergencyRoutes.listEmergencies, {})).items,
    listPushes: (user) => server.context.gateways.push.notifications.filter(({ userIds }) => userIds.includes(user.id)),
    async markSafe(emergency, markedChildren, user = camp.staff) {
      const rollMarks = markedChildren.map((child) => buildMark(emergency, child));
      await uploadRecords(user, { rollMarks });
      return rollMarks;
    },
  };
}
