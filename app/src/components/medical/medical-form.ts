import type { EditedAnswers } from '@bunkbell/core/medical/merge-answers';
import type { MedicalProfile, Medication } from '@bunkbell/core/medical/profile';
import { t } from 'i18next';
import type { Form } from '../../hooks/useForm';

/** Plain JSON, so that it can be part of a draft. */
export interface MedicalFormValues {
  hasNoAllergies: boolean;
  /** The selected quick picks. */
  allergies: string[];
  /** Free text, one allergy per line. */
  otherAllergies: string;
  conditions: string;
  hasNoMedications: boolean;
  medications: Medication[];
  dietary: string;
  gpDetails: string;
  updatedAt: string | null;
}

/** `bindField` of any form that keeps these values under `medical`. */
export type BindMedicalField = Form<{ medical: MedicalFormValues }>['bindField'];

export function listCommonAllergies(): string[] {
  return Object.values(t('commonAllergies', { ns: 'medical', returnObjects: true }));
}

export function toMedicalFormValues(profile?: EditedAnswers & Pick<MedicalProfile, 'updatedAt'>): MedicalFormValues {
  const commonAllergies = listCommonAllergies();
  const allergies = profile?.allergies ?? [];
  return {
    hasNoAllergies: profile?.allergies?.length === 0,
    allergies: allergies.filter((allergy) => commonAllergies.includes(allergy)),
    otherAllergies: allergies.filter((allergy) => !commonAllergies.includes(allergy)).join('\n'),
    conditions: profile?.conditions ?? '',
    hasNoMedications: profile?.medications?.length === 0,
    medications: (profile?.medications ?? []).map(({ drug, dose, instructions }) => ({ drug, dose, instructions })),
    dietary: profile?.dietary ?? '',
    gpDetails: profile?.gpDetails ?? '',
    updatedAt: profile?.updatedAt ?? null,
  };
}

function toListAnswer<Entry>(entries: Entry[], isNone: boolean): Entry[] | null {
  return entries.length > 0 || isNone ? entries : null;
}

/** The input of `medicalInputSchema`. */
export function toMedicalInput(values: MedicalFormValues) {
  const { hasNoAllergies, allergies, otherAllergies, hasNoMedications, medications, ...otherValues } = values;
  const typedAllergies = otherAllergies.split('\n').map((line) => line.trim());
  return {
    ...otherValues,
    allergies: toListAnswer([...allergies, ...typedAllergies.filter(Boolean)], hasNoAllergies),
    medications: toListAnswer(medications, hasNoMedications),
  };
}

export function isMedicalFormComplete(values: MedicalFormValues): boolean {
  const { allergies, medications, conditions, dietary, gpDetails } = toMedicalInput(values);
  return Boolean(allergies && medications && conditions.trim() && dietary.trim() && gpDetails.trim());
}
