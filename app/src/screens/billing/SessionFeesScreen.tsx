import { feeRoutes } from '@bunkbell/core/billing/fee-routes';
import { feesFormSchema, MAX_EXTRA_COUNT } from '@bunkbell/core/billing/fees';
import type { Session } from '@bunkbell/core/sessions/schemas';
import { randomUUID } from 'expo-crypto';
import { MoneyField, useAmountText } from '../../components/billing/MoneyField';
import {
  Button,
  Card,
  DateField,
  IconButton,
  Notice,
  PendingScreen,
  Row,
  Screen,
  Section,
  showToast,
  Text,
  TextField,
  TileGrid,
} from '../../components/common';
import { parseNumberField, useForm } from '../../hooks/useForm';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useStrings } from '../../i18n/useStrings';
import { goBack, useScreenParams } from '../../navigation/navigate';
import { useApiMutation } from '../../services/api-hooks';
import { useSession } from '../../services/sessions';

function FeesForm({ session }: { session: Session }) {
  const t = useStrings('billing');
  const { formatAmountField, parseAmountField } = useAmountText();
  const setFees = useApiMutation(feeRoutes.setSessionFees);
  const form = useForm({
    schema: feesFormSchema,
    initialValues: {
      feeMinor: session.feeMinor > 0 ? formatAmountField(session.feeMinor) : '',
      depositMinor: session.depositMinor > 0 ? formatAmountField(session.depositMinor) : '',
      dueDate: session.dueDate ?? '',
      siblingDiscountPercent: String(session.siblingDiscountPercent || ''),
      extras: session.extras.map((extra) => ({ ...extra, amountMinor: formatAmountField(extra.amountMinor) })),
    },
    toInput: (values) => ({
      feeMinor: parseAmountField(values.feeMinor || '0'),
      depositMinor: parseAmountField(values.depositMinor || '0'),
      dueDate: values.dueDate || null,
      siblingDiscountPercent: parseNumberField(values.siblingDiscountPercent) ?? 0,
      extras: values.extras.map((extra) => ({ ...extra, amountMinor: parseAmountField(extra.amountMinor) })),
    }),
    onSubmit: async (fees) => {
      await setFees({ ...fees, id: session.id });
      showToast(t('common:saved'));
      goBack();
    },
  });
  useUnsavedChangesGuard(form);
  const { extras } = form.values;

  return (
    <Screen
      title={t('fees.title')}
      subtitle={session.name}
      footer={<Button grow label={t('common:save')} onPress={form.submitForm} />}
    >
      {session.placesTaken + session.waitlistCount > 0 && <Notice text={t('fees.note')} />}
      <TileGrid minTileWidth={160}>
        <MoneyField label={t('fees.fee')} hint={t('fees.feeHint')} {...form.bindField('feeMinor')} />
        <MoneyField label={t('fees.deposit')} hint={t('fees.depositHint')} {...form.bindField('depositMinor')} />
      </TileGrid>
      <TileGrid minTileWidth={160}>
        <DateField optional label={t('fees.dueDate')} hint={t('fees.dueDateHint')} {...form.bindField('dueDate')} />
        <TextField
          kind="integer"
          placeholder="0"
          label={t('fees.sibling')}
          hint={t('fees.siblingHint')}
          {...form.bindField('siblingDiscountPercent')}
        />
      </TileGrid>
      <Section title={t('extras')}>
        <Text color="softText">{t('fees.extrasText')}</Text>
        {extras.map((extra, index) => (
          <Card key={extra.id}>
            <TileGrid minTileWidth={220}>
              <TextField
                label={t('fees.extraLabel', { number: index + 1 })}
                {...form.bindField(`extras.${index}.label`)}
              />
              <Row align="flex-end">
                <MoneyField
                  grow
                  label={t('fees.extraPrice', { number: index + 1 })}
                  {...form.bindField(`extras.${index}.amountMinor`)}
                />
                <IconButton
                  icon="trash-outline"
                  label={t('fees.removeExtra', { number: index + 1 })}
                  onPress={() => form.setValues({ extras: extras.filter(({ id }) => id !== extra.id) })}
                />
              </Row>
            </TileGrid>
          </Card>
        ))}
        {extras.length < MAX_EXTRA_COUNT && (
          <Button
            variant="secondary"
            icon="add"
            label={t('fees.addExtra')}
            onPress={() => form.setValues({ extras: [...extras, { id: randomUUID(), label: '', amountMinor: '' }] })}
          />
        )}
      </Section>
    </Screen>
  );
}

export default function SessionFeesScreen() {
  const t = useStrings('billing');
  const query = useSession(useScreenParams<'SessionFees'>().sessionId);
  return query.data ? <FeesForm session={query.data} /> : <PendingScreen title={t('fees.title')} query={query} />;
}
