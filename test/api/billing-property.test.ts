import { sumAmounts } from '@bunkbell/core/billing/money';
import { billingRoutes } from '@bunkbell/core/billing/routes';
import { registrationRoutes } from '@bunkbell/core/registration/routes';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createBilledCamp } from '../support/billing';
import { useTestServer } from '../support/use-test-server';

const REQUEST_WAIT_MS = 30;
const server = useTestServer();

/** A provider that keeps its own books. `scripts` says how it treats each idempotency key. */
function createScriptedProvider() {
  const scripts = new Map();
  const records = [];
  const withheldReplies = [];

  function handleCall(kind, amountMinor, id, refundedRef) {
    const { succeeds, reply } = scripts.get(id);
    const successStatus = kind === 'payment' ? 'captured' : 'refunded';
    const result = { providerRef: id, status: succeeds ? successStatus : 'failed' };
    records.push({ id, kind, amountMinor, succeeds, refundedRef, result });
    if (reply === 'timeout') return new Promise((resolve) => withheldReplies.push(() => resolve(result)));
    return reply === 'pending' ? { providerRef: id, status: 'pending' } : result;
  }

  return {
    scripts,
    records,
    releaseReplies: () => withheldReplies.splice(0).forEach((sendReply) => sendReply()),
    createPayment: (_registrationId, amountMinor, { idempotencyKey }) =>
      handleCall('payment', amountMinor, idempotencyKey),
    refund: (providerRef, amountMinor, { idempotencyKey }) =>
      handleCall('refund', amountMinor, idempotencyKey, providerRef),
    getStatus: (providerRef) => records.find(({ id }) => id === providerRef).result,
  };
}

const commandArbitrary = fc.record({
  type: fc.constantFrom(
    'pay',
    'pay',
    'pay',
    'pay',
    'refund',
    'refund',
    'refund',
    'repeat',
    'repeat',
    'refresh',
    'poll',
    'cancel',
  ),
  amountMinor: fc.constantFrom(100, 2500, 6000, 10_000, 30_000),
  succeeds: fc.constantFrom(true, true, true, false),
  reply: fc.constantFrom('final', 'final', 'final', 'pending', 'timeout'),
  targetIndex: fc.nat(9),
});
/** The commands of a batch run concurrently. */
const batchesArbitrary = fc.array(fc.array(commandArbitrary, { minLength: 1, maxLength: 3 }), {
  minLength: 6,
  maxLength: 10,
});

function createCommandRunner(camp, provider) {
  const sentRequests = [];
  function sendScripted(command, user, route, fields) {
    const input = { ...fields, id: randomUUID(), amountMinor: command.amountMinor };
    provider.scripts.set(input.id, command);
    sentRequests.push(() => user.request(route, input));
    return user.request(route, input);
  }

  const handlers = {
    pay: (command) =>
      sendScripted(command, camp.parent, billingRoutes.createPayment, { registrationId: camp.registrationId }),
    refund(command) {
      const payment = provider.records[command.targetIndex % provider.records.length];
      return (
        payment &&
        sendScripted(command, camp.admin, billingRoutes.createRefund, { paymentId: payment.id, note: 'Asked for' })
      );
    },
    repeat: ({ targetIndex }) => sentRequests[targetIndex % sentRequests.length]?.(),
    cancel: () =>
      camp.coordinator.request(registrationRoutes.cancelRegistration, { id: camp.registrationId, reason: 'Ill' }),
    async refresh() {
      const { balanceMinor, lineItems } = await camp.getBalance();
      expect(balanceMinor).toBe(sumAmounts(lineItems));
    },
    poll() {
      provider.releaseReplies();
      return server.runSweep('pollPayments');
    },
  };
  return async (command) => expect([200, 409]).toContain((await handlers[command.type](command))?.status ?? 200);
}

function expectLedgerToMatchProvider({ balanceMinor, lineItems }, { records }) {
  const movements = records.filter((record) => record.succeeds);
  const expectedLines = movements.map(({ id, kind, amountMinor }) => [
    id,
    kind === 'payment' ? -amountMinor : amountMinor,
  ]);
  const postedLines = lineItems.filter((line) => line.paymentId).map((line) => [line.paymentId, line.amountMinor]);
  expect(postedLines.sort()).toEqual(expectedLines.sort());
  expect(new Set(records.map(({ id }) => id)).size).toBe(records.length);
  expect(balanceMinor).toBe(sumAmounts(lineItems));
  for (const { id, kind, succeeds, amountMinor } of records) {
    const refundedMinor = sumAmounts(movements.filter((movement) => movement.refundedRef === id));
    expect(refundedMinor).toBeLessThanOrEqual(kind === 'payment' && succeeds ? amountMinor : 0);
  }
}

test('after any mix of payments, declines, timeouts, repeats, refunds and cancellations, each movement has one line', async () => {
  const createTimeoutSignal = AbortSignal.timeout;
  // Shortens every wait, but not the timeout after which a late reply is discarded.
  vi.spyOn(AbortSignal, 'timeout').mockImplementation((timeoutMs) =>
    createTimeoutSignal(timeoutMs < 60_000 ? REQUEST_WAIT_MS : timeoutMs),
  );
  onTestFinished(() => void (server.context.gateways.payments = server.payments));
  const coveredCases = new Set();

  const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
    const provider = createScriptedProvider();
    server.context.gateways.payments = provider;
    const camp = await createBilledCamp(server, 30_000);
    const runCommand = createCommandRunner(camp, provider);

    for (const batch of batches) await Promise.all(batch.map(runCommand));
    provider.releaseReplies();
    await vi.waitUntil(async () => !(await camp.getBalance()).hasPendingPayment, { timeout: 15_000, interval: 5 });

    expectLedgerToMatchProvider(await camp.getBalance(), provider);
    for (const { id, kind, succeeds } of provider.records)
      if (succeeds) coveredCases.add(`${kind} ${provider.scripts.get(id).reply}`);
  });
  await fc.assert(property, { seed: 4, numRuns: 25 });

  expect(coveredCases.size, 'a payment and a refund succeeded with each kind of reply').toBe(6);
});
