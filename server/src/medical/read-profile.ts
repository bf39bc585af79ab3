import type { MedicalAnswers, MedicalProfile } from '@bunkbell/core/medical/profile';
import { sql } from 'kysely';
import { recordAudit } from '../platform/audit';
import type { ActorContext, Context } from '../platform/context';
import { ForbiddenError } from '../platform/errors';

/** One row per child, with blank answers for a child who has no profile yet. */
export function selectProfiles(context: Pick<Context, 'db'>) {
  return context.db
    .selectFrom('children')
    .leftJoin('medicalProfiles', 'medicalProfiles.childId', 'children.id')
    .select([
      'children.id as childId',
      'allergies',
      'medicalProfiles.updatedAt',
      sql<MedicalAnswers['medications']>`medications`.as('medications'),
      sql<string>`coalesce(conditions, '')`.as('conditions'),
      sql<string>`coalesce(dietary, '')`.as('dietary'),
      sql<string>`coalesce(gp_details, '')`.as('gpDetails'),
      sql<boolean>`coalesce(is_complete, false)`.as('isComplete'),
    ]);
}

export function loadProfile(context: Context, childId: string): Promise<MedicalProfile> {
  return selectProfiles(context)
    .where('children.id', '=', childId)
    .executeTakeFirstOrThrow(() => new ForbiddenError());
}

export async function getMedicalProfile(context: ActorContext, { id }: { id: string }): Promise<MedicalProfile> {
  if (context.scope === 'organisation') await recordAudit(context, { action: 'medicalRecord.viewed', subjectId: id });
  return loadProfile(context, id);
}
