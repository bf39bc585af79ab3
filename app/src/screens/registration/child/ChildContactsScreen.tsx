import { getFullName } from '@bunkbell/core/registration/child';
import { childRoutes } from '@bunkbell/core/registration/child-routes';
import { contactsFormSchema } from '@bunkbell/core/registration/form-steps';
import type { Child } from '@bunkbell/core/registration/schemas';
import { Button, PendingScreen, Screen, showToast } from '../../../components/common';
import { BLANK_CONTACT, ContactFields, type ContactFormValues } from '../../../components/registration/ContactFields';
import { useForm } from '../../../hooks/useForm';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useStrings } from '../../../i18n/useStrings';
import { goBack, useScreenParams } from '../../../navigation/navigate';
import { useApiMutation } from '../../../services/api-hooks';
import { useChild } from '../../../services/registration';

function ContactsForm({ child }: { child: Child }) {
  const t = useStrings('registration');
  const updateChild = useApiMutation(childRoutes.updateChild);
  const initialValues: ContactFormValues = {
    emergencyContacts: child.emergencyContacts.length > 0 ? child.emergencyContacts : [BLANK_CONTACT],
    collectors: child.collectors,
  };
  const form = useForm({
    schema: contactsFormSchema,
    initialValues,
    onSubmit: async (contacts) => {
      await updateChild({ id: child.id, ...contacts });
      goBack();
      showToast(t('common:saved'));
    },
  });
  useUnsavedChangesGuard(form);
  return (
    <Screen
      title={t('child.contacts')}
      subtitle={getFullName(child)}
      footer={<Button grow label={t('common:save')} onPress={form.submitForm} />}
    >
      <ContactFields bindField={form.bindField} />
    </Screen>
  );
}

export default function ChildContactsScreen() {
  const t = useStrings('registration');
  const child = useChild(useScreenParams<'ChildContacts'>().childId);
  return child.data ? <ContactsForm child={child.data} /> : <PendingScreen title={t('child.contacts')} query={child} />;
}
