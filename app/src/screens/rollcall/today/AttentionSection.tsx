import { getFullName } from '@bunkbell/core/registration/child';
import type { GroupStatus } from '@bunkbell/core/rollcall/group-status';
import type { RollMark } from '@bunkbell/core/rollcall/schemas';
import type { Roster, RosterChild } from '@bunkbell/core/sync/roster';
import { getRosterIndex } from '@bunkbell/core/sync/roster-index';
import { CardList, joinDetails, ListRow, Pill, Section } from '../../../components/common';
import { ChildAvatar } from '../../../components/registration/ChildAvatar';
import { CallButton } from '../../../components/rollcall/CallButton';
import { getGroupName, getStaffName } from '../../../components/rollcall/describe-roll-call';
import { openGroupRollCall } from '../../../components/rollcall/open-roll-call';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import { useLatestMarks } from '../../../services/rollcall';
import { useTruncatedList } from './useTruncatedList';

const INITIAL_ROW_COUNT = 5;

function AbsentChildRow({ roster, child, mark }: { roster: Roster; child: RosterChild; mark: RollMark }) {
  const t = useStrings('rollcall');
  const { formatInstant } = useFormatters();
  return (
    <ListRow
      leading={<ChildAvatar child={child} />}
      title={getFullName(child)}
      subtitle={joinDetails(
        getGroupName(roster, child.groupId),
        formatInstant(mark.at),
        getStaffName(roster, mark.byUserId),
      )}
      controls={<CallButton person={getRosterIndex(roster).staffById.get(mark.byUserId)} />}
      onPress={() => openScreen('ChildCard', { childId: child.id })}
    >
      <Pill tone="danger" icon="close" label={t('state.absent')} />
    </ListRow>
  );
}

function UncountedGroupRow({ roster, status }: { roster: Roster; status: GroupStatus }) {
  const t = useStrings('rollcall');
  const { group, overdueSlot, tally } = status;
  const leader = getRosterIndex(roster).staffById.get(group?.leaderId ?? null);
  const problem = overdueSlot
    ? t('today.overdue', { time: overdueSlot.time })
    : t('today.finishedUnmarked', { count: tally?.counts.unmarked ?? 0 });
  return (
    <ListRow
      icon="alarm"
      tone="warning"
      title={group?.name ?? t('noGroup')}
      subtitle={joinDetails(problem, leader?.name)}
      controls={<CallButton person={leader} />}
      onPress={() => openGroupRollCall(roster.session.id, status)}
    />
  );
}

/** For coordinators: the children marked absent, and the groups that have not been fully counted. */
export function AttentionSection({ roster, statuses }: { roster: Roster; statuses: GroupStatus[] }) {
  const t = useStrings('rollcall');
  const latestMarks = useLatestMarks(roster.session.id);
  const absentRows = roster.children.flatMap((child) => {
    const mark = latestMarks.get(child.id);
    const isAbsent = child.status === 'checkedIn' && mark?.state === 'absent';
    return isAbsent ? <AbsentChildRow key={child.id} roster={roster} child={child} mark={mark} /> : [];
  });
  const groupRows = statuses
    .filter(({ overdueSlot, tally }) => overdueSlot ?? (tally?.completedAt && tally.counts.unmarked > 0))
    .map((status) => <UncountedGroupRow key={String(status.group?.id)} roster={roster} status={status} />);
  const { visibleItems, expandButton } = useTruncatedList([...absentRows, ...groupRows], INITIAL_ROW_COUNT);

  if (visibleItems.length === 0) return null;
  return (
    <Section title={t('today.attention')}>
      <CardList>{visibleItems}</CardList>
      {expandButton}
    </Section>
  );
}
