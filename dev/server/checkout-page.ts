/** Stands in for a provider's hosted page. It asks for no card. */
export function renderCheckoutPage(amountText: string): string {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width">
<title>Test checkout</title>
<style>
  body { max-width: 340px; margin: 15vh auto; padding: 0 20px; font: 16px/1.5 system-ui; text-align: center }
  a { display: block; margin-top: 12px; padding: 14px; border: 1px solid; border-radius: 8px; color: #222; text-decoration: none }
  a:first-of-type { background: #222; color: #fff }
</style>
<h1>Test checkout</h1>
<p>A real provider asks for the card here. Go back without choosing to leave the payment half-way.</p>
<a href="?status=captured">Pay ${amountText}</a>
<a href="?status=failed">Decline</a>
</html>`;
}
