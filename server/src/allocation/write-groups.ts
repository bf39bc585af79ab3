import type { groupRoutes } from '@bunkbell/core/allocation/group-routes';
import { GROUP_COLOURS, type Group } from '@bunkbell/core/allocation/schemas';
import { hasAnyRole, STAFF_ROLES, type Role } from '@bunkbell/core/accounts/roles';
import { randomUUID } from 'node:crypto';
import type { HandlerInput } from '../platform/area';
import { recordAudit } from '../platform/audit';
import { getNow, runInTransaction, type ActorContext, type Context } from '../platform/context';
import { BadInputError, ForbiddenError } from '../platform/errors';
import { selectGroups } from './read-allocations';

function getGroup(context: ActorContext, id: string): Promise<Group> {
  return selectGroups(context)
    .where('groups.id', '=', id)
    .where('groups.orgId', '=', context.actor.orgId)
    .executeTakeFirstOrThrow(() => new ForbiddenError());
}

async function assertLeaderIsStaff(context: Context, leaderId: string): Promise<void> {
  const leader = await context.db
    .selectFrom('users')
    .select(['roles', 'removedAt'])
    .where('id', '=', leaderId)
    .$narrowType<{ roles: Role[] }>()
    .executeTakeFirstOrThrow();
  if (leader.removedAt || !hasAnyRole(leader.roles, STAFF_ROLES)) {
    throw new BadInputError('Choose a member of staff as the leader.', 'leaderId');
  }
}

export async function createGroup(
  context: ActorContext,
  { id = randomUUID(), colour = GROUP_COLOURS.teal, ...fields }: HandlerInput<typeof groupRoutes.createGroup>,
): Promise<Group> {
  if (fields.leaderId) await assertLeaderIsStaff(context, fields.leaderId);
  await context.db
    .insertInto('groups')
    .values({ ...fields, id, colour, orgId: context.actor.orgId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return getGroup(context, id);
}

export async function updateGroup(
  context: ActorContext,
  { id, ...changes }: HandlerInput<typeof groupRoutes.updateGroup>,
): Promise<Group> {
  const group = await getGroup(context, id);
  if (Object.keys(changes).length === 0) return group;
  if (changes.leaderId && changes.leaderId !== group.leaderId) await assertLeaderIsStaff(context, changes.leaderId);
  await context.db.updateTable('groups').set(changes).where('id', '=', id).execute();
  return getGroup(context, id);
}

export function deleteGroup(outerContext: ActorContext, { id }: { id: string }) {
  return runInTransaction(outerContext, async (context) => {
    // Marked first: the row lock waits for moves into the group, and later ones see it as deleted.
    const deletedRow = await context.db
      .updateTable('groups')
      .set({ deletedAt: getNow(context) })
      .where('id', '=', id)
      .where('deletedAt', 'is', null)
      .returning('id')
      .executeTakeFirst();
    await context.db.updateTable('registrations').set({ groupId: null }).where('groupId', '=', id).execute();
    if (deletedRow) await recordAudit(context, { action: 'group.deleted', subjectId: id });
    return {};
  });
}
