import { getRosterIndex } from '@bunkbell/core/sync/roster-index';
import { EmptyState, PendingScreen, Screen } from '../../components/common';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useStrings } from '../../i18n/useStrings';
import { openScreen, useScreenParams } from '../../navigation/navigate';
import { useRoster, useRosters } from '../../services/sync';
import { ChildCard } from './child-card/ChildCard';

export default function ChildCardScreen() {
  const t = useStrings('rollcall');
  const { childId } = useScreenParams<'ChildCard'>();
  const rosters = useRosters();
  const chosenRoster = useRoster().data;
  if (!rosters.data) return <PendingScreen title={t('card.title')} query={rosters} />;

  // On a changeover day a child can be on two rosters.
  const stays = rosters.data.flatMap((roster) => {
    const child = getRosterIndex(roster).childrenById.get(childId);
    return child ? { roster, child } : [];
  });
  const stay =
    stays.find(({ child }) => child.status === 'checkedIn') ??
    stays.find(({ roster }) => roster === chosenRoster) ??
    stays[0];
  if (stay) return <ChildCard {...stay} />;
  return (
    <Screen title={t('card.title')} banner={<SyncBanner />}>
      <EmptyState
        icon="help-circle"
        title={t('card.missingTitle')}
        text={t('card.missingText')}
        action={{ label: t('card.missingAction'), variant: 'secondary', onPress: () => openScreen('Children') }}
      />
    </Screen>
  );
}
