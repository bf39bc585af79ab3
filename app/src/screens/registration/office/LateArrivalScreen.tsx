import { getFullName } from '@bunkbell/core/registration/child';
import { lateArrivalSchema } from '@bunkbell/core/registration/inputs';
import { officeRoutes } from '@bunkbell/core/registration/office-routes';
import { countAvailablePlaces } from '@bunkbell/core/sessions/schemas';
import { PersonPicker } from '../../../components/accounts/PersonPicker';
import { Button, Column, Notice, PendingScreen, RadioCard, Screen, Section } from '../../../components/common';
import { ChildFields, toChildFormValues } from '../../../components/registration/ChildFields';
import { BLANK_CONTACT, ContactInputs } from '../../../components/registration/ContactFields';
import { useClientId } from '../../../hooks/useClientId';
import { useForm } from '../../../hooks/useForm';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useStrings } from '../../../i18n/useStrings';
import { replaceScreen, useScreenParams } from '../../../navigation/navigate';
import { useApiMutation, useApiQuery } from '../../../services/api-hooks';
import { useSession } from '../../../services/sessions';

const NEW_CHILD_CHOICE = { childId: '', needsContact: true };

interface ChildChoiceProps {
  parentId: string;
  /** Empty for a child who is not on record. */
  value: string;
  onChange: (choice: { childId: string; needsContact: boolean }) => void;
}

function ChildChoice({ parentId, value, onChange }: ChildChoiceProps) {
  const t = useStrings('registration');
  const { formatDate } = useFormatters();
  const children = useApiQuery(officeRoutes.listParentChildren, parentId ? { id: parentId } : null).data?.items ?? [];
  if (children.length === 0) return null;
  return (
    <Column gap="sm" role="radiogroup" aria-label={t('child.title')}>
      {children.map((child) => (
        <RadioCard
          key={child.id}
          label={getFullName(child)}
          description={t('child.born', { date: formatDate(child.dob) })}
          isSelected={value === child.id}
          onSelect={() => onChange({ childId: child.id, needsContact: !child.hasEmergencyContacts })}
        />
      ))}
      <RadioCard label={t('register.newChild')} isSelected={value === ''} onSelect={() => onChange(NEW_CHILD_CHOICE)} />
    </Column>
  );
}

export default function LateArrivalScreen() {
  const t = useStrings('registration');
  const { sessionId } = useScreenParams<'LateArrival'>();
  const id = useClientId();
  const session = useSession(sessionId);
  const registerLateArrival = useApiMutation(officeRoutes.registerLateArrival);
  const form = useForm({
    schema: lateArrivalSchema,
    initialValues: {
      parentId: '',
      ...NEW_CHILD_CHOICE,
      child: toChildFormValues(),
      emergencyContacts: [BLANK_CONTACT],
    },
    toInput: ({ parentId, childId, child, needsContact, emergencyContacts }) => ({
      id,
      sessionId,
      parentId,
      ...(childId ? { childId } : { child }),
      ...(needsContact && { emergencyContacts }),
    }),
    onSubmit: async (input) => {
      const registration = await registerLateArrival(input);
      replaceScreen('RegistrationDetail', { registrationId: registration.id });
    },
  });
  useUnsavedChangesGuard(form);
  if (!session.data) return <PendingScreen title={t('lateArrival.title')} query={session} />;
  const isFull = countAvailablePlaces(session.data) === 0;

  return (
    <Screen
      title={t('lateArrival.title')}
      subtitle={session.data.name}
      footer={
        <Button grow label={t(isFull ? 'lateArrival.waitlist' : 'lateArrival.submit')} onPress={form.submitForm} />
      }
    >
      <Notice tone={isFull ? 'warning' : 'info'} text={t(isFull ? 'lateArrival.full' : 'lateArrival.note')} />
      <PersonPicker
        role="parent"
        label={t('common:role.parent')}
        hint={t('lateArrival.parentHint')}
        {...form.bindField('parentId')}
        onChange={(parentId) => form.setValues({ parentId, ...NEW_CHILD_CHOICE })}
      />
      <Section title={t('child.title')}>
        <ChildChoice parentId={form.values.parentId} value={form.values.childId} onChange={form.setValues} />
        {form.values.childId === '' && <ChildFields bindField={form.bindField} />}
      </Section>
      {form.values.needsContact && (
        <Section title={t('lateArrival.contact')}>
          <ContactInputs bindInput={(name) => form.bindField(`emergencyContacts.0.${name}`)} />
        </Section>
      )}
    </Screen>
  );
}
