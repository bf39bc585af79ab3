import { filterBySearch } from '@bunkbell/core/common/search';
import { getFullName } from '@bunkbell/core/registration/child';
import type { RoutineState } from '@bunkbell/core/rollcall/marks';
import { isWithinLifetime } from '@bunkbell/core/rollcall/schedule';
import { tallyRollCall, type MarkedRollCall } from '@bunkbell/core/rollcall/tally';
import type { Roster, RosterChild } from '@bunkbell/core/sync/roster';
import { useCallback, useState } from 'react';
import {
  Button,
  joinDetails,
  ListScreen,
  SearchField,
  showErrorToast,
  showToast,
  Text,
} from '../../../components/common';
import { getGroupName, getStaffName } from '../../../components/rollcall/describe-roll-call';
import { SyncBanner } from '../../../components/sync/SyncBanner';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProfile } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import { goBack, openScreen } from '../../../navigation/navigate';
import { finishRollCall, markChild } from '../../../services/rollcall';
import { useNow } from '../../../services/sync';
import { FinishSheet } from './FinishSheet';
import { MarkRow } from './MarkRow';
import { NewRollCallButton } from './NewRollCallButton';
import { RollCallScanButton } from './RollCallScanButton';
import { TallyHero } from './TallyHero';

interface RollCallListProps {
  roster: Roster;
  rollCall: MarkedRollCall;
  /** False for a scheduled roll call that has no mark yet. */
  isStarted: boolean;
}

function openChildCard(childId: string): void {
  openScreen('ChildCard', { childId });
}

function useSubtitle({ rollCall, isStarted }: RollCallListProps): string {
  const t = useStrings('rollcall');
  const { formatInstant } = useFormatters();
  const { closedAt, dueAt, startedAt } = rollCall;
  if (closedAt) return t('subtitle.finished', { time: formatInstant(closedAt) });
  if (dueAt && !isStarted) return t('subtitle.due', { time: formatInstant(dueAt) });
  return t('subtitle.started', { time: formatInstant(startedAt) });
}

export function RollCallList(props: RollCallListProps) {
  const { roster, rollCall, isStarted } = props;
  const { id, sessionId, groupId, dueAt, marksByChildId } = rollCall;
  const t = useStrings('rollcall');
  const { user } = useProfile();
  const { formatTime } = useFormatters();
  const [searchQuery, setSearchQuery] = useState<string | null>(null);
  const [isFinishSheetOpen, setIsFinishSheetOpen] = useState(false);
  const isCurrent = isWithinLifetime(dueAt ?? rollCall.startedAt, useNow());
  const isOpen = isCurrent && !rollCall.closedAt;
  const tally = tallyRollCall(roster, rollCall, isCurrent);

  const handleMark = useCallback(
    (childId: string, state: RoutineState) => {
      markChild({ id, sessionId, groupId, dueAt }, childId, state).catch(showErrorToast);
    },
    [id, sessionId, groupId, dueAt],
  );

  async function finishAndLeave(): Promise<void> {
    const unmarkedChildIds = tally.children.map((child) => child.id).filter((childId) => !marksByChildId.has(childId));
    await finishRollCall(rollCall, unmarkedChildIds);
    setIsFinishSheetOpen(false);
    goBack();
    showToast(t('finish.done'));
  }

  function renderChild(child: RosterChild) {
    const mark = marksByChildId.get(child.id);
    const detail = joinDetails(
      child.groupId !== groupId && getGroupName(roster, child.groupId),
      mark && !isCurrent && formatTime(mark.at),
      mark && (!isCurrent || mark.byUserId !== user.id) && getStaffName(roster, mark.byUserId),
    );
    return (
      <MarkRow
        child={child}
        state={mark?.state}
        detail={detail}
        onOpenChild={openChildCard}
        onMark={isCurrent ? handleMark : undefined}
      />
    );
  }

  const newRollCallButton = <NewRollCallButton roster={roster} rollCall={rollCall} />;
  const isAllMarked = tally.counts.unmarked === 0;
  const markingButtons = (
    <>
      <RollCallScanButton roster={roster} rollCall={rollCall} />
      <Button
        variant={isAllMarked ? 'good' : 'outline'}
        label={t('finish.label')}
        onPress={isAllMarked ? finishAndLeave : () => setIsFinishSheetOpen(true)}
      />
    </>
  );
  const afterItems = (
    <>
      <Text variant="small" color="softText" align="center">
        {t('startedBy', { name: getStaffName(roster, rollCall.startedBy), time: formatTime(rollCall.startedAt) })}
      </Text>
      {isOpen && newRollCallButton}
    </>
  );

  return (
    <>
      <ListScreen
        pinsHero
        title={getGroupName(roster, groupId)}
        subtitle={useSubtitle(props)}
        actions={[
          searchQuery === null
            ? { icon: 'search', label: t('search'), onPress: () => setSearchQuery('') }
            : { icon: 'close', label: t('closeSearch'), onPress: () => setSearchQuery(null) },
        ]}
        hero={searchQuery === null && <TallyHero tally={tally} />}
        banner={<SyncBanner />}
        footer={isOpen ? markingButtons : isCurrent && newRollCallButton}
        items={filterBySearch(tally.children, searchQuery ?? '', getFullName)}
        getKey={(child) => child.id}
        renderItem={renderChild}
        afterItems={isStarted && afterItems}
        empty={
          searchQuery
            ? { icon: 'search', title: t('common:noMatches.title'), text: t('common:noMatches.text') }
            : { icon: 'people', title: t('emptyGroup.title'), text: t('emptyGroup.text') }
        }
      >
        {searchQuery !== null && (
          <SearchField autoFocus label={t('searchByName')} value={searchQuery} onChange={setSearchQuery} />
        )}
      </ListScreen>
      {isFinishSheetOpen && (
        <FinishSheet
          tally={tally}
          onMark={handleMark}
          onFinish={finishAndLeave}
          onClose={() => setIsFinishSheetOpen(false)}
        />
      )}
    </>
  );
}
