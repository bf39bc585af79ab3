import { billingRoutes } from '@bunkbell/core/billing/routes';
import { registrationRoutes } from '@bunkbell/core/registration/routes';
import { addCharges } from '@bunkbell/server/billing/charges';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createBilledCamp } from '../support/billing';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();
let createPaymentSpy;

beforeEach(() => {
  createPaymentSpy = vi.spyOn(server.payments, 'createPayment');
});

test('acceptance check 2: paying 100.00 of 300.00 leaves 200.00 and a payment line of −100.00', async () => {
  const camp = await createBilledCamp(server, 30_000);

  expect(await camp.createPayment(10_000)).toMatchObject({ status: 'captured' });

  const balance = await camp.getBalance();
  expect(balance).toMatchObject({ balanceMinor: 20_000, pendingPayment: null });
  expect(balance.lineItems.at(-1)).toMatchObject({ kind: 'payment', amountMinor: -10_000 });
});

test('acceptance check 3: a decline gives its reason and leaves the balance at 50.00', async () => {
  const camp = await createBilledCamp(server, 5000);

  expect(await camp.createPayment(1300)).toMatchObject({ status: 'failed', reason: 'Your card was declined.' });

  expect(await camp.getBalance()).toMatchObject({ balanceMinor: 5000, pendingPayment: null });
});

test('a retry after a lost reply makes one charge and one line', async () => {
  const camp = await createBilledCamp(server, 30_000);
  const id = randomUUID();
  const firstPayment = await camp.createPayment(10_000, { id });

  expect(await camp.createPayment(10_000, { id })).toEqual(firstPayment);

  expect(createPaymentSpy).toHaveBeenCalledOnce();
  expect(await camp.listLineAmounts()).toEqual([30_000, -10_000]);
});

test('20 simultaneous requests reach a slow provider once', async () => {
  const camp = await createBilledCamp(server);
  const statuses = [];
  createPaymentSpy.mockImplementation(async () => {
    await vi.waitUntil(() => statuses.length === 19, { timeout: 7000 });
    return { providerRef: 'slow', status: 'captured' };
  });

  await Promise.all(Array.from({ length: 20 }, async () => statuses.push((await camp.requestPayment(1000)).status)));

  expect(createPaymentSpy).toHaveBeenCalledOnce();
  expect(statuses).toEqual([...Array(19).fill(409), 200]);
  expect(await camp.listLineAmounts()).toEqual([30_000, -1000]);
});

test.each([
  ['zero', 0, 400],
  ['negative', -100, 400],
  ['fractional', 100.5, 400],
  ['below 1.00', 99, 409],
  ['above the balance', 30_001, 409],
])('an amount that is %s is refused before the provider is called', async (_name, amountMinor, expectedStatus) => {
  const camp = await createBilledCamp(server, 30_000);

  const response = await camp.requestPayment(amountMinor);

  expect(response).toMatchObject({ status: expectedStatus, body: { fields: { amountMinor: expect.any(String) } } });
  expect(createPaymentSpy).not.toHaveBeenCalled();
});

test('a payment for another family’s registration is refused before the provider is called', async () => {
  const camp = await createBilledCamp(server);
  const otherParent = await camp.addUser(['parent']);

  const response = await otherParent.request(billingRoutes.createPayment, {
    registrationId: camp.registrationId,
    amountMinor: 100,
  });

  expect(response.status).toBe(403);
  expect(createPaymentSpy).not.toHaveBeenCalled();
});

test('reusing the id of another family’s payment reveals nothing', async () => {
  const { id } = await (await createBilledCamp(server)).createPayment(100);

  expect((await (await createBilledCamp(server)).requestPayment(100, { id })).status).toBe(403);
});

test('a waitlisted family’s payment is refused before the provider is called', async () => {
  const camp = await createBilledCamp(server, 30_000, { status: 'waitlisted' });

  expect((await camp.requestPayment(10_000)).body.code).toBe('registration_waitlisted');
  expect(createPaymentSpy).not.toHaveBeenCalled();
});

test('a balance of 0.50 can be paid in full', async () => {
  const camp = await createBilledCamp(server, 50);

  await camp.createPayment(50);

  expect((await camp.getBalance()).balanceMinor).toBe(0);
});

test.each([
  ['JPY', 1],
  ['GBP', 100],
  ['KWD', 1000],
])('the least payment in %s is %i minor units', async (currency, minimumMinor) => {
  const camp = await createBilledCamp(server, 10_000, { currency });

  await camp.requestPayment(minimumMinor - 1);
  await camp.requestPayment(minimumMinor);

  expect(await camp.listLineAmounts()).toEqual([10_000, -minimumMinor]);
});

test.each([
  ['JPY', 13],
  ['KWD', 13_000],
])('the local provider declines 13 %s', async (currency, amountMinor) => {
  const camp = await createBilledCamp(server, 50_000, { currency });

  expect((await camp.createPayment(amountMinor)).status).toBe('failed');
});

test('a pending payment adds no line and blocks a second payment', async () => {
  const camp = await createBilledCamp(server, 30_000);
  const { id } = await camp.createHeldPayment(10_000);

  expect((await camp.requestPayment(5000)).body.code).toBe('payment_pending');
  expect(await camp.getBalance()).toMatchObject({ balanceMinor: 30_000, pendingPayment: { id } });
});

test('receipts are numbered without gaps and mailed, and a decline gets none', async () => {
  const camp = await createBilledCamp(server);

  for (const amountMinor of [1000, 1300, 2000]) await camp.createPayment(amountMinor);

  expect(await camp.listMailSubjects()).toEqual(['Receipt 1001: £10.00 received', 'Receipt 1002: £20.00 received']);
});

test('simultaneous payments for different children get consecutive receipt numbers', async () => {
  const camp = await createBilledCamp(server);
  const registrationIds = (await camp.addChildren(5, { session: camp.session })).map((child) => child.registrationId);
  await addCharges(server.context, registrationIds);

  const payments = await Promise.all(
    registrationIds.map((registrationId) => camp.createPayment(100, { registrationId })),
  );

  expect(payments.map((payment) => payment.receiptNumber).sort()).toEqual([1001, 1002, 1003, 1004, 1005]);
});

test('without a provider, a payment is refused and leaves nothing pending', async () => {
  const camp = await createBilledCamp(server);
  server.context.gateways.payments = undefined;
  onTestFinished(() => void (server.context.gateways.payments = server.payments));

  expect((await camp.requestPayment(10_000)).body.code).toBe('payments_unavailable');
  expect((await camp.getBalance()).pendingPayment).toBeNull();
});

test('a family’s total does not set one child’s credit against another’s debt', async () => {
  const camp = await createBilledCamp(server, 30_000);
  const { registrationId } = await camp.addChild({ session: camp.session });
  const overpayment = { registrationId, method: 'cash', amountMinor: 5000, allowsOverpayment: true };
  await camp.admin.call(billingRoutes.recordManualPayment, overpayment);

  const familyBalance = await camp.parent.call(billingRoutes.getFamilyBalance, {});

  expect(familyBalance).toMatchObject({ owedMinor: 30_000, dueDate: camp.session.startDate });
});

describe('after the child is deleted', () => {
  let camp;

  beforeEach(async () => {
    camp = await createBilledCamp(server);
    const { registrationId } = camp;
    await camp.parent.call(registrationRoutes.cancelRegistration, { id: registrationId });
    await camp.admin.call(billingRoutes.createAdjustment, {
      registrationId,
      kind: 'extra',
      amountMinor: 5000,
      reason: 'Late notice',
    });
    await camp.parent.call(registrationRoutes.deleteChild, { id: camp.child.id });
  });

  test('the parent still sees what they owe', async () => {
    expect(await camp.parent.call(billingRoutes.getFamilyBalance, {})).toMatchObject({
      owedMinor: 5000,
      items: [{ child: null }],
    });
  });

  test('the parent can pay it, and is mailed the receipt', async () => {
    await camp.createPayment(5000);

    expect(await camp.listMailSubjects()).toEqual(['Receipt 1001: £50.00 received']);
  });

  test('another parent cannot read the balance', async () => {
    const otherParent = await camp.addUser(['parent']);

    expect((await otherParent.request(billingRoutes.getBalance, { id: camp.registrationId })).status).toBe(403);
  });
});
