import type { Board } from '@bunkbell/core/emergency/board';
import type { Roster } from '@bunkbell/core/sync/roster';
import { getRosterIndex } from '@bunkbell/core/sync/roster-index';
import { memo, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  CardList,
  Column,
  ListScreen,
  SearchField,
  Section,
  Segmented,
  Text,
} from '../../../components/common';
import type { EmptyStateProps } from '../../../components/common/EmptyState';
import { useStrings } from '../../../i18n/useStrings';
import { useBoard, type LocalEmergency } from '../../../services/emergency';
import { useLastSeen, useLatestMarks } from '../../../services/rollcall';
import { useNow } from '../../../services/sync';
import { useIsWide } from '../../../theme/theme';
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

interface BoardListProps {
  emergency: LocalEmergency;
  roster: Roster;
}

const BoardListContent = memo(function BoardListContent({
  emergency,
  roster,
  board,
}: BoardListProps & { board: Board }) {
  const t = useStrings('emergency');
  const lastSeenByChildId = useLastSeen(emergency.sessionId);
  const latestMarksByChildId = useLatestMarks(emergency.sessionId);
  const now = useNow();
  const isWide = useIsWide();
  const [searchInput, setSearchInput] = useState<string | null>(null);
  const isSearching = searchInput !== null;
  const searchText = searchInput?.trim() ?? '';
  const currentOutings = roster.outings.filter(
    ({ startAt, endAt }) => startAt <= (emergency.endedAt ?? now) && endAt > emergency.startedAt,
  );
  const { filterProps, listedChildren, expectedChildren } = useBoardFilter(board, roster, currentOutings, searchText);
  const { rowIds, touchHandlers, guardStyle, startGuard } = useStableRows(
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
            isSearching={isSearching}
            onToggleSearch={() => setSearchInput(isSearching ? null : '')}
          />
        }
        banner={
          // A notice that appears or goes moves the rows below it.
          <Column gap={isWide ? 'md' : 'none'} onLayout={startGuard}>
            <BoardStatus emergency={emergency} roster={roster} />
          </Column>
        }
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
});

/** The counts and each row follow the store themselves, so a mark paints before the slower list has rendered. */
export function BoardList(props: BoardListProps) {
  const board = useDeferredValue(useBoard(props.emergency));
  return <BoardListContent {...props} board={board} />;
}
