import { useHasRole } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { selectOfficeSession } from '../../services/sessions';
import { CardList, ListRow } from '../common';

/** Links to the office's screens for one session. */
export function SessionLinks({ sessionId }: { sessionId: string }) {
  const t = useStrings('sessions');
  const isCoordinator = useHasRole('coordinator');
  const isAdmin = useHasRole('admin');

  function openOfficeScreen(name: 'Registrations' | 'Allocations'): void {
    selectOfficeSession(sessionId);
    openScreen(name);
  }

  return (
    <CardList>
      <ListRow
        icon="clipboard"
        tone="info"
        title={t('detail.registrations')}
        onPress={() => openOfficeScreen('Registrations')}
      />
      {isCoordinator && (
        <ListRow icon="bed" title={t('detail.allocations')} onPress={() => openOfficeScreen('Allocations')} />
      )}
      {isCoordinator && (
        <ListRow
          icon="time"
          tone="warning"
          title={t('detail.schedule')}
          onPress={() => openScreen('Schedule', { sessionId })}
        />
      )}
      {isAdmin && (
        <ListRow
          icon="pricetags"
          tone="good"
          title={t('detail.fees')}
          onPress={() => openScreen('SessionFees', { sessionId })}
        />
      )}
    </CardList>
  );
}
