import { recordAudit, type AuditEntry } from '../platform/audit';
import type { ActorContext } from '../platform/context';

/** Every kind of change has one action, so that the log does not tell an admin which children take medication. */
export function createRecordChangeEntry(childId: string): AuditEntry {
  return { action: 'medicalRecord.updated', subjectId: childId };
}

export function auditRecordChanges(context: ActorContext, childIds: string[]): Promise<void> {
  return recordAudit(context, ...childIds.map(createRecordChangeEntry));
}
