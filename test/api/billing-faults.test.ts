import { billingRoutes } from '@bunkbell/core/billing/routes';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createBilledCamp } from '../support/billing';
import { startTestServer } from '../support/test-server';
import { useTestServer } from '../support/use-test-server';

const { resolvePayment, getPayment } = billingRoutes;
const POLL_OPTIONS = { timeout: 15_000 };
const server = useTestServer();

/** Makes writes to `table` fail unless `condition` holds. Returns the function that ends the fault. */
async function injectWriteFault(table, condition) {
  const { pool } = server.context;
  await pool.query(`alter table ${table} add constraint injected_fault check (${condition}) not valid`);
  return () => pool.query(`alter table ${table} drop constraint injected_fault`);
}

test('a capture whose line cannot be written blocks a second payment, and is settled later', async () => {
  const camp = await createBilledCamp(server, 30_000);
  const endFault = await injectWriteFault('line_items', "kind <> 'payment'");
  expect((await camp.createPayment(10_000)).status).toBe('pending');
  await endFault();
  expect((await camp.requestPayment(10_000)).body.code).toBe('payment_pending');

  await server.runSweep('pollPayments');

  expect(await camp.listLineAmounts()).toEqual([30_000, -10_000]);
});

test('a capture whose reference cannot be written at first is still posted', async () => {
  const camp = await createBilledCamp(server, 30_000);
  const endFault = await injectWriteFault('payments', 'provider_ref is null');
  const request = camp.createPayment(10_000);
  await vi.waitUntil(() => server.logLines.some((line) => line.includes('providerRef not saved')), POLL_OPTIONS);

  await endFault();
  await request;

  await expect.poll(() => camp.listLineAmounts(), POLL_OPTIONS).toEqual([30_000, -10_000]);
});

test('two status checks that see one capture at once post one line', async () => {
  const camp = await createBilledCamp(server, 6000);
  await camp.createHeldPayment(3000);
  const getStatusSpy = vi.spyOn(server.payments, 'getStatus').mockImplementation(async () => {
    await vi.waitUntil(() => getStatusSpy.mock.calls.length === 2, { interval: 1 });
    return { status: 'captured' };
  });

  const balances = await Promise.all([camp.getBalance(), camp.getBalance()]);

  expect(balances.map((balance) => balance.balanceMinor)).toEqual([3000, 3000]);
  expect(await camp.listLineAmounts()).toEqual([6000, -3000]);
});

test('a newly started server settles a capture that the parent never came back for', async () => {
  const camp = await createBilledCamp(server, 30_000);
  const { providerRef } = await camp.createHeldPayment(10_000);
  const newServer = await startTestServer({
    databaseName: server.databaseName,
    gateways: { payments: server.payments },
  });
  onTestFinished(() => newServer.close());
  server.payments.finishPayment(providerRef, 'captured');

  await newServer.runSweep('pollPayments');

  expect(await camp.listLineAmounts()).toEqual([30_000, -10_000]);
});

test('a provider that answers after the request’s timeout still has its capture posted', async () => {
  const camp = await createBilledCamp(server, 30_000);
  const createTimeoutSignal = AbortSignal.timeout;
  vi.spyOn(AbortSignal, 'timeout').mockImplementation((timeoutMs) => createTimeoutSignal(timeoutMs / 40));
  let resolveCall;
  vi.spyOn(server.payments, 'createPayment').mockReturnValue(new Promise((resolve) => (resolveCall = resolve)));
  expect((await camp.createPayment(10_000)).status).toBe('pending');

  resolveCall({ providerRef: 'late', status: 'captured' });

  await expect.poll(() => camp.listLineAmounts(), POLL_OPTIONS).toEqual([30_000, -10_000]);
});

test('the balance still loads while getStatus hangs', async () => {
  const camp = await createBilledCamp(server);
  const { id } = await camp.createHeldPayment(10_000);
  const createTimeoutSignal = AbortSignal.timeout;
  vi.spyOn(AbortSignal, 'timeout').mockImplementation(() => createTimeoutSignal(10));
  vi.spyOn(server.payments, 'getStatus').mockReturnValue(new Promise(() => undefined));

  expect((await camp.getBalance()).pendingPayment).toMatchObject({ id });
});

test.each([
  ['rejects', () => Promise.reject(new Error('socket hang up'))],
  ['throws synchronously', () => JSON.parse('<html>')],
  ['returns null', () => null],
  ['returns an unknown status', () => ({ providerRef: 'x', status: 'succeeded' })],
])('a provider that %s leaves the payment pending, and a retry does not call it again', async (_name, respond) => {
  const camp = await createBilledCamp(server, 30_000);
  const createPaymentSpy = vi.spyOn(server.payments, 'createPayment').mockImplementation(respond);
  const { id } = await camp.createPayment(10_000);

  expect((await camp.createPayment(10_000, { id })).status).toBe('pending');

  expect(createPaymentSpy).toHaveBeenCalledOnce();
  expect(await camp.listLineAmounts()).toEqual([30_000]);
});

test('a checkoutUrl that is not a web address is dropped', async () => {
  const camp = await createBilledCamp(server);
  const result = { providerRef: 'x', status: 'pending', checkoutUrl: 'javascript:void 0' };
  vi.spyOn(server.payments, 'createPayment').mockResolvedValue(result);

  expect(await camp.createPayment(10_000)).toMatchObject({ providerRef: 'x', checkoutUrl: null });
});

test('a decline with an overlong, unstorable reason is still a decline', async () => {
  const camp = await createBilledCamp(server);
  vi.spyOn(server.payments, 'createPayment').mockResolvedValue({ status: 'failed', reason: `No\0${'x'.repeat(9999)}` });

  expect(await camp.createPayment(10_000)).toMatchObject({ status: 'failed', reason: `No ${'x'.repeat(297)}` });
});

test('a decline that is learned of later is mailed', async () => {
  const camp = await createBilledCamp(server);
  const { providerRef } = await camp.createHeldPayment(10_000);
  server.payments.finishPayment(providerRef, 'failed');
  server.clock.advanceTime(120_000);

  await server.runSweep('pollPayments');

  expect(await camp.listMailSubjects()).toEqual(['A payment of £100.00 didn’t go through']);
});

test('an admin resolves a stuck payment as captured, and a repeat adds nothing', async () => {
  const camp = await createBilledCamp(server, 30_000);
  const { id } = await camp.createHeldPayment(10_000);
  const resolution = { id, outcome: 'completed', resolutionNote: 'Shown as paid on the dashboard' };

  await camp.admin.call(resolvePayment, resolution);
  await camp.admin.call(resolvePayment, resolution);

  expect(await camp.listLineAmounts()).toEqual([30_000, -10_000]);
  expect((await camp.parent.call(getPayment, { id })).resolutionNote).toBeNull();
});

test('a payment that the provider has captured cannot be resolved as failed', async () => {
  const camp = await createBilledCamp(server, 30_000);
  const { id, providerRef } = await camp.createHeldPayment(10_000);
  server.payments.finishPayment(providerRef, 'captured');

  const response = await camp.admin.request(resolvePayment, { id, outcome: 'failed', resolutionNote: 'Not found' });

  expect(response.body.code).toBe('payment_settled');
  expect(await camp.listLineAmounts()).toEqual([30_000, -10_000]);
});

test('a capture is still posted after an admin resolved the payment as failed', async () => {
  const camp = await createBilledCamp(server, 30_000);
  const { id, providerRef } = await camp.createHeldPayment(10_000);
  await camp.admin.call(resolvePayment, { id, outcome: 'failed', resolutionNote: 'Not found' });
  server.payments.finishPayment(providerRef, 'captured');

  await server.runSweep('pollPayments');

  expect(await camp.listLineAmounts()).toEqual([30_000, -10_000]);
});

test('a pending payment that the provider reports as refunded posts both movements', async () => {
  const camp = await createBilledCamp(server, 30_000);
  await camp.createHeldPayment(10_000);
  vi.spyOn(server.payments, 'getStatus').mockResolvedValue({ status: 'refunded' });

  expect((await camp.getBalance()).pendingPayment).toBeNull();
  expect(await camp.listLineAmounts()).toEqual([30_000, -10_000, 10_000]);
});
