import { describeMedication, subtractAllergies, type MedicalAnswers, type Medication } from './profile';

export type EditedAnswers = Omit<MedicalAnswers, 'medications'> & { medications: Medication[] | null };

function mergeText(base: string, local: string, remote: string): string {
  if (local === base) return remote;
  return remote === base || remote === local ? local : [remote, local].filter(Boolean).join('\n');
}

function subtractMedications(medications: Medication[] | null, otherMedications: Medication[] | null): Medication[] {
  const otherDescriptions = new Set(otherMedications?.map(describeMedication));
  return (medications ?? []).filter((medication) => !otherDescriptions.has(describeMedication(medication)));
}

function mergeList<Entry>(
  [base, local, remote]: [Entry[] | null, Entry[] | null, Entry[] | null],
  subtractEntries: (entries: Entry[] | null, otherEntries: Entry[] | null) => Entry[],
): Entry[] | null {
  if (!local && !remote) return null;
  const removedEntries = subtractEntries(base, local);
  const addedEntries = subtractEntries(local, base);
  return [...subtractEntries(remote, removedEntries), ...subtractEntries(addedEntries, remote)];
}

/** Three-way merge of two edits of `base`. Where both changed one text, it keeps both for the user to reconcile. */
export function mergeAnswers(base: EditedAnswers, local: EditedAnswers, remote: EditedAnswers): EditedAnswers {
  return {
    allergies: mergeList([base.allergies, local.allergies, remote.allergies], subtractAllergies),
    conditions: mergeText(base.conditions, local.conditions, remote.conditions),
    medications: mergeList([base.medications, local.medications, remote.medications], subtractMedications),
    dietary: mergeText(base.dietary, local.dietary, remote.dietary),
    gpDetails: mergeText(base.gpDetails, local.gpDetails, remote.gpDetails),
  };
}
