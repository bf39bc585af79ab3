import { ALL_ROLES, type Role } from '@bunkbell/core/accounts/roles';
import { CardList, Checkbox, Field } from '../../components/common';
import type { FieldBinding } from '../../hooks/useForm';
import { useStrings } from '../../i18n/useStrings';

export function RolesField({ value, onChange, ...fieldProps }: FieldBinding<Role[]> & { hidesLabel?: boolean }) {
  const t = useStrings('accounts');
  function setRole(changedRole: Role, isHeld: boolean): void {
    onChange(ALL_ROLES.filter((role) => (role === changedRole ? isHeld : value.includes(role))));
  }
  return (
    <Field label={t('fields.roles')} {...fieldProps}>
      <CardList>
        {ALL_ROLES.map((role) => (
          <Checkbox
            key={role}
            label={t(`common:role.${role}`)}
            description={t(`roleDescriptions.${role}`)}
            value={value.includes(role)}
            onChange={(isHeld) => setRole(role, isHeld)}
          />
        ))}
      </CardList>
    </Field>
  );
}
