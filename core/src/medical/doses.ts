import { sortBy } from 'es-toolkit/array';
import { DOSE_OUTCOMES, type DoseRecord } from './facts';
import { countMinutesBetween } from './instants';
import type { MedicationOrder, ScheduledOrder } from './orders';

export const MISSED_AFTER_MINUTES = 60;
const REMINDER_AFTER_MINUTES = 30;
const LATE_AFTER_MINUTES = 15;

export const DOSE_STATES = ['upcoming', 'due', ...DOSE_OUTCOMES] as const;
export type DoseState = (typeof DOSE_STATES)[number];

export interface Dose {
  /** Stable across a change of order, so a record made against the old order still counts. */
  key: string;
  /** The order that the dose was recorded against, or else the one that schedules it. */
  order: MedicationOrder;
  /** Null for an as-needed dose. */
  dueAt: string | null;
  /** Oldest first, so the last one wins. */
  records: DoseRecord[];
}

export type ScheduledDose = Dose & { dueAt: string };

export function isScheduledDose(dose: Dose): dose is ScheduledDose {
  return dose.dueAt !== null;
}

/** Every scheduled dose and every recorded one. The result does not depend on the order of `records`. */
export function buildDoses(orders: readonly ScheduledOrder[], records: readonly DoseRecord[]): Dose[] {
  const dosesByKey = new Map<string, Dose>();
  for (const order of orders) {
    for (const dueAt of order.dueInstants) {
      const key = `${order.lineId}/${dueAt}`;
      dosesByKey.set(key, { key, order, dueAt, records: [] });
    }
  }
  const ordersById = new Map(orders.map((order) => [order.id, order]));
  for (const record of sortBy(records, ['at', 'id'])) {
    const order = ordersById.get(record.orderId);
    if (!order) continue;
    const dueAt = order.prn ? null : record.dueAt;
    const key = `${order.lineId}/${dueAt ?? record.correctsId ?? record.id}`;
    const dose = dosesByKey.get(key);
    if (dose?.records.length) dose.records.push(record);
    else dosesByKey.set(key, { key, order, dueAt, records: [record] });
  }
  return [...dosesByKey.values()];
}

/** Negative before the dose is due. */
export function countMinutesOverdue(dose: Dose, now: string): number {
  return countMinutesBetween(dose.dueAt ?? now, now);
}

export function getDoseState(dose: Dose, now: string): DoseState {
  const latestRecord = dose.records.at(-1);
  if (latestRecord) return latestRecord.outcome;
  const overdueMinutes = countMinutesOverdue(dose, now);
  if (overdueMinutes < 0) return 'upcoming';
  return overdueMinutes < MISSED_AFTER_MINUTES ? 'due' : 'missed';
}

/** Whether nothing is recorded well after the due time. An automatically missed dose is also late. */
export function isDoseLate(dose: Dose, now: string): boolean {
  return dose.records.length === 0 && countMinutesOverdue(dose, now) >= LATE_AFTER_MINUTES;
}

export function listGivenRecords(dose: Dose): DoseRecord[] {
  return dose.records.filter((record) => record.outcome === 'given');
}

/** The latest reminder that an unrecorded dose has become due for. */
export function getReminderKind(dose: Dose, now: string): 'late' | 'missed' | null {
  if (dose.records.length > 0 || countMinutesOverdue(dose, now) < REMINDER_AFTER_MINUTES) return null;
  return getDoseState(dose, now) === 'missed' ? 'missed' : 'late';
}
