import {
  describeMedication,
  listChangedQuestions,
  type MedicalAnswers,
  type MedicalInput,
  type MedicalProfile,
  type Medication,
} from '@bunkbell/core/medical/profile';
import { uniqBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { getNow, runInTransaction, type ActorContext, type OrganisationContext } from '../platform/context';
import { matchAny } from '../platform/database/queries';
import { ForbiddenError } from '../platform/errors';
import { assertNoEditConflict, loadChangeHistory, type ProfileRevision } from './edit-conflicts';
import { lockChildren } from './locks';
import { loadProfile, selectProfiles } from './read-profile';
import { recordProfileChanges } from './record-changes';

export interface ProfileEdit extends Pick<ProfileRevision, 'childId' | 'editor'> {
  input: MedicalInput;
}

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

function createRevision(context: OrganisationContext, profiles: MedicalProfile[], edit: ProfileEdit): ProfileRevision {
  const { childId, editor, input } = edit;
  const stored = profiles.find((profile) => profile.childId === childId);
  if (!stored) throw new ForbiddenError();
  const answers = applyInput(stored.updatedAt ? stored : INITIAL_ANSWERS, input);
  // updatedAt doubles as the version, so it increases even when the clock does not.
  const earliestTime = stored.updatedAt ? Date.parse(stored.updatedAt) + 1 : 0;
  const updatedAt = new Date(Math.max(context.clock.now().getTime(), earliestTime)).toISOString();
  return { childId, editor, stored, answers, baseUpdatedAt: input.updatedAt, updatedAt };
}

async function upsertProfiles(
  { db, actor }: OrganisationContext,
  profiles: Pick<ProfileRevision, 'childId' | 'answers' | 'updatedAt'>[],
): Promise<void> {
  const rows = profiles.map(({ childId, answers, updatedAt }) => ({
    ...answers,
    medications: answers.medications && JSON.stringify(answers.medications),
    childId,
    orgId: actor.orgId,
    updatedAt,
  }));
  await db
    .insertInto('medicalProfiles')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('childId').doUpdateSet((builder) => ({
        allergies: builder.ref('excluded.allergies'),
        conditions: builder.ref('excluded.conditions'),
        medications: builder.ref('excluded.medications'),
        dietary: builder.ref('excluded.dietary'),
        gpDetails: builder.ref('excluded.gpDetails'),
        updatedAt: builder.ref('excluded.updatedAt'),
      })),
    )
    .execute();
}

/** Stores the first answers for children who were created in the caller's transaction. They are not a change. */
export async function insertMedicalProfiles(context: OrganisationContext, edits: ProfileEdit[]): Promise<void> {
  if (edits.length === 0) return;
  const updatedAt = getNow(context);
  const profiles = edits.map(({ childId, input }) => ({
    childId,
    answers: applyInput(INITIAL_ANSWERS, input),
    updatedAt,
  }));
  await upsertProfiles(context, profiles);
}

/** Saves one edit per child, in the caller's transaction. Throws if any of them conflicts with an earlier save. */
export async function saveMedicalProfiles(context: OrganisationContext, edits: ProfileEdit[]): Promise<void> {
  if (edits.length === 0) return;
  const childIds = edits.map(({ childId }) => childId);
  await lockChildren(context, childIds);
  const profiles = await selectProfiles(context).where('children.id', '=', matchAny(childIds)).execute();
  const revisions = edits.map((edit) => createRevision(context, profiles, edit));

  const changedRevisions = revisions.filter(({ stored, answers }) => listChangedQuestions(stored, answers).length > 0);
  if (changedRevisions.length > 0) {
    const changedChildIds = changedRevisions.map(({ childId }) => childId);
    const history = await loadChangeHistory(context, changedChildIds);
    for (const revision of changedRevisions) assertNoEditConflict(revision, history);
    await recordProfileChanges(context, changedRevisions);
  }
  await upsertProfiles(context, revisions);
}

export function updateMedicalProfile(outerContext: ActorContext, { id, ...input }: MedicalInput & { id: string }) {
  return runInTransaction(outerContext, async (context) => {
    const editor = { userId: context.actor.userId, scope: context.scope };
    await saveMedicalProfiles(context, [{ childId: id, editor, input }]);
    return loadProfile(context, id);
  });
}
