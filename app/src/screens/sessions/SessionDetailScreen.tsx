import { sessionsRoutes } from '@bunkbell/core/sessions/routes';
import {
  Button,
  Card,
  CardList,
  confirmAction,
  joinDetails,
  ListRow,
  PendingScreen,
  Screen,
  Section,
  StatTile,
  Text,
  TileGrid,
} from '../../components/common';
import { describeSession } from '../../components/sessions/describe-session';
import { SessionLinks } from '../../components/sessions/SessionLinks';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasRole } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { goBack, openScreen, useScreenParams } from '../../navigation/navigate';
import { useApiMutation } from '../../services/api-hooks';
import { useSession } from '../../services/sessions';
import { SessionStatusCard } from './SessionStatusCard';

export default function SessionDetailScreen() {
  const t = useStrings('sessions');
  const { sessionId } = useScreenParams<'SessionDetail'>();
  const { formatDateRange, formatMoney } = useFormatters();
  const isCoordinator = useHasRole('coordinator');
  const isAdmin = useHasRole('admin');
  const deleteSession = useApiMutation(sessionsRoutes.deleteSession);
  const sessionQuery = useSession(sessionId);
  if (!sessionQuery.data) return <PendingScreen title={t('common:session')} query={sessionQuery} />;
  const session = sessionQuery.data;

  const openFees = () => openScreen('SessionFees', { sessionId });

  async function confirmDelete(): Promise<void> {
    const title = t('detail.deleteTitle', { name: session.name });
    if (
      !(await confirmAction({
        title,
        text: t('detail.deleteText'),
        confirmLabel: t('common:delete'),
        destructive: true,
      }))
    )
      return;
    await deleteSession({ id: sessionId });
    goBack();
  }

  return (
    <Screen
      title={session.name}
      subtitle={joinDetails(formatDateRange(session.startDate, session.endDate), describeSession(session))}
      actions={[
        isCoordinator && {
          icon: 'copy-outline',
          label: t('detail.copy'),
          onPress: () => openScreen('SessionCreate', { copyFromId: sessionId }),
        },
        isCoordinator && {
          icon: 'create-outline',
          label: t('common:edit'),
          onPress: () => openScreen('SessionEdit', { sessionId }),
        },
      ]}
    >
      <TileGrid minTileWidth={110}>
        <StatTile
          icon="people"
          tone="info"
          value={t('fraction', { taken: session.placesTaken, capacity: session.capacity })}
          label={t('columns.places')}
        />
        <StatTile icon="hourglass" tone="warning" value={session.waitlistCount} label={t('columns.waitlist')} />
        <StatTile
          icon="wallet"
          tone="good"
          value={formatMoney(session.feeMinor)}
          label={t('columns.fee')}
          onPress={isAdmin ? openFees : undefined}
        />
      </TileGrid>
      <SessionLinks sessionId={sessionId} />
      <SessionStatusCard session={session} />
      {session.description !== '' && (
        <Section title={t('detail.about')}>
          <Card>
            <Text>{session.description}</Text>
          </Card>
        </Section>
      )}
      {session.consents.length > 0 && (
        <Section title={t('detail.consents')}>
          <CardList>
            {session.consents.map(({ key, text, required }) => (
              <ListRow key={key} title={text} subtitle={t(required ? 'detail.required' : 'detail.optional')} />
            ))}
          </CardList>
        </Section>
      )}
      {isCoordinator && session.status === 'draft' && (
        <Button variant="dangerOutline" icon="trash-outline" label={t('detail.delete')} onPress={confirmDelete} />
      )}
    </Screen>
  );
}
