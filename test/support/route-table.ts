import { AREAS } from '@bunkbell/server/areas';
import { mergeAreaSection } from '@bunkbell/server/platform/area';

export const ROUTES = AREAS.flatMap((area) => Object.values(area.routes)).map((route) => ({
  ...route,
  name: `${route.method} ${route.path}`,
}));

export function findRoute(name) {
  return ROUTES.find((route) => route.name === name);
}

/** One id of each resource kind in `orgId`. With `parentId`, one that this parent may reach, where the kind has such. */
export async function findResourceIds(db, orgId, parentId) {
  const idsByKind = {};
  for (const [kind, { table, buildFamilyCondition }] of Object.entries(mergeAreaSection(AREAS, 'resources'))) {
    let query = db.selectFrom(table).select('id').where('orgId', '=', orgId);
    if (parentId && buildFamilyCondition) query = query.where(buildFamilyCondition(parentId));
    idsByKind[kind] = (await query.limit(1).executeTakeFirst())?.id;
  }
  return idsByKind;
}

/** The input fields of `route` that name a resource, filled from `idsByKind`. */
export function buildReferenceFields(route, idsByKind) {
  const references = Object.entries(route.references ?? {}).filter(([, kind]) => idsByKind[kind]);
  return Object.fromEntries(
    references.map(([name, kind]) => [name, /ids$/i.test(name) ? [idsByKind[kind]] : idsByKind[kind]]),
  );
}
