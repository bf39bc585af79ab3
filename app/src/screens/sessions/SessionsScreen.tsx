import type { Session } from '@bunkbell/core/sessions/schemas';
import {
  Card,
  Column,
  IconTile,
  joinDetails,
  ListScreen,
  ProgressBar,
  Row,
  Text,
  type TableColumn,
} from '../../components/common';
import { describeAgeRange } from '../../components/sessions/describe-session';
import { SessionStatusPill } from '../../components/sessions/SessionStatusPill';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasRole } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { useSessions } from '../../services/sessions';

function openSession(session: Session): void {
  openScreen('SessionDetail', { sessionId: session.id });
}

function SessionTitle({ session }: { session: Session }) {
  const { formatDateRange } = useFormatters();
  return (
    <Row>
      <IconTile name="bonfire" tone="warning" />
      <Column grow gap="none">
        <Text variant="strong">{session.name}</Text>
        <Text variant="small" color="softText">
          {joinDetails(formatDateRange(session.startDate, session.endDate), describeAgeRange(session))}
        </Text>
      </Column>
    </Row>
  );
}

function SessionOccupancy({ session: { placesTaken, capacity, waitlistCount } }: { session: Session }) {
  const t = useStrings('sessions');
  return (
    <Column gap="xs">
      <ProgressBar value={placesTaken} total={capacity} label={t('columns.places')} />
      <Text variant="small" color="softText">
        {joinDetails(
          t('placesTaken', { taken: placesTaken, capacity }),
          waitlistCount > 0 && t('waiting', { count: waitlistCount }),
        )}
      </Text>
    </Column>
  );
}

export default function SessionsScreen() {
  const t = useStrings('sessions');
  const sessions = useSessions();
  const { formatMoney } = useFormatters();
  const createAction =
    useHasRole('coordinator') &&
    ({ icon: 'add', label: t('create'), onPress: () => openScreen('SessionCreate') } as const);

  const columns: TableColumn<Session>[] = [
    { title: t('columns.name'), flex: 3, renderCell: (session) => <SessionTitle session={session} /> },
    { title: t('columns.status'), renderCell: (session) => <SessionStatusPill status={session.status} /> },
    { title: t('columns.places'), flex: 2, renderCell: (session) => <SessionOccupancy session={session} /> },
    { title: t('columns.fee'), alignsRight: true, renderCell: (session) => formatMoney(session.feeMinor) },
  ];

  return (
    <ListScreen
      title={t('title')}
      subtitle={sessions.data && t('subtitle', { count: sessions.data.length })}
      actions={[createAction && { ...createAction, primary: true }]}
      query={sessions}
      getKey={(session) => session.id}
      layout="cards"
      table={{ columns, onPressRow: openSession }}
      empty={{ icon: 'calendar', title: t('empty.title'), text: t('empty.text'), action: createAction }}
      renderItem={(session) => (
        <Card onPress={() => openSession(session)}>
          <Row align="flex-start">
            <Column grow>
              <SessionTitle session={session} />
            </Column>
            <SessionStatusPill status={session.status} />
          </Row>
          <SessionOccupancy session={session} />
        </Card>
      )}
    />
  );
}
