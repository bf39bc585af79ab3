import { t } from 'i18next';
import { openScreen } from '../../navigation/navigate';
import type { OutboxEntry } from '../../storage/outbox-table';
import { useCampStore } from '../../store/camp-store';
import { useConnectionStore } from '../../store/connection-store';
import { Notice } from '../common';

function openUnsentRecords(): void {
  openScreen('UnsentRecords');
}

function describeUnsentEntries(entries: OutboxEntry[]): string {
  if (entries.length === 0) return t('sync:banner.keepWorking');
  // Someone taking a roll call counts their marks, not the record of the roll call itself.
  const markCount = entries.filter(({ kind }) => kind === 'rollMarks').length;
  const isRollCallOnly = markCount > 0 && entries.every(({ kind }) => kind === 'rollMarks' || kind === 'rollCalls');
  return isRollCallOnly
    ? t('sync:banner.savedMarks', { count: markCount })
    : t('sync:banner.savedRecords', { count: entries.length });
}

/** A field screen's `banner`. It shows nothing while records are reaching the server. */
export function SyncBanner() {
  const isServerReachable = useConnectionStore((connection) => connection.isServerReachable);
  const hasSyncFailed = useCampStore((camp) => camp.status === 'ready' && camp.error !== null);
  const outbox = useCampStore((camp) => camp.outbox);
  const unsentEntries = outbox.filter(({ refusal }) => !refusal);
  const refusedCount = outbox.length - unsentEntries.length;

  if (isServerReachable && !hasSyncFailed) {
    const text = t('sync:banner.refused', { count: refusedCount });
    return refusedCount > 0 && <Notice banner tone="danger" text={text} onPress={openUnsentRecords} />;
  }
  const cause = t(isServerReachable ? 'sync:banner.failing' : 'sync:banner.offline');
  const consequence = describeUnsentEntries(unsentEntries);
  return (
    <Notice banner tone="warning" icon="cloud-offline" text={`${cause} ${consequence}`} onPress={openUnsentRecords} />
  );
}
