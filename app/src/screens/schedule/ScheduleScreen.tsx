import { useState } from 'react';
import { EmptyState, PendingScreen, Screen } from '../../components/common';
import { SessionSelect } from '../../components/sessions/SessionSelect';
import { useStrings } from '../../i18n/useStrings';
import { openScreen, useScreenParams } from '../../navigation/navigate';
import { useSessions } from '../../services/sessions';
import { SessionSchedule } from './SessionSchedule';

export default function ScheduleScreen() {
  const t = useStrings('schedule');
  const sessionsQuery = useSessions();
  const [selectedId, setSelectedId] = useState(useScreenParams<'Schedule'>().sessionId);
  if (!sessionsQuery.data) return <PendingScreen title={t('title')} query={sessionsQuery} />;

  const sessions = sessionsQuery.data.filter(({ status }) => status !== 'closed');
  const session =
    sessions.find(({ id }) => id === selectedId) ?? sessions.find(({ status }) => status === 'running') ?? sessions[0];
  if (!session) {
    const action = { label: t('noSession.action'), onPress: () => openScreen('SessionCreate') };
    return (
      <Screen title={t('title')}>
        <EmptyState icon="calendar" title={t('noSession.title')} text={t('noSession.text')} action={action} />
      </Screen>
    );
  }
  return (
    <SessionSchedule key={session.id} session={session}>
      {sessions.length > 1 && (
        <SessionSelect hidesLabel sessions={sessions} value={session.id} onChange={setSelectedId} />
      )}
    </SessionSchedule>
  );
}
