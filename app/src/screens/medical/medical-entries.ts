import { getAlertKey, type DoseAlert } from '@bunkbell/core/medical/dose-checks';
import type { Dose } from '@bunkbell/core/medical/doses';
import { getOccurredAt, listCurrentVisits, type ClinicVisit } from '@bunkbell/core/medical/facts';
import {
  listOpenRequests,
  listPrnDoses,
  listUnseenChanges,
  type MedicationRequest,
  type Patient,
} from '@bunkbell/core/medical/patients';
import type { MedicalChange } from '@bunkbell/core/medical/roster';
import type { Round } from '@bunkbell/core/medical/round';
import { orderBy, partition } from 'es-toolkit/array';
import { t } from 'i18next';

/** One item of the Medical screen's list. */
export type MedicalEntry = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'dose' | 'compactDose'; patient: Patient; dose: Dose }
  | { type: 'alert'; patient: Patient; alert: DoseAlert }
  | { type: 'visit'; patient: Patient; visit: ClinicVisit }
  | { type: 'change'; patient: Patient; change: MedicalChange }
  | { type: 'request'; patient: Patient; request: MedicationRequest }
);

function prependHeading(title: string, entries: MedicalEntry[]): MedicalEntry[] {
  return entries.length > 0 ? [{ type: 'heading', key: title, title }, ...entries] : [];
}

export function listRoundEntries(patients: Patient[], round: Round): MedicalEntry[] {
  const patientsById = new Map(patients.map((patient) => [patient.id, patient]));
  const toEntries = (type: 'dose' | 'compactDose', doses: Dose[]) =>
    doses.flatMap((dose) => {
      const patient = patientsById.get(dose.order.childId);
      return patient ? { type, key: dose.key, patient, dose } : [];
    });
  const alerts = patients.flatMap((patient) =>
    patient.alerts.map((alert) => ({ type: 'alert' as const, key: getAlertKey(alert), patient, alert })),
  );
  return [
    ...alerts,
    ...toEntries('dose', round.due),
    ...prependHeading(t('medical:round.missed'), toEntries('compactDose', round.missed)),
    ...prependHeading(t('medical:round.upcoming'), toEntries('compactDose', round.upcoming)),
    ...prependHeading(t('medical:round.recorded'), toEntries('compactDose', round.recorded)),
  ];
}

export function listPrnEntries(patients: Patient[], today: string): MedicalEntry[] {
  return patients.flatMap((patient) =>
    listPrnDoses(patient, today).map((dose) => ({ type: 'dose' as const, key: dose.key, patient, dose })),
  );
}

export function listClinicEntries(patients: Patient[], isToday: (instant: string) => boolean): MedicalEntry[] {
  const entries = patients.flatMap((patient) =>
    listCurrentVisits(patient.visits).map((visit) => ({ type: 'visit' as const, key: visit.id, patient, visit })),
  );
  const sortedEntries = orderBy(entries, [({ visit }) => getOccurredAt(visit)], ['desc']);
  const [todayEntries, earlierEntries] = partition(sortedEntries, ({ visit }) => isToday(getOccurredAt(visit)));
  return [...prependHeading(t('today'), todayEntries), ...prependHeading(t('medical:clinic.earlier'), earlierEntries)];
}

export function listChangeEntries(patients: Patient[]): MedicalEntry[] {
  const changes = patients.flatMap((patient) =>
    listUnseenChanges(patient).map((change) => ({ type: 'change' as const, key: change.id, patient, change })),
  );
  const requests = patients.flatMap((patient) =>
    listOpenRequests(patient).map((request) => ({ type: 'request' as const, key: request.id, patient, request })),
  );
  return [
    ...prependHeading(t('medical:changes.edits'), changes),
    ...prependHeading(t('medical:changes.requests'), requests),
  ];
}
