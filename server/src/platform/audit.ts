import type { AuditDetails, AuditSubjectKind } from '@bunkbell/core/operations/schemas';
import { getNow, type Context } from './context';

/** `userId` is null for work that the server does by itself. */
type AuditContext = Context & { actor: { orgId: string; userId: string | null } };

export interface AuditEntry {
  /** `<subject kind>.<past participle>` in camel case, such as `session.created` or `user.rolesChanged`. */
  action: `${AuditSubjectKind}.${string}`;
  subjectId?: string;
  /** Ids, counts, amounts and enum values only. Admins read the log, and it outlives a deleted child. */
  details?: AuditDetails;
}

/** Records `entries` under the caller's name. */
export function recordAudit(context: AuditContext, ...entries: AuditEntry[]): Promise<void> {
  const { orgId, userId } = context.actor;
  const authoredEntries = entries.map((entry) => ({ ...entry, userId }));
  return insertAuditEntries(context, orgId, authoredEntries);
}

export async function insertAuditEntries(
  context: Context,
  orgId: string,
  entries: (AuditEntry & { userId: string | null })[],
): Promise<void> {
  if (entries.length === 0) return;
  const at = getNow(context);
  await context.db
    .insertInto('auditEntries')
    .values(entries.map((entry) => ({ ...entry, orgId, at, details: JSON.stringify(entry.details ?? {}) })))
    .execute();
}
