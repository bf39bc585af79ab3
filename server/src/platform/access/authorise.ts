import type { Role } from '@bunkbell/core/accounts/roles';
import { idSchema } from '@bunkbell/core/common/fields';
import { getPathParameterNames, type Route } from '@bunkbell/core/common/route';
import { sql } from 'kysely';
import type { AccessScope, Actor, ActorContext } from '../context';
import { BadInputError, ForbiddenError } from '../errors';
import type { Resource } from './resources';

type Resources = Record<string, Resource>;
type AccessContext = Pick<ActorContext, 'db' | 'actor' | 'scope'>;

export function authoriseRoles(actor: Actor, allowedRoles: readonly Role[]): AccessScope {
  const matchingRoles = actor.roles.filter((role) => allowedRoles.includes(role));
  if (matchingRoles.length === 0) throw new ForbiddenError();
  return matchingRoles.every((role) => role === 'parent') ? 'family' : 'organisation';
}

/** Throws unless every id in `value` names a record within the caller's scope. */
export async function authoriseResource(
  { db, actor, scope }: AccessContext,
  resource: Resource | undefined,
  fieldName: string,
  value: unknown,
): Promise<void> {
  const scopeCondition = scope === 'family' ? resource?.buildFamilyCondition?.(actor.userId) : sql`true`;
  if (!resource || !scopeCondition) throw new ForbiddenError();

  const ids = new Set<string>();
  for (const rawId of [value].flat()) {
    const id = (resource.idSchema ?? idSchema).safeParse(rawId);
    if (!id.success) throw new BadInputError('That doesn’t identify a record.', fieldName);
    ids.add(id.data);
  }
  const { rows } = await sql<{ rowCount: number }>`
    select count(*) as row_count from ${sql.table(resource.table)}
    where id = any(${[...ids]}) and org_id = ${actor.orgId} and (${scopeCondition})`.execute(db);
  if (rows[0]?.rowCount !== ids.size) throw new ForbiddenError();
}

export async function authoriseReferences(
  context: AccessContext,
  route: Route,
  fields: Record<string, unknown>,
  resources: Resources,
): Promise<void> {
  for (const [fieldName, resourceKind] of Object.entries(route.references ?? {})) {
    const value = fields[fieldName];
    if (resourceKind === null || value === undefined || value === null) continue;
    await authoriseResource(context, resources[resourceKind], fieldName, value);
  }
}

/** Fails start-up for a route that takes an id without declaring what it refers to. */
export function assertReferencesDeclared(route: Route, resources: Resources): void {
  const idFieldNames = Object.keys(route.input.shape).filter((fieldName) => /Ids?$/.test(fieldName));
  for (const fieldName of [...getPathParameterNames(route), ...idFieldNames]) {
    const resourceKind = route.references?.[fieldName];
    if (resourceKind === undefined || (resourceKind !== null && !resources[resourceKind])) {
      throw new Error(
        `${route.method} ${route.path}: references.${fieldName} must name a resource kind, got ${resourceKind}`,
      );
    }
  }
}
