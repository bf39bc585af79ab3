import { isOnDate, isUnderWay } from '@bunkbell/core/rollcall/day-plan';
import { getRosterIndex } from '@bunkbell/core/sync/roster-index';
import { partition } from 'es-toolkit/array';
import { Avatar, CardList, joinDetails, ListRow, Pill, Section } from '../../../components/common';
import { getGroupName, getStaffName } from '../../../components/rollcall/describe-roll-call';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProfile } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import type { DayView } from './day-view';
import { useTruncatedList } from './useTruncatedList';

const INITIAL_OUTING_COUNT = 6;
const INITIAL_SHIFT_COUNT = 4;

/** Returns a function that gives "09:30–12:00", naming the weekday of an end that is not on `date`. */
function usePeriodFormatter(date: string) {
  const { timezone } = useProfile().organisation;
  const { formatTime, formatInstantDate } = useFormatters();
  function formatEnd(instant: string): string {
    const time = formatTime(instant);
    return isOnDate(instant, date, timezone) ? time : `${formatInstantDate(instant, 'shortWeekday')} ${time}`;
  }
  return ({ startAt, endAt }: { startAt: string; endAt: string }) => `${formatEnd(startAt)}–${formatEnd(endAt)}`;
}

export function OutingsSection({ roster, outings, date, now }: DayView) {
  const t = useStrings('rollcall');
  const { user } = useProfile();
  const formatPeriod = usePeriodFormatter(date);
  const { groupsById } = getRosterIndex(roster);
  const ownFirst = partition(outings, (outing) =>
    [outing.leaderId, groupsById.get(outing.groupId)?.leaderId].includes(user.id),
  );
  const { visibleItems, expandButton } = useTruncatedList(ownFirst.flat(), INITIAL_OUTING_COUNT);
  return (
    <Section title={t('today.outings')}>
      <CardList>
        {visibleItems.map((outing) => (
          <ListRow
            key={outing.id}
            icon="trail-sign"
            tone={outing.endAt <= now ? 'brand' : 'info'}
            title={outing.title}
            subtitle={[
              joinDetails(formatPeriod(outing), outing.place),
              joinDetails(
                getGroupName(roster, outing.groupId),
                outing.leaderId && getStaffName(roster, outing.leaderId),
              ),
            ].join('\n')}
            trailing={isUnderWay(outing, now) && <Pill tone="good" label={t('today.now')} />}
          />
        ))}
        {outings.length === 0 && <ListRow icon="trail-sign" title={t('today.noOutings')} titleColor="softText" />}
      </CardList>
      {expandButton}
    </Section>
  );
}

export function OwnShiftsSection({ shifts, date, now }: DayView) {
  const t = useStrings('rollcall');
  const { user } = useProfile();
  const formatPeriod = usePeriodFormatter(date);
  const ownShifts = shifts.filter(({ userId }) => userId === user.id);
  return (
    <Section title={t('today.yourShifts')}>
      <CardList>
        {ownShifts.map((shift) => (
          <ListRow
            key={shift.id}
            icon="time"
            tone="warning"
            title={shift.role}
            subtitle={formatPeriod(shift)}
            trailing={isUnderWay(shift, now) && <Pill tone="good" label={t('today.now')} />}
          />
        ))}
        {ownShifts.length === 0 && <ListRow icon="cafe" title={t('today.noShifts')} titleColor="softText" />}
      </CardList>
    </Section>
  );
}

export function TeamShiftsSection({ roster, shifts, date, now }: DayView) {
  const t = useStrings('rollcall');
  const { user } = useProfile();
  const formatPeriod = usePeriodFormatter(date);
  const teamShifts = shifts.filter(({ userId }) => userId !== user.id);
  const currentFirst = partition(teamShifts, (shift) => isUnderWay(shift, now)).flat();
  const { visibleItems, expandButton } = useTruncatedList(currentFirst, INITIAL_SHIFT_COUNT);
  if (teamShifts.length === 0) return null;
  return (
    <Section title={t('today.teamShifts')}>
      <CardList>
        {visibleItems.map((shift) => (
          <ListRow
            key={shift.id}
            leading={<Avatar name={getStaffName(roster, shift.userId)} />}
            title={getStaffName(roster, shift.userId)}
            subtitle={joinDetails(formatPeriod(shift), shift.role)}
            trailing={isUnderWay(shift, now) && <Pill tone="good" label={t('today.now')} />}
          />
        ))}
      </CardList>
      {expandButton}
    </Section>
  );
}
