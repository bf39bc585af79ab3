import { groupBy, keyBy, sortBy, uniqBy } from 'es-toolkit/array';
import type { Roster, RosterChild } from '../sync/roster';
import { listDoseAlerts, type DoseAlert } from './dose-checks';
import { buildDoses, getDoseState, type Dose } from './doses';
import type { ClinicVisit, DoseRecord } from './facts';
import { isOrderCurrent, type MedicationOrder } from './orders';
import type { Medication } from './profile';
import type { MedicalChange, MedicalRoster } from './roster';

/** A medication that the family asked for and that no medic has confirmed. */
export type MedicationRequest = Medication & { id: string; declineReason?: string };

/** All that a medic's device knows of one child. */
export interface Patient extends RosterChild {
  session: Roster['session'];
  groupName?: string;
  profile: MedicalRoster['profiles'][number];
  orders: MedicationOrder[];
  doses: Dose[];
  /** Those that no medic has reviewed. */
  alerts: DoseAlert[];
  visits: ClinicVisit[];
  changes: MedicalChange[];
  requests: MedicationRequest[];
}

interface MedicalFacts {
  doseRecords: readonly DoseRecord[];
  clinicVisits: readonly ClinicVisit[];
}

const STATUS_PRIORITIES = { checkedIn: 0, accepted: 1, checkedOut: 2 };

function groupByChild<Item extends { childId: string }>(items: readonly Item[]): Record<string, Item[]> {
  return groupBy(items, ({ childId }) => childId);
}

function buildSessionPatients({ session, children, groups, medical }: Roster, facts: MedicalFacts): Patient[] {
  if (!medical) return [];
  const groupsById = keyBy(groups, ({ id }) => id);
  const profiles = keyBy(medical.profiles, ({ childId }) => childId);
  const reviews = keyBy(medical.reviews, ({ requestId }) => requestId);
  const orders = groupByChild(medical.orders);
  const changes = groupByChild(medical.changes);
  const visits = groupByChild(facts.clinicVisits);
  const records = groupByChild(uniqBy([...facts.doseRecords, ...medical.earlierDoseRecords], ({ id }) => id));
  const reviewedRecordIds = new Set(medical.reviewedRecordIds);

  return children.flatMap((child) => {
    const profile = profiles[child.id];
    if (!profile) return [];
    const doses = buildDoses(orders[child.id] ?? [], records[child.id] ?? []);
    return {
      ...child,
      session,
      profile,
      doses,
      groupName: groupsById[child.groupId ?? '']?.name,
      orders: orders[child.id] ?? [],
      alerts: listDoseAlerts(doses).filter((alert) => alert.records.some(({ id }) => !reviewedRecordIds.has(id))),
      visits: visits[child.id] ?? [],
      changes: changes[child.id] ?? [],
      requests: (profile.medications ?? []).flatMap((medication) => {
        const declineReason = reviews[medication.id]?.declineReason;
        return declineReason === null ? [] : { ...medication, declineReason };
      }),
    };
  });
}

/** A child on several rosters appears once, under the session that they are at. */
export function buildPatients(rosters: readonly Roster[], facts: MedicalFacts): Patient[] {
  const patients = rosters.flatMap((roster) => buildSessionPatients(roster, facts));
  const preferredPatients = new Set(
    uniqBy(sortBy(patients, [({ status }) => STATUS_PRIORITIES[status]]), ({ id }) => id),
  );
  return patients.filter((patient) => preferredPatients.has(patient));
}

/** An expected child's doses are listed, since check-in may be waiting for a signal, but none counts as missed. */
export function listPatientDoses({ status, doses }: Patient, now: string): Dose[] {
  if (status !== 'accepted') return doses;
  return doses.filter((dose) => dose.records.length > 0 || getDoseState(dose, now) !== 'missed');
}

export function listUnseenChanges(patient: Patient): MedicalChange[] {
  return patient.changes.filter(({ isUnseen }) => isUnseen);
}

export function listOpenRequests(patient: Patient): MedicationRequest[] {
  return patient.status === 'checkedOut' ? [] : patient.requests.filter(({ declineReason }) => !declineReason);
}

export function listLineDoses(patient: Patient, order: MedicationOrder): Dose[] {
  return patient.doses.filter((dose) => dose.order.lineId === order.lineId);
}

/** One unrecorded dose for each as-needed order that applies on `today`. */
export function listPrnDoses({ status, orders }: Patient, today: string): Dose[] {
  return orders
    .filter((order) => status !== 'checkedOut' && order.prn && order.startDate <= today && isOrderCurrent(order, today))
    .map((order) => ({ key: order.id, order, dueAt: null, records: [] }));
}
