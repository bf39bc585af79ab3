import type { RouteInput } from '@bunkbell/core/common/route';
import { scheduleRoutes } from '@bunkbell/core/schedule/routes';
import { wallClockPeriodSchema, type WallClockPeriod } from '@bunkbell/core/schedule/schemas';
import type { ReactNode } from 'react';
import { Button, confirmAction, Notice, SelectField, Sheet, TileGrid, TimeField } from '../../components/common';
import type { FieldBinding, Form } from '../../hooks/useForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { useApiQuery } from '../../services/api-hooks';
import { listSessionDates, type ScheduleSheetProps } from './schedule-entry';

type ClashInput = RouteInput<typeof scheduleRoutes.listClashes>;

interface EntrySheetProps extends Omit<ScheduleSheetProps, 'date'> {
  title: string;
  form: Pick<Form<WallClockPeriod>, 'values' | 'isDirty' | 'submitForm'> & {
    bindField: (name: keyof WallClockPeriod) => FieldBinding<string>;
  };
  /** Who or what the entry needs, for the clash warning. */
  clashSubject: Omit<ClashInput, keyof WallClockPeriod>;
  /** Given for an entry that is already saved. */
  deletion?: { name: string; deleteEntry: () => Promise<unknown> };
  children: ReactNode;
}

function ClashNotices({ input }: { input: ClashInput }) {
  const t = useStrings('schedule');
  const { formatTime } = useFormatters();
  const clashes = useApiQuery(scheduleRoutes.listClashes, input, { keepsPreviousData: true }).data?.clashes;
  return clashes?.map(({ id, subjectName, title, startAt, endAt }) => {
    const time = t('timeRange', { start: formatTime(startAt), end: formatTime(endAt) });
    return <Notice key={id} tone="warning" text={t('clashText', { subjectName, title, time })} />;
  });
}

/** The day, times, clash warning and buttons that the outing and shift forms share. */
export function EntrySheet({ title, session, form, clashSubject, deletion, onClose, children }: EntrySheetProps) {
  const t = useStrings('schedule');
  const { formatDate } = useFormatters();
  const period = wallClockPeriodSchema.safeParse(form.values).data;
  const dateOptions = listSessionDates(session).map((value) => ({
    value,
    label: formatDate(value, 'weekdayDayMonth'),
  }));

  async function confirmDelete(): Promise<void> {
    if (!deletion) return;
    const isConfirmed = await confirmAction({
      title: t('form.deleteTitle', { name: deletion.name }),
      text: t('form.deleteText'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await deletion.deleteEntry();
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedChanges={form.isDirty}
      footer={
        <>
          {deletion && <Button variant="dangerOutline" label={t('common:delete')} onPress={confirmDelete} />}
          <Button grow label={t('common:save')} onPress={form.submitForm} />
        </>
      }
    >
      {children}
      <SelectField label={t('form.date')} options={dateOptions} {...form.bindField('date')} />
      <TileGrid minTileWidth={120}>
        <TimeField label={t('form.startTime')} {...form.bindField('startTime')} />
        <TimeField
          label={t('form.endTime')}
          hint={period && period.endTime <= period.startTime ? t('form.endsNextDay') : undefined}
          {...form.bindField('endTime')}
        />
      </TileGrid>
      {period && <ClashNotices input={{ ...period, ...clashSubject }} />}
    </Sheet>
  );
}
