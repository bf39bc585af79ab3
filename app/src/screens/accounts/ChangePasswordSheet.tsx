import { changePasswordSchema, MIN_PASSWORD_LENGTH } from '@bunkbell/core/accounts/inputs';
import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { callApi } from '../../api/client';
import { FormSheet } from '../../components/accounts/FormSheet';
import { Button, PasswordField, showToast } from '../../components/common';
import { useForm } from '../../hooks/useForm';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';

export function ChangePasswordSheet({ onClose }: { onClose: () => void }) {
  const t = useStrings('accounts');
  const form = useForm({
    schema: changePasswordSchema,
    initialValues: { currentPassword: '', newPassword: '' },
    onSubmit: async (passwords) => {
      await callApi(accountsRoutes.changePassword, passwords);
      onClose();
      showToast(t('account.passwordChanged'));
    },
  });

  function openForgotPassword(): void {
    onClose();
    openScreen('ForgotPassword');
  }

  return (
    <FormSheet title={t('account.changePassword')} submitLabel={t('common:save')} form={form} onClose={onClose}>
      <PasswordField label={t('fields.currentPassword')} {...form.bindField('currentPassword')} />
      <PasswordField
        kind="newPassword"
        label={t('fields.newPassword')}
        hint={t('fields.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        onSubmit={form.submitForm}
        {...form.bindField('newPassword')}
      />
      <Button compact variant="text" label={t('forgot.title')} onPress={openForgotPassword} />
    </FormSheet>
  );
}
