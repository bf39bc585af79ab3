import { addCalendarDays, getZonedDate } from '@bunkbell/core/common/dates';
import { listLineGivenRecords } from '@bunkbell/core/medical/dose-checks';
import type { Dose, DoseState } from '@bunkbell/core/medical/doses';
import { getOccurredAt, type ClinicVisit, type DoseRecord } from '@bunkbell/core/medical/facts';
import type { MedicationOrder } from '@bunkbell/core/medical/orders';
import { listLineDoses, type Patient } from '@bunkbell/core/medical/patients';
import { useFormatters } from '../../hooks/useFormatters';
import { useProfile } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { getCorrectedNow } from '../../services/sync';
import { joinDetails } from '../common';

/** The phrases that medical screens share. Days are relative to the server's clock, because the phone's may be wrong. */
export function useMedicalText() {
  const t = useStrings('medical');
  const { timezone } = useProfile().organisation;
  const { formatDate, formatTime } = useFormatters();
  const getDate = (instant: string) => getZonedDate(instant, timezone);
  const getToday = () => getDate(getCorrectedNow());

  function formatDayTime(instant: string): string {
    const [date, time, today] = [getDate(instant), formatTime(instant), getToday()];
    if (date === today) return time;
    if (date === addCalendarDays(today, -1)) return t('common:yesterdayAt', { time });
    if (date === addCalendarDays(today, 1)) return t('dose.tomorrowAt', { time });
    return `${formatDate(date, 'short')}, ${time}`;
  }

  function describePatient({ dob, groupName }: Patient): string {
    return joinDetails(dob && t('born', { date: formatDate(dob, 'medium') }), groupName);
  }

  function describeState(dose: Dose, state: DoseState): string {
    return t(state === 'missed' && !dose.dueAt ? 'states.notGiven' : `states.${state}`);
  }

  function describeDueTime({ dueAt }: Dose): string {
    return dueAt ? t('dose.due', { time: formatDayTime(dueAt) }) : t('tabs.prn');
  }

  function describeLastGiven(patient: Patient, order: MedicationOrder): string {
    const lineDoses = listLineDoses(patient, order);
    const record = listLineGivenRecords(lineDoses).at(-1);
    if (!record) return t('dose.neverGiven');
    const isCorrected = lineDoses.some(
      ({ records }) => records.includes(record) && records.at(-1)?.outcome !== 'given',
    );
    return t(isCorrected ? 'dose.lastGivenCorrected' : 'dose.lastGiven', {
      time: formatDayTime(getOccurredAt(record)),
    });
  }

  function describeInstructions({ route, instructions, minIntervalHours, maxDailyDoses }: MedicationOrder): string {
    return joinDetails(
      route,
      instructions,
      minIntervalHours !== null && t('prn.interval', { count: minIntervalHours }),
      maxDailyDoses !== null && t('prn.limit', { count: maxDailyDoses }),
    );
  }

  /** Empty for a first entry that was made at the time. */
  function describeEntryTime({ at, delayMinutes, correctsId }: DoseRecord | ClinicVisit): string {
    if (!correctsId && delayMinutes === 0) return '';
    return t(correctsId ? 'dose.correctedAt' : 'dose.enteredAt', { time: formatDayTime(at) });
  }

  return {
    getDate,
    getToday,
    formatDayTime,
    describePatient,
    describeState,
    describeDueTime,
    describeLastGiven,
    describeInstructions,
    describeEntryTime,
  };
}
