import type { MedicDevice } from '@bunkbell/core/medical/dose-checks';
import type { Dose } from '@bunkbell/core/medical/doses';
import type { ClinicVisit, ClinicVisitInput, DoseRecord, DoseRecordInput } from '@bunkbell/core/medical/facts';
import { buildPatients, type Patient } from '@bunkbell/core/medical/patients';
import type { Route, RouteInput } from '@bunkbell/core/common/route';
import type { Roster } from '@bunkbell/core/sync/roster';
import { playHaptic } from '../device/haptics';
import { useProfile } from '../hooks/useProfile';
import { useCampStore } from '../store/camp-store';
import { useApiMutation, type QueryState } from './api-hooks';
import { createFactFields, recordFacts, syncNow, useRosters } from './sync';

type DoseFields = Pick<DoseRecordInput, 'outcome' | 'note' | 'correctsId' | 'delayMinutes'>;
type VisitFields = Omit<ClinicVisitInput, 'id' | 'childId' | 'at'>;

let lastBuild: { inputs: unknown[]; patients: Patient[] } | undefined;
useCampStore.subscribe(({ rosters }) => {
  // Releases the records at sign-out.
  if (rosters.length === 0) lastBuild = undefined;
});

/** Memoised across components, so that one recorded dose causes one build however many screens are mounted. */
function buildSharedPatients(...inputs: [readonly Roster[], readonly DoseRecord[], readonly ClinicVisit[]]): Patient[] {
  const [rosters, doseRecords, clinicVisits] = inputs;
  if (!lastBuild?.inputs.every((input, index) => input === inputs[index])) {
    lastBuild = { inputs, patients: buildPatients(rosters, { doseRecords, clinicVisits }) };
  }
  return lastBuild.patients;
}

/** The children of every session on the device, so that no dose hides behind a session picker. */
export function usePatients(): QueryState<Patient[]> {
  const { data: rosters, error, refetch } = useRosters();
  const doseRecords = useCampStore((camp) => camp.facts.doseRecords);
  const clinicVisits = useCampStore((camp) => camp.facts.clinicVisits);
  const patients = rosters && buildSharedPatients(rosters, doseRecords, clinicVisits);
  return { data: patients, error, refetch };
}

export function useOtherMedicDevices(): MedicDevice[] {
  const { user } = useProfile();
  const devices = useCampStore((camp) => camp.medicDevices);
  const ownDeviceId = useCampStore((camp) => camp.deviceId);
  return devices.filter(({ userId, deviceId }) => userId !== user.id || deviceId !== ownDeviceId);
}

export function useIsUnsent(factId: string): boolean {
  return useCampStore((camp) => camp.outbox.some(({ fact }) => fact.id === factId));
}

/** Like `useApiMutation`, but resolves once the device's copy shows the change. */
export function useSyncedMutation<R extends Route>(route: R): (input: RouteInput<R>) => Promise<void> {
  const callRoute = useApiMutation(route);
  return async (input) => {
    await callRoute(input);
    await syncNow();
  };
}

/** Functions that save on the device first. */
export function useMedicalRecorder() {
  const { user } = useProfile();

  function createCommonFields(patient: Patient, followsAt?: string) {
    const { id, at, byUserId } = createFactFields(followsAt);
    return { id, at, byUserId, byUserName: user.name, childId: patient.id, sessionId: patient.session.id };
  }

  async function recordDose(patient: Patient, { order, dueAt, records }: Dose, fields: DoseFields): Promise<void> {
    const record = { ...createCommonFields(patient, records.at(-1)?.at), ...fields, orderId: order.id, dueAt };
    await recordFacts({ doseRecords: [record] });
    playHaptic('success');
  }

  async function recordVisit(patient: Patient, fields: VisitFields, amendedVisit?: ClinicVisit): Promise<void> {
    await recordFacts({ clinicVisits: [{ ...createCommonFields(patient, amendedVisit?.at), ...fields }] });
    playHaptic('success');
  }

  return { recordDose, recordVisit };
}
