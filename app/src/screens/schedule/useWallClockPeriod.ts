import { getZonedDate, getZonedTime } from '@bunkbell/core/common/dates';
import type { Period } from '@bunkbell/core/schedule/clashes';
import { useProfile } from '../../hooks/useProfile';

/** Returns a function that reads a period on the organisation's wall clock. */
export function useWallClockPeriod() {
  const { timezone } = useProfile().organisation;
  return ({ startAt, endAt }: Period) => ({
    date: getZonedDate(startAt, timezone),
    startTime: getZonedTime(startAt, timezone),
    endDate: getZonedDate(endAt, timezone),
    endTime: getZonedTime(endAt, timezone),
  });
}
