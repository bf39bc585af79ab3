import { billingRoutes } from '@bunkbell/core/billing/routes';
import { sessionsRoutes } from '@bunkbell/core/sessions/routes';
import { readFile } from 'node:fs/promises';
import { createBilledCamp } from '../support/billing';
import { expect, getButton, getField, getVisibleText, test } from '../support/browser-test';
import { extractPdfText } from '../support/pdf';

async function payAnotherAmount(page, typedText) {
  await getButton(page, 'Pay').click();
  await page.getByRole('radio', { name: 'Another amount' }).click();
  await getField(page, 'Amount to pay').fill(typedText);
  await getButton(page, /^Pay £/).click();
}

async function setNextPaymentMode(page, label) {
  await getButton(page, 'Dev panel').click();
  await page.getByRole('tab', { name: 'Payments' }).click();
  await page.getByRole('radio', { name: label }).click();
  await expect(page.getByRole('radio', { name: label })).toBeChecked();
  await getButton(page, 'Close dev panel').click();
}

test('acceptance check 2: paying 100.00 of 300.00 gives a receipt and shows 200.00', async ({ server, openApp }) => {
  const camp = await createBilledCamp(server, 30_000);
  const page = await openApp(camp.parent, '/balance');

  await payAnotherAmount(page, '100,00');

  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Save as PDF').click()]);
  expect(await extractPdfText(await readFile(await download.path()))).toContain('Receipt 1001');
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, '£200.00')).toBeVisible();
  await expect(getButton(page, /^Payment.*−£100\.00/)).toBeVisible();
});

test('acceptance check 3: a decline shows the reason and the balance stays 50.00', async ({ server, openApp }) => {
  const camp = await createBilledCamp(server, 5000);
  const page = await openApp(camp.parent, '/balance');

  await payAnotherAmount(page, '13');

  await expect(page.getByRole('alert').filter({ hasText: 'Your card was declined.' })).toBeVisible();
  await page.getByRole('radio', { name: 'Whole balance' }).click();
  await getButton(page, 'Pay £50.00').click();
  await expect(page.getByRole('heading', { name: 'Receipt 1001' })).toBeVisible();
});

test('pressing Pay again after a lost reply charges once', async ({ server, openApp }) => {
  const camp = await createBilledCamp(server, 30_000);
  const page = await openApp(camp.parent, '/balance');
  await expect(getButton(page, 'Pay')).toBeVisible();
  await page.route(/\/(payments|balance)$/, (route) => route.fetch().then(() => route.abort()));
  await payAnotherAmount(page, '100');
  await expect(getVisibleText(page, /can’t be reached/).first()).toBeVisible();
  await page.route(/\/payments$/, (route) => route.continue());

  await getButton(page, 'Pay £100.00').click();

  await expect(page.getByRole('heading', { name: 'Receipt 1001' })).toBeVisible();
  expect(await camp.listLineAmounts()).toEqual([30_000, -10_000]);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a pending payment shows Processing, then its receipt without a refresh', async ({ server, openApp }) => {
  const camp = await createBilledCamp(server, 30_000, { depositMinor: 5000 });
  const page = await openApp(camp.parent, '/balance');
  await setNextPaymentMode(page, 'Hold as pending');
  await getButton(page, 'Pay').click();
  await page.getByRole('radio', { name: 'Deposit' }).click();
  await getButton(page, 'Pay £50.00').click();
  await expect(getButton(page, 'Processing')).toBeDisabled();

  await getButton(page, 'Dev panel').click();
  await getButton(page, 'Capture').click();

  await expect(page.getByRole('heading', { name: 'Receipt 1001' })).toBeVisible();
});

test('a checkout left half-way is continued, and its result is shown on return', async ({ server, openApp }) => {
  const camp = await createBilledCamp(server, 30_000);
  const page = await openApp(camp.parent, '/balance');
  await setNextPaymentMode(page, 'Use a checkout page');
  await payAnotherAmount(page, '300');
  await expect(page).toHaveTitle('Test checkout');
  await page.goBack();

  await getButton(page, 'Continue payment').click();
  await page.getByRole('link', { name: 'Pay £300.00' }).click();

  await expect(page.getByRole('heading', { name: 'Receipt 1001' })).toBeVisible();
  await expect(getVisibleText(page, 'Paid')).toBeVisible();
});

test('without a provider, the camp’s instructions take the place of Pay', async ({ server, openApp }) => {
  const camp = await createBilledCamp(server);
  server.context.gateways.payments = undefined;
  try {
    const adminPage = await openApp(camp.admin, '/money');
    await getButton(adminPage, /^Payment instructions/).click();
    await getField(adminPage, 'How to pay').fill('Pay at the gate.');
    await getButton(adminPage, 'Save').click();
    await expect(getButton(adminPage, /Pay at the gate/)).toBeVisible();

    const page = await openApp(camp.parent, '/balance');

    await expect(getVisibleText(page, 'Pay at the gate.')).toBeVisible();
    await expect(getButton(page, 'Pay')).toHaveCount(0);
  } finally {
    server.context.gateways.payments = server.payments;
  }
});

test('an admin sets a session’s fees and extras', async ({ camp, openApp }) => {
  const { id } = await camp.addSession();
  const page = await openApp(camp.admin, '/money');
  await getButton(page, 'Fees: Summer Week').click();
  await getField(page, 'Fee').fill('1,250');
  await getButton(page, 'Add an extra').click();
  await getField(page, 'Extra 1').fill('Coach');
  await getField(page, 'Price of extra 1').fill('19.99');

  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Fee £1,250.00')).toBeVisible();
  expect((await camp.admin.call(sessionsRoutes.getSession, { id })).extras).toMatchObject([{ amountMinor: 1999 }]);
});

test('an admin records cash, gives a discount and refunds the credit', async ({ server, openApp }) => {
  const camp = await createBilledCamp(server, 30_000);
  const page = await openApp(camp.admin, `/money/balances/${camp.registrationId}`);

  await getButton(page, 'Record a payment').click();
  await page.getByRole('tab', { name: 'Cash' }).click();
  await getButton(page, 'Record and send receipt').click();
  await getButton(page, 'Add an extra or discount').click();
  await page.getByRole('tab', { name: 'Discount' }).click();
  await getField(page, 'Amount').fill('40');
  await getField(page, 'Reason').fill('Bursary');
  await getButton(page, 'Add discount').click();
  await expect(getVisibleText(page, /£40\.00 in credit/)).toBeVisible();
  await getButton(page, /Receipt 1001/).click();
  await getButton(page, 'Refund').click();
  await getField(page, 'Reason').fill('Bursary');
  await getButton(page, 'Record refund').click();

  await expect(getVisibleText(page, 'Since refunded')).toBeVisible();
  expect(await camp.listLineAmounts()).toEqual([30_000, -30_000, -4000, 4000]);
});

test('an admin moves a child, and the payment follows', async ({ server, openApp }) => {
  const camp = await createBilledCamp(server, 30_000);
  await camp.createPayment(10_000);
  const session = await camp.addSession({ name: 'Sailing', status: 'open', feeMinor: 42_000 });
  const page = await openApp(camp.admin, `/money/balances/${camp.registrationId}`);

  await getButton(page, 'Move to another session').click();
  await getField(page, 'New session').selectOption(session.id);
  await getButton(page, 'Move').click();

  await expect(getVisibleText(page, '£320.00')).toBeVisible();
  await expect(getButton(page, /^Moved from Summer Week/)).toBeVisible();
});

test('an admin reminds the families who owe', async ({ server, openApp }) => {
  const camp = await createBilledCamp(server);
  const page = await openApp(camp.admin, '/money/balances');

  await getButton(page, 'Select all').click();
  await getButton(page, 'Send 1 reminder').click();

  await expect(getVisibleText(page, '1 reminder sent')).toBeVisible();
  expect((await camp.admin.call(billingRoutes.listBalances, {})).items).toMatchObject([{ remindedOn: camp.getDate() }]);
});
