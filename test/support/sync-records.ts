import { syncRoutes } from '@bunkbell/core/sync/routes';
import { randomUUID } from 'node:crypto';
import { createCamp } from './camp';

/** A camp with one running session, one group of checked-in children, and a routine roll call of that group. */
export async function createRollCallCamp(server, childCount = 3) {
  const camp = await createCamp(server);
  const session = await camp.addSession();
  const group = await camp.addGroup(session);
  const children = await camp.addChildren(childCount, { session, groupId: group.id });
  const getInstant = (minuteOffset = 0) => new Date(server.clock.now().getTime() + minuteOffset * 60_000).toISOString();
  const rollCall = { id: randomUUID(), groupId: group.id, kind: 'routine', startedAt: getInstant(-60) };
  const uploadRecords = (records, user = camp.staff) => user.call(syncRoutes.uploadFacts, records);
  await uploadRecords({ rollCalls: [rollCall] });

  return {
    ...camp,
    session,
    group,
    children,
    rollCall,
    getInstant,
    uploadRecords,
    pullChanges: (cursor, user = camp.staff) => user.call(syncRoutes.getChanges, { sessionId: session.id, cursor }),
    buildMark: (fields) => ({
      id: randomUUID(),
      rollCallId: rollCall.id,
      childId: children[0].id,
      state: 'present',
      at: getInstant(-1),
      deviceId: 'phone-a',
      ...fields,
    }),
  };
}
