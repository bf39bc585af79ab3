import { dateSchema } from '@bunkbell/core/common/fields';
import { isOnDate } from '@bunkbell/core/rollcall/day-plan';
import { isWithinLifetime } from '@bunkbell/core/rollcall/schedule';
import { tallyRollCall, type MarkedRollCall, type RollCallTally } from '@bunkbell/core/rollcall/tally';
import type { Roster } from '@bunkbell/core/sync/roster';
import { getRosterIndex } from '@bunkbell/core/sync/roster-index';
import { ListRow, ListScreen, Pill, Row, Text } from '../../components/common';
import { describeCounts, getGroupName } from '../../components/rollcall/describe-roll-call';
import { GroupDot } from '../../components/rollcall/GroupDot';
import { RosterGate } from '../../components/rollcall/RosterGate';
import { useSessionDate } from '../../components/rollcall/useSessionDate';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useFormatters } from '../../hooks/useFormatters';
import { useProfile } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { openScreen, useScreenParams } from '../../navigation/navigate';
import { useRollCalls } from '../../services/rollcall';
import { useNow } from '../../services/sync';

function OutcomePill({ tally: { counts, completedAt }, isCurrent }: { tally: RollCallTally; isCurrent: boolean }) {
  const t = useStrings('rollcall');
  if (counts.absent > 0) return <Pill tone="danger" label={t('stateCount.absent', { count: counts.absent })} />;
  if (!completedAt)
    return <Pill tone={isCurrent ? 'info' : 'warning'} label={t(isCurrent ? 'inProgress' : 'history.unfinished')} />;
  if (counts.unmarked > 0) return <Pill tone="warning" label={t('stateCount.unmarked', { count: counts.unmarked })} />;
  return <Pill tone="good" icon="checkmark" label={t('common:done')} />;
}

function RollCallRow({ roster, rollCall, now }: { roster: Roster; rollCall: MarkedRollCall; now: string }) {
  const { formatTime } = useFormatters();
  const isCurrent = isWithinLifetime(rollCall.dueAt ?? rollCall.startedAt, now);
  const tally = tallyRollCall(roster, rollCall, isCurrent);
  return (
    <ListRow
      leading={
        <Row>
          <Text variant="smallStrong" color="softText" tabular>
            {formatTime(rollCall.startedAt)}
          </Text>
          <GroupDot colour={getRosterIndex(roster).groupsById.get(rollCall.groupId)?.colour} />
        </Row>
      }
      title={getGroupName(roster, rollCall.groupId)}
      subtitle={describeCounts(tally)}
      trailing={<OutcomePill tally={tally} isCurrent={isCurrent} />}
      onPress={() => openScreen('RollCall', { rollCallId: rollCall.id })}
    />
  );
}

function RollCallHistory({ roster }: { roster: Roster }) {
  const t = useStrings('rollcall');
  const now = useNow();
  const { timezone } = useProfile().organisation;
  const initialDate = dateSchema.safeParse(useScreenParams<'RollCalls'>().date).data;
  const { date, datePicker } = useSessionDate(roster.session, now, initialDate);
  const rollCalls = useRollCalls(roster.session.id).filter(({ startedAt }) => isOnDate(startedAt, date, timezone));
  return (
    <ListScreen
      title={t('history.title')}
      subtitle={roster.session.name}
      hero={datePicker}
      banner={<SyncBanner />}
      items={rollCalls.reverse()}
      getKey={({ id }) => id}
      renderItem={(rollCall) => <RollCallRow roster={roster} rollCall={rollCall} now={now} />}
      empty={{ icon: 'checkmark-done', title: t('history.emptyTitle'), text: t('history.emptyText') }}
    />
  );
}

export default function RollCallsScreen() {
  const t = useStrings('rollcall');
  return <RosterGate title={t('history.title')}>{(roster) => <RollCallHistory roster={roster} />}</RosterGate>;
}
