import { addCalendarDays, getZonedDate } from '@bunkbell/core/common/dates';
import { MISSED_AFTER_MINUTES } from '@bunkbell/core/medical/doses';
import { shiftInstant } from '@bunkbell/core/medical/instants';
import type { MedicationOrder } from '@bunkbell/core/medical/orders';
import type { RegistrationStatus } from '@bunkbell/core/registration/status';
import { memoize } from 'es-toolkit';
import { toInstant } from '../platform/zoned-time';

export interface DateRange {
  startDate: string;
  endDate: string;
}

interface StatusChange {
  status: RegistrationStatus;
  at: string;
}

/** The hour in which a dose is due. */
interface DoseWindow {
  dueAt: string;
  missedAt: string;
}

/** A dose belongs to the order in force when its window closes, so a change or a stop reaches a dose that is due. */
function isOrderInForce(order: MedicationOrder, { missedAt }: DoseWindow): boolean {
  if (order.skipsPastDoses && missedAt <= order.createdAt) return false;
  return order.endedAt === null || missedAt <= order.endedAt;
}

/** The first check-in that was not undone. */
function findArrivalTime(history: StatusChange[]): string | undefined {
  return history.find(({ status }, index) => status === 'checkedIn' && history[index + 1]?.status !== 'accepted')?.at;
}

/** Whether the child had gone home, or was still on the way. `history` is oldest first. */
function isChildAway(order: MedicationOrder, history: StatusChange[], { dueAt, missedAt }: DoseWindow): boolean {
  const arrivedAt = findArrivalTime(history);
  if (arrivedAt && order.createdAt <= missedAt && missedAt <= arrivedAt) return true;
  const lastChange = history.findLast(({ at }) => at < missedAt);
  return lastChange?.status === 'checkedOut' && lastChange.at <= dueAt;
}

/** Returns a function that lists the due instants of an order within `range`. It caches the zone arithmetic. */
export function createDoseScheduler(range: DateRange, timeZone: string) {
  const getNextDate = memoize((date: string) => addCalendarDays(date, 1));
  const getDayWindows = memoize((date: string) =>
    memoize((time: string): DoseWindow => {
      const dueAt = toInstant(date, time, timeZone);
      return { dueAt, missedAt: shiftInstant(dueAt, MISSED_AFTER_MINUTES) };
    }),
  );

  return function listDueInstants(order: MedicationOrder, history: StatusChange[]): string[] {
    const { times, carriedTimes } = order;
    const changeDate = getZonedDate(order.createdAt, timeZone);
    const firstDate = order.startDate > range.startDate ? order.startDate : range.startDate;
    const windows: DoseWindow[] = [];
    for (let date = firstDate; date <= order.endDate && date <= range.endDate; date = getNextDate(date)) {
      const dayTimes = carriedTimes && date <= changeDate ? carriedTimes : times;
      windows.push(...dayTimes.map((time) => getDayWindows(date)(time)));
    }
    return windows
      .filter((window) => isOrderInForce(order, window) && !isChildAway(order, history, window))
      .map(({ dueAt }) => dueAt);
  };
}
