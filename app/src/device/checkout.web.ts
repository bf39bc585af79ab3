export const CHECKOUT_RETURN_TARGET: 'web' | 'phone' = 'web';

/** Navigates the same tab, because a browser blocks a window that opens after a request. */
export async function openCheckout(checkoutUrl: string): Promise<void> {
  window.location.assign(checkoutUrl);
}
