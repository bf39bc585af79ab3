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

export async function recordAudit(context: AuditContext, ...entries: AuditEntry[]): Promise<void> {
  if (entries.length === 0) return;
  const { orgId, userId } = context.actor;
  const at = getNow(context);
  await context.db
    .insertInto('auditEntries')
    .values(entries.map((entry) => ({ ...entry, orgId, userId, at, details: JSON.stringify(entry.details ?? {}) })))
    .execute();
}
