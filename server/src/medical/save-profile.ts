import {
  describeMedication,
  listChangedQuestions,
  medicalAnswersSchema,
  type MedicalAnswers,
  type MedicalInput,
  type MedicalProfile,
  type Medication,
} from '@bunkbell/core/medical/profile';
import { uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { isGuardianOf } from '../platform/access/resources';
import { getNow, getToday, runInTransaction, type ActorContext } from '../platform/context';
import { notifyGuardians } from '../platform/recipients';
import { auditRecordChanges } from './audit-changes';
import { assertNoEditConflict } from './edit-conflicts';
import { notifyMedics } from './notify-medics';
import { lockChildren } from './locks';
import { loadProfile } from './read-profile';

// `medications` is optional in requests, so omitting it must not leave a profile incomplete.
const INITIAL_ANSWERS: MedicalAnswers = {
  allergies: null,
  conditions: '',
  medications: [],
  dietary: '',
  gpDetails: '',
};

/** An unchanged medication keeps its id, and with it the medic's review. An edited one is a new request. */
function assignMedicationIds(medications: Medication[], stored: MedicalAnswers): MedicalAnswers['medications'] {
  const storedIds = new Map(stored.medications?.map((medication) => [describeMedication(medication), medication.id]));
  return uniqBy(medications, describeMedication).map((medication) => ({
    ...medication,
    id: storedIds.get(describeMedication(medication)) ?? randomUUID(),
  }));
}

function applyInput(stored: MedicalAnswers, input: MedicalInput): MedicalAnswers {
  const { allergies, conditions, medications, dietary, gpDetails } = { ...stored, ...input };
  return {
    allergies,
    conditions: conditions ?? '',
    medications: medications && assignMedicationIds(medications, stored),
    dietary: dietary ?? '',
    gpDetails: gpDetails ?? '',
  };
}

function buildProfileUpsert(context: ActorContext, childId: string, answers: MedicalAnswers, updatedAt: string) {
  const columns = { ...answers, medications: answers.medications && JSON.stringify(answers.medications), updatedAt };
  return context.db
    .insertInto('medicalProfiles')
    .values({ ...columns, childId, orgId: context.actor.orgId })
    .onConflict((conflict) => conflict.column('childId').doUpdateSet(columns));
}

/** The unexecuted statement that stores the profile of a child who is created in the same transaction. */
export function buildProfileInsert(context: ActorContext, childId: string, input: MedicalInput) {
  return buildProfileUpsert(context, childId, applyInput(INITIAL_ANSWERS, input), getNow(context));
}

/** Tests guardianship and not the caller's scope, because a medic can also be the child's parent. */
async function isOwnChildInSession(context: ActorContext, childId: string): Promise<boolean> {
  const registrations = await context.db
    .selectFrom('registrations')
    .innerJoin('sessions', 'sessions.id', 'registrations.sessionId')
    .select(['registrations.status', 'sessions.status as sessionStatus', 'sessions.startDate'])
    .where('childId', '=', childId)
    .where(sql<boolean>`holds_place(registrations.status)`)
    .where('sessions.status', '<>', 'closed')
    .where(isGuardianOf(context.actor.userId, 'registrations.childId'))
    .execute();
  return registrations.some(
    ({ status, sessionStatus, startDate }) =>
      status === 'checkedIn' || sessionStatus === 'running' || startDate <= getToday(context),
  );
}

async function recordChange(context: ActorContext, stored: MedicalProfile, answers: MedicalAnswers, at: string) {
  const { childId } = stored;
  const { orgId, userId } = context.actor;
  const isUnseen = await isOwnChildInSession(context, childId);
  const before = JSON.stringify(medicalAnswersSchema.parse(stored));
  await context.db
    .insertInto('medicalChanges')
    .values({ orgId, childId, byUserId: userId, at, before, after: JSON.stringify(answers), isUnseen })
    .execute();
  await auditRecordChanges(context, [childId]);
  await notifyGuardians(context, [{ childId }]);
  if (isUnseen) {
    await notifyMedics(context, orgId, {
      title: 'Medical details changed',
      body: 'A parent has changed the medical details of a child in a current session.',
      screenPath: '/medical?tab=changes',
    });
  }
}

/** Saves in the caller's transaction. */
export async function saveMedicalProfile(context: ActorContext, childId: string, input: MedicalInput): Promise<void> {
  await lockChildren(context, [childId]);
  const stored = await loadProfile(context, childId);
  const answers = applyInput(stored.updatedAt ? stored : INITIAL_ANSWERS, input);
  // updatedAt doubles as the version, so it increases even when the clock does not.
  const earliestTime = stored.updatedAt ? Date.parse(stored.updatedAt) + 1 : 0;
  const updatedAt = new Date(Math.max(context.clock.now().getTime(), earliestTime)).toISOString();

  if (listChangedQuestions(stored, answers).length > 0) {
    await assertNoEditConflict(context, stored, answers, input.updatedAt);
    await recordChange(context, stored, answers, updatedAt);
  }
  await buildProfileUpsert(context, childId, answers, updatedAt).execute();
}

export function updateMedicalProfile(outerContext: ActorContext, { id, ...input }: MedicalInput & { id: string }) {
  return runInTransaction(outerContext, async (context) => {
    await saveMedicalProfile(context, id, input);
    return loadProfile(context, id);
  });
}
