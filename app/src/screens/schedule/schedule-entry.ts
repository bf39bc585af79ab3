import { addCalendarDays, countDaysBetween } from '@bunkbell/core/common/dates';
import type { DaySchedule } from '@bunkbell/core/schedule/schemas';
import type { Session } from '@bunkbell/core/sessions/schemas';

export type ScheduledOuting = DaySchedule['outings'][number];
export type ScheduledShift = DaySchedule['shifts'][number];
export type ScheduleEntry = ScheduledOuting | ScheduledShift;

export interface ScheduleSheetProps {
  session: Session;
  /** The day that the schedule shows. */
  date: string;
  onClose: () => void;
}

export function isOuting(entry: ScheduleEntry): entry is ScheduledOuting {
  return 'groupId' in entry;
}

export function listSessionDates({ startDate, endDate }: Session): string[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) =>
    addCalendarDays(startDate, index),
  );
}
