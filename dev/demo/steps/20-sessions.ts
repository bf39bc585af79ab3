import { sessionsRoutes } from '@bunkbell/core/sessions/routes';
import { DEMO_SESSION_IDS, type DemoCamp } from '../demo-camp';

const SESSIONS = [
  {
    key: 'running',
    name: 'Lakeside Week',
    startOffset: -2,
    capacity: 48,
    description: 'Canoes, campfires and a night under canvas on Heron Island.',
  },
  {
    key: 'open',
    name: 'Explorers Week',
    startOffset: 19,
    capacity: 24,
    description: 'Ridge walks, den building and raft racing, with a talent show on the last night.',
  },
  {
    key: 'full',
    name: 'Sailing School',
    startOffset: 33,
    capacity: 8,
    description: 'A small crew learns to rig, launch and race our dinghies.',
  },
  {
    key: 'draft',
    name: 'Woodland Week',
    startOffset: 61,
    capacity: 40,
    description: 'Tracking, whittling and cooking over a fire.',
  },
] as const;

export default async function seedSessions(camp: DemoCamp): Promise<void> {
  camp.setTime(-70, '09:30');
  const coordinator = await camp.signInAs('coordinator');
  for (const { key, startOffset, ...fields } of SESSIONS) {
    await coordinator.call(sessionsRoutes.createSession, {
      ...fields,
      id: DEMO_SESSION_IDS[key],
      status: key === 'draft' ? 'draft' : 'open',
      startDate: camp.getDate(startOffset),
      endDate: camp.getDate(startOffset + 6),
      minAge: 8,
      maxAge: 13,
    });
  }
}
