import { scheduleRoutes } from '@bunkbell/core/schedule/routes';
import { xor } from 'es-toolkit/array';
import { FormSheet } from '../../components/accounts/FormSheet';
import { Checkbox, Chip, Field, Row, showToast, TileGrid } from '../../components/common';
import { useForm } from '../../hooks/useForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation } from '../../services/api-hooks';
import { listSessionDates, type ScheduleSheetProps } from './schedule-entry';

export function CopyDaySheet({ session, date, onClose }: ScheduleSheetProps) {
  const t = useStrings('schedule');
  const { formatDate } = useFormatters();
  const copyDay = useApiMutation(scheduleRoutes.copyScheduleDay);
  const form = useForm({
    schema: scheduleRoutes.copyScheduleDay.input,
    initialValues: {
      id: session.id,
      fromDate: date,
      toDates: [] as string[],
      includesOutings: true,
      includesShifts: true,
    },
    async onSubmit(input) {
      const { outingCount, shiftCount } = await copyDay(input);
      onClose();
      showToast(t('copy.done', { count: outingCount + shiftCount }));
    },
  });
  const { value: toDates, onChange: setToDates, error } = form.bindField('toDates');
  const otherDates = listSessionDates(session).filter((sessionDate) => sessionDate !== date);
  const laterDates = otherDates.filter((otherDate) => otherDate > date);
  const areLaterDatesSelected = laterDates.every((laterDate) => toDates.includes(laterDate));

  return (
    <FormSheet
      title={t('copy.title', { date: formatDate(date, 'weekday') })}
      submitLabel={t('copy.submit')}
      form={form}
      onClose={onClose}
    >
      <TileGrid>
        <Checkbox label={t('copy.outings')} {...form.bindField('includesOutings')} />
        <Checkbox label={t('copy.shifts')} {...form.bindField('includesShifts')} />
      </TileGrid>
      <Field label={t('copy.targets')} hint={t('copy.hint')} error={error}>
        <Row wrap gap="sm">
          {otherDates.map((otherDate) => (
            <Chip
              key={otherDate}
              label={`${formatDate(otherDate, 'shortWeekday')} ${formatDate(otherDate, 'short')}`}
              isSelected={toDates.includes(otherDate)}
              onPress={() => setToDates(xor(toDates, [otherDate]))}
            />
          ))}
          {laterDates.length > 1 && (
            <Chip
              label={t('copy.allLaterDays')}
              isSelected={areLaterDatesSelected}
              onPress={() => setToDates(areLaterDatesSelected ? [] : laterDates)}
            />
          )}
        </Row>
      </Field>
    </FormSheet>
  );
}
