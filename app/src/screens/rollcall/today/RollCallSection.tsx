import { isOnDate } from '@bunkbell/core/rollcall/day-plan';
import { listGroupStatuses } from '@bunkbell/core/rollcall/group-status';
import { CardList, joinDetails, ListRow, Section, Text } from '../../../components/common';
import { useHasRole, useProfile } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import { useRollCalls } from '../../../services/rollcall';
import { AttentionSection } from './AttentionSection';
import type { DayView } from './day-view';
import { RollCallTiles } from './RollCallTiles';

function CurrentRollCalls({ roster, date, now }: DayView) {
  const t = useStrings('rollcall');
  const { user } = useProfile();
  const isCoordinator = useHasRole('coordinator');
  const statuses = listGroupStatuses(roster, useRollCalls(roster.session.id), now, user.id);
  const nextSlot = roster.rollCallSlots.find((slot) => slot.date === date && slot.dueAt > now);
  const nextTime = nextSlot && (
    <Text variant="small" color="softText">
      {t('today.nextAt', { time: nextSlot.time })}
    </Text>
  );
  return (
    <>
      {isCoordinator && <AttentionSection roster={roster} statuses={statuses} />}
      <Section title={t('rollCall')} action={nextTime}>
        <RollCallTiles roster={roster} statuses={statuses} />
      </Section>
    </>
  );
}

function OtherDayRollCalls({ roster, date }: DayView) {
  const t = useStrings('rollcall');
  const { timezone } = useProfile().organisation;
  const count = useRollCalls(roster.session.id).filter(({ startedAt }) => isOnDate(startedAt, date, timezone)).length;
  const times = roster.rollCallSlots.filter((slot) => slot.date === date).map(({ time }) => time);
  return (
    <Section title={t('rollCall')}>
      <CardList>
        <ListRow
          icon="alarm"
          title={t(times.length > 0 ? 'today.scheduled' : 'today.noneScheduled')}
          subtitle={joinDetails(...times)}
        />
        {count > 0 && (
          <ListRow
            icon="checkmark-done"
            tone="good"
            title={t('today.taken', { count })}
            onPress={() => openScreen('RollCalls', { date })}
          />
        )}
      </CardList>
    </Section>
  );
}

export function RollCallSection(day: DayView) {
  return day.isToday ? <CurrentRollCalls {...day} /> : <OtherDayRollCalls {...day} />;
}
