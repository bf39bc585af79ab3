import { inviteSchema } from '@bunkbell/core/accounts/inputs';
import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import type { Person } from '@bunkbell/core/accounts/schemas';
import { AccountStatusPill } from '../../components/accounts/AccountStatusPill';
import { describeRoles } from '../../components/accounts/describe-person';
import { GuardiansCard } from '../../components/accounts/GuardiansCard';
import {
  Button,
  CardList,
  DetailRow,
  Notice,
  PendingScreen,
  Screen,
  Section,
  showToast,
} from '../../components/common';
import { useForm } from '../../hooks/useForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useStrings } from '../../i18n/useStrings';
import { useScreenParams } from '../../navigation/navigate';
import { useApiMutation, useApiQuery } from '../../services/api-hooks';
import { PersonAccessCard } from './PersonAccessCard';
import { RolesField } from './RolesField';
import { UserSummary } from './UserSummary';

const rolesFormSchema = inviteSchema.pick({ roles: true });

function RolesForm({ person }: { person: Person }) {
  const t = useStrings('accounts');
  const updateUser = useApiMutation(accountsRoutes.updateUser);
  const form = useForm({
    schema: rolesFormSchema,
    initialValues: { roles: person.roles },
    onSubmit: async ({ roles }) => {
      await updateUser({ id: person.id, roles });
      form.resetForm({ roles });
      showToast(t('common:saved'));
    },
  });
  useUnsavedChangesGuard(form);
  return (
    <Section title={t('fields.roles')}>
      <RolesField hidesLabel {...form.bindField('roles')} />
      {form.isDirty && <Button label={t('person.saveRoles')} onPress={form.submitForm} />}
    </Section>
  );
}

export default function PersonScreen() {
  const t = useStrings('accounts');
  const { formatInstant } = useFormatters();
  const personQuery = useApiQuery(accountsRoutes.getUser, { id: useScreenParams<'Person'>().userId });
  if (!personQuery.data) return <PendingScreen title={t('person.title')} query={personQuery} />;
  const person = personQuery.data;
  const { phone, status, invitedAt, lastActiveAt } = person;
  const situation = person.inviteProblem ?? status;

  return (
    <Screen
      title={t('person.title')}
      subtitle={describeRoles(person.roles)}
      hero={
        <UserSummary user={person}>
          <AccountStatusPill person={person} />
        </UserSummary>
      }
    >
      {situation !== 'active' && situation !== 'invited' && (
        <Notice tone="warning" text={t(`person.notices.${situation}`)} />
      )}
      <CardList>
        {phone ? <DetailRow label={t('fields.phone')} value={phone} /> : null}
        {status === 'invited' && invitedAt ? (
          <DetailRow label={t('person.invitedAt')} value={formatInstant(invitedAt)} />
        ) : null}
        {lastActiveAt ? <DetailRow label={t('person.lastActive')} value={formatInstant(lastActiveAt)} /> : null}
      </CardList>
      {status !== 'removed' && <RolesForm key={`${person.id}:${person.roles.join()}`} person={person} />}
      {person.children.map(({ id, name }) => (
        <GuardiansCard key={id} childId={id} title={t('person.guardiansOf', { name })} />
      ))}
      <PersonAccessCard person={person} />
    </Screen>
  );
}
