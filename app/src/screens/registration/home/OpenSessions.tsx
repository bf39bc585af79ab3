import { EmptyState, QueryView, Section } from '../../../components/common';
import { SessionOfferCard } from '../../../components/registration/SessionOfferCard';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import { useSessions } from '../../../services/sessions';

export function OpenSessions() {
  const t = useStrings('registration');
  const sessions = useSessions();
  const openSessions = sessions.data?.filter((session) => session.status === 'open');
  if (openSessions?.length === 0) {
    return <EmptyState icon="calendar" title={t('session.emptyTitle')} text={t('session.emptyText')} />;
  }
  return (
    <Section title={t('home.openSessions')}>
      <QueryView query={{ ...sessions, data: openSessions }}>
        {(items) =>
          items.map((session) => (
            <SessionOfferCard
              key={session.id}
              session={session}
              onPress={() => openScreen('RegisterChild', { sessionId: session.id })}
            />
          ))
        }
      </QueryView>
    </Section>
  );
}
