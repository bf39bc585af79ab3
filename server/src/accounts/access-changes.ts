import { ALL_ROLES, type Role } from '@bunkbell/core/accounts/roles';
import { xor } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import { recordAudit } from '../platform/audit';
import { runInTransaction, type ActorContext } from '../platform/context';
import { RuleError } from '../platform/errors';
import { publishAccountChange } from '../platform/realtime/publish';

interface RoleHolder {
  id: string;
  roles: Role[];
}

/**
 * Runs `work` in a transaction that excludes the organisation's other changes to roles and guardians, so that two
 * concurrent requests cannot each remove one of the last two admins, or of a child's last two guardians.
 */
export function runAccessChange<Result>(
  outerContext: ActorContext,
  work: (context: ActorContext) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(outerContext, async (context) => {
    await sql`select pg_advisory_xact_lock(hashtext(${`access:${context.actor.orgId}`}))`.execute(context.db);
    return work(context);
  });
}

/** Throws if `user` is an admin and no other admin has joined. */
export async function assertAnotherAdmin(context: ActorContext, user: RoleHolder): Promise<void> {
  if (!user.roles.includes('admin')) return;
  await context.db
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', context.actor.orgId)
    .where('id', '<>', user.id)
    .where('accountStatus', '=', 'active')
    .where(sql<SqlBool>`'admin' = any(roles)`)
    .executeTakeFirstOrThrow(
      () => new RuleError('last_admin', 'This is the last admin. Make someone else an admin first.'),
    );
}

/** Stores and audits a change of roles. It takes effect at once, on open sockets too. */
export async function setRoles(context: ActorContext, user: RoleHolder, requestedRoles: Role[]): Promise<void> {
  const roles = ALL_ROLES.filter((role) => requestedRoles.includes(role));
  if (xor(user.roles, roles).length === 0) return;
  await context.db.updateTable('users').set({ roles }).where('id', '=', user.id).execute();
  await recordAudit(context, {
    action: 'user.rolesChanged',
    subjectId: user.id,
    details: { previousRoles: user.roles, roles },
  });
  publishAccountChange(context, context.actor.orgId, [user.id]);
}
