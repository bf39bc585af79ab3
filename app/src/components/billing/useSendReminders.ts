import { ledgerRoutes } from '@bunkbell/core/billing/ledger-routes';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation } from '../../services/api-hooks';
import { showToast } from '../common';

export function useSendReminders() {
  const t = useStrings('billing');
  const requestReminders = useApiMutation(ledgerRoutes.sendReminders);
  return async function sendReminders(registrationIds: string[]): Promise<void> {
    const { sentCount } = await requestReminders({ registrationIds });
    showToast(t('reminders.sent', { count: sentCount }), sentCount > 0 ? 'success' : 'warning');
  };
}
