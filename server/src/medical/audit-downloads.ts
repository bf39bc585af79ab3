import type { Roster } from '@bunkbell/core/sync/roster';
import { recordAudit } from '../platform/audit';
import type { ActorContext } from '../platform/context';

export async function auditRosterDownload(context: ActorContext, { session, medical }: Roster): Promise<void> {
  if (!medical) return;
  const details = { childCount: medical.profiles.length };
  await recordAudit(context, { action: 'session.medicalRecordsDownloaded', subjectId: session.id, details });
}

/** Audits a download of `count` medical entries of one `kind`, unless it is empty. */
export async function auditEntriesDownload(
  context: ActorContext,
  sessionId: string,
  details: { kind: string; count: number },
): Promise<void> {
  if (details.count === 0) return;
  await recordAudit(context, { action: 'session.medicalEntriesDownloaded', subjectId: sessionId, details });
}
