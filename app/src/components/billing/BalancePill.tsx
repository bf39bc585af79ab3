import { getBalanceState, type BalanceFacts, type BalanceState } from '@bunkbell/core/billing/balance-state';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import type { Tone } from '../../theme/colors';
import { Pill, type IconName } from '../common';

const STATE_STYLES: Record<BalanceState, { tone: Tone; icon?: IconName }> = {
  nothingToPay: { tone: 'brand' },
  processing: { tone: 'info', icon: 'time' },
  paid: { tone: 'good', icon: 'checkmark-circle' },
  credit: { tone: 'good', icon: 'checkmark-circle' },
  owing: { tone: 'warning' },
  overdue: { tone: 'danger', icon: 'alert-circle' },
};

export function BalancePill({ balance }: { balance: BalanceFacts }) {
  const t = useStrings('billing');
  const { formatMoney } = useFormatters();
  const state = getBalanceState(balance);
  const amount = formatMoney(Math.abs(balance.overdueMinor || balance.balanceMinor));
  return <Pill label={t(`state.${state}`, { amount })} {...STATE_STYLES[state]} />;
}
