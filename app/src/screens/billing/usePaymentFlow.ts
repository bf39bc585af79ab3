import { balanceRoutes } from '@bunkbell/core/billing/balance-routes';
import type { Balance } from '@bunkbell/core/billing/balances';
import type { Payment } from '@bunkbell/core/billing/payments';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useRef, useState } from 'react';
import { CHECKOUT_RETURN_TARGET, openCheckout } from '../../device/checkout';
import { playHaptic } from '../../device/haptics';
import { useClearedParam } from '../../hooks/useClearedParam';
import { openScreen, useScreenParams } from '../../navigation/navigate';
import { useApiMutation } from '../../services/api-hooks';

/** Follows one payment attempt to its result, which the reply or a refreshed `balance` may be the first to show. */
export function usePaymentFlow(registrationId: string, balance: Balance | undefined) {
  const createPayment = useApiMutation(balanceRoutes.createPayment);
  const [isSheetOpen, setIsSheetOpen] = useState(useScreenParams<'RegistrationBalance'>().sheet === 'pay');
  useClearedParam('sheet');
  // Kept until the result is known, so that pressing Pay again after a lost reply cannot charge twice.
  const attemptIdRef = useRef<string | null>(null);

  const finishAttempt = useCallback((paymentId: string, hasSucceeded: boolean) => {
    if (attemptIdRef.current !== paymentId) return;
    attemptIdRef.current = null;
    playHaptic(hasSucceeded ? 'success' : 'error');
    if (!hasSucceeded) return;
    setIsSheetOpen(false);
    openScreen('Payment', { paymentId });
  }, []);

  useEffect(() => {
    if (balance?.pendingPayment?.kind === 'payment') attemptIdRef.current ??= balance.pendingPayment.id;
    const attemptId = attemptIdRef.current;
    if (!balance || !attemptId) return;
    const hasSucceeded = balance.lineItems.some((line) => line.paymentId === attemptId);
    if (hasSucceeded || balance.failedPayment?.id === attemptId) finishAttempt(attemptId, hasSucceeded);
  }, [balance, finishAttempt]);

  async function submitPayment(amountMinor: number): Promise<Payment> {
    const id = (attemptIdRef.current ??= randomUUID());
    const payment = await createPayment({ id, registrationId, amountMinor, returnsTo: CHECKOUT_RETURN_TARGET });
    if (payment.status === 'pending') {
      if (payment.checkoutUrl) await openCheckout(payment.checkoutUrl);
      setIsSheetOpen(false);
    } else {
      finishAttempt(id, payment.status !== 'failed');
    }
    return payment;
  }

  return { isSheetOpen, setIsSheetOpen, submitPayment };
}
