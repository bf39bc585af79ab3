import { findBoardEmergency } from '@bunkbell/core/emergency/emergency';
import { EmptyState, PendingScreen, Screen } from '../../../components/common';
import { useStrings } from '../../../i18n/useStrings';
import { replaceScreen, useScreenParams } from '../../../navigation/navigate';
import { useEmergencies, useSessionRoster } from '../../../services/emergency';
import { useRosters } from '../../../services/sync';
import { useCampStore } from '../../../store/camp-store';
import { BoardList } from './BoardList';

export default function BoardScreen() {
  const t = useStrings('emergency');
  const { emergencyId } = useScreenParams<'EmergencyBoard'>();
  const emergency = findBoardEmergency(useEmergencies(), emergencyId);
  const roster = useSessionRoster(emergency?.sessionId);
  const rostersQuery = useRosters();
  const isCaughtUp = useCampStore((camp) => camp.isCaughtUp);
  const syncError = useCampStore((camp) => camp.error);

  // Keyed by the URL's id, so that rows and the scan sheet stay as they are when this roll call joins another.
  if (emergency && roster) return <BoardList key={emergencyId} emergency={emergency} roster={roster} />;
  if (!isCaughtUp)
    return (
      <PendingScreen
        title={t('title')}
        gradient="emergency"
        query={{ ...rostersQuery, error: rostersQuery.error ?? syncError }}
      />
    );
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="time"
        title={t('board.missingTitle')}
        text={t('board.missingText')}
        action={{ label: t('board.viewReport'), onPress: () => replaceScreen('EmergencyReport', { emergencyId }) }}
      />
    </Screen>
  );
}
