import type { Balance } from '@bunkbell/core/billing/balances';
import { ledgerRoutes } from '@bunkbell/core/billing/ledger-routes';
import { getMoveRefusal } from '@bunkbell/core/billing/payment-rules';
import { FormSheet } from '../../components/accounts/FormSheet';
import { ExtrasPicker } from '../../components/billing/ExtrasPicker';
import { Notice, Sheet, showToast, Text } from '../../components/common';
import { SessionSelect } from '../../components/sessions/SessionSelect';
import { useClientId } from '../../hooks/useClientId';
import { useForm } from '../../hooks/useForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { replaceScreen } from '../../navigation/navigate';
import { useApiMutation } from '../../services/api-hooks';
import { useSessions } from '../../services/sessions';

export function MoveSheet({ balance, onClose }: { balance: Balance; onClose: () => void }) {
  const t = useStrings('billing');
  const id = useClientId();
  const { formatMoney } = useFormatters();
  const moveRegistration = useApiMutation(ledgerRoutes.moveRegistration);
  const sessions = useSessions().data?.filter(
    (session) => session.id !== balance.sessionId && !getMoveRefusal(session),
  );
  const form = useForm({
    schema: ledgerRoutes.moveRegistration.input,
    initialValues: { id, registrationId: balance.registrationId, sessionId: '', extraIds: [] as string[] },
    onSubmit: async (input) => {
      const registration = await moveRegistration(input);
      showToast(t('move.done'));
      onClose();
      replaceScreen('RegistrationLedger', { registrationId: registration.id });
    },
  });
  const findSession = (sessionId: string) => sessions?.find((session) => session.id === sessionId);
  const targetSession = findSession(form.values.sessionId);
  const title = t('move.title', { name: balance.child?.firstName ?? '' });

  function selectSession(sessionId: string): void {
    const matchingExtras = findSession(sessionId)?.extras.filter(({ label }) =>
      balance.lineItems.some((line) => line.label === label),
    );
    form.setValues({ sessionId, extraIds: matchingExtras?.map((extra) => extra.id) ?? [] });
  }

  if (sessions?.length === 0) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Notice tone="warning" text={t('move.none')} />
      </Sheet>
    );
  }
  return (
    <FormSheet title={title} submitLabel={t('move.submit')} form={form} onClose={onClose}>
      <Text color="softText">{t('move.text')}</Text>
      <SessionSelect
        label={t('move.session')}
        sessions={sessions ?? []}
        hint={targetSession && t('move.fee', { amount: formatMoney(targetSession.feeMinor) })}
        {...form.bindField('sessionId')}
        onChange={selectSession}
      />
      <ExtrasPicker extras={targetSession?.extras ?? []} {...form.bindField('extraIds')} />
    </FormSheet>
  );
}
