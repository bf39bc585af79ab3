import { listGiveWarnings, listUnsyncedDevices, type GiveWarning } from '@bunkbell/core/medical/dose-checks';
import type { Dose } from '@bunkbell/core/medical/doses';
import { shiftInstant } from '@bunkbell/core/medical/instants';
import { listLineDoses, type Patient } from '@bunkbell/core/medical/patients';
import { useStrings } from '../../i18n/useStrings';
import { useOtherMedicDevices } from '../../services/medical';
import { getCorrectedNow } from '../../services/sync';
import { confirmAction } from '../common';
import { useMedicalText } from './useMedicalText';

/** The reasons to hesitate before giving `dose`, and the dialog that asks about them. */
export function useGiveCheck(patient: Patient, dose: Dose) {
  const t = useStrings('medical');
  const devices = useOtherMedicDevices();
  const { formatDayTime } = useMedicalText();

  function describeWarning(warning: GiveWarning): string {
    if (warning.kind === 'tooSoon') return t('warnings.tooSoon', { time: formatDayTime(warning.lastGivenAt) });
    if (warning.kind === 'tooMany') return t('warnings.tooMany', { count: warning.givenCount });
    return t(`warnings.${warning.kind}`);
  }

  function listWarnings(givenAt: string): string[] {
    return [
      ...listGiveWarnings(dose, listLineDoses(patient, dose.order), givenAt).map(describeWarning),
      ...listUnsyncedDevices(dose, devices, getCorrectedNow()).map(({ userName, lastSyncedAt }) =>
        t('warnings.unsyncedDevice', { name: userName, time: formatDayTime(lastSyncedAt) }),
      ),
    ];
  }

  async function confirmGive(delayMinutes = 0): Promise<boolean> {
    const warnings = listWarnings(shiftInstant(getCorrectedNow(), -delayMinutes));
    if (warnings.length === 0) return true;
    return confirmAction({
      title: t('warnings.title'),
      text: warnings.join('\n\n'),
      confirmLabel: t('warnings.confirm'),
      destructive: true,
    });
  }

  return { listWarnings, confirmGive };
}
