import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { useCampStore } from '../../store/camp-store';
import { useConnectionStore } from '../../store/connection-store';
import { Notice } from '../common';
import { SyncBanner } from '../sync/SyncBanner';
import { useMedicalText } from './useMedicalText';

/** The banner of a screen on which doses are given. Offline, it says how old the information is. */
export function MedicalBanner() {
  const t = useStrings('medical');
  const { formatDayTime } = useMedicalText();
  const isServerReachable = useConnectionStore((connection) => connection.isServerReachable);
  const lastSyncedAt = useCampStore((camp) => camp.lastSyncedAt);
  const hasSyncFailed = useCampStore((camp) => camp.error !== null);
  if ((isServerReachable && !hasSyncFailed) || !lastSyncedAt) return <SyncBanner />;
  return (
    <Notice
      banner
      tone="warning"
      icon="cloud-offline"
      text={t('staleRound', { time: formatDayTime(lastSyncedAt) })}
      onPress={() => openScreen('UnsentRecords')}
    />
  );
}
