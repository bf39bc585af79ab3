import type { groupRoutes } from '@bunkbell/core/allocation/group-routes';
import { GROUP_COLOURS, type Group } from '@bunkbell/core/allocation/schemas';
import { randomUUID } from 'node:crypto';
import { assertStaffMember } from '../accounts/staff';
import type { HandlerInput } from '../platform/area';
import { recordAudit } from '../platform/audit';
import { getNow, runInTransaction, type ActorContext } from '../platform/context';
import { ForbiddenError } from '../platform/errors';
import { selectGroups } from './read-allocations';

function getGroup(context: ActorContext, id: string): Promise<Group> {
  return selectGroups(context)
    .where('groups.id', '=', id)
    .where('groups.orgId', '=', context.actor.orgId)
    .executeTakeFirstOrThrow(() => new ForbiddenError());
}

export async function createGroup(
  context: ActorContext,
  { id = randomUUID(), colour = GROUP_COLOURS.teal, ...fields }: HandlerInput<typeof groupRoutes.createGroup>,
): Promise<Group> {
  if (fields.leaderId) await assertStaffMember(context, fields.leaderId, 'leaderId');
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
  if (changes.leaderId && changes.leaderId !== group.leaderId)
    await assertStaffMember(context, changes.leaderId, 'leaderId');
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
