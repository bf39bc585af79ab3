import { getZonedTime } from '@bunkbell/core/common/dates';
import { findPastInstant, getDelayMinutes, MINUTES_PER_DAY, shiftInstant } from '@bunkbell/core/medical/instants';
import { useState } from 'react';
import { useProfile } from '../../hooks/useProfile';
import { getCorrectedNow } from '../../services/sync';

/** Backs a form's time field. `amendedInstant` is when the entry that the form amends happened. */
export function useOccurrenceTime(amendedInstant?: string) {
  const { timezone } = useProfile().organisation;
  const [initialTime] = useState(() => getZonedTime(amendedInstant ?? getCorrectedNow(), timezone));

  /** Null for a time that has not passed yet, which fails validation. */
  function toDelayMinutes(time: string): number | null {
    const now = getCorrectedNow();
    if (time === initialTime) return Math.max(0, getDelayMinutes(amendedInstant ?? now, now));
    const upperBound = shiftInstant(amendedInstant ?? now, MINUTES_PER_DAY / 2);
    const occurredAt = findPastInstant(time, upperBound < now ? upperBound : now, timezone);
    return occurredAt ? getDelayMinutes(occurredAt, now) : null;
  }

  return { initialTime, toDelayMinutes };
}
