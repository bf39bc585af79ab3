import * as z from 'zod';
import { createOptionalTextSchema, createTextSchema, instantInputSchema, instantSchema } from '../common/fields';

/** The stored text of a one-tap "None". */
export const NONE_ANSWER = 'None';

const NONE_PATTERN =
  /^(none( known)?|no( known)?( allerg(y|ies))?|nil|nothing|n\/?a|not applicable|nkd?a|[-–—]+)[.!]?$/i;

export function isNoneAnswer(text: string): boolean {
  return NONE_PATTERN.test(text.trim());
}

function includesAllergy(allergies: readonly string[] | null, allergy: string): boolean {
  return (allergies ?? []).some((candidate) => candidate.toLowerCase() === allergy.toLowerCase());
}

/** Drops duplicates and "None" entries. A list of only blank entries is an unanswered question. */
function normaliseAllergies(entries: string[] | null): string[] | null {
  if (!entries || (entries.length > 0 && entries.every((entry) => entry === ''))) return null;
  return entries.filter(
    (entry, index) => entry !== '' && !isNoneAnswer(entry) && !includesAllergy(entries.slice(0, index), entry),
  );
}

const medicationInputSchema = z.object({
  drug: createTextSchema(200, 'Enter the medicine’s name'),
  dose: createTextSchema(200, 'Enter how much is taken'),
  instructions: createOptionalTextSchema(1000).default(''),
});
export type Medication = z.output<typeof medicationInputSchema>;

const answerInputSchema = createOptionalTextSchema(4000).nullish();

/** An omitted answer keeps its stored value. Null or empty text is a blank, and an empty list is "None". */
export const medicalInputSchema = z.object({
  allergies: z
    .array(createOptionalTextSchema(500))
    .max(50, { abort: true })
    .nullable()
    .overwrite(normaliseAllergies)
    .optional(),
  conditions: answerInputSchema,
  medications: z.array(medicationInputSchema).max(30).nullish(),
  dietary: answerInputSchema,
  gpDetails: answerInputSchema,
  /** `updatedAt` of the profile that was edited, or null if there was none. A later save by anyone else is a conflict. */
  updatedAt: instantInputSchema.nullish(),
});
export type MedicalInput = z.output<typeof medicalInputSchema>;

/** A blank answer is null for a list, and empty for text. */
export const medicalAnswersSchema = z.object({
  allergies: z.array(z.string()).nullable(),
  conditions: z.string(),
  medications: z
    .array(z.object({ id: z.string(), drug: z.string(), dose: z.string(), instructions: z.string() }))
    .nullable(),
  dietary: z.string(),
  gpDetails: z.string(),
});
export type MedicalAnswers = z.output<typeof medicalAnswersSchema>;

export const medicalProfileSchema = medicalAnswersSchema.extend({
  childId: z.string(),
  isComplete: z.boolean(),
  /** Null until the first save. */
  updatedAt: instantSchema.nullable(),
});
export type MedicalProfile = z.output<typeof medicalProfileSchema>;

export const MEDICAL_QUESTIONS = ['allergies', 'conditions', 'medications', 'dietary', 'gpDetails'] as const;
export type MedicalQuestion = (typeof MEDICAL_QUESTIONS)[number];

export function describeMedication({ drug, dose, instructions }: Medication): string {
  return [drug, dose, instructions].filter(Boolean).join(' · ');
}

/** One answer as text. Empty for a blank. */
export function describeAnswer(answers: MedicalAnswers, question: MedicalQuestion): string {
  if (question === 'allergies') return answers.allergies ? answers.allergies.join(', ') || NONE_ANSWER : '';
  if (question === 'medications') {
    return answers.medications ? answers.medications.map(describeMedication).join('\n') || NONE_ANSWER : '';
  }
  return answers[question];
}

export function listChangedQuestions(before: MedicalAnswers, after: MedicalAnswers): MedicalQuestion[] {
  return MEDICAL_QUESTIONS.filter((question) => describeAnswer(before, question) !== describeAnswer(after, question));
}

/** The entries of `allergies` that `otherAllergies` lacks. */
export function subtractAllergies(allergies: string[] | null, otherAllergies: string[] | null): string[] {
  return (allergies ?? []).filter((allergy) => !includesAllergy(otherAllergies, allergy));
}
