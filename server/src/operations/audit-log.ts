import { addCalendarDays } from '@bunkbell/core/common/dates';
import type { Page } from '@bunkbell/core/common/paging';
import type { operationsRoutes } from '@bunkbell/core/operations/routes';
import type { AuditDetails, AuditEntry, AuditSubjectKind } from '@bunkbell/core/operations/schemas';
import { sql } from 'kysely';
import type { HandlerInput } from '../platform/area';
import type { ActorContext } from '../platform/context';
import { fetchPage, matchesSearch } from '../platform/database/queries';
import { toInstant } from '../platform/zoned-time';

// Names are looked up when the log is read, so that a deleted child's name is not kept in it.
const SUBJECT_NAME = sql<string | null>`coalesce(
  (select name from users where id = subject_id),
  (select name from sessions where id = coalesce((select session_id from emergencies where id = subject_id), subject_id)),
  (select name from groups where id = subject_id),
  (select first_name || ' ' || last_name from children where id = coalesce(
    (select child_id from registrations
     where id = coalesce((select registration_id from payments where id = subject_id), subject_id)),
    subject_id
  ))
)`;

export function listAuditEntries(
  { db, actor }: ActorContext,
  { subjectKind, date, search = '', ...page }: HandlerInput<typeof operationsRoutes.listAuditEntries>,
): Promise<Page<AuditEntry>> {
  let query = db
    .selectFrom('auditEntries')
    .leftJoin('users as author', 'author.id', 'auditEntries.userId')
    .select([
      'auditEntries.id',
      'at',
      'subjectId',
      'details',
      'author.name as userName',
      sql<AuditSubjectKind>`split_part(action, '.', 1)`.as('subjectKind'),
      sql<string>`split_part(action, '.', 2)`.as('event'),
      SUBJECT_NAME.as('subjectName'),
    ])
    .where('auditEntries.orgId', '=', actor.orgId)
    .where(matchesSearch(search, ['author.searchName']))
    .$narrowType<{ details: AuditDetails }>();
  if (subjectKind) query = query.where('action', 'like', `${subjectKind}.%`);
  if (date) {
    query = query
      .where('at', '>=', toInstant(date, '00:00', actor.timezone))
      .where('at', '<', toInstant(addCalendarDays(date, 1), '00:00', actor.timezone));
  }
  return fetchPage(query.orderBy('at', 'desc').orderBy('auditEntries.id', 'desc'), page);
}
