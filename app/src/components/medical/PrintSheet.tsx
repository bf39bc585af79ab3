import { medicalRoutes } from '@bunkbell/core/medical/routes';
import type { Session } from '@bunkbell/core/sessions/schemas';
import { useState } from 'react';
import { useStrings } from '../../i18n/useStrings';
import { downloadFile } from '../../services/files';
import { useSessions } from '../../services/sessions';
import { Column, ListRow, Notice, QueryView, SelectField, Sheet } from '../common';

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
      <ListRow
        icon="document-text"
        tone="good"
        title={t('print.charts')}
        subtitle={t('print.chartsHint')}
        onPress={() => downloadFile(medicalRoutes.exportSessionCharts, { id }, t('print.chartsFile', { name }))}
      />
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
