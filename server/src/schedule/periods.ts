import { formatDateRange } from '@bunkbell/core/common/date-format';
import { addCalendarDays } from '@bunkbell/core/common/dates';
import type { Period } from '@bunkbell/core/schedule/clashes';
import { wallClockPeriodSchema, type PeriodInput, type WallClockPeriod } from '@bunkbell/core/schedule/schemas';
import type { Session } from '@bunkbell/core/sessions/schemas';
import { BadInputError } from '../platform/errors';
import { toInstant } from '../platform/zoned-time';

export function convertWallClockPeriod({ date, startTime, endTime }: WallClockPeriod, timeZone: string): Period {
  const endDate = endTime > startTime ? date : addCalendarDays(date, 1);
  return { startAt: toInstant(date, startTime, timeZone), endAt: toInstant(endDate, endTime, timeZone) };
}

export function getDayPeriod(date: string, timeZone: string): Period {
  return convertWallClockPeriod({ date, startTime: '00:00', endTime: '00:00' }, timeZone);
}

/** Replaces the period fields of `input` with two instants. Those that `input` leaves out come from `storedPeriod`. */
export function resolvePeriod<Input extends PeriodInput>(input: Input, timeZone: string, storedPeriod?: Period) {
  const { date, startTime, endTime, ...fields } = input;
  const { startAt, endAt } =
    (date ?? startTime ?? endTime)
      ? convertWallClockPeriod(wallClockPeriodSchema.parse(input), timeZone)
      : { ...storedPeriod, ...input };
  if (!startAt) throw new BadInputError('Say when it starts.', 'startAt');
  if (!endAt) throw new BadInputError('Say when it ends.', 'endAt');
  if (endAt <= startAt) throw new BadInputError('The end must be after the start.', endTime ? 'endTime' : 'endAt');
  return { ...fields, startAt, endAt };
}

export function assertSessionDates(session: Session, dates: string[], fieldPath: string): void {
  if (dates.every((date) => date >= session.startDate && date <= session.endDate)) return;
  const dateRange = formatDateRange(session.startDate, session.endDate);
  throw new BadInputError(`Choose days within the session (${dateRange}).`, fieldPath);
}
