import { getFullName } from '@bunkbell/core/registration/child';
import { getRosterIndex } from '@bunkbell/core/sync/roster-index';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { useSessionRoster } from '../../services/emergency';
import type { EmergencyAlert } from '../../services/emergency-alerts';
import type { GradientName } from '../../theme/colors';
import { joinDetails, type IconName } from '../common';
import { openBoard } from './board-navigation';
import {
  describeMusterPoint,
  getEmergencyName,
  getEmergencyTitle,
  findStaffName,
  TYPE_STYLES,
} from './describe-emergency';

interface AlertContent {
  icon: IconName;
  gradient: GradientName;
  title: string;
  text: string;
  place?: string;
  footnote: string;
  buttonLabel: string;
  isUrgent: boolean;
  openDestination?: () => void;
}

export function useAlertContent({ kind, emergency, withdrawal }: EmergencyAlert): AlertContent {
  const t = useStrings('emergency');
  const { formatInstant } = useFormatters();
  const roster = useSessionRoster(emergency.sessionId);
  const name = getEmergencyName(emergency);
  const person = findStaffName(roster, emergency.startedBy);
  const startNote = t('startedBy', { time: formatInstant(emergency.startedAt), person });
  const endNote =
    emergency.endedAt &&
    t('alert.endedBy', { time: formatInstant(emergency.endedAt), person: findStaffName(roster, emergency.endedBy) });
  const base = {
    ...TYPE_STYLES[emergency.type],
    footnote: `${roster?.session.name ?? ''}\n${endNote ?? startNote}`,
    isUrgent: true,
  };

  switch (kind) {
    case 'started':
      return {
        ...base,
        title: t(`names.${emergency.type}`),
        text: t(`instructions.${emergency.type}`),
        place: describeMusterPoint(emergency),
        buttonLabel: t('alert.acknowledge'),
      };
    case 'pending':
      return {
        ...base,
        icon: 'megaphone',
        title: t(emergency.isAlarm ? 'alert.alarmTitle' : 'alert.pendingTitle'),
        text: joinDetails(getEmergencyTitle(emergency), person),
        place: describeMusterPoint(emergency),
        buttonLabel: t('alert.review'),
        isUrgent: emergency.endedAt === null,
        openDestination: () => openScreen('Emergency'),
      };
    case 'lateWithdrawal': {
      const child = roster && withdrawal && getRosterIndex(roster).childrenById.get(withdrawal.childId);
      const childName = child ? getFullName(child) : t('alert.unknownChild');
      return {
        ...base,
        icon: 'warning',
        title: t('alert.lateTitle'),
        text: t('alert.lateText', {
          person: findStaffName(roster, withdrawal?.byUserId ?? null),
          child: childName,
          name,
        }),
        buttonLabel: t('openBoard'),
        openDestination: () => openBoard(emergency.id),
      };
    }
    case 'ended': {
      const outcome = emergency.status === 'filed' ? 'stoodDown' : 'allClear';
      return {
        ...base,
        icon: 'checkmark-circle',
        gradient: 'navy',
        title: t(`alert.${outcome}Title`),
        text: t(`alert.${outcome}Text`, { name }),
        buttonLabel: t('common:done'),
        isUrgent: false,
      };
    }
  }
}
