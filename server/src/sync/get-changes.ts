import { hasAnyRole, STAFF_ROLES } from '@bunkbell/core/accounts/roles';
import type { RouteOutput } from '@bunkbell/core/common/route';
import {
  createEmptyFactSet,
  FACT_KIND_NAMES,
  FACT_KINDS,
  type FactKindName,
  type FactSet,
} from '@bunkbell/core/sync/facts';
import type { syncRoutes } from '@bunkbell/core/sync/routes';
import { sql, type SqlBool } from 'kysely';
import type { HandlerInput } from '../platform/area';
import type { ActorContext } from '../platform/context';
import { fetchBulkRows } from '../platform/database/bulk-rows';
import { ForbiddenError } from '../platform/errors';
import { isSessionReadable } from '../sessions/visibility';
import { FACT_STORES } from './fact-stores';
import { loadSharedRoster } from './roster-cache';

type ChangesRoute = typeof syncRoutes.getChanges;

/** `<xid>.<roster version>.<roles>` */
const CURSOR_PATTERN = /^([1-9]\d{0,17})\.(\d+)\.([a-z-]+)$/;

/** A cursor issued under other roles is ignored, because the caller may now read more or less than they hold. */
function parseCursor(cursor: string | undefined, currentRoleKey: string) {
  const [, xid, rosterVersion, roleKey] = CURSOR_PATTERN.exec(cursor ?? '') ?? [];
  return xid && roleKey === currentRoleKey ? { xid, rosterVersion: Number(rosterVersion) } : undefined;
}

function buildFactCondition(name: FactKindName, sessionId: string, sinceXid: string | undefined) {
  const table = sql.table(FACT_STORES[name].table);
  if (!sinceXid) return sql<SqlBool>`${table}.session_id = ${sessionId}`;
  // Only rows restored from another cluster's dump exceed the upper bound. Without it, every pull would repeat them.
  return sql<SqlBool>`${table}.session_id = ${sessionId} and ${table}.xid >= ${sinceXid}::xid8
    and ${table}.xid < pg_snapshot_xmax(pg_current_snapshot())`;
}

/** One statement tells what has changed, so that an idle pull needs no other. */
function getSyncState(context: ActorContext, sessionId: string, kindNames: FactKindName[], sinceXid?: string) {
  const { orgId, roles } = context.actor;
  const changeFlags = kindNames.map(
    (name) =>
      sql`exists (select from ${sql.table(FACT_STORES[name].table)} where ${buildFactCondition(name, sessionId, sinceXid)})`,
  );
  return context.db
    .selectFrom('sessions')
    .select([
      // Read before the facts and the roster: whatever commits in between is sent again by the next pull.
      sql<string>`pg_snapshot_xmin(pg_current_snapshot())`.as('nextXid'),
      sql<number>`(
        select coalesce(sum(change_count), 0) from roster_changes
        where scope_id in (${sessionId}, ${orgId}) and (role is null or role = any(${roles}))
      )`.as('rosterVersion'),
      sql<boolean[]>`array[${sql.join(changeFlags)}]`.as('changeFlags'),
    ])
    .where('id', '=', sessionId)
    .where(isSessionReadable(context))
    .executeTakeFirstOrThrow(() => new ForbiddenError());
}

async function loadFacts(context: ActorContext, name: FactKindName, sessionId: string, sinceXid?: string) {
  const store = FACT_STORES[name];
  const condition = buildFactCondition(name, sessionId, sinceXid);
  const facts = await fetchBulkRows(context.db, store.selectFacts(context).where(condition), FACT_KINDS[name].schema);
  await store.auditDownload?.(context, sessionId, { kind: name, count: facts.length });
  return facts;
}

/** Skips the kinds whose entry in `changeFlags` is false. */
async function loadFactSet(
  context: ActorContext,
  sessionId: string,
  { kindNames, changeFlags, sinceXid }: { kindNames: FactKindName[]; changeFlags: boolean[]; sinceXid?: string },
): Promise<FactSet> {
  const factsByKind: Record<string, unknown[]> = {};
  for (const [index, name] of kindNames.entries()) {
    // A mark may be newer than `changeFlags`, and must not arrive without a withdrawal that was stored before it.
    const mayHaveChanged = changeFlags[index] || (name === 'markWithdrawals' && 'rollMarks' in factsByKind);
    if (mayHaveChanged) factsByKind[name] = await loadFacts(context, name, sessionId, sinceXid);
  }
  return { ...createEmptyFactSet(), ...factsByKind };
}

export async function getChanges(
  context: ActorContext,
  input: HandlerInput<ChangesRoute>,
): Promise<RouteOutput<ChangesRoute>> {
  const { sessionId } = input;
  const { roles } = context.actor;
  const roleKey = STAFF_ROLES.filter((role) => roles.includes(role)).join('-');
  const kindNames = FACT_KIND_NAMES.filter((name) => hasAnyRole(roles, FACT_KINDS[name].access));
  const cursor = parseCursor(input.cursor, roleKey);
  const state = await getSyncState(context, sessionId, kindNames, cursor?.xid);
  // A cursor ahead of the database was issued before a restore from backup.
  if (cursor && BigInt(cursor.xid) > BigInt(state.nextXid)) return getChanges(context, { sessionId });

  const hasRosterChanged = cursor?.rosterVersion !== state.rosterVersion;
  const [factSet, roster] = await Promise.all([
    loadFactSet(context, sessionId, { kindNames, changeFlags: state.changeFlags, sinceXid: cursor?.xid }),
    hasRosterChanged ? loadSharedRoster(context, sessionId, state.rosterVersion) : undefined,
  ]);
  return { ...factSet, roster, isComplete: !cursor, cursor: `${state.nextXid}.${state.rosterVersion}.${roleKey}` };
}
