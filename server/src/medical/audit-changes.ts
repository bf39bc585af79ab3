import { recordAudit } from '../platform/audit';
import type { ActorContext } from '../platform/context';

/** Every kind of change has one action, so that the log does not tell an admin which children take medication. */
export function auditRecordChanges(context: ActorContext, childIds: string[]): Promise<void> {
  return recordAudit(
    context,
    ...childIds.map((subjectId) => ({ action: 'medicalRecord.updated', subjectId }) as const),
  );
}
