import { arrivalsRoutes } from '@bunkbell/core/arrivals/routes';
import type { StayStage } from '@bunkbell/core/arrivals/schemas';
import { useState } from 'react';
import { useBandScanner } from '../../components/bands/useBandScanner';
import { EmptyState, ListScreen, PendingScreen, Screen, SearchField, Segmented } from '../../components/common';
import { SessionSelect } from '../../components/sessions/SessionSelect';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { useApiList } from '../../services/api-hooks';
import { selectDeskSession, useDeskSession } from '../../services/arrivals';
import { StayRow } from './StayRow';
import { useDeskHeader, type Desk } from './useDeskHeader';

const TABS = ['todo', 'done'] as const;

interface DeskListProps {
  desk: Desk;
  stages: Record<(typeof TABS)[number], StayStage>;
  detailScreen: 'Stay' | 'CheckOut';
}

export function DeskList({ desk, stages, detailScreen }: DeskListProps) {
  const t = useStrings('arrivals');
  const sessionQuery = useDeskSession();
  const { data: session, sessions } = sessionQuery;
  const header = useDeskHeader(desk, session);
  const [tab, setTab] = useState<(typeof TABS)[number]>('todo');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  // A search covers every stage, so that a child is never "not found" because of the tab.
  const stays = useApiList(
    arrivalsRoutes.listStays,
    session ? { sessionId: session.id, search, stage: search ? undefined : stages[tab] } : null,
  );

  function openStay(registrationId: string): void {
    openScreen(detailScreen, { registrationId });
    setSearchText('');
  }
  const scanner = useBandScanner({ sessionId: session?.id, onScan: (child) => openStay(child.registrationId) });

  if (session === undefined) return <PendingScreen title={header.title} query={sessionQuery} />;
  if (session === null) {
    return (
      <Screen title={header.title}>
        <EmptyState icon="calendar" title={t('noSession.title')} text={t('noSession.text')} />
      </Screen>
    );
  }
  return (
    <ListScreen
      {...header}
      actions={[scanner.action]}
      query={stays}
      getKey={(stay) => stay.id}
      renderItem={(stay) => (
        <StayRow desk={desk} stay={stay} showsStatus={search !== ''} onPress={() => openStay(stay.id)} />
      )}
      empty={
        search
          ? { icon: 'search', title: t('common:noMatches.title'), text: t('common:noMatches.text') }
          : { icon: 'people', title: t(`${desk}.${tab}EmptyTitle`), text: t(`${desk}.${tab}EmptyText`) }
      }
    >
      {sessions.length > 1 && (
        <SessionSelect hidesLabel sessions={sessions} value={session.id} onChange={selectDeskSession} />
      )}
      <SearchField label={t('search')} maxLength={100} value={searchText} onChange={setSearchText} />
      {search === '' && (
        <Segmented
          value={tab}
          onChange={setTab}
          options={TABS.map((value) => ({
            value,
            label: t(`stage.${stages[value]}`, { count: session[`${stages[value]}Count`] }),
          }))}
        />
      )}
      {scanner.sheet}
    </ListScreen>
  );
}
