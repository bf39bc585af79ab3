import { getFullName } from '@bunkbell/core/registration/child';
import type { Roster } from '@bunkbell/core/sync/roster';
import { getRosterIndex } from '@bunkbell/core/sync/roster-index';
import { t } from 'i18next';
import type { IconName } from '../../components/common';
import { getGroupName } from '../../components/rollcall/describe-roll-call';
import { MARK_APPEARANCE } from '../../components/rollcall/mark-appearance';
import type { OutboxEntry } from '../../storage/outbox-table';

/** Who or what the record is about. */
export function getRecordSubject({ kind, fact }: OutboxEntry, rosters: readonly Roster[]): string {
  const roster = rosters.find(({ session }) => session.id === fact.sessionId);
  if (kind === 'rollCalls') return roster ? getGroupName(roster, fact.groupId) : t('rollcall:rollCall');
  if (kind === 'emergencies' || kind === 'emergencyActions') return t('sync:record.emergency');
  const child = roster && getRosterIndex(roster).childrenById.get(fact.childId);
  return child ? getFullName(child) : t('sync:unsent.unknownChild');
}

/** What was recorded, and when. It holds no medical text, because the author may since have lost that role. */
export function describeRecord({ kind, fact }: OutboxEntry): { icon: IconName; label: string; at: string } {
  switch (kind) {
    case 'rollCalls':
      return fact.closedAt
        ? { icon: 'checkmark-done', label: t('sync:record.rollCallFinished'), at: fact.closedAt }
        : { icon: 'people', label: t('sync:record.rollCallStarted'), at: fact.startedAt };
    case 'rollMarks':
      return { icon: MARK_APPEARANCE[fact.state].icon, label: t(`rollcall:state.${fact.state}`), at: fact.at };
    case 'emergencies': {
      const label = fact.isAlarm ? t('sync:record.alarmRaised') : t(`sync:record.emergencyStarted.${fact.type}`);
      return { icon: 'warning', label, at: fact.startedAt };
    }
    case 'emergencyActions':
      return { icon: 'warning', label: t(`sync:record.emergencyAction.${fact.kind}`), at: fact.at };
    case 'markWithdrawals':
      return { icon: 'arrow-undo', label: t('sync:record.markWithdrawn'), at: fact.at };
    case 'bandEvents':
      return { icon: 'watch', label: t(`sync:record.band.${fact.action}`), at: fact.at };
    case 'doseRecords':
      return { icon: 'medkit', label: t(`sync:record.dose.${fact.outcome}`), at: fact.at };
    case 'clinicVisits':
      return { icon: 'bandage', label: t('sync:record.clinicVisit'), at: fact.at };
  }
}
