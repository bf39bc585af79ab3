import type { Audience, AudienceKind, AudienceSummary } from '@bunkbell/core/messages/schemas';
import { sql, type Expression, type SqlBool } from 'kysely';
import { isGuardianOf } from '../platform/access/resources';
import type { ActorContext, Context } from '../platform/context';
import { ForbiddenError } from '../platform/errors';

/** An audience as a row of `threads` stores it. */
interface AudienceColumns {
  orgId: string;
  audienceKind: AudienceKind;
  sessionId: string | null;
  groupId: string | null;
  parentId: string | null;
  includesWaitlist: boolean;
}

function selectParents(context: Context, orgId: string) {
  return context.db
    .selectFrom('users')
    .where('users.orgId', '=', orgId)
    .where('users.accountStatus', 'in', ['active', 'invited'])
    .where(sql<SqlBool>`'parent' = any(users.roles)`);
}

async function findAudienceTarget(context: ActorContext, { kind, id = null }: Audience) {
  const { orgId } = context.actor;
  switch (kind) {
    case 'all':
      return { name: '' };
    case 'family':
      return selectParents(context, orgId).select(['name', 'id as parentId']).where('id', '=', id).executeTakeFirst();
    case 'session':
      return context.db
        .selectFrom('sessions')
        .select(['name', 'id as sessionId'])
        .where('id', '=', id)
        .where('orgId', '=', orgId)
        .executeTakeFirst();
    case 'group':
      return context.db
        .selectFrom('groups')
        .innerJoin('sessions', 'sessions.id', 'groups.sessionId')
        .select([sql<string>`groups.name || ' · ' || sessions.name`.as('name'), 'groups.id as groupId', 'sessionId'])
        .where('groups.id', '=', id)
        .where('groups.orgId', '=', orgId)
        .where('groups.deletedAt', 'is', null)
        .executeTakeFirst();
  }
}

/** Also authorises `audience.id`, which is nested too deep for a route's `references`. */
export async function resolveAudience(context: ActorContext, audience: Audience) {
  const target = await findAudienceTarget(context, audience);
  if (!target) throw new ForbiddenError(`That ${audience.kind} isn’t available. Choose another.`);
  const { name, ...targetIds } = target;
  const columns: AudienceColumns = {
    orgId: context.actor.orgId,
    audienceKind: audience.kind,
    sessionId: null,
    groupId: null,
    parentId: null,
    includesWaitlist: audience.kind === 'session' && audience.includesWaitlist === true,
    ...targetIds,
  };
  return { name, columns };
}

function buildMembershipCondition(audience: AudienceColumns): Expression<SqlBool> {
  const { audienceKind, sessionId, groupId, parentId, includesWaitlist } = audience;
  if (audienceKind === 'all') return sql`true`;
  if (parentId) {
    return sql`users.id in (
      select ${parentId}::uuid union select user_id from guardians where ${isGuardianOf(parentId, 'childId')}
    )`;
  }
  return sql`users.id in (select user_id from list_audience_guardians(${sessionId}, ${groupId}, ${includesWaitlist}))`;
}

/** The parents whom a message to `audience` would reach now, invited ones included. */
export function selectAudienceMembers(context: Context, audience: AudienceColumns) {
  return selectParents(context, audience.orgId).where(buildMembershipCondition(audience));
}

/** Guardians of the same child are one family, identified by the child's first guardian. */
function countMembers(context: Context, audience: AudienceColumns) {
  const members = selectAudienceMembers(context, audience)
    .leftJoin('guardians', 'guardians.userId', 'users.id')
    .leftJoin('children', 'children.id', 'guardians.childId')
    .select(sql`min(coalesce(children.parent_id, users.id)::text collate "C")`.as('familyId'))
    .groupBy('users.id');
  return context.db
    .selectFrom(members.as('members'))
    .select(({ fn }) => [
      fn.countAll<number>().as('parentCount'),
      fn.count<number>('familyId').distinct().as('familyCount'),
    ])
    .executeTakeFirstOrThrow();
}

export async function summariseAudience(context: ActorContext, audience: Audience): Promise<AudienceSummary> {
  const { name: audienceName, columns } = await resolveAudience(context, audience);
  if (audience.kind !== 'family') return { audienceName, parentNames: [], ...(await countMembers(context, columns)) };
  const parents = await selectAudienceMembers(context, columns).select('name').orderBy('searchName').execute();
  return { audienceName, parentNames: parents.map(({ name }) => name), parentCount: parents.length, familyCount: 1 };
}
