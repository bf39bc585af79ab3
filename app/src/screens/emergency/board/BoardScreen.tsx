import type { Board } from '@bunkbell/core/emergency/board';
import { findBoardEmergency } from '@bunkbell/core/emergency/emergency';
import type { Roster } from '@bunkbell/core/sync/roster';
import { getRosterIndex } from '@bunkbell/core/sync/roster-index';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  CardList,
  Column,
  EmptyState,
  ListScreen,
  PendingScreen,
  Screen,
  SearchField,
  Section,
  Segmented,
  Text,
} from '../../../components/common';
import type { EmptyStateProps } from '../../../components/common/EmptyState';
import { useStrings } from '../../../i18n/useStrings';
import { replaceScreen, useScreenParams } from '../../../navigation/navigate';
import { useBoard, useEmergencies, useSessionRoster, type LocalEmergency } from '../../../services/emergency';
import { useLastSeen, useLatestMarks } from '../../../services/rollcall';
import { useNow, useRosters } from '../../../services/sync';
import { useCampStore } from '../../../store/camp-store';
import { BoardFooter } from './BoardFooter';
import { BoardHeader } from './BoardHeader';
import { BoardRow } from './BoardRow';
import { BoardStatus } from './BoardStatus';
import { useBoardFilter, type BoardFilter } from './useBoardFilter';
import { useStableRows } from './useStableRows';

// These rows are not virtualised. On arrival day the rest are found by search.
const MAX_EXPECTED_ROWS = 20;

function useEmptyState(view: BoardFilter | 'search', { counts }: Board, hasEnded: boolean): EmptyStateProps {
  const t = useStrings('emergency');
  const getText = (key: 'allSafe' | 'myGroup' | 'safe' | 'unlisted' | 'ended' | 'nobody') => ({
    title: t(`board.empty.${key}.title`),
    text: t(`board.empty.${key}.text`),
  });
  if (view === 'search')
    return { icon: 'search', title: t('common:noMatches.title'), text: t('common:noMatches.text') };
  if (view === 'safe') return { icon: 'people', ...getText('safe') };
  if (view === 'myGroup') return { icon: 'shield-checkmark', tone: 'good', ...getText('myGroup') };
  if (counts.total === 0) return { icon: 'people', ...getText('nobody') };
  if (counts.unaccounted > 0) return { icon: 'warning', tone: 'danger', ...getText('unlisted') };
  return { icon: 'shield-checkmark', tone: 'good', ...getText(hasEnded ? 'ended' : 'allSafe') };
}

function BoardList({ emergency, roster }: { emergency: LocalEmergency; roster: Roster }) {
  const t = useStrings('emergency');
  const board = useBoard(emergency);
  const lastSeenByChildId = useLastSeen(emergency.sessionId);
  const latestMarksByChildId = useLatestMarks(emergency.sessionId);
  const now = useNow();
  const [searchInput, setSearchInput] = useState<string | null>(null);
  const isSearching = searchInput !== null;
  const searchText = searchInput?.trim() ?? '';
  const currentOutings = roster.outings.filter(
    ({ startAt, endAt }) => startAt <= (emergency.endedAt ?? now) && endAt > emergency.startedAt,
  );
  const { filterProps, listedChildren, expectedChildren } = useBoardFilter(board, roster, currentOutings, searchText);
  const { rowIds, touchHandlers, guardStyle } = useStableRows(
    listedChildren.map(({ id }) => id),
    `${filterProps.value}:${searchText}`,
  );
  const empty = useEmptyState(searchText ? 'search' : filterProps.value, board, emergency.endedAt !== null);
  const hiddenExpectedCount = expectedChildren.length - MAX_EXPECTED_ROWS;

  function renderRow(childId: string) {
    const child = getRosterIndex(roster).childrenById.get(childId);
    if (!child) return null;
    return (
      <View key={childId} style={guardStyle}>
        <BoardRow
          emergency={emergency}
          roster={roster}
          child={child}
          safeMarks={board.safeMarksByChildId.get(childId)}
          lastSeen={lastSeenByChildId.get(childId)}
          latestMark={latestMarksByChildId.get(childId)}
          outing={currentOutings.find(({ groupId }) => groupId === child.groupId)}
        />
      </View>
    );
  }

  const expectedSection = expectedChildren.length > 0 && (
    <Section title={t('board.expected')}>
      <Text variant="small" color="softText">
        {t('board.expectedHint')}
      </Text>
      <CardList>{expectedChildren.slice(0, MAX_EXPECTED_ROWS).map(({ id }) => renderRow(id))}</CardList>
      {hiddenExpectedCount > 0 && (
        <Button
          variant="outline"
          icon="search"
          label={t('board.moreExpected', { total: hiddenExpectedCount })}
          onPress={() => setSearchInput('')}
        />
      )}
    </Section>
  );

  return (
    <Column grow {...touchHandlers}>
      <ListScreen
        title={t('title')}
        pinsHero
        header={
          <BoardHeader
            emergency={emergency}
            sessionName={roster.session.name}
            counts={board.counts}
            isSearching={isSearching}
            onToggleSearch={() => setSearchInput(isSearching ? null : '')}
          />
        }
        banner={<BoardStatus emergency={emergency} roster={roster} />}
        footer={<BoardFooter emergency={emergency} roster={roster} board={board} />}
        items={rowIds}
        getKey={(childId) => childId}
        renderItem={renderRow}
        empty={empty}
        afterItems={expectedSection}
      >
        {isSearching ? (
          <SearchField autoFocus label={t('board.searchField')} value={searchInput} onChange={setSearchInput} />
        ) : (
          <Segmented {...filterProps} />
        )}
      </ListScreen>
    </Column>
  );
}

export default function BoardScreen() {
  const t = useStrings('emergency');
  const { emergencyId } = useScreenParams<'EmergencyBoard'>();
  const emergency = findBoardEmergency(useEmergencies(), emergencyId);
  const roster = useSessionRoster(emergency?.sessionId);
  const rostersQuery = useRosters();
  const isCaughtUp = useCampStore((camp) => camp.isCaughtUp);
  const syncError = useCampStore((camp) => camp.error);

  if (emergency && roster) return <BoardList key={emergency.id} emergency={emergency} roster={roster} />;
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
