import { getZonedDate } from '@bunkbell/core/common/dates';
import type { Roster } from '@bunkbell/core/sync/roster';
import { useState } from 'react';
import { useProfile } from '../../hooks/useProfile';
import { DayPicker } from './DayPicker';

/** The date that a screen shows, and its picker. It follows midnight until the user picks another day. */
export function useSessionDate({ startDate, endDate }: Roster['session'], now: string, initialDate?: string) {
  const today = getZonedDate(now, useProfile().organisation.timezone);
  const [pickedDate, setPickedDate] = useState(initialDate);
  const date = pickedDate ?? today;
  const datePicker = (
    // A session can be under way outside its dates.
    <DayPicker
      startDate={today < startDate ? today : startDate}
      endDate={today > endDate ? today : endDate}
      value={date}
      onChange={(newDate) => setPickedDate(newDate === today ? undefined : newDate)}
    />
  );
  return { date, isToday: date === today, datePicker, showToday: () => setPickedDate(undefined) };
}
