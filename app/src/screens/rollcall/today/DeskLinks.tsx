import type { Roster } from '@bunkbell/core/sync/roster';
import { CardList, ListRow, Section } from '../../../components/common';
import { useHasRole } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import { openDesk } from './open-desk';

export function DeskLinks({ roster }: { roster: Roster }) {
  const t = useStrings('rollcall');
  const isCoordinator = useHasRole('coordinator');
  const expectedCount = roster.children.filter(({ status }) => status === 'accepted').length;
  return (
    <Section title={t('desk.title')}>
      <CardList>
        <ListRow
          icon="log-in"
          tone="good"
          title={t('desk.arrivals')}
          subtitle={t('desk.expected', { count: expectedCount })}
          onPress={() => openDesk('Arrivals', roster.session.id)}
        />
        <ListRow
          icon="home"
          tone="info"
          title={t('desk.goingHome')}
          subtitle={t('desk.goingHomeText')}
          onPress={() => openDesk('GoingHome', roster.session.id)}
        />
        <ListRow
          icon="watch"
          title={t('desk.bands')}
          subtitle={t('desk.bandsText')}
          onPress={() => openScreen('BandWriter')}
        />
        {isCoordinator && (
          <ListRow
            icon="calendar"
            tone="warning"
            title={t('desk.schedule')}
            subtitle={t('desk.scheduleText')}
            onPress={() => openScreen('Schedule', { sessionId: roster.session.id })}
          />
        )}
      </CardList>
    </Section>
  );
}
