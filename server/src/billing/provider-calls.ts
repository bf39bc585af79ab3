import { paymentSchema } from '@bunkbell/core/billing/payments';
import { createTextSchema } from '@bunkbell/core/common/fields';
import { once } from 'node:events';
import * as z from 'zod';
import type { PaymentProvider } from '../gateways/payment-provider';
import type { Context } from '../platform/context';
import { trackGatewayCall } from '../platform/gateway-health';

const MAX_REASON_LENGTH = 300;

export type ProviderCall = (provider: PaymentProvider) => Promise<unknown> | undefined;

// Each field falls back by itself, so that one malformed field cannot discard a capture or its reference.
const providerResultSchema = z.object({
  status: paymentSchema.shape.status.catch('pending'),
  providerRef: z
    .union([createTextSchema(1000), z.int().transform(String)])
    .nullable()
    .catch(null),
  reason: z
    .string()
    .transform((reason) => reason.slice(0, MAX_REASON_LENGTH).replace(/\p{C}/gu, ' ').trim())
    .catch(''),
  checkoutUrl: z
    .url({ protocol: /^https?$/, normalize: true })
    .max(8000)
    .nullable()
    .catch(null),
});

/** Settles as `work` does, or resolves to undefined after `timeoutMs`. `work` is not cancelled. */
export function raceWithTimeout<Result>(work: Promise<Result> | undefined, timeoutMs: number) {
  return Promise.race([work, once(AbortSignal.timeout(timeoutMs), 'abort').then(() => undefined)]);
}

/** Calls the operator's module and validates its result. An error or a timeout resolves to undefined: outcome unknown. */
export async function callProvider(context: Context, paymentId: string, call: ProviderCall, timeoutMs: number) {
  const provider = context.gateways.payments;
  if (!provider) return undefined;
  try {
    return await trackGatewayCall(context, 'payments', async () => {
      const result = await raceWithTimeout(call(provider), timeoutMs);
      if (result === undefined) throw new Error(`PaymentProvider returned no result within ${timeoutMs} ms`);
      return providerResultSchema.parse(result);
    });
  } catch (error) {
    context.log.warn({ err: error instanceof Error ? error : undefined, paymentId }, 'payment provider call failed');
    return undefined;
  }
}
