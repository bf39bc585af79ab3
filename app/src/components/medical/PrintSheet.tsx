import { medicalRoutes } from '@bunkbell/core/medical/routes';
import type { Session } from '@bunkbell/core/sessions/schemas';
import { uniq } from 'es-toolkit/array';
import { useState } from 'react';
import { useStrings } from '../../i18n/useStrings';
import { useApiQuery } from '../../services/api-hooks';
import { downloadFile } from '../../services/files';
import { useSessions } from '../../services/sessions';
import { Column, ListRow, Notice, QueryView, SelectField, Sheet } from '../common';

function ChartBatches({ session: { id, name } }: { session: Session }) {
  const t = useStrings('medical');
  return (
    <QueryView query={useApiQuery(medicalRoutes.listChartBatches, { id })}>
      {({ items }) =>
        items.map(({ batchIndex, childNames }) => (
          <ListRow
            key={batchIndex}
            icon="document-text"
            tone="good"
            title={t('print.charts', { count: childNames.length })}
            subtitle={uniq([childNames[0], childNames.at(-1)]).join(' – ')}
            onPress={() =>
              downloadFile(
                medicalRoutes.exportSessionCharts,
                { id, batchIndex },
                t('print.chartsFile', { name, number: batchIndex + 1 }),
              )
            }
          />
        ))
      }
    </QueryView>
  );
}

function SessionDocuments({ sessions }: { sessions: Session[] }) {
  const t = useStrings('medical');
  const [sessionId, setSessionId] = useState(sessions.find(({ status }) => status === 'running')?.id);
  const session = sessions.find(({ id }) => id === sessionId) ?? sessions[0];
  if (!session) return <Notice text={t('print.noSessions')} />;
  const { id, name } = session;
  const options = sessions.map((option) => ({ value: option.id, label: option.name }));
  return (
    <Column gap="xs">
      <SelectField
        label={t('common:session')}
        icon="calendar-outline"
        options={options}
        value={id}
        onChange={setSessionId}
      />
      <ListRow
        icon="restaurant"
        tone="warning"
        title={t('print.kitchen')}
        subtitle={t('print.kitchenHint')}
        onPress={() => downloadFile(medicalRoutes.exportKitchenSheet, { id }, t('print.kitchenFile', { name }))}
      />
      <ChartBatches session={session} />
    </Column>
  );
}

export function PrintSheet({ onClose }: { onClose: () => void }) {
  const t = useStrings('medical');
  return (
    <Sheet title={t('print.title')} onClose={onClose}>
      <QueryView query={useSessions()}>
        {(sessions) => <SessionDocuments sessions={sessions.filter(({ status }) => status !== 'draft')} />}
      </QueryView>
    </Sheet>
  );
}
