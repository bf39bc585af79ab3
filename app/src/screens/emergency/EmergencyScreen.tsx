import { isOngoing } from '@bunkbell/core/emergency/emergency';
import { emergencyRoutes } from '@bunkbell/core/emergency/routes';
import type { Roster } from '@bunkbell/core/sync/roster';
import {
  Button,
  CardList,
  Column,
  GlassCard,
  Icon,
  ListRow,
  ListScreen,
  Pill,
  Row,
  Section,
  Text,
} from '../../components/common';
import { describeOutcome, getEmergencyTitle, TYPE_STYLES } from '../../components/emergency/describe-emergency';
import { NotificationNotice } from '../../components/emergency/NotificationNotice';
import { RosterSelect } from '../../components/sync/RosterSelect';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasRole } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { useApiList } from '../../services/api-hooks';
import { listCheckedInChildIds, useEmergencies } from '../../services/emergency';
import { downloadFile } from '../../services/files';
import { useIsLive, useRoster, useRosters } from '../../services/sync';
import { OngoingCard } from './OngoingCard';
import { PendingCard } from './PendingCard';

function StartHero() {
  const t = useStrings('emergency');
  const rosters = useRosters().data;
  const isLive = useIsLive();
  const isCalm = !useEmergencies().some(isOngoing);
  const label = t(useHasRole('coordinator') ? 'start.title' : 'alarm.title');
  const startButton = (
    <Button variant="accent" icon="megaphone" label={label} onPress={() => openScreen('EmergencyStart')} />
  );
  if (!isCalm) return startButton;
  return (
    <GlassCard>
      <Column gap="lg">
        <Row>
          <Icon name="shield-checkmark" size={32} color="white" />
          <Column grow gap="none">
            <Text variant="heading" color="white">
              {t(isLive ? 'home.calm' : 'home.unknown')}
            </Text>
            <Text variant="small" color="white">
              {rosters
                ? t('home.checkedIn', { count: rosters.flatMap(listCheckedInChildIds).length })
                : t('common:loading')}
            </Text>
          </Column>
        </Row>
        {startButton}
      </Column>
    </GlassCard>
  );
}

function MusterSheets({ roster }: { roster: Roster }) {
  const t = useStrings('emergency');
  return (
    <Section title={t('home.paper')}>
      <RosterSelect />
      <CardList>
        {(['group', 'room'] as const).map((arrangeBy) => (
          <ListRow
            key={arrangeBy}
            icon={arrangeBy === 'group' ? 'people' : 'bed'}
            tone="info"
            title={t(`home.musterSheet.${arrangeBy}`)}
            subtitle={t(`home.musterSheetHint.${arrangeBy}`)}
            onPress={() =>
              downloadFile(
                emergencyRoutes.getMusterSheet,
                { id: roster.session.id, arrangeBy },
                `muster-sheet-by-${arrangeBy}.pdf`,
              )
            }
          />
        ))}
      </CardList>
    </Section>
  );
}

export default function EmergencyScreen() {
  const t = useStrings('emergency');
  const { formatInstant } = useFormatters();
  const roster = useRoster().data;
  const emergencies = useEmergencies();
  const history = useApiList(emergencyRoutes.listEmergencies, {});
  const pendingRollCalls = emergencies.filter(({ status }) => status === 'pending');

  return (
    <ListScreen
      title={t('title')}
      subtitle={t('home.subtitle')}
      gradient="emergency"
      hero={<StartHero />}
      banner={<SyncBanner />}
      query={{ ...history, data: history.data?.filter(({ status }) => status !== 'active') }}
      getKey={(emergency) => emergency.id}
      empty={{ icon: 'time', title: t('home.emptyTitle'), text: t('home.emptyText') }}
      renderItem={(emergency) => (
        <ListRow
          icon={TYPE_STYLES[emergency.type].icon}
          tone={TYPE_STYLES[emergency.type].tone}
          title={getEmergencyTitle(emergency)}
          subtitle={`${emergency.sessionName}\n${formatInstant(emergency.startedAt)}`}
          trailing={<Pill {...describeOutcome(emergency)} />}
          onPress={() => openScreen('EmergencyReport', { emergencyId: emergency.id })}
        />
      )}
    >
      {pendingRollCalls.length > 0 && (
        <Section title={t('home.pending')}>
          {pendingRollCalls.map((rollCall) => (
            <PendingCard key={rollCall.id} rollCall={rollCall} />
          ))}
        </Section>
      )}
      {emergencies.map(
        (emergency) => emergency.status === 'active' && <OngoingCard key={emergency.id} emergency={emergency} />,
      )}
      <NotificationNotice />
      {roster && <MusterSheets roster={roster} />}
      <Section title={t('home.history')} />
    </ListScreen>
  );
}
