import type { RegistrationStatus } from '../registration/status';
import type { AmountMinor } from './money';

export interface BalanceFacts {
  status: RegistrationStatus;
  balanceMinor: AmountMinor;
  hasPendingPayment: boolean;
  overdueMinor?: AmountMinor;
}

export type BalanceState = 'nothingToPay' | 'processing' | 'paid' | 'credit' | 'owing' | 'overdue';

export function getBalanceState(balance: BalanceFacts): BalanceState {
  if (balance.hasPendingPayment) return 'processing';
  if (balance.balanceMinor < 0) return 'credit';
  if (balance.status === 'waitlisted') return 'nothingToPay';
  if (balance.balanceMinor === 0) return 'paid';
  return balance.overdueMinor ? 'overdue' : 'owing';
}
