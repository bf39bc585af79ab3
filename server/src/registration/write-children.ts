import { foldSearchText } from '@bunkbell/core/common/search';
import { getFullName } from '@bunkbell/core/registration/child';
import type { childRoutes } from '@bunkbell/core/registration/child-routes';
import type { ChildDetails } from '@bunkbell/core/registration/inputs';
import type { Child } from '@bunkbell/core/registration/schemas';
import { randomUUID } from 'node:crypto';
import type { HandlerInput } from '../platform/area';
import { recordAudit } from '../platform/audit';
import { getNow, getToday, runInTransaction, type ActorContext } from '../platform/context';
import { BadInputError, ForbiddenError } from '../platform/errors';
import { notifyGuardians } from '../platform/recipients';
import { getChild } from './read-children';

type ChildUpdate = HandlerInput<typeof childRoutes.updateChild>;
type ChildChanges = Omit<ChildUpdate, 'id'>;

function toChildColumns(context: ActorContext, { emergencyContacts, collectors, ...details }: ChildChanges) {
  if (details.dob && details.dob > getToday(context)) {
    throw new BadInputError('The date of birth can’t be in the future.');
  }
  const identifiedCollectors = collectors?.map((collector) => ({ ...collector, id: collector.id ?? randomUUID() }));
  return {
    ...details,
    emergencyContacts: emergencyContacts && JSON.stringify(emergencyContacts),
    collectors: identifiedCollectors && JSON.stringify(identifiedCollectors),
  };
}

/** Inserts a child with `parentId` as the first guardian. */
export async function insertChild(
  context: ActorContext,
  parentId: string,
  fields: ChildDetails & ChildChanges,
): Promise<ChildDetails & { id: string }> {
  const childId = randomUUID();
  await context.db
    .with('child', (db) =>
      db.insertInto('children').values({
        ...fields,
        ...toChildColumns(context, fields),
        id: childId,
        orgId: context.actor.orgId,
        parentId,
        searchName: foldSearchText(getFullName(fields)),
        createdAt: getNow(context),
      }),
    )
    .insertInto('guardians')
    .values({ childId, userId: parentId })
    .execute();
  return { ...fields, id: childId };
}

export async function saveChildChanges(
  context: ActorContext,
  child: Pick<Child, 'id' | 'firstName' | 'lastName'>,
  changes: ChildChanges,
): Promise<void> {
  await context.db
    .updateTable('children')
    .set({ ...toChildColumns(context, changes), searchName: foldSearchText(getFullName({ ...child, ...changes })) })
    .where('id', '=', child.id)
    .execute();
}

export function updateChild(outerContext: ActorContext, { id, ...changes }: ChildUpdate): Promise<Child> {
  return runInTransaction(outerContext, async (context) => {
    const child = await context.db
      .selectFrom('children')
      .select(['id', 'firstName', 'lastName'])
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new ForbiddenError());
    await saveChildChanges(context, child, changes);
    await recordAudit(context, { action: 'child.updated', subjectId: id, details: { fields: Object.keys(changes) } });
    await notifyGuardians(context, [{ childId: id }]);
    return getChild(context, { id });
  });
}
