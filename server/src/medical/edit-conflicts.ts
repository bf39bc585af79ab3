import {
  describeAnswer,
  listChangedQuestions,
  MEDICAL_QUESTIONS,
  subtractAllergies,
  type MedicalAnswers,
  type MedicalProfile,
  type MedicalQuestion,
} from '@bunkbell/core/medical/profile';
import { takeRightWhile } from 'es-toolkit';
import type { ActorContext } from '../platform/context';
import { RuleError } from '../platform/errors';

const QUESTION_LABELS: Record<MedicalQuestion, string> = {
  allergies: 'allergies',
  conditions: 'conditions',
  medications: 'medications',
  dietary: 'dietary needs',
  gpDetails: 'GP details',
};

function createConflictError(stored: MedicalProfile, questions: readonly MedicalQuestion[]): RuleError {
  const labels = new Intl.ListFormat('en-GB').format(questions.map((question) => QUESTION_LABELS[question]));
  return new RuleError(
    'medical_conflict',
    `Someone else has changed the ${labels} since you opened this record. Check the changes, then save again.`,
    Object.fromEntries(questions.map((question) => [question, `Now: ${describeAnswer(stored, question) || 'blank'}`])),
  );
}

/** Throws if saving `answers`, which were edited from the version `baseUpdatedAt`, would overwrite an unseen edit. */
export async function assertNoEditConflict(
  context: ActorContext,
  stored: MedicalProfile,
  answers: MedicalAnswers,
  baseUpdatedAt: string | null | undefined,
): Promise<void> {
  if (!stored.updatedAt) return;
  if (baseUpdatedAt === null) throw createConflictError(stored, MEDICAL_QUESTIONS);

  const changes = await context.db
    .selectFrom('medicalChanges')
    .select(['byUserId', 'at', 'before', 'isUnseen'])
    .where('childId', '=', stored.childId)
    .orderBy('at')
    .$narrowType<{ before: MedicalAnswers }>()
    .execute();

  if (baseUpdatedAt) {
    const base = changes.find((change) => change.at > baseUpdatedAt)?.before ?? stored;
    const questions = listChangedQuestions(base, stored);
    if (questions.length > 0) throw createConflictError(stored, questions);
  } else {
    // Without a version, a guardian is assumed to know their own last save, and a medic all but the unseen edits.
    const laterChanges = takeRightWhile(changes, (change) => change.byUserId !== context.actor.userId);
    const base = laterChanges.find((change) => context.scope === 'family' || change.isUnseen)?.before ?? stored;
    const addedAllergies = subtractAllergies(stored.allergies, base.allergies);
    const droppedAllergies = subtractAllergies(addedAllergies, answers.allergies);
    if (droppedAllergies.length > 0) throw createConflictError(stored, ['allergies']);
  }
}
