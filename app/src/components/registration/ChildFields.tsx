import { addCalendarDays } from '@bunkbell/core/common/dates';
import { GENDERS } from '@bunkbell/core/registration/child';
import type { Child } from '@bunkbell/core/registration/schemas';
import type { Form } from '../../hooks/useForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { DateField, SelectField, TextField, TileGrid } from '../common';

const MIN_FIELD_WIDTH = 160;
const TYPICAL_AGE_DAYS = 10 * 365;

export function toChildFormValues(child: Partial<Child> = {}) {
  const { firstName = '', lastName = '', dob = '' } = child;
  return { firstName, lastName, dob, gender: child.gender ?? '' };
}
export type ChildFormValues = ReturnType<typeof toChildFormValues>;

export function ChildFields({ bindField }: Pick<Form<{ child: ChildFormValues }>, 'bindField'>) {
  const t = useStrings('registration');
  const { getToday } = useFormatters();
  const genderOptions = GENDERS.map((value) => ({ value, label: t(`common:gender.${value}`) }));
  return (
    <>
      <TileGrid minTileWidth={MIN_FIELD_WIDTH}>
        <TextField kind="name" label={t('fields.firstName')} {...bindField('child.firstName')} />
        <TextField kind="name" label={t('fields.lastName')} {...bindField('child.lastName')} />
      </TileGrid>
      <TileGrid minTileWidth={MIN_FIELD_WIDTH}>
        <DateField
          label={t('fields.dob')}
          maxDate={getToday()}
          startDate={addCalendarDays(getToday(), -TYPICAL_AGE_DAYS)}
          {...bindField('child.dob')}
        />
        <SelectField label={t('fields.gender')} options={genderOptions} {...bindField('child.gender')} />
      </TileGrid>
    </>
  );
}
