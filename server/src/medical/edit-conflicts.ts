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
import type { AccessScope, Context } from '../platform/context';
import { matchAny } from '../platform/database/queries';
import { RuleError } from '../platform/errors';

/** A stored profile, and the answers that are about to replace it. */
export interface ProfileRevision {
  childId: string;
  stored: MedicalProfile;
  answers: MedicalAnswers;
  editor: { userId: string; scope: AccessScope };
  /** The version that the editor saw, if the request names one. */
  baseUpdatedAt: string | null | undefined;
  updatedAt: string;
}

interface PastChange {
  childId: string;
  byUserId: string;
  at: string;
  before: MedicalAnswers;
  isUnseen: boolean;
}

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

/** The earlier changes to the profiles of `childIds`, oldest first. */
export function loadChangeHistory({ db }: Context, childIds: string[]): Promise<PastChange[]> {
  return db
    .selectFrom('medicalChanges')
    .select(['childId', 'byUserId', 'at', 'before', 'isUnseen'])
    .where('childId', '=', matchAny(childIds))
    .orderBy('at')
    .$narrowType<{ before: MedicalAnswers }>()
    .execute();
}

/** Throws if saving `answers`, which were edited from the version `baseUpdatedAt`, would overwrite an unseen edit. */
export function assertNoEditConflict(revision: ProfileRevision, history: PastChange[]): void {
  const { stored, answers, baseUpdatedAt, editor } = revision;
  if (!stored.updatedAt) return;
  if (baseUpdatedAt === null) throw createConflictError(stored, MEDICAL_QUESTIONS);

  const changes = history.filter(({ childId }) => childId === stored.childId);
  if (baseUpdatedAt) {
    const base = changes.find((change) => change.at > baseUpdatedAt)?.before ?? stored;
    const questions = listChangedQuestions(base, stored);
    if (questions.length > 0) throw createConflictError(stored, questions);
  } else {
    // Without a version, a guardian is assumed to know their own last save, and a medic all but the unseen edits.
    const laterChanges = takeRightWhile(changes, (change) => change.byUserId !== editor.userId);
    const base = laterChanges.find((change) => editor.scope === 'family' || change.isUnseen)?.before ?? stored;
    const addedAllergies = subtractAllergies(stored.allergies, base.allergies);
    const droppedAllergies = subtractAllergies(addedAllergies, answers.allergies);
    if (droppedAllergies.length > 0) throw createConflictError(stored, ['allergies']);
  }
}
