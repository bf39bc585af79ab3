export interface ProviderStatus {
  status: 'pending' | 'captured' | 'failed' | 'refunded';
  reason?: string;
}

export interface ProviderPayment extends ProviderStatus {
  providerRef: string;
  checkoutUrl?: string;
}

export interface PaymentProvider {
  createPayment(
    registrationId: string,
    amountMinor: number,
    options: { idempotencyKey: string; currency: string; returnUrl: string },
  ): Promise<ProviderPayment>;
  getStatus(providerRef: string): Promise<ProviderStatus>;
}
