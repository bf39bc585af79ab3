import { billingRoutes } from '@bunkbell/core/billing/routes';
import { addCharges } from '@bunkbell/server/billing/charges';
import { describe, expect, test } from 'vitest';
import { createBilledCamp } from '../support/billing';
import { extractPdfText } from '../support/pdf';
import { useTestServer } from '../support/use-test-server';

const { createAdjustment, getMoneyOverview, listBalances, exportLedger, sendReminders } = billingRoutes;
const DAY_MS = 86_400_000;
/** `createBilledCamp` makes a session that starts, and so falls due, in this many days. */
const DAYS_UNTIL_DUE = 60;
const server = useTestServer();

describe('totals and lists', () => {
  /** Theo owes 200.00 of 300.00, and Łucja has overpaid by 50.00. */
  async function createMixedCamp() {
    const camp = await createBilledCamp(server, 30_000);
    await camp.createPayment(10_000);
    const { registrationId } = await camp.addChild({ session: camp.session, firstName: 'Łucja' });
    await addCharges(server.context, [registrationId]);
    const overpayment = { registrationId, method: 'transfer', amountMinor: 35_000, allowsOverpayment: true };
    await camp.admin.call(billingRoutes.recordManualPayment, overpayment);
    return camp;
  }

  test('the overview reconciles charges, collections, debts and credits', async () => {
    const camp = await createMixedCamp();

    const { totals, weeks } = await camp.admin.call(getMoneyOverview, {});

    expect(totals).toEqual({
      chargedMinor: 60_000,
      collectedMinor: 45_000,
      owedMinor: 20_000,
      creditMinor: 5000,
      overdueMinor: 0,
    });
    expect(weeks.map((week) => week.collectedMinor)).toEqual([...Array(11).fill(0), 45_000]);
  });

  test.each([
    [{ filter: 'owing' }, ['Theo']],
    [{ filter: 'credit' }, ['Łucja']],
    [{ filter: 'overdue' }, []],
    [{ search: 'lucja' }, ['Łucja']],
  ])('the balances for %o are those of %o', async (input, expectedNames) => {
    const { items } = await (await createMixedCamp()).admin.call(listBalances, input);

    expect(items.map((item) => item.child.firstName)).toEqual(expectedNames);
  });

  test('a balance turns overdue at midnight in the organisation’s time zone', async () => {
    const camp = await createBilledCamp(server, 30_000, { dueDate: '2091-07-12' });

    server.clock.setTime('2091-07-12T22:58:00Z');
    expect((await camp.getBalance()).overdueMinor).toBe(0);
    server.clock.setTime('2091-07-12T23:00:00Z');
    expect((await camp.getBalance()).overdueMinor).toBe(30_000);
  });

  test('once the fee is paid, the due date is that of a later extra', async () => {
    const camp = await createBilledCamp(server, 30_000);
    await camp.createPayment(30_000);
    server.clock.advanceTime((DAYS_UNTIL_DUE - 3) * DAY_MS);

    await camp.admin.call(createAdjustment, {
      registrationId: camp.registrationId,
      kind: 'extra',
      amountMinor: 500,
      reason: 'Hat',
    });

    expect((await camp.getBalance()).dueDate).toBe(camp.getDate(14));
  });

  test('an extra added after the due date is not overdue at once', async () => {
    const camp = await createBilledCamp(server, 30_000);
    server.clock.advanceTime((DAYS_UNTIL_DUE + 5) * DAY_MS);

    await camp.admin.call(createAdjustment, {
      registrationId: camp.registrationId,
      kind: 'extra',
      amountMinor: 500,
      reason: 'Hat',
    });

    expect(await camp.getBalance()).toMatchObject({ balanceMinor: 30_500, overdueMinor: 30_000 });
  });
});

describe('files', () => {
  test('the ledger CSV has signed amounts as numbers, and a reason that looks like a formula as text', async () => {
    const camp = await createBilledCamp(server, 30_000);
    await camp.admin.call(createAdjustment, {
      registrationId: camp.registrationId,
      kind: 'discount',
      amountMinor: 1999,
      reason: '=1+1',
    });

    const { bytes } = await camp.admin.request(exportLedger, {});

    const rows = bytes.toString().trim().split('\r\n');
    expect(rows).toHaveLength(3);
    expect(rows[2]).toContain(",Theo Okafor,Pat Parent,Discount,Discount,-19.99,,,,,'=1+1,Ada Admin,");
  });

  test('a receipt PDF holds the number, the amount and the child’s name', async () => {
    const camp = await createBilledCamp(server, 30_000, { child: { firstName: 'Łucja', lastName: '王' } });
    const { id } = await camp.createPayment(10_000);

    const text = await extractPdfText((await camp.parent.request(billingRoutes.getReceipt, { id })).bytes);

    expect(text).toMatch(/Receipt 1001 .*£100\.00 .*Łucja 王/);
  });

  test('a declined payment has no receipt', async () => {
    const camp = await createBilledCamp(server);
    const { id } = await camp.createPayment(1300);

    expect((await camp.parent.request(billingRoutes.getReceipt, { id })).body.code).toBe('no_receipt');
  });

  test('a family’s statement has a running balance, and no other family’s child', async () => {
    const camp = await createBilledCamp(server, 30_000);
    await camp.addChild({ session: camp.session, firstName: 'Stranger', parent: await camp.addUser(['parent']) });
    await camp.createPayment(10_000);

    const text = await extractPdfText((await camp.parent.request(billingRoutes.getFamilyStatement, {})).bytes);

    expect(text).toContain('Payment · Receipt 1001 −£100.00 £200.00');
    expect(text).not.toContain('Stranger');
  });
});

describe('reminders', () => {
  async function runSweepOnDays(dayOffsets) {
    for (const dayOffset of dayOffsets) {
      server.clock.setTime(new Date(Date.now() + dayOffset * DAY_MS));
      await Promise.all([server.runSweep('sendPaymentReminders'), server.runSweep('sendPaymentReminders')]);
    }
  }

  test('a family that owes gets one reminder before the due date and one after', async () => {
    const camp = await createBilledCamp(server, 30_000);

    await runSweepOnDays([-20, -6, -3, 2, 5].map((offset) => DAYS_UNTIL_DUE + offset));

    expect(await camp.listMailSubjects()).toEqual([
      'Reminder: £300.00 is left to pay for Summer Week',
      'Reminder: £300.00 is overdue for Summer Week',
    ]);
  });

  test.each([
    ['has paid', 'createPayment'],
    ['has a payment processing', 'createHeldPayment'],
  ])('a family that %s gets no reminder', async (_name, paymentCall) => {
    const camp = await createBilledCamp(server, 30_000);
    await camp[paymentCall](30_000);

    await runSweepOnDays([DAYS_UNTIL_DUE - 3, DAYS_UNTIL_DUE + 2]);

    expect((await camp.listMailSubjects()).join()).not.toContain('Reminder');
  });

  test('pressing Remind twice in a day sends one mail', async () => {
    const camp = await createBilledCamp(server);
    const input = { registrationIds: [camp.registrationId] };

    expect(await camp.admin.call(sendReminders, input)).toEqual({ sentCount: 1 });
    expect(await camp.admin.call(sendReminders, input)).toEqual({ sentCount: 0 });

    expect(await camp.listMailSubjects()).toHaveLength(1);
  });
});
