import { consentsFormSchema } from '@bunkbell/core/registration/form-steps';
import { registrationRoutes } from '@bunkbell/core/registration/routes';
import type { FamilyRegistration } from '@bunkbell/core/registration/schemas';
import { Button, joinDetails, Notice, PendingScreen, Screen, showToast } from '../../../components/common';
import { ConsentFields, toConsentsInput, type TickedConsents } from '../../../components/registration/ConsentFields';
import { useForm } from '../../../hooks/useForm';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useStrings } from '../../../i18n/useStrings';
import { goBack, useScreenParams } from '../../../navigation/navigate';
import { useApiMutation } from '../../../services/api-hooks';
import { useChild } from '../../../services/registration';

function ConsentsForm({ firstName, registration }: { firstName: string; registration: FamilyRegistration }) {
  const t = useStrings('registration');
  const setConsents = useApiMutation(registrationRoutes.setConsents);
  const { id, session } = registration;
  const grantedRecords = registration.consents.filter((record) => record.granted);
  const tickedConsents: TickedConsents = Object.fromEntries(grantedRecords.map(({ key, text }) => [key, text]));
  const form = useForm({
    schema: consentsFormSchema,
    initialValues: { consents: tickedConsents },
    toInput: (values) => toConsentsInput(session.consents, values.consents),
    onSubmit: async ({ consents, consentTexts }) => {
      await setConsents({ id, consents, consentTexts });
      goBack();
      showToast(t('consents.saved'));
    },
  });
  useUnsavedChangesGuard(form);
  return (
    <Screen
      title={t('consents.title')}
      subtitle={joinDetails(firstName, session.name)}
      footer={<Button grow label={t('common:save')} onPress={form.submitForm} />}
    >
      <ConsentFields consents={session.consents} bindField={form.bindField} />
    </Screen>
  );
}

export default function ChildConsentsScreen() {
  const t = useStrings('registration');
  const { childId, registrationId } = useScreenParams<'ChildConsents'>();
  const child = useChild(childId);
  if (!child.data) return <PendingScreen title={t('consents.title')} query={child} />;
  const registration = child.data.registrations.find(({ id }) => id === registrationId);
  if (registration) return <ConsentsForm firstName={child.data.firstName} registration={registration} />;
  return (
    <Screen title={t('consents.title')}>
      <Notice tone="warning" text={t('consents.notFound')} />
    </Screen>
  );
}
