import { foldSearchText } from '@bunkbell/core/common/search';
import { getFullName } from '@bunkbell/core/registration/child';
import type { childRoutes } from '@bunkbell/core/registration/child-routes';
import type { Child } from '@bunkbell/core/registration/schemas';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { HandlerInput } from '../platform/area';
import { recordAudit } from '../platform/audit';
import {
  getNow,
  runInTransaction,
  type ActorContext,
  type Context,
  type OrganisationContext,
} from '../platform/context';
import { ForbiddenError } from '../platform/errors';
import { notifyGuardians } from '../platform/recipients';
import { getChild } from './read-children';

type ChildUpdate = HandlerInput<typeof childRoutes.updateChild>;
type ChildChanges = ChildUpdate & Pick<Child, 'firstName' | 'lastName'>;
export type NewChild = ChildChanges & Pick<Child, 'parentId' | 'dob'>;

const CHILD_RECORD_COLUMNS = sql`
  id uuid, "firstName" text, "lastName" text, "searchName" text, dob date, gender gender,
  "emergencyContacts" jsonb, collectors jsonb`;

function toChildColumns(child: ChildChanges) {
  const { id, firstName, lastName, dob, gender, emergencyContacts } = child;
  const searchName = foldSearchText(getFullName(child));
  const collectors = child.collectors?.map((collector) => ({ ...collector, id: collector.id ?? randomUUID() }));
  return { id, firstName, lastName, searchName, dob, gender, emergencyContacts, collectors };
}

/** Each child's parent becomes their first guardian. */
export async function insertChildren(context: OrganisationContext, children: NewChild[]): Promise<void> {
  if (children.length === 0) return;
  const rows = children.map((child) => ({ ...toChildColumns(child), parentId: child.parentId }));
  await sql`
    with new_children as (
      insert into children
        (id, org_id, parent_id, first_name, last_name, search_name, dob, gender, emergency_contacts, collectors, created_at)
      select id, ${context.actor.orgId}, "parentId", "firstName", "lastName", "searchName", dob, gender,
        coalesce("emergencyContacts", '[]'), coalesce(collectors, '[]'), ${getNow(context)}
      from json_to_recordset(${JSON.stringify(rows)}) as child (${CHILD_RECORD_COLUMNS}, "parentId" uuid)
      returning id, parent_id
    )
    insert into guardians (child_id, user_id) select id, parent_id from new_children`.execute(context.db);
}

/** An omitted field keeps its stored value. */
export async function updateChildren(context: Context, children: ChildChanges[]): Promise<void> {
  if (children.length === 0) return;
  await sql`
    update children set
      first_name = "firstName", last_name = "lastName", search_name = "searchName",
      dob = coalesce(changes.dob, children.dob),
      gender = coalesce(changes.gender, children.gender),
      emergency_contacts = coalesce("emergencyContacts", emergency_contacts),
      collectors = coalesce(changes.collectors, children.collectors)
    from json_to_recordset(${JSON.stringify(children.map(toChildColumns))}) as changes (${CHILD_RECORD_COLUMNS})
    where children.id = changes.id and children.id = any(${children.map(({ id }) => id)})`.execute(context.db);
}

export function updateChild(outerContext: ActorContext, { id, ...changes }: ChildUpdate): Promise<Child> {
  return runInTransaction(outerContext, async (context) => {
    const child = await context.db
      .selectFrom('children')
      .select(['id', 'firstName', 'lastName'])
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new ForbiddenError());
    await updateChildren(context, [{ ...child, ...changes }]);
    await recordAudit(context, { action: 'child.updated', subjectId: id, details: { fields: Object.keys(changes) } });
    await notifyGuardians(context, [{ childId: id }]);
    return getChild(context, { id });
  });
}
