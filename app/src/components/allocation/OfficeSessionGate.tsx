import type { Session } from '@bunkbell/core/sessions/schemas';
import type { ComponentType, ReactElement } from 'react';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { selectOfficeSession, useOfficeSession } from '../../services/sessions';
import { EmptyState, PendingScreen, Screen } from '../common';
import { SessionSelect } from '../sessions/SessionSelect';

export interface OfficeSessionProps {
  session: Session;
  sessionSelect: ReactElement;
}

/** Renders `Content` for the office's current session, and remounts it when that changes. */
export function OfficeSessionGate({ title, Content }: { title: string; Content: ComponentType<OfficeSessionProps> }) {
  const t = useStrings('allocation');
  const sessionQuery = useOfficeSession();
  const { data: session, sessions } = sessionQuery;
  if (session === undefined) return <PendingScreen title={title} query={sessionQuery} />;
  if (session === null) {
    const action = { label: t('noSession.action'), onPress: () => openScreen('SessionCreate') };
    return (
      <Screen title={title}>
        <EmptyState icon="calendar" title={t('noSession.title')} text={t('noSession.text')} action={action} />
      </Screen>
    );
  }
  const sessionSelect = (
    <SessionSelect hidesLabel sessions={sessions} value={session.id} onChange={selectOfficeSession} />
  );
  return <Content key={session.id} session={session} sessionSelect={sessionSelect} />;
}
