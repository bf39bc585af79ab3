import type { Roster } from '@bunkbell/core/sync/roster';
import { Fragment, type ReactNode } from 'react';
import { useHasRole } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { useRoster } from '../../services/sync';
import { EmptyState, PendingScreen, Screen } from '../common';
import { SyncBanner } from '../sync/SyncBanner';

interface RosterGateProps {
  title: string;
  /** Shown above the empty state while no session is under way. */
  idleContent?: ReactNode;
  children: (roster: Roster) => ReactNode;
}

/** Renders a field screen with the chosen session's roster, or its loading, error or empty state. */
export function RosterGate({ title, idleContent, children }: RosterGateProps) {
  const t = useStrings('rollcall');
  const roster = useRoster();
  const isCoordinator = useHasRole('coordinator');
  if (roster.data === undefined) return <PendingScreen title={title} query={roster} />;
  if (roster.data) return <Fragment key={roster.data.session.id}>{children(roster.data)}</Fragment>;
  return (
    <Screen title={title} banner={<SyncBanner />}>
      {idleContent}
      <EmptyState
        icon="bonfire"
        tone="warning"
        title={t('noSession.title')}
        text={t('noSession.text')}
        action={
          isCoordinator && { label: t('noSession.action'), variant: 'secondary', onPress: () => openScreen('Sessions') }
        }
      />
    </Screen>
  );
}
