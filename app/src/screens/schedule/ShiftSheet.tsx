import { scheduleRoutes } from '@bunkbell/core/schedule/routes';
import { shiftFieldsSchema, wallClockPeriodSchema, type DaySchedule } from '@bunkbell/core/schedule/schemas';
import { Chip, Row, SelectField, TextField } from '../../components/common';
import { useClientId } from '../../hooks/useClientId';
import { useForm } from '../../hooks/useForm';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation } from '../../services/api-hooks';
import { EntrySheet } from './EntrySheet';
import type { ScheduledShift, ScheduleSheetProps } from './schedule-entry';
import { useWallClockPeriod } from './useWallClockPeriod';

const MAX_ROLE_SUGGESTIONS = 4;

const shiftFormSchema = shiftFieldsSchema.extend(wallClockPeriodSchema.shape);

interface ShiftSheetProps extends ScheduleSheetProps {
  schedule: DaySchedule;
  shift?: ScheduledShift;
}

export function ShiftSheet({ session, date, schedule, shift, onClose }: ShiftSheetProps) {
  const t = useStrings('schedule');
  const toWallClockPeriod = useWallClockPeriod();
  const newId = useClientId();
  const id = shift?.id ?? newId;
  const saveShift = useApiMutation(shift ? scheduleRoutes.updateShift : scheduleRoutes.createShift);
  const deleteShift = useApiMutation(scheduleRoutes.deleteShift);
  const form = useForm({
    schema: shiftFormSchema,
    initialValues: {
      userId: shift?.userId ?? '',
      role: shift?.role ?? '',
      date,
      startTime: '08:00',
      endTime: '16:00',
      ...(shift && toWallClockPeriod(shift)),
    },
    onSubmit: (fields) => saveShift({ ...fields, id, sessionId: session.id }).then(onClose),
  });
  const suggestedRoles = [...new Set(schedule.shifts.map(({ role }) => role))].slice(0, MAX_ROLE_SUGGESTIONS);

  return (
    <EntrySheet
      title={t(shift ? 'shifts.edit' : 'shifts.add')}
      session={session}
      form={form}
      clashSubject={{ id, userId: form.values.userId || undefined }}
      deletion={shift && { name: shift.role, deleteEntry: () => deleteShift({ id }) }}
      onClose={onClose}
    >
      <SelectField
        label={t('shifts.person')}
        icon="person-outline"
        options={schedule.staff.map((person) => ({ value: person.id, label: person.name }))}
        {...form.bindField('userId')}
      />
      <TextField label={t('shifts.role')} {...form.bindField('role')} />
      {!shift && suggestedRoles.length > 0 && (
        <Row wrap gap="sm">
          {suggestedRoles.map((role) => (
            <Chip
              key={role}
              label={role}
              isSelected={role === form.values.role}
              onPress={() => form.setValues({ role })}
            />
          ))}
        </Row>
      )}
    </EntrySheet>
  );
}
