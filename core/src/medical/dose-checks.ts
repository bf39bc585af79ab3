import { groupBy, sortBy, uniqBy } from 'es-toolkit/array';
import { countMinutesOverdue, getDoseState, isDoseLate, listGivenRecords, type Dose } from './doses';
import { getOccurredAt, type DoseRecord } from './facts';
import { countMinutesBetween, MINUTES_PER_DAY } from './instants';
import type { MedicationOrder } from './orders';

/** A dose may be given this long before it is due without a warning. */
export const EARLY_TOLERANCE_MINUTES = 30;
/** Doses of one line that are closer than this are suspect, where the order sets no interval of its own. */
const DEFAULT_MIN_INTERVAL_HOURS = 2;

export interface MedicDevice {
  userName: string;
  lastSyncedAt: string;
}

export type GiveWarning =
  { kind: 'orderEnded' | 'early' } | { kind: 'tooSoon'; lastGivenAt: string } | { kind: 'tooMany'; givenCount: number };

export interface DoseAlert {
  kind: 'doubleDose' | 'givenOverridden' | 'orderEnded' | 'tooSoon' | 'tooMany';
  dose: Dose;
  /** The records that together raise the alert. */
  records: DoseRecord[];
}

function groupDosesByLine(doses: readonly Dose[]): Record<string, Dose[]> {
  return groupBy(doses, (dose) => dose.order.lineId);
}

/** Oldest first. A `given` record counts even under a later correction. */
export function listLineGivenRecords(lineDoses: readonly Dose[]): DoseRecord[] {
  return sortBy(lineDoses.flatMap(listGivenRecords), [getOccurredAt, 'id']);
}

function filterWithinMinutes(records: DoseRecord[], instant: string, minuteCount: number): DoseRecord[] {
  return records.filter((record) => Math.abs(countMinutesBetween(getOccurredAt(record), instant)) < minuteCount);
}

/** The other medics' devices that may hold an unsent record of a late or missed dose. */
export function listUnsyncedDevices(dose: Dose, devices: readonly MedicDevice[], now: string): MedicDevice[] {
  const { dueAt } = dose;
  if (!dueAt || !(isDoseLate(dose, now) || getDoseState(dose, now) === 'missed')) return [];
  return devices.filter((device) => device.lastSyncedAt < dueAt);
}

/** What a medic must confirm before recording `dose` as given at `givenAt`. */
export function listGiveWarnings(dose: Dose, lineDoses: readonly Dose[], givenAt: string): GiveWarning[] {
  const { endedAt, minIntervalHours, maxDailyDoses } = dose.order;
  const givenRecords = listLineGivenRecords(lineDoses);
  const intervalMinutes = (minIntervalHours ?? DEFAULT_MIN_INTERVAL_HOURS) * 60;
  const recentRecord = filterWithinMinutes(givenRecords, givenAt, intervalMinutes).at(-1);
  const givenCount = filterWithinMinutes(givenRecords, givenAt, MINUTES_PER_DAY).length;

  const warnings: GiveWarning[] = [];
  if (endedAt && endedAt <= givenAt) warnings.push({ kind: 'orderEnded' });
  if (countMinutesOverdue(dose, givenAt) < -EARLY_TOLERANCE_MINUTES) warnings.push({ kind: 'early' });
  if (recentRecord) warnings.push({ kind: 'tooSoon', lastGivenAt: getOccurredAt(recentRecord) });
  if (maxDailyDoses && givenCount >= maxDailyDoses) warnings.push({ kind: 'tooMany', givenCount });
  return warnings;
}

function listConflictAlerts(dose: Dose): DoseAlert[] {
  const givenCount = listGivenRecords(dose).length;
  if (givenCount > 1) return [{ kind: 'doubleDose', dose, records: dose.records }];
  const isOverridden = givenCount === 1 && dose.records.at(-1)?.outcome !== 'given';
  return isOverridden ? [{ kind: 'givenOverridden', dose, records: dose.records }] : [];
}

function findLimitBreach(order: MedicationOrder, record: DoseRecord, earlierRecords: DoseRecord[]) {
  const givenAt = getOccurredAt(record);
  const recentRecords = filterWithinMinutes(earlierRecords, givenAt, (order.minIntervalHours ?? 0) * 60);
  if (recentRecords.length > 0) return { kind: 'tooSoon' as const, records: [...recentRecords, record] };
  const dayRecords = filterWithinMinutes(earlierRecords, givenAt, MINUTES_PER_DAY);
  const exceedsLimit = dayRecords.length >= (order.maxDailyDoses ?? Infinity);
  return exceedsLimit ? { kind: 'tooMany' as const, records: [...dayRecords, record] } : undefined;
}

/** Catches a medic who was offline while another changed or stopped the order. */
function findOrderChangeConflict(order: MedicationOrder, record: DoseRecord, earlierRecords: DoseRecord[]) {
  const givenAt = getOccurredAt(record);
  const otherOrderRecords = order.prn ? [] : earlierRecords.filter(({ orderId }) => orderId !== record.orderId);
  const recentRecords = filterWithinMinutes(otherOrderRecords, givenAt, DEFAULT_MIN_INTERVAL_HOURS * 60);
  if (recentRecords.length > 0) return { kind: 'doubleDose' as const, records: [...recentRecords, record] };
  const wasOrderEnded = record.orderId === order.id && order.endedAt !== null && order.endedAt < givenAt;
  return wasOrderEnded ? { kind: 'orderEnded' as const, records: [record] } : undefined;
}

function listLineAlerts(lineDoses: Dose[]): DoseAlert[] {
  if (!lineDoses.some(({ order }) => order.prn || order.endedAt)) return [];
  const givenRecords = listLineGivenRecords(lineDoses);
  return lineDoses.flatMap((dose) => {
    const [record] = listGivenRecords(dose);
    if (!record) return [];
    const earlierRecords = givenRecords.slice(0, givenRecords.indexOf(record));
    const finding =
      (dose.order.prn && findLimitBreach(dose.order, record, earlierRecords)) ||
      findOrderChangeConflict(dose.order, record, earlierRecords);
    return finding ? [{ ...finding, dose }] : [];
  });
}

export function getAlertKey({ kind, dose }: DoseAlert): string {
  return `${kind}/${dose.key}`;
}

export function listDoseAlerts(doses: readonly Dose[]): DoseAlert[] {
  const lineAlerts = Object.values(groupDosesByLine(doses)).flatMap(listLineAlerts);
  return uniqBy([...doses.flatMap(listConflictAlerts), ...lineAlerts], getAlertKey);
}
