import { sessionsRoutes } from '@bunkbell/core/sessions/routes';
import { DEMO_SESSION_IDS, type DemoCamp } from '../demo-camp';

export default async function startRunningSession(camp: DemoCamp): Promise<void> {
  camp.setTime(-2, '08:00');
  const coordinator = await camp.signInAs('coordinator');
  await coordinator.call(sessionsRoutes.updateSession, { id: DEMO_SESSION_IDS.running, status: 'running' });
}
