import { childRoutes } from '@bunkbell/core/registration/child-routes';
import { childFormSchema } from '@bunkbell/core/registration/form-steps';
import type { Child } from '@bunkbell/core/registration/schemas';
import { FormSheet } from '../../../components/accounts/FormSheet';
import { showToast } from '../../../components/common';
import { ChildFields, toChildFormValues } from '../../../components/registration/ChildFields';
import { useForm } from '../../../hooks/useForm';
import { useStrings } from '../../../i18n/useStrings';
import { useApiMutation } from '../../../services/api-hooks';

export function ChildDetailsSheet({ child, onClose }: { child: Child; onClose: () => void }) {
  const t = useStrings('registration');
  const updateChild = useApiMutation(childRoutes.updateChild);
  const form = useForm({
    schema: childFormSchema,
    initialValues: { child: toChildFormValues(child) },
    onSubmit: async (input) => {
      await updateChild({ id: child.id, ...input.child });
      onClose();
      showToast(t('common:saved'));
    },
  });
  return (
    <FormSheet title={t('child.edit')} submitLabel={t('common:save')} form={form} onClose={onClose}>
      <ChildFields bindField={form.bindField} />
    </FormSheet>
  );
}
