import { hasAnyRole } from '@bunkbell/core/accounts/roles';
import type { Page, PageInput } from '@bunkbell/core/common/paging';
import type { Child, StaffChild } from '@bunkbell/core/registration/schemas';
import { sql, type Expression, type SqlBool } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { CHILD_BAND_ID } from '../bands/band-conditions';
import { isGuardianOf } from '../platform/access/resources';
import type { ActorContext } from '../platform/context';
import { fetchPage, matchAny } from '../platform/database/queries';
import { ForbiddenError } from '../platform/errors';
import { AGE_AT_SESSION, HAS_ALLERGY, WITHHELD_CONSENTS } from './child-columns';
import { loadChildren } from './read-children';
import { IS_VISIBLE_TO_STAFF } from './read-registrations';

/** SQL condition on `children`: the caller is a guardian, or is staff and the child is in an open or running session. */
export function isChildVisible({ actor, scope }: ActorContext): Expression<SqlBool> {
  const isOwnChild = isGuardianOf(actor.userId, 'children.id');
  if (scope === 'family') return isOwnChild;
  return sql`(${isOwnChild} or exists (select from registrations where child_id = children.id and ${IS_VISIBLE_TO_STAFF}))`;
}

/** A coordinator handles every registration, whatever its status, and so sees every child. */
function selectVisibleIds(context: ActorContext) {
  const { orgId, userId, roles } = context.actor;
  const query = context.db
    .selectFrom('children')
    .select(['id', sql<boolean>`${isGuardianOf(userId, 'id')}`.as('isOwn')])
    .where('orgId', '=', orgId);
  return roles.includes('coordinator') ? query : query.where(isChildVisible(context));
}

function loadStaffChildren({ db, actor }: ActorContext, ids: string[]): Promise<StaffChild[]> {
  return db
    .selectFrom('children')
    .select(['id', 'parentId', 'firstName', 'lastName', 'photoId', 'emergencyContacts', 'collectors', 'createdAt'])
    .select((builder) => [
      CHILD_BAND_ID.as('bandId'),
      jsonObjectFrom(
        builder
          .selectFrom('registrations')
          .innerJoin('sessions', 'sessions.id', 'registrations.sessionId')
          .select(['sessionId', 'registrations.status', 'groupId', 'roomId'])
          .select([AGE_AT_SESSION.as('age'), HAS_ALLERGY.as('hasAllergy'), WITHHELD_CONSENTS.as('withheldConsents')])
          .whereRef('childId', '=', 'children.id')
          .where(IS_VISIBLE_TO_STAFF)
          .orderBy(sql`registrations.status = 'checkedIn'`, 'desc')
          .orderBy('startDate')
          .limit(1),
      ).as('stay'),
    ])
    .where('id', '=', matchAny(ids))
    .$narrowType<Pick<Child, 'emergencyContacts' | 'collectors'>>()
    .$if(hasAnyRole(actor.roles, ['coordinator', 'medic']), (query) => query.select(['dob', 'gender']))
    .execute();
}

async function loadVisibleChildren(context: ActorContext, rows: { id: string; isOwn: boolean }[]) {
  const listIds = (isOwn: boolean) => rows.filter((row) => row.isOwn === isOwn).map(({ id }) => id);
  const children = await Promise.all([
    loadChildren(context, listIds(true)),
    loadStaffChildren(context, listIds(false)),
  ]);
  const childrenById = new Map(children.flat().map((child) => [child.id, child]));
  return rows.flatMap(({ id }) => childrenById.get(id) ?? []);
}

export async function listVisibleChildren(context: ActorContext, page: PageInput): Promise<Page<Child | StaffChild>> {
  const { items, nextCursor } = await fetchPage(selectVisibleIds(context).orderBy('searchName').orderBy('id'), page);
  return { items: await loadVisibleChildren(context, items), nextCursor };
}

export async function getVisibleChild(context: ActorContext, { id }: { id: string }): Promise<Child | StaffChild> {
  const [child] = await loadVisibleChildren(context, await selectVisibleIds(context).where('id', '=', id).execute());
  if (!child) throw new ForbiddenError();
  return child;
}
