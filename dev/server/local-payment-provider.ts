import type { PaymentProvider, ProviderPayment, ProviderStatus } from '@bunkbell/server/gateways/payment-provider';
import type { FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';

const DECLINED_AMOUNT_MINOR = 1300;

/** Captures any amount except 13.00. */
export class LocalPaymentProvider implements PaymentProvider {
  private readonly statusByRef = new Map<string, ProviderStatus>();

  createPayment(_registrationId: string, amountMinor: number): Promise<ProviderPayment> {
    const providerRef = randomUUID();
    const status: ProviderStatus =
      amountMinor === DECLINED_AMOUNT_MINOR
        ? { status: 'failed', reason: 'Your card was declined.' }
        : { status: 'captured' };
    this.statusByRef.set(providerRef, status);
    return Promise.resolve({ providerRef, ...status });
  }

  getStatus(providerRef: string): Promise<ProviderStatus> {
    return Promise.resolve(this.statusByRef.get(providerRef) ?? { status: 'pending' });
  }

  registerDevRoutes(http: FastifyInstance): void {
    http.get('/dev/payments', () => [...this.statusByRef.values()]);
  }
}
