import {
  Button,
  FieldError,
  IconButton,
  Row,
  Segmented,
  TextField,
  TileGrid,
  TimeField,
} from '../../components/common';
import type { Form } from '../../hooks/useForm';
import { useStrings } from '../../i18n/useStrings';

const SUGGESTED_TIMES = ['08:00', '20:00', '13:00', '18:00'];

interface ScheduleValues {
  prn: boolean;
  times: string[];
  minIntervalHours: string;
  maxDailyDoses: string;
}

type ScheduleFieldsProps = Pick<Form<ScheduleValues>, 'bindField'>;

function TimeFields({ bindField }: ScheduleFieldsProps) {
  const t = useStrings('medical');
  const { value: times, onChange, error } = bindField('times');
  const suggestedTime = SUGGESTED_TIMES.find((time) => !times.includes(time)) ?? '';
  return (
    <>
      {times.map((_, index) => (
        <Row key={index} gap="xs" align="flex-start">
          <TimeField
            grow
            hidesLabel
            label={t('order.timeNumber', { number: index + 1 })}
            {...bindField(`times.${index}`)}
          />
          <IconButton
            icon="trash-outline"
            label={t('order.removeTime', { number: index + 1 })}
            onPress={() => onChange(times.filter((_time, otherIndex) => otherIndex !== index))}
          />
        </Row>
      ))}
      <FieldError message={error} />
      <Button
        compact
        variant="secondary"
        icon="add"
        label={t('order.addTime')}
        onPress={() => onChange([...times, suggestedTime])}
      />
    </>
  );
}

export function OrderScheduleFields({ bindField }: ScheduleFieldsProps) {
  const t = useStrings('medical');
  const prn = bindField('prn');
  const options = [
    { value: 'scheduled', label: t('order.scheduled') },
    { value: 'prn', label: t('tabs.prn') },
  ];
  return (
    <>
      <Segmented
        options={options}
        value={prn.value ? 'prn' : 'scheduled'}
        onChange={(value) => prn.onChange(value === 'prn')}
      />
      {prn.value ? (
        <TileGrid minTileWidth={150}>
          <TextField
            kind="decimal"
            label={t('order.minInterval')}
            placeholder={t('order.noLimit')}
            {...bindField('minIntervalHours')}
          />
          <TextField
            kind="integer"
            label={t('order.maxDaily')}
            placeholder={t('order.noLimit')}
            {...bindField('maxDailyDoses')}
          />
        </TileGrid>
      ) : (
        <TimeFields bindField={bindField} />
      )}
    </>
  );
}
