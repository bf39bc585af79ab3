import { partition } from 'es-toolkit/array';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/api-error';
import {
  Button,
  Column,
  confirmAction,
  joinDetails,
  ListRow,
  ListScreen,
  Notice,
  Pill,
  Row,
  showToast,
} from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { useRosters } from '../../services/sync';
import type { OutboxEntry } from '../../storage/outbox-table';
import { useCampStore } from '../../store/camp-store';
import { useConnectionStore } from '../../store/connection-store';
import { SPACING } from '../../theme/tokens';
import { describeRecord, getRecordSubject } from './describe-record';

async function sendRecords(refusedEntries: OutboxEntry[]): Promise<void> {
  await useCampStore.getState().actions?.retryRecords(refusedEntries);
  const { outbox } = useCampStore.getState();
  const retriedSequences = new Set(refusedEntries.map(({ sequence }) => sequence));
  if (outbox.some(({ refusal }) => !refusal)) showToast(t('sync:unsent.stillWaiting'), 'warning');
  else if (outbox.some(({ sequence }) => retriedSequences.has(sequence)))
    showToast(t('sync:unsent.stillRefused'), 'error');
}

async function discardRecord(entry: OutboxEntry): Promise<void> {
  const isConfirmed = await confirmAction({
    title: t('sync:unsent.discardTitle'),
    text: t('sync:unsent.discardText'),
    confirmLabel: t('delete'),
    destructive: true,
  });
  if (isConfirmed) await useCampStore.getState().actions?.discardRecords([entry]);
}

function RecordRow({ entry }: { entry: OutboxEntry }) {
  const { formatInstant } = useFormatters();
  const rosters = useCampStore((camp) => camp.rosters);
  const { icon, label, at } = describeRecord(entry);
  const { refusal } = entry;
  return (
    <>
      <ListRow
        icon={icon}
        title={getRecordSubject(entry, rosters)}
        subtitle={joinDetails(label, formatInstant(at))}
        trailing={
          refusal ? (
            <Pill tone="danger" label={t('sync:unsent.refused')} />
          ) : (
            <Pill tone="warning" label={t('sync:unsent.waiting')} />
          )
        }
      />
      {refusal && (
        <Column gap="sm" style={styles.refusal}>
          <Notice tone="danger" text={refusal.message} />
          <Row gap="sm">
            <Button compact grow variant="secondary" label={t('tryAgain')} onPress={() => sendRecords([entry])} />
            <Button compact grow variant="dangerOutline" label={t('delete')} onPress={() => discardRecord(entry)} />
          </Row>
        </Column>
      )}
    </>
  );
}

function ConnectionNotice() {
  const isServerReachable = useConnectionStore((connection) => connection.isServerReachable);
  const error = useCampStore((camp) => (camp.status === 'ready' ? camp.error : null));
  if (!isServerReachable) return <Notice banner tone="warning" icon="cloud-offline" text={t('sync:unsent.offline')} />;
  return error && <Notice banner tone="danger" text={getErrorMessage(error)} />;
}

export default function UnsentRecordsScreen() {
  const { formatInstant } = useFormatters();
  const { error, refetch } = useRosters();
  const isReady = useCampStore((camp) => camp.status === 'ready');
  const lastSyncedAt = useCampStore((camp) => camp.lastSyncedAt);
  const outbox = useCampStore((camp) => camp.outbox);
  const [refusedEntries, waitingEntries] = partition(outbox, ({ refusal }) => refusal !== null);
  return (
    <ListScreen
      title={t('sync:unsent.title')}
      subtitle={lastSyncedAt ? t('sync:unsent.lastSynced', { time: formatInstant(lastSyncedAt) }) : undefined}
      banner={<ConnectionNotice />}
      footer={
        outbox.length > 0 && (
          <Button
            grow
            icon="cloud-upload"
            label={t('sync:unsent.sendNow')}
            onPress={() => sendRecords(refusedEntries)}
          />
        )
      }
      query={{ data: isReady ? [...refusedEntries, ...waitingEntries] : undefined, error, refetch }}
      getKey={({ sequence }) => String(sequence)}
      renderItem={(entry) => <RecordRow entry={entry} />}
      empty={{ icon: 'cloud-done', tone: 'good', title: t('sync:unsent.allSent'), text: t('sync:unsent.emptyText') }}
    />
  );
}

const styles = StyleSheet.create({ refusal: { paddingBottom: SPACING.lg } });
