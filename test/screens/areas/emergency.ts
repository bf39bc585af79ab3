import { emergencyRoutes } from '@bunkbell/core/emergency/routes';
import { syncRoutes } from '@bunkbell/core/sync/routes';
import { randomUUID } from 'node:crypto';
import { DEMO_SESSION_IDS } from '../../../dev/demo/demo-camp';
import { getButton } from '../../support/browser-test';

const sessionId = DEMO_SESSION_IDS.running;

/** Ends any active emergency, starts another with most children marked safe, and resolves to its board's path. */
async function startFreshEmergency(camp, fields) {
  const coordinator = await camp.signInAs('coordinator');
  const { items } = await coordinator.call(emergencyRoutes.listEmergencies, {});
  await coordinator.call(emergencyRoutes.endEmergency, { id: items[0].id, overrideReason: 'Counted on paper' });
  const { id, startedAt } = await coordinator.call(emergencyRoutes.startEmergency, { sessionId, ...fields });
  const { children } = await coordinator.call(emergencyRoutes.getEmergencyReport, { id });
  const rollMarks = children
    .filter((_child, index) => index % 8 !== 0)
    .map((child) => ({
      id: randomUUID(),
      rollCallId: id,
      childId: child.id,
      state: 'safe',
      at: startedAt,
      deviceId: 'demo',
    }));
  await coordinator.call(syncRoutes.uploadFacts, { rollMarks });
  return `/emergency/board/${id}`;
}

const startEvacuation = (camp) => startFreshEmergency(camp, { type: 'evacuation', musterPoint: 'Top field' });

export default [
  {
    name: 'home',
    login: 'staff',
    path: '/emergency',
    prepare: (page) => page.getByText('No emergency right now').waitFor(),
  },
  { name: 'start', login: 'coordinator', path: '/emergency/start' },
  {
    name: 'report',
    login: 'coordinator',
    async path(camp) {
      const { items } = await (await camp.signInAs('staff')).call(emergencyRoutes.listEmergencies, {});
      return `/emergency/history/${items.at(-1).id}`;
    },
  },
  {
    name: 'alert',
    login: 'staff',
    path: startEvacuation,
    prepare: (page) => getButton(page, 'I’m responding').waitFor(),
  },
  { name: 'board', login: 'coordinator', path: startEvacuation, prepare: (page) => getButton(page, /^Live/).waitFor() },
  { name: 'staff', login: 'coordinator', path: startEvacuation, prepare: (page) => getButton(page, /^Live/).click() },
  {
    name: 'end',
    login: 'coordinator',
    path: startEvacuation,
    prepare: (page) => getButton(page, 'End emergency').click(),
  },
  {
    name: 'lockdown',
    login: 'staff',
    path: (camp) => startFreshEmergency(camp, { type: 'lockdown' }),
    async prepare(page) {
      await getButton(page, 'I’m responding').click();
      await getButton(page, /^Mark safe/)
        .first()
        .click();
    },
  },
  {
    name: 'pending-alarm',
    login: 'coordinator',
    async path(camp) {
      await startEvacuation(camp);
      const alarm = { id: randomUUID(), sessionId, type: 'lockdown', startedAt: new Date().toISOString() };
      await (await camp.signInAs('staff')).call(syncRoutes.uploadFacts, { emergencies: [alarm] });
      return '/emergency';
    },
    prepare: (page) => getButton(page, 'Decide what to do').click(),
  },
];
