import { openAuthSessionAsync } from 'expo-web-browser';
import { announceSystemSheet } from './system-sheets';

export const CHECKOUT_RETURN_TARGET: 'web' | 'phone' = 'phone';

/** Opens the provider's page in the system's browser sheet, which closes when the return page links to the app. */
export async function openCheckout(checkoutUrl: string): Promise<void> {
  announceSystemSheet();
  await openAuthSessionAsync(checkoutUrl, 'bunkbell://app/payments', { preferEphemeralSession: true });
}
