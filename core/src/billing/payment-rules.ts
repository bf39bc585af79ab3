import { countAvailablePlaces, type Session } from '../sessions/schemas';
import type { Balance } from './balances';
import { formatMoney, getMinorUnitsPerMajor, sumAmounts, type AmountMinor } from './money';
import type { PaymentDetail } from './payments';

/** One major unit, or the whole of a smaller balance, which could otherwise never be cleared. */
export function getMinimumPayment(balanceMinor: AmountMinor, currency: string): AmountMinor {
  return Math.min(getMinorUnitsPerMajor(currency), balanceMinor);
}

/** Why `amountMinor` cannot be paid towards `balanceMinor`, in words for the payer, or undefined if it can. */
export function getPaymentAmountError(
  amountMinor: AmountMinor,
  balanceMinor: AmountMinor,
  currency: string,
): string | undefined {
  const minimumMinor = getMinimumPayment(balanceMinor, currency);
  if (balanceMinor <= 0) return 'There is nothing left to pay';
  if (amountMinor > balanceMinor) return `The most you can pay is ${formatMoney(balanceMinor, currency)}`;
  if (amountMinor < minimumMinor) return `The least you can pay is ${formatMoney(minimumMinor, currency)}`;
  return undefined;
}

/** Payments count towards the deposit first. */
export function getUnpaidDeposit(balance: Balance): AmountMinor {
  if (balance.status === 'cancelled') return 0;
  const depositMinor = sumAmounts(balance.lineItems.filter((line) => line.purpose === 'deposit'));
  return Math.max(0, Math.min(depositMinor - balance.paidMinor, balance.balanceMinor));
}

export function getRefundableAmount(payment: PaymentDetail): AmountMinor {
  return payment.status === 'captured' ? payment.amountMinor - payment.refundedMinor : 0;
}

/** Why a child cannot be moved to `session`, or undefined if they can. A move never overtakes a waitlist. */
export function getMoveRefusal(session: Session): string | undefined {
  if (session.status !== 'open' && session.status !== 'running') return `${session.name} isn’t open.`;
  return countAvailablePlaces(session) > 0 ? undefined : `${session.name} has no free place.`;
}
