import { getFullName } from '@bunkbell/core/registration/child';
import { getWinningMarks } from '@bunkbell/core/rollcall/marks';
import type { RollMark } from '@bunkbell/core/rollcall/schemas';
import { getRosterIndex } from '@bunkbell/core/sync/roster-index';
import { t } from 'i18next';
import { showToast } from '../components/common';
import { openScreen } from '../navigation/navigate';
import { getCorrectedNow } from '../services/sync';
import { useCampStore } from '../store/camp-store';
import type { CampState } from './camp-state';

function listNewAbsences(camp: CampState, previousCamp: CampState): RollMark[] {
  return [...camp.marksByRollCallId].flatMap(([rollCallId, marks]) => {
    const previousMarks = previousCamp.marksByRollCallId.get(rollCallId);
    if (marks === previousMarks || !marks.some(({ state }) => state === 'absent')) return [];
    const previousWinners = getWinningMarks(previousMarks ?? []);
    const winners = [...getWinningMarks(marks).values()];
    return winners.filter(
      ({ childId, state }) => state === 'absent' && previousWinners.get(childId)?.state !== 'absent',
    );
  });
}

/** Shows a toast, on whichever screen is open, when a colleague's new absent mark arrives. Today lists older ones. */
export function startAbsenceToasts(userId: string, signal: AbortSignal): void {
  const startedAt = getCorrectedNow();
  const unsubscribe = useCampStore.subscribe((camp, previousCamp) => {
    if (camp.marksByRollCallId === previousCamp.marksByRollCallId) return;
    const absences = listNewAbsences(camp, previousCamp).filter(
      ({ at, byUserId }) => at > startedAt && byUserId !== userId,
    );
    const [mark] = absences;
    if (!mark) return;
    const [child] = camp.rosters.flatMap((roster) => getRosterIndex(roster).childrenById.get(mark.childId) ?? []);
    const text =
      child && absences.length === 1
        ? t('rollcall:absenceAlert.one', { name: getFullName(child) })
        : t('rollcall:absenceAlert.several', { count: absences.length });
    const openRollCall = () => openScreen('RollCall', { rollCallId: mark.rollCallId });
    showToast(text, 'warning', { label: t('rollcall:absenceAlert.open'), onPress: openRollCall });
  });
  signal.addEventListener('abort', unsubscribe);
}
