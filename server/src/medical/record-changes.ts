import { medicalAnswersSchema } from '@bunkbell/core/medical/profile';
import { sql } from 'kysely';
import { insertAuditEntries } from '../platform/audit';
import { getToday, type OrganisationContext } from '../platform/context';
import { matchAny } from '../platform/database/queries';
import { notifyGuardians } from '../platform/recipients';
import { createRecordChangeEntry } from './audit-changes';
import type { ProfileRevision } from './edit-conflicts';
import { notifyMedics } from './notify-medics';

/** The guardians of those of `childIds` who are in a current session. */
function listCamperGuardians(context: OrganisationContext, childIds: string[]) {
  return context.db
    .selectFrom('registrations')
    .innerJoin('sessions', 'sessions.id', 'registrations.sessionId')
    .innerJoin('guardians', 'guardians.childId', 'registrations.childId')
    .select(['guardians.childId', 'guardians.userId'])
    .where('registrations.childId', '=', matchAny(childIds))
    .where(sql<boolean>`holds_place(registrations.status)`)
    .where('sessions.status', '<>', 'closed')
    .where((builder) =>
      builder.or([
        builder('registrations.status', '=', 'checkedIn'),
        builder('sessions.status', '=', 'running'),
        builder('sessions.startDate', '<=', getToday(context)),
      ]),
    )
    .execute();
}

/** Adds `revisions` to the history and the audit log. A guardian's edit during a session also alerts the medics. */
export async function recordProfileChanges(context: OrganisationContext, revisions: ProfileRevision[]): Promise<void> {
  const { orgId } = context.actor;
  const childIds = revisions.map(({ childId }) => childId);
  const guardians = await listCamperGuardians(context, childIds);
  const changes = revisions.map(({ childId, stored, answers, editor, updatedAt }) => ({
    orgId,
    childId,
    byUserId: editor.userId,
    at: updatedAt,
    before: JSON.stringify(medicalAnswersSchema.parse(stored)),
    after: JSON.stringify(answers),
    // Tests guardianship and not the editor's scope, because a medic can also be the child's parent.
    isUnseen: guardians.some((guardian) => guardian.childId === childId && guardian.userId === editor.userId),
  }));
  const auditEntries = changes.map(({ childId, byUserId }) => ({
    ...createRecordChangeEntry(childId),
    userId: byUserId,
  }));
  await context.db.insertInto('medicalChanges').values(changes).execute();
  await insertAuditEntries(context, orgId, auditEntries);
  await notifyGuardians(context, revisions);
  if (changes.some(({ isUnseen }) => isUnseen)) {
    await notifyMedics(context, orgId, {
      title: 'Medical details changed',
      body: 'A parent has changed the medical details of a child in a current session.',
      screenPath: '/medical?tab=changes',
    });
  }
}
