import { organisationFieldsSchema } from '@bunkbell/core/accounts/inputs';
import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import {
  Button,
  Card,
  confirmAction,
  PendingScreen,
  Screen,
  Section,
  SelectField,
  showToast,
  Text,
  TextField,
} from '../../components/common';
import { useForm } from '../../hooks/useForm';
import { useProfile } from '../../hooks/useProfile';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useStrings } from '../../i18n/useStrings';
import { goBack } from '../../navigation/navigate';
import { useApiMutation, useApiQuery } from '../../services/api-hooks';
import { refreshProfile } from '../../services/sign-in';

function formatTimeZone(timezone: string): string {
  return timezone.replace(/_/g, ' ').replace(/\//g, ' / ');
}

export default function OrganisationSettingsScreen() {
  const t = useStrings('accounts');
  const { organisation } = useProfile();
  const regionOptions = useApiQuery(accountsRoutes.getRegionOptions, {});
  const isCurrencyLocked = useApiQuery(accountsRoutes.getSetup, {}).data?.isCurrencyLocked;
  const updateOrganisation = useApiMutation(accountsRoutes.updateOrganisation);

  function confirmTimeZone(timezone: string): Promise<boolean> {
    return confirmAction({
      icon: 'time',
      title: t('settings.timezoneTitle', { timezone: formatTimeZone(timezone) }),
      text: t('settings.timezoneText'),
      confirmLabel: t('settings.timezoneConfirm'),
    });
  }

  const form = useForm({
    schema: organisationFieldsSchema,
    initialValues: {
      ...organisation,
      contactEmail: organisation.contactEmail ?? '',
      contactPhone: organisation.contactPhone ?? '',
    },
    toInput: (values) => ({
      ...values,
      contactEmail: values.contactEmail.trim() || null,
      contactPhone: values.contactPhone.trim() || null,
    }),
    onSubmit: async (fields) => {
      if (fields.timezone !== organisation.timezone && !(await confirmTimeZone(fields.timezone))) return;
      await updateOrganisation(fields);
      await refreshProfile();
      goBack();
      showToast(t('common:saved'));
    },
  });
  useUnsavedChangesGuard(form);

  if (!regionOptions.data) return <PendingScreen title={t('settings.title')} query={regionOptions} />;
  // The stored zone may be an alias, such as UTC, that the server's list leaves out.
  const timezones = [...new Set([...regionOptions.data.timezones, organisation.timezone])].sort();
  const currencyOptions = regionOptions.data.currencies
    .map(({ code, name }) => ({ value: code, label: `${name} (${code})` }))
    .sort((first, second) => first.label.localeCompare(second.label));

  return (
    <Screen
      title={t('settings.title')}
      subtitle={organisation.name}
      footer={<Button grow label={t('common:save')} onPress={form.submitForm} />}
    >
      <Section title={t('settings.contact')}>
        <Card>
          <Text color="softText">{t('settings.contactText')}</Text>
          <TextField kind="name" icon="bonfire-outline" label={t('settings.name')} {...form.bindField('name')} />
          <TextField
            optional
            kind="email"
            icon="mail-outline"
            label={t('settings.contactEmail')}
            hint={t('settings.contactEmailHint')}
            {...form.bindField('contactEmail')}
          />
          <TextField
            optional
            kind="phone"
            icon="call-outline"
            label={t('settings.contactPhone')}
            {...form.bindField('contactPhone')}
          />
        </Card>
      </Section>
      <Section title={t('settings.region')}>
        <Card>
          <SelectField
            icon="time-outline"
            label={t('settings.timezone')}
            hint={t('settings.timezoneHint')}
            options={timezones.map((value) => ({ value, label: formatTimeZone(value) }))}
            {...form.bindField('timezone')}
          />
          <SelectField
            icon={isCurrencyLocked ? 'lock-closed-outline' : 'wallet-outline'}
            label={t('settings.currency')}
            hint={t(isCurrencyLocked ? 'settings.currencyLocked' : 'settings.currencyHint')}
            options={currencyOptions.filter(({ value }) => !isCurrencyLocked || value === organisation.currency)}
            {...form.bindField('currency')}
          />
        </Card>
      </Section>
    </Screen>
  );
}
