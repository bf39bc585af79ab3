import { billingRoutes } from '@bunkbell/core/billing/routes';
import { registrationRoutes } from '@bunkbell/core/registration/routes';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createBilledCamp } from '../support/billing';
import { useTestServer } from '../support/use-test-server';

const { createAdjustment, recordManualPayment, createRefund, getPayment, moveRegistration } = billingRoutes;
const server = useTestServer();
let camp;
let registrationId;

beforeEach(async () => {
  camp = await createBilledCamp(server, 30_000);
  registrationId = camp.registrationId;
});

function requestRefund(payment, amountMinor, fields) {
  return camp.admin.request(createRefund, { paymentId: payment.id, amountMinor, note: 'Asked for', ...fields });
}

function cancelRegistration() {
  return camp.coordinator.call(registrationRoutes.cancelRegistration, { id: registrationId, reason: 'Ill' });
}

describe('adjustments and manual payments', () => {
  test('a repeated discount adds one line, with its reason and author', async () => {
    const discount = { id: randomUUID(), registrationId, kind: 'discount', amountMinor: 5000, reason: 'Bursary' };
    await camp.admin.call(createAdjustment, discount);

    expect(await camp.admin.call(createAdjustment, discount)).toMatchObject({
      reason: 'Bursary',
      authorName: 'Ada Admin',
    });
    expect(await camp.listLineAmounts()).toEqual([30_000, -5000]);
  });

  test('a discount above the charges is refused', async () => {
    const discount = { registrationId, kind: 'discount', amountMinor: 30_001, reason: 'Bursary' };

    expect((await camp.admin.request(createAdjustment, discount)).body.code).toBe('amount_not_allowed');
  });

  test('a cancellation fee can be added and paid after cancelling', async () => {
    await cancelRegistration();
    await camp.admin.call(createAdjustment, {
      registrationId,
      kind: 'extra',
      amountMinor: 2500,
      reason: 'Cancellation fee',
    });

    await camp.createPayment(2500);

    expect(await camp.listLineAmounts()).toEqual([30_000, -30_000, 2500, -2500]);
  });

  test('the database refuses to change or delete a line', async () => {
    await expect(server.db.updateTable('lineItems').set({ amountMinor: 1 }).execute()).rejects.toThrow('append-only');
    await expect(server.db.deleteFrom('lineItems').execute()).rejects.toThrow('append-only');
  });

  test('cash is recorded once as a captured payment under the admin’s name', async () => {
    const cash = { id: randomUUID(), registrationId, method: 'cash', amountMinor: 10_000 };
    await camp.admin.call(recordManualPayment, cash);
    await camp.admin.call(recordManualPayment, cash);

    expect(await camp.parent.call(getPayment, { id: cash.id })).toMatchObject({
      status: 'captured',
      authorName: 'Ada Admin',
    });
    expect(await camp.listLineAmounts()).toEqual([30_000, -10_000]);
  });

  test('a manual payment above the balance is refused unless confirmed', async () => {
    const transfer = { registrationId, method: 'transfer', amountMinor: 31_000 };

    expect((await camp.admin.request(recordManualPayment, transfer)).status).toBe(409);
    expect((await camp.admin.request(recordManualPayment, { ...transfer, allowsOverpayment: true })).status).toBe(200);
  });

  test('deleting a child keeps the amounts and erases every text that could name them', async () => {
    await camp.admin.call(createAdjustment, {
      registrationId,
      kind: 'extra',
      amountMinor: 500,
      reason: 'Theo’s hoodie',
    });
    await camp.admin.call(recordManualPayment, { registrationId, method: 'cash', amountMinor: 100, note: 'From Theo' });
    const { id } = await camp.createHeldPayment(100);
    await camp.admin.call(billingRoutes.resolvePayment, { id, outcome: 'failed', resolutionNote: 'Nothing for Theo' });
    await cancelRegistration();

    await camp.parent.call(registrationRoutes.deleteChild, { id: camp.child.id });

    const readRows = (table) => server.db.selectFrom(table).selectAll().where('orgId', '=', camp.orgId).execute();
    expect(JSON.stringify(await Promise.all(['lineItems', 'payments', 'auditEntries'].map(readRows)))).not.toContain(
      'Theo',
    );
    expect(await camp.getBalance()).toMatchObject({ child: null, parentName: 'Pat Parent', balanceMinor: -100 });
  });
});

describe('refunds', () => {
  test('300.00 charged, 100.00 paid, cancelled and refunded leaves 0 with every line listed', async () => {
    const payment = await camp.createPayment(10_000);
    await cancelRegistration();

    await requestRefund(payment, 10_000);

    expect(await camp.listLineAmounts()).toEqual([30_000, -10_000, -30_000, 10_000]);
    expect((await camp.parent.call(getPayment, { id: payment.id })).status).toBe('refunded');
  });

  test('partial refunds never add up to more than was captured', async () => {
    const payment = await camp.createPayment(10_000);
    await requestRefund(payment, 6000);

    expect((await requestRefund(payment, 4001)).body.message).toBe('The most that can be refunded is £40.00.');
  });

  test('a declined payment and a refund cannot be refunded', async () => {
    const { body: refund } = await requestRefund(await camp.createPayment(10_000), 6000);

    expect((await requestRefund(refund, 100)).status).toBe(409);
    expect((await requestRefund(await camp.createPayment(1300), 100)).status).toBe(409);
  });

  test('a repeated refund calls the provider once', async () => {
    const payment = await camp.createPayment(10_000);
    const refundSpy = vi.spyOn(server.payments, 'refund');
    const id = randomUUID();

    await Promise.all([requestRefund(payment, 1000, { id }), requestRefund(payment, 1000, { id })]);

    expect(refundSpy.mock.calls).toEqual([[payment.providerRef, 1000, { idempotencyKey: id, currency: 'GBP' }]]);
  });

  test('a pending refund gets its line only when the provider confirms it', async () => {
    const payment = await camp.createPayment(10_000);
    vi.spyOn(server.payments, 'refund').mockResolvedValue({ providerRef: 'refund-1', status: 'pending' });
    await requestRefund(payment, 1000);
    expect((await camp.getBalance()).balanceMinor).toBe(20_000);

    vi.spyOn(server.payments, 'getStatus').mockResolvedValue({ status: 'refunded' });

    expect((await camp.getBalance()).balanceMinor).toBe(21_000);
  });

  test('a refund that the provider refuses adds no line and can be tried again', async () => {
    const payment = await camp.createPayment(10_000);
    vi.spyOn(server.payments, 'refund').mockResolvedValueOnce({ status: 'failed', reason: 'Card closed' });

    expect((await requestRefund(payment, 10_000)).body).toMatchObject({ status: 'failed', reason: 'Card closed' });
    await requestRefund(payment, 10_000, { externalMethod: 'transfer' });

    expect(await camp.listLineAmounts()).toEqual([30_000, -10_000, 10_000]);
  });

  test('with a provider that cannot refund, the refund is recorded as made outside the app', async () => {
    const payment = await camp.createPayment(10_000);
    server.context.gateways.payments = { createPayment: vi.fn(), getStatus: vi.fn() };
    onTestFinished(() => void (server.context.gateways.payments = server.payments));

    expect((await requestRefund(payment, 1000)).body).toMatchObject({ status: 'refunded', providerRef: null });
  });
});

describe('moving to another session', () => {
  async function requestMove(sessionFields, id) {
    const session = await camp.addSession({ name: 'Sailing', status: 'open', feeMinor: 42_000, ...sessionFields });
    return camp.admin.request(moveRegistration, { id, registrationId, sessionId: session.id });
  }

  test('the old charges are credited, the new ones added, and what is left of each payment follows', async () => {
    await requestRefund(await camp.createPayment(10_000), 1000);

    const { body: registration } = await requestMove();

    expect(await camp.getBalance()).toMatchObject({ status: 'cancelled', balanceMinor: 0, paidMinor: 0 });
    expect(await camp.getBalance(registration.id)).toMatchObject({
      status: 'accepted',
      balanceMinor: 33_000,
      paidMinor: 9000,
    });
  });

  test('a later refund posts to the new registration, and the receipt keeps its session', async () => {
    const payment = await camp.createPayment(10_000);
    const { body: registration } = await requestMove();

    await requestRefund(payment, 10_000);

    expect(await camp.listLineAmounts(registration.id)).toEqual([42_000, -10_000, 10_000]);
    expect((await camp.parent.call(getPayment, { id: payment.id })).sessionName).toBe('Summer Week');
  });

  test('a capture that is learned of after the move posts to the new registration', async () => {
    const payment = await camp.createHeldPayment(10_000);
    await camp.admin.call(billingRoutes.resolvePayment, {
      id: payment.id,
      outcome: 'failed',
      resolutionNote: 'No record',
    });
    const { body: registration } = await requestMove();

    server.payments.finishPayment(payment.providerRef, 'captured');
    await server.runSweep('pollPayments');

    expect(await camp.listLineAmounts(registration.id)).toEqual([42_000, -10_000]);
  });

  test('a repeated move returns the first result', async () => {
    const id = randomUUID();
    const { body: registration } = await requestMove({}, id);

    expect((await requestMove({}, id)).body).toEqual(registration);
  });

  test('a move to a full session changes nothing', async () => {
    expect((await requestMove({ capacity: 0 })).body.code).toBe('move_refused');

    expect(await camp.getBalance()).toMatchObject({ status: 'accepted', balanceMinor: 30_000 });
  });

  test('a pending payment blocks a move', async () => {
    await camp.createHeldPayment(10_000);

    expect((await requestMove()).body.code).toBe('payment_pending');
  });
});
