import { ownDetailsSchema } from '@bunkbell/core/accounts/inputs';
import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { useForm } from '../../hooks/useForm';
import { useProfile } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation } from '../../services/api-hooks';
import { refreshProfile } from '../../services/sign-in';
import { showToast, TextField } from '../common';
import { FormSheet } from './FormSheet';

export function OwnDetailsSheet({ onClose }: { onClose: () => void }) {
  const t = useStrings('accounts');
  const { user } = useProfile();
  const updateProfile = useApiMutation(accountsRoutes.updateProfile);
  const form = useForm({
    schema: ownDetailsSchema,
    initialValues: { name: user.name, phone: user.phone ?? '' },
    toInput: ({ name, phone }) => ({ name, phone: phone.trim() || null }),
    onSubmit: async (details) => {
      await updateProfile(details);
      await refreshProfile();
      onClose();
      showToast(t('common:saved'));
    },
  });
  return (
    <FormSheet title={t('account.nameAndPhone')} submitLabel={t('common:save')} form={form} onClose={onClose}>
      <TextField kind="name" label={t('fields.name')} {...form.bindField('name')} />
      <TextField
        optional
        kind="phone"
        label={t('fields.phone')}
        hint={t('account.phoneHint')}
        {...form.bindField('phone')}
      />
    </FormSheet>
  );
}
