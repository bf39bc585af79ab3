import type { BalanceFacts } from '@bunkbell/core/billing/balance-state';
import { RuleError } from '../platform/errors';

export class AmountError extends RuleError {
  constructor(message: string) {
    super('amount_not_allowed', `${message}.`, { amountMinor: message });
  }
}

export function assertHasPlace({ status }: BalanceFacts): void {
  if (status === 'waitlisted') {
    throw new RuleError('registration_waitlisted', 'This child is on the waitlist, so there is nothing to pay yet.');
  }
}

export function assertNoPendingPayment({ hasPendingPayment }: BalanceFacts): void {
  if (hasPendingPayment) {
    throw new RuleError('payment_pending', 'A payment or refund is still processing. Wait for its result first.');
  }
}
