import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { useCampStore } from '../../store/camp-store';
import { useConnectionStore } from '../../store/connection-store';
import { Notice } from '../common';

function openUnsentRecords(): void {
  openScreen('UnsentRecords');
}

/** A field screen's `banner`. It shows nothing while records are reaching the server. */
export function SyncBanner() {
  const t = useStrings('sync');
  const isServerReachable = useConnectionStore((connection) => connection.isServerReachable);
  const hasSyncFailed = useCampStore((camp) => camp.status === 'ready' && camp.error !== null);
  const outbox = useCampStore((camp) => camp.outbox);
  const unsentEntries = outbox.filter(({ refusal }) => !refusal);
  const refusedCount = outbox.length - unsentEntries.length;

  if (isServerReachable && !hasSyncFailed) {
    const text = t('banner.refused', { count: refusedCount });
    return refusedCount > 0 && <Notice banner tone="danger" text={text} onPress={openUnsentRecords} />;
  }
  const savedKey = unsentEntries.some(({ kind }) => kind !== 'rollMarks') ? 'banner.savedRecords' : 'banner.savedMarks';
  const cause = t(isServerReachable ? 'banner.failing' : 'banner.offline');
  const consequence = unsentEntries.length > 0 ? t(savedKey, { count: unsentEntries.length }) : t('banner.keepWorking');
  return (
    <Notice banner tone="warning" icon="cloud-offline" text={`${cause} ${consequence}`} onPress={openUnsentRecords} />
  );
}
