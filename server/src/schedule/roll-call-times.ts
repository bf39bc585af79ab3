import type { scheduleRoutes } from '@bunkbell/core/schedule/routes';
import type { HandlerInput } from '../platform/area';
import type { ActorContext } from '../platform/context';
import { getSession } from '../sessions/read-sessions';

export async function setRollCallTimes(
  context: ActorContext,
  { id, times }: HandlerInput<typeof scheduleRoutes.setRollCallTimes>,
) {
  const rollCallTimes = [...new Set(times)].sort();
  await context.db.updateTable('sessions').set({ rollCallTimes }).where('id', '=', id).execute();
  return getSession(context, { id });
}
