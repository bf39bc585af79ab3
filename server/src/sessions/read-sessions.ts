import type { Page } from '@bunkbell/core/common/paging';
import type { sessionsRoutes } from '@bunkbell/core/sessions/routes';
import type { Session } from '@bunkbell/core/sessions/schemas';
import { sql, type SqlBool } from 'kysely';
import { isGuardianOf } from '../platform/access/resources';
import type { HandlerInput } from '../platform/area';
import type { ActorContext, Context } from '../platform/context';
import { fetchPage } from '../platform/database/queries';
import { ForbiddenError } from '../platform/errors';

export function selectSessions(context: Context) {
  return context.db.selectFrom('sessions').selectAll().$narrowType<Pick<Session, 'consents' | 'extras'>>();
}

export function getSession(context: Context, { id }: { id: string }): Promise<Session> {
  return selectSessions(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ForbiddenError());
}

export function listSessions(
  context: ActorContext,
  { status, ...page }: HandlerInput<typeof sessionsRoutes.listSessions>,
): Promise<Page<Session>> {
  let query = selectSessions(context).where('orgId', '=', context.actor.orgId);
  if (status) query = query.where('status', '=', status);
  if (context.scope === 'family') {
    query = query.where(sql<SqlBool>`(
      status = 'open'
      or id in (select session_id from registrations where ${isGuardianOf(context.actor.userId, 'childId')})
    )`);
  }
  return fetchPage(
    query
      .orderBy(sql`status = 'closed'`)
      .orderBy('startDate')
      .orderBy('id'),
    page,
  );
}
