import type { Roster } from '@bunkbell/core/sync/roster';

/** What Today's sections show: one date of one session. */
export interface DayView extends Pick<Roster, 'outings' | 'shifts'> {
  roster: Roster;
  date: string;
  isToday: boolean;
  now: string;
}
