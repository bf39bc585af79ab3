import type { Session } from '@bunkbell/core/sessions/schemas';
import type { FieldBinding } from '../../hooks/useForm';
import { useStrings } from '../../i18n/useStrings';
import { CardList, Checkbox, Field } from '../common';
import { Amount } from './Amount';

/** The session's optional extras. `value` holds the chosen ids. */
export function ExtrasPicker({ extras, value, onChange, error }: Pick<Session, 'extras'> & FieldBinding<string[]>) {
  const t = useStrings('billing');
  if (extras.length === 0) return null;

  function toggleExtra(toggledId: string, isChosen: boolean): void {
    onChange(extras.map(({ id }) => id).filter((id) => (id === toggledId ? isChosen : value.includes(id))));
  }

  return (
    <Field optional label={t('extras')} error={error}>
      <CardList>
        {extras.map(({ id, label, amountMinor }) => (
          <Checkbox
            key={id}
            label={label}
            value={value.includes(id)}
            onChange={(isChosen) => toggleExtra(id, isChosen)}
            trailing={<Amount amountMinor={amountMinor} />}
          />
        ))}
      </CardList>
    </Field>
  );
}
