export type NextPaymentMode = 'immediate' | 'hold' | 'checkout';

/** What the local payment provider reports to the dev panel. */
export interface PaymentControlsState {
  nextMode: NextPaymentMode;
  heldPayments: { providerRef: string; amountText: string }[];
}
