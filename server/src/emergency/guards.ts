import type { Context } from '../platform/context';
import { RuleError } from '../platform/errors';

/** Refuses, with `message`, a change that would take a child or a session off a live board. */
export async function assertNoActiveEmergency(context: Context, sessionIds: string[], message: string): Promise<void> {
  if (sessionIds.length === 0) return;
  const emergency = await context.db
    .selectFrom('emergencies')
    .select('id')
    .where('sessionId', 'in', sessionIds)
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (emergency) throw new RuleError('emergency_active', message);
}
