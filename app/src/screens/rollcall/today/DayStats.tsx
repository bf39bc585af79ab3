import { isUnderWay } from '@bunkbell/core/rollcall/day-plan';
import { StatTile, TileGrid } from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProfile } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import type { DayView } from './day-view';

function ShiftTile({ shifts, now }: DayView) {
  const t = useStrings('rollcall');
  const { user } = useProfile();
  const { formatTime } = useFormatters();
  const shift = shifts.find(({ userId, endAt }) => userId === user.id && endAt > now);
  if (!shift) return <StatTile icon="time" tone="warning" value={t('today.off')} label={t('today.yourShift')} />;
  const isOnShift = isUnderWay(shift, now);
  const time = formatTime(isOnShift ? shift.endAt : shift.startAt);
  return (
    <StatTile icon="time" tone="warning" value={time} label={t(isOnShift ? 'today.shiftEnds' : 'today.shiftStarts')} />
  );
}

export function DayStats(day: DayView) {
  const t = useStrings('rollcall');
  const children = day.roster.children.filter(({ status }) => status === 'checkedIn');
  const currentOutings = day.outings.filter((outing) => isUnderWay(outing, day.now));
  const outingGroupIds = new Set<string | null>(currentOutings.map(({ groupId }) => groupId));
  const onOutingCount = children.filter(({ groupId }) => outingGroupIds.has(groupId)).length;
  return (
    <TileGrid>
      <StatTile
        icon="people"
        tone="good"
        value={children.length}
        label={t('common:registrationStatus.checkedIn')}
        onPress={() => openScreen('Children')}
      />
      <StatTile icon="walk" tone="info" value={onOutingCount} label={t('today.onOutings')} />
      <ShiftTile {...day} />
    </TileGrid>
  );
}
