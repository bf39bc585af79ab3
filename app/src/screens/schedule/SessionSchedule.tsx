import { scheduleRoutes } from '@bunkbell/core/schedule/routes';
import type { DaySchedule } from '@bunkbell/core/schedule/schemas';
import type { Session } from '@bunkbell/core/sessions/schemas';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Card,
  CardList,
  joinDetails,
  ListRow,
  ListScreen,
  Notice,
  Segmented,
  Text,
} from '../../components/common';
import { DayPicker } from '../../components/rollcall/DayPicker';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { useApiQuery } from '../../services/api-hooks';
import { CopyDaySheet } from './CopyDaySheet';
import { EntryRow, useEntryColumns } from './EntryRow';
import { OutingSheet } from './OutingSheet';
import { RollCallTimesSheet } from './RollCallTimesSheet';
import { isOuting, type ScheduledOuting, type ScheduledShift, type ScheduleEntry } from './schedule-entry';
import { ShiftSheet } from './ShiftSheet';

type OpenSheet =
  | { kind: 'outings'; outing?: ScheduledOuting }
  | { kind: 'shifts'; shift?: ScheduledShift }
  | { kind: 'copy' | 'rollCalls' };

function OffDutyCard({ schedule }: { schedule: DaySchedule }) {
  const t = useStrings('schedule');
  const onDutyIds = new Set(schedule.shifts.map((shift) => shift.userId));
  const names = schedule.staff.filter(({ id }) => !onDutyIds.has(id)).map(({ name }) => name);
  if (onDutyIds.size === 0 || names.length === 0) return null;
  return (
    <Card>
      <Text variant="overline" color="softText">
        {t('shifts.offDuty')}
      </Text>
      <Text>{names.join(', ')}</Text>
    </Card>
  );
}

/** `children` is shown above the day's plans. */
export function SessionSchedule({ session, children }: { session: Session; children: ReactNode }) {
  const t = useStrings('schedule');
  const { getToday, formatDate } = useFormatters();
  const { startDate, endDate } = session;
  const [date, setDate] = useState(getToday() >= startDate && getToday() <= endDate ? getToday() : startDate);
  const [tab, setTab] = useState<'outings' | 'shifts'>('outings');
  const [sheet, setSheet] = useState<OpenSheet>();
  const { data: schedule, error, refetch } = useApiQuery(scheduleRoutes.getDaySchedule, { id: session.id, date });
  const columns = useEntryColumns(tab, date);

  const { outings = [], shifts = [] } = schedule ?? {};
  const clashCount = [...outings, ...shifts].filter((entry) => entry.clashes.length > 0).length;
  const sheetProps = { session, date, onClose: () => setSheet(undefined) };
  const editEntry = (entry: ScheduleEntry) =>
    setSheet(isOuting(entry) ? { kind: 'outings', outing: entry } : { kind: 'shifts', shift: entry });

  return (
    <>
      <ListScreen<ScheduleEntry>
        title={t('title')}
        subtitle={formatDate(date, 'weekdayDayMonth')}
        hero={<DayPicker startDate={startDate} endDate={endDate} value={date} onChange={setDate} />}
        actions={[
          startDate !== endDate && {
            icon: 'copy-outline',
            label: t('copy.action'),
            onPress: () => setSheet({ kind: 'copy' }),
          },
        ]}
        query={{ data: schedule?.[tab], error, refetch }}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <EntryRow entry={entry} date={date} onPress={() => editEntry(entry)} />}
        table={{ columns, onPressRow: editEntry }}
        empty={{
          icon: tab === 'outings' ? 'trail-sign' : 'time',
          title: t(`${tab}.emptyTitle`),
          text: t(`${tab}.emptyText`),
        }}
        afterItems={tab === 'shifts' && schedule && <OffDutyCard schedule={schedule} />}
        footer={
          <Button
            grow
            icon="add"
            label={t(`${tab}.add`)}
            disabled={!schedule}
            onPress={() => setSheet({ kind: tab })}
          />
        }
      >
        {children}
        <CardList>
          <ListRow
            icon="checkmark-done"
            tone="good"
            title={t('rollCalls.title')}
            subtitle={joinDetails(...session.rollCallTimes) || t('rollCalls.none')}
            onPress={() => setSheet({ kind: 'rollCalls' })}
          />
        </CardList>
        {clashCount > 0 && <Notice tone="warning" text={t('clashCount', { count: clashCount })} />}
        <Segmented
          value={tab}
          onChange={setTab}
          options={[
            { value: 'outings', label: t('outings.tab', { count: outings.length }) },
            { value: 'shifts', label: t('shifts.tab', { count: shifts.length }) },
          ]}
        />
      </ListScreen>
      {sheet?.kind === 'outings' && schedule && (
        <OutingSheet {...sheetProps} schedule={schedule} outing={sheet.outing} />
      )}
      {sheet?.kind === 'shifts' && schedule && <ShiftSheet {...sheetProps} schedule={schedule} shift={sheet.shift} />}
      {sheet?.kind === 'copy' && <CopyDaySheet {...sheetProps} />}
      {sheet?.kind === 'rollCalls' && <RollCallTimesSheet {...sheetProps} />}
    </>
  );
}
