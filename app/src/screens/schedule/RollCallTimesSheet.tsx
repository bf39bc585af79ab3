import { scheduleRoutes } from '@bunkbell/core/schedule/routes';
import { MAX_ROLL_CALL_TIMES, rollCallTimesSchema } from '@bunkbell/core/schedule/schemas';
import { FormSheet } from '../../components/accounts/FormSheet';
import { Button, IconButton, Row, Text, TimeField } from '../../components/common';
import { useForm } from '../../hooks/useForm';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation } from '../../services/api-hooks';
import type { ScheduleSheetProps } from './schedule-entry';

export function RollCallTimesSheet({ session, onClose }: ScheduleSheetProps) {
  const t = useStrings('schedule');
  const setRollCallTimes = useApiMutation(scheduleRoutes.setRollCallTimes);
  const form = useForm({
    schema: rollCallTimesSchema,
    initialValues: { times: session.rollCallTimes },
    onSubmit: (fields) => setRollCallTimes({ ...fields, id: session.id }).then(onClose),
  });
  const { times } = form.values;

  return (
    <FormSheet title={t('rollCalls.title')} submitLabel={t('common:save')} form={form} onClose={onClose}>
      <Text color="softText">{t('rollCalls.text')}</Text>
      {times.map((_time, index) => (
        <Row key={index} gap="sm" align="flex-start">
          <TimeField
            grow
            hidesLabel
            label={t('rollCalls.time', { number: index + 1 })}
            {...form.bindField(`times.${index}`)}
          />
          <IconButton
            icon="trash-outline"
            label={t('rollCalls.remove', { number: index + 1 })}
            onPress={() => form.setValues({ times: times.filter((_other, otherIndex) => otherIndex !== index) })}
          />
        </Row>
      ))}
      {times.length < MAX_ROLL_CALL_TIMES && (
        <Button
          variant="secondary"
          icon="add"
          label={t('rollCalls.add')}
          onPress={() => form.setValues({ times: [...times, ''] })}
        />
      )}
    </FormSheet>
  );
}
