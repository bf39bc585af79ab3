import { listRollCallIds } from '@bunkbell/core/emergency/board';
import type { Roster } from '@bunkbell/core/sync/roster';
import { memo, useState } from 'react';
import { joinDetails, Notice } from '../../../components/common';
import { findStaffName } from '../../../components/emergency/describe-emergency';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import { selectEmergencies, selectMarkLists, type LocalEmergency } from '../../../services/emergency';
import { useIsBoardLive } from '../../../services/emergency-channel';
import { useIsLive } from '../../../services/sync';
import { useCampStore } from '../../../store/camp-store';
import { useConnectionStore } from '../../../store/connection-store';
import type { CampState } from '../../../sync/camp-state';
import { StaffSheet } from './StaffSheet';
import { useStaffResponses } from './useStaffResponses';

interface StatusProps {
  emergency: LocalEmergency;
  roster: Roster;
}

/** The server's message for the latest record about this board that it refused. */
function selectRefusalMessage(camp: CampState, emergencyId: string): string | undefined {
  const rollCallIds: unknown[] = listRollCallIds(emergencyId, selectEmergencies(camp));
  const refusedEntries = camp.outbox.filter(
    ({ refusal, fact }) => refusal && Object.values(fact).some((value) => rollCallIds.includes(value)),
  );
  return refusedEntries.at(-1)?.refusal?.message;
}

function StaleNotice({ emergency, onPress }: { emergency: LocalEmergency; onPress: () => void }) {
  const t = useStrings('emergency');
  const { formatInstant } = useFormatters();
  const { isServerReachable, isSocketLive } = useConnectionStore();
  const hasSyncFailed = useCampStore((camp) => camp.error !== null);
  const time = formatInstant(useCampStore((camp) => camp.lastSyncedAt) ?? emergency.startedAt);
  const count = useCampStore(
    (camp) =>
      selectMarkLists(camp, emergency.id)
        .flat()
        .filter(({ synced }) => !synced).length,
  );

  function getText(): string {
    if (!isServerReachable) return `${t('status.noSignal', { time })}\n${t('status.savedMarks', { count })}`;
    return isSocketLive && !hasSyncFailed
      ? t('status.catchingUp')
      : `${t('status.notLive')}\n${t('status.lastUpdated', { time })}`;
  }
  return <Notice banner tone="warning" icon="cloud-offline" text={getText()} onPress={onPress} />;
}

function ConnectionNotice({ emergency, roster }: StatusProps) {
  const t = useStrings('emergency');
  const isDeviceLive = useIsLive();
  const isBoardLive = useIsBoardLive(emergency.id);
  const responses = useStaffResponses(emergency.id, roster);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  const responded = responses.filter(({ hasResponded }) => hasResponded).length;
  const offlineCount = responses.filter(({ isOffline }) => isOffline).length;
  const liveText = joinDetails(
    t('status.live'),
    t('status.responded', { responded, total: responses.length }),
    offlineCount > 0 && t('status.offlineStaff', { total: offlineCount }),
  );

  function renderNotice() {
    if (isDeviceLive && emergency.endedAt) return null;
    if (isDeviceLive && !emergency.synced)
      return <Notice banner tone="warning" icon="megaphone" text={t('status.sending')} />;
    if (!isBoardLive) return <StaleNotice emergency={emergency} onPress={openSheet} />;
    if (emergency.status === 'pending')
      return <Notice banner tone="warning" icon="megaphone" text={t('status.pending')} onPress={openSheet} />;
    return <Notice banner tone="good" icon="radio" text={liveText} onPress={openSheet} />;
  }
  return (
    <>
      {renderNotice()}
      {isSheetOpen && <StaffSheet responses={responses} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Says who has been alerted, and whether the counts can be trusted. */
export const BoardStatus = memo(function BoardStatus({ emergency, roster }: StatusProps) {
  const t = useStrings('emergency');
  const { formatInstant } = useFormatters();
  const isUploadBlocked = useCampStore((camp) => camp.error !== null);
  const isSocketLive = useConnectionStore((connection) => connection.isSocketLive);
  const refusalMessage = useCampStore((camp) => selectRefusalMessage(camp, emergency.id));
  const { synced, endedAt, endedBy } = emergency;
  return (
    <>
      {!synced && !endedAt && (isUploadBlocked || !isSocketLive) && (
        <Notice banner tone="danger" icon="megaphone" text={t(`status.unsent.${emergency.type}`)} />
      )}
      {endedAt && (
        <Notice
          banner
          icon="flag"
          text={t('alert.endedBy', { time: formatInstant(endedAt), person: findStaffName(roster, endedBy) })}
        />
      )}
      <ConnectionNotice emergency={emergency} roster={roster} />
      {refusalMessage && !endedAt && (
        <Notice banner tone="danger" text={refusalMessage} onPress={() => openScreen('UnsentRecords')} />
      )}
    </>
  );
});
