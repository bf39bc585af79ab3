import { foldSearchText } from '@bunkbell/core/common/search';
import { getFullName } from '@bunkbell/core/registration/child';
import type { childRoutes } from '@bunkbell/core/registration/child-routes';
import { childDetailsSchema } from '@bunkbell/core/registration/inputs';
import type { Child } from '@bunkbell/core/registration/schemas';
import { sql, type OperationNodeSource } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { HandlerInput } from '../platform/area';
import { recordAudit } from '../platform/audit';
import { getNow, runInTransaction, type ActorContext } from '../platform/context';
import { ForbiddenError } from '../platform/errors';
import { notifyGuardians } from '../platform/recipients';
import { getChild } from './read-children';

type ChildUpdate = HandlerInput<typeof childRoutes.updateChild>;
type ChildChanges = Omit<ChildUpdate, 'id'>;

function toChildColumns({ emergencyContacts, collectors, ...details }: ChildChanges) {
  const identifiedCollectors = collectors?.map((collector) => ({ ...collector, id: collector.id ?? randomUUID() }));
  return {
    ...details,
    emergencyContacts: emergencyContacts && JSON.stringify(emergencyContacts),
    collectors: identifiedCollectors && JSON.stringify(identifiedCollectors),
  };
}

/** A child who is not stored yet. `createRegistration` runs `inserts` within its own statement. */
export interface NewChild {
  id: string;
  firstName: string;
  parentId: string;
  inserts: OperationNodeSource[];
}

export function buildNewChild(context: ActorContext, parentId: string, fields: ChildChanges): NewChild {
  const id = randomUUID();
  const { firstName, lastName, dob, gender } = childDetailsSchema.parse(fields);
  const { emergencyContacts = '[]', collectors = '[]' } = toChildColumns(fields);
  const searchName = foldSearchText(getFullName({ firstName, lastName }));
  const childInsert = sql`
    insert into children
      (id, org_id, parent_id, first_name, last_name, search_name, dob, gender, emergency_contacts, collectors, created_at)
    values (${id}, ${context.actor.orgId}, ${parentId}, ${firstName}, ${lastName}, ${searchName}, ${dob}, ${gender},
      ${emergencyContacts}, ${collectors}, ${getNow(context)})`;
  const guardianInsert = sql`insert into guardians (child_id, user_id) values (${id}, ${parentId})`;
  return { id, firstName, parentId, inserts: [childInsert, guardianInsert] };
}

export async function saveChildChanges(
  context: ActorContext,
  child: Pick<Child, 'id' | 'firstName' | 'lastName'>,
  changes: ChildChanges,
): Promise<void> {
  await context.db
    .updateTable('children')
    .set({ ...toChildColumns(changes), searchName: foldSearchText(getFullName({ ...child, ...changes })) })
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
