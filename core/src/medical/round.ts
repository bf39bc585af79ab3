import { orderBy, sortBy } from 'es-toolkit/array';
import { EARLY_TOLERANCE_MINUTES } from './dose-checks';
import { getDoseState, isScheduledDose, MISSED_AFTER_MINUTES, type Dose, type ScheduledDose } from './doses';
import { MINUTES_PER_DAY, shiftInstant } from './instants';

const RECORDED_WINDOW_MINUTES = 12 * 60;

export interface Round {
  /** Ready to give, the most overdue first. */
  due: ScheduledDose[];
  /** Missed automatically in the last 24 hours, and still without a record. */
  missed: ScheduledDose[];
  /** In the next 24 hours. */
  upcoming: ScheduledDose[];
  /** Recorded in the last 12 hours, newest first. */
  recorded: ScheduledDose[];
  /** The doses of the due time that the medic is working on. */
  progress?: { dueAt: string; recordedCount: number; totalCount: number };
}

/**
 * Windows are relative to `now` and not to the date, so a dose due at 23:30 is still on the round after midnight.
 * A dose recorded after `openedAt` stays in `due`, so that a second tap cannot land on the next child's dose.
 */
export function buildRound(doses: readonly Dose[], now: string, openedAt = now): Round {
  const windowStart = shiftInstant(now, -MINUTES_PER_DAY);
  const windowEnd = shiftInstant(now, MINUTES_PER_DAY);
  const readyUntil = shiftInstant(now, EARLY_TOLERANCE_MINUTES);
  const missedUntil = shiftInstant(now, -MISSED_AFTER_MINUTES);
  const recordedSince = shiftInstant(now, -RECORDED_WINDOW_MINUTES);
  const getRecordedAt = (dose: Dose) => dose.records.at(-1)?.at ?? '';

  const windowDoses = sortBy(
    doses.filter(isScheduledDose).filter(({ dueAt }) => dueAt > windowStart && dueAt <= windowEnd),
    ['dueAt'],
  );
  const unrecordedDoses = windowDoses.filter((dose) => dose.records.length === 0);
  const readyDoses = windowDoses.filter((dose) => dose.dueAt <= readyUntil);
  const isListedAsDue = (dose: ScheduledDose) =>
    dose.dueAt <= readyUntil && dose.dueAt > missedUntil && dose.records.every(({ at }) => at > openedAt);
  const due = readyDoses.filter(isListedAsDue);
  const dueAt = (due.find((dose) => dose.records.length === 0) ?? readyDoses.at(-1))?.dueAt;
  const countAtDueTime = (candidates: ScheduledDose[]) => candidates.filter((dose) => dose.dueAt === dueAt).length;
  const totalCount = countAtDueTime(windowDoses);

  return {
    due,
    missed: unrecordedDoses.filter((dose) => getDoseState(dose, now) === 'missed'),
    upcoming: unrecordedDoses.filter((dose) => dose.dueAt > readyUntil),
    recorded: orderBy(
      windowDoses.filter((dose) => getRecordedAt(dose) > recordedSince && !isListedAsDue(dose)),
      [getRecordedAt],
      ['desc'],
    ),
    progress: dueAt ? { dueAt, totalCount, recordedCount: totalCount - countAtDueTime(unrecordedDoses) } : undefined,
  };
}
