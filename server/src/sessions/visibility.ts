import type { Session } from '@bunkbell/core/sessions/schemas';
import { sql } from 'kysely';
import { getNow, type ActorContext, type Context } from '../platform/context';
import { ForbiddenError } from '../platform/errors';
import { selectSessions } from './read-sessions';

/** SQL condition on `sessions`. Phones hold such a session whatever its status, for long enough to show the all-clear. */
export function hasRecentEmergency(context: Context) {
  return sql<boolean>`exists (
    select from emergencies where session_id = sessions.id
      and (emergencies.status in ('active', 'pending') or ended_at + interval '1 hour' > ${getNow(context)})
  )`;
}

/** SQL condition on `sessions`. A closed session's children and facts are for coordinators only. */
export function isSessionReadable(context: ActorContext) {
  if (context.actor.roles.includes('coordinator')) return sql<boolean>`true`;
  return sql<boolean>`(sessions.status <> 'closed' or ${hasRecentEmergency(context)})`;
}

export function getReadableSession(context: ActorContext, id: string): Promise<Session> {
  return selectSessions(context)
    .where('id', '=', id)
    .where(isSessionReadable(context))
    .executeTakeFirstOrThrow(() => new ForbiddenError());
}
