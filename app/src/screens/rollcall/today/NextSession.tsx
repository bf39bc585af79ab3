import { CardList, joinDetails, ListRow, Section } from '../../../components/common';
import { SessionLinks } from '../../../components/sessions/SessionLinks';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasRole } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import { useSessions } from '../../../services/sessions';
import { openDesk } from './open-desk';

/** The earliest open session, with the tasks that can be done before its first day. */
export function NextSession() {
  const t = useStrings('rollcall');
  const { formatDateRange } = useFormatters();
  const isCoordinator = useHasRole('coordinator');
  const session = useSessions().data?.find(({ status }) => status === 'open');
  if (!session) return null;
  const sessionId = session.id;
  return (
    <Section title={t('today.nextSession')}>
      <CardList>
        <ListRow
          icon="calendar"
          tone="warning"
          title={session.name}
          subtitle={joinDetails(
            formatDateRange(session.startDate, session.endDate),
            t('today.placesTaken', { count: session.placesTaken }),
          )}
          onPress={isCoordinator ? () => openScreen('SessionDetail', { sessionId }) : undefined}
        />
        <ListRow
          icon="log-in"
          tone="good"
          title={t('desk.arrivals')}
          subtitle={t('desk.earlyArrivalsText')}
          onPress={() => openDesk('Arrivals', sessionId)}
        />
      </CardList>
      {isCoordinator && <SessionLinks sessionId={sessionId} />}
    </Section>
  );
}
