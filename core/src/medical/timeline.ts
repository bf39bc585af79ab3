import { sortBy } from 'es-toolkit/array';
import { getDoseState, type Dose } from './doses';
import { getOccurredAt, type ClinicVisit } from './facts';
import type { MedicationOrder } from './orders';
import { listPatientDoses, type Patient } from './patients';
import type { MedicalChange } from './roster';

export type TimelineEvent = { key: string; at: string } & (
  | { type: 'dose'; dose: Dose }
  | { type: 'visit'; visit: ClinicVisit }
  | { type: 'change'; change: MedicalChange }
  | { type: 'ordered' | 'orderChanged' | 'orderStopped'; order: MedicationOrder }
);

function listOrderEvents(order: MedicationOrder): TimelineEvent[] {
  const { id, lineId, createdAt, endedAt, stopReason } = order;
  const start: TimelineEvent = { type: id === lineId ? 'ordered' : 'orderChanged', key: id, at: createdAt, order };
  return endedAt && stopReason ? [start, { type: 'orderStopped', key: `${id}/stop`, at: endedAt, order }] : [start];
}

/** A child's recorded and missed doses, visits, orders and edits, newest first. */
export function buildTimeline(patient: Patient, now: string): TimelineEvent[] {
  const doseEvents = listPatientDoses(patient, now).flatMap((dose): TimelineEvent[] => {
    const missedAt = getDoseState(dose, now) === 'missed' ? dose.dueAt : null;
    const at = dose.records.map(getOccurredAt)[0] ?? missedAt;
    return at ? [{ type: 'dose', key: dose.key, at, dose }] : [];
  });
  const events = [
    ...patient.changes.map((change): TimelineEvent => ({ type: 'change', key: change.id, at: change.at, change })),
    ...patient.orders.flatMap(listOrderEvents),
    ...patient.visits.map((visit): TimelineEvent => ({
      type: 'visit',
      key: visit.id,
      at: getOccurredAt(visit),
      visit,
    })),
    ...doseEvents,
  ];
  return sortBy(events, ['at']).reverse();
}
