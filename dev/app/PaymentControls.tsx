export function PaymentControls() {
  return null;
}
