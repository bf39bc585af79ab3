import { formatMoney, getMinorUnitsPerMajor } from '@bunkbell/core/billing/money';
import type {
  PaymentProvider,
  ProviderCallOptions,
  ProviderPayment,
  ProviderStatus,
} from '@bunkbell/server/gateways/payment-provider';
import type { FastifyInstance } from 'fastify';
import { randomBytes } from 'node:crypto';
import type { NextPaymentMode, PaymentControlsState } from '../payment-controls';
import { renderCheckoutPage } from './checkout-page';

const DECLINED_AMOUNT_MAJOR = 13;
const CAPTURED: ProviderStatus = { status: 'captured' };
const DECLINED: ProviderStatus = { status: 'failed', reason: 'Your card was declined.' };

interface LocalPayment {
  amountText: string;
  returnUrl: string;
  result: ProviderStatus;
}

function createProviderRef(): string {
  return `LP-${randomBytes(5).toString('hex').toUpperCase()}`;
}

/** Captures any amount except 13.00, which it declines. It can hold the next payment as pending. */
export class LocalPaymentProvider implements PaymentProvider {
  nextMode: NextPaymentMode = 'immediate';
  private checkoutOrigin = '';
  private readonly paymentsByRef = new Map<string, LocalPayment>();

  createPayment(
    _registrationId: string,
    amountMinor: number,
    { currency, returnUrl }: ProviderCallOptions & { returnUrl: string },
  ): Promise<ProviderPayment> {
    const providerRef = createProviderRef();
    const finalResult = amountMinor === DECLINED_AMOUNT_MAJOR * getMinorUnitsPerMajor(currency) ? DECLINED : CAPTURED;
    const result: ProviderStatus = this.nextMode === 'immediate' ? finalResult : { status: 'pending' };
    const checkoutUrl = this.nextMode === 'checkout' ? `${this.checkoutOrigin}/dev/checkout/${providerRef}` : undefined;
    this.nextMode = 'immediate';
    this.paymentsByRef.set(providerRef, { amountText: formatMoney(amountMinor, currency), returnUrl, result });
    return Promise.resolve({ providerRef, checkoutUrl, ...result });
  }

  /** Payments are kept in memory, so one from before a restart stays pending until an admin resolves it. */
  getStatus(providerRef: string): Promise<ProviderStatus> {
    return Promise.resolve(this.paymentsByRef.get(providerRef)?.result ?? { status: 'pending' });
  }

  refund(): Promise<ProviderPayment> {
    return Promise.resolve({ providerRef: createProviderRef(), status: 'refunded' });
  }

  finishPayment(providerRef: string, status: string): void {
    const payment = this.paymentsByRef.get(providerRef);
    if (payment?.result.status === 'pending') payment.result = status === 'captured' ? CAPTURED : DECLINED;
  }

  private getControlsState(): PaymentControlsState {
    const heldPayments = [...this.paymentsByRef]
      .filter(([, payment]) => payment.result.status === 'pending')
      .map(([providerRef, { amountText }]) => ({ providerRef, amountText }));
    return { nextMode: this.nextMode, heldPayments };
  }

  registerDevRoutes(http: FastifyInstance): void {
    http.get('/dev/payments', () => this.getControlsState());
    http.post<{ Body: { nextMode: NextPaymentMode } }>('/dev/payments/mode', (request) => {
      this.nextMode = request.body.nextMode;
      this.checkoutOrigin = `${request.protocol}://${request.host}`;
      return this.getControlsState();
    });
    http.post<{ Body: { providerRef: string; status: string } }>('/dev/payments/finish', ({ body }) => {
      this.finishPayment(body.providerRef, body.status);
      return this.getControlsState();
    });
    http.get<{ Params: { providerRef: string }; Querystring: { status?: string } }>(
      '/dev/checkout/:providerRef',
      ({ params, query }, reply) => {
        const payment = this.paymentsByRef.get(params.providerRef);
        if (!payment) return reply.callNotFound();
        if (!query.status) return reply.type('text/html; charset=utf-8').send(renderCheckoutPage(payment.amountText));
        this.finishPayment(params.providerRef, query.status);
        return reply.redirect(payment.returnUrl);
      },
    );
  }
}
