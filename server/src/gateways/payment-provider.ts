export interface ProviderStatus {
  status: 'pending' | 'captured' | 'failed' | 'refunded';
  /** Why it failed, in words for the payer. */
  reason?: string;
}

export interface ProviderPayment extends ProviderStatus {
  providerRef: string;
  /** The provider's own page, where the payer completes a pending payment. */
  checkoutUrl?: string;
}

export interface ProviderCallOptions {
  /** The id of the payment or refund. */
  idempotencyKey: string;
  currency: string;
}

/** Implemented by the operator's module. See docs/payment-provider.md. */
export interface PaymentProvider {
  createPayment(
    registrationId: string,
    amountMinor: number,
    options: ProviderCallOptions & { returnUrl: string },
  ): Promise<ProviderPayment>;
  getStatus(providerRef: string): Promise<ProviderStatus>;
  /** Resolves to a reference of the refund's own, which `getStatus` accepts. Success is the status `refunded`. */
  refund?(providerRef: string, amountMinor: number, options: ProviderCallOptions): Promise<ProviderPayment>;
}
