import { billingRoutes } from '@bunkbell/core/billing/routes';
import { countDaysBetween } from '@bunkbell/core/common/dates';
import { buildBalanceSql } from '@bunkbell/server/billing/balance-columns';
import { DEMO_SESSION_IDS, type DemoCamp } from '../demo-camp';

const { createPayment, recordManualPayment, createAdjustment, createRefund } = billingRoutes;
const DEPOSIT_MINOR = 10_000;
const PAYMENT_INSTRUCTIONS =
  'By bank transfer to Larch Lake Camp, sort code 00-00-00, account 00001234, with your child’s name as the reference. ' +
  'We also take cash and cheques at the camp office.';

interface LedgerEvent {
  dayOffset: number;
  run: () => Promise<unknown>;
}

function listChargedRegistrations(camp: DemoCamp) {
  return camp.db
    .selectFrom('registrations')
    .innerJoin('children', 'children.id', 'registrations.childId')
    .select(['registrations.id as registrationId', 'registrations.createdAt', 'sessionId', 'parentId', 'lastName'])
    .select(buildBalanceSql('registrations.id').as('balanceMinor'))
    .where((where) => where('status', '=', 'accepted').or('lastName', '=', 'Okafor'))
    .orderBy('registrations.createdAt')
    .execute();
}

type ChargedRegistration = Awaited<ReturnType<typeof listChargedRegistrations>>[number];

/** Most families pay the deposit, then the rest. `index` spreads the dates and picks the exceptions. */
async function planEvents(camp: DemoCamp, registration: ChargedRegistration, index: number): Promise<LedgerEvent[]> {
  const { registrationId, sessionId, lastName, balanceMinor } = registration;
  const admin = await camp.signInAs('admin');
  const parent = await camp.signInUser(registration.parentId);
  const payOnline = (amountMinor: number) => parent.call(createPayment, { registrationId, amountMinor });
  const addDiscount = (amountMinor: number, reason: string) =>
    admin.call(createAdjustment, { registrationId, kind: 'discount', amountMinor, reason });

  const isRunning = sessionId === DEMO_SESSION_IDS.running;
  const depositDay = countDaysBetween(camp.getDate(0), registration.createdAt.slice(0, 10)) + 2;
  const deposit = { dayOffset: depositDay, run: () => payOnline(DEPOSIT_MINOR) };
  const restMinor = balanceMinor - DEPOSIT_MINOR;
  const dayOffset = isRunning ? -15 - ((index * 5) % 28) : -1 - ((index * 5) % 14);
  const afterDeposit = (run: LedgerEvent['run']) => [deposit, { dayOffset, run }];

  if (lastName === 'Okafor') return isRunning ? afterDeposit(() => payOnline(restMinor)) : [deposit];
  if (isRunning ? index % 11 === 7 : index % 2 === 0) return [deposit];
  if (index === 4) {
    return afterDeposit(() =>
      payOnline(restMinor).then(() => addDiscount(4000, 'Bursary from the Friends of Larch Lake')),
    );
  }
  if (index === 9) {
    return afterDeposit(async () => {
      const { id: paymentId } = await payOnline(restMinor);
      await addDiscount(1200, 'Coach seat no longer needed');
      await admin.call(createRefund, { paymentId, amountMinor: 1200, note: 'Coach seat' });
    });
  }
  if (index % 5 === 0) {
    const method = index % 15 === 0 ? 'cash' : 'transfer';
    return afterDeposit(() => admin.call(recordManualPayment, { registrationId, method, amountMinor: restMinor }));
  }
  return index % 2 === 0
    ? afterDeposit(() => payOnline(restMinor))
    : [{ dayOffset, run: () => payOnline(balanceMinor) }];
}

/** Leaves one payment processing, for an admin to resolve. */
async function seedStuckPayment(camp: DemoCamp): Promise<void> {
  const registration = (await listChargedRegistrations(camp)).findLast(
    ({ balanceMinor, lastName }) => balanceMinor > 0 && lastName !== 'Okafor',
  );
  if (!registration) throw new Error('Expected a demo registration with a positive balance');
  const parent = await camp.signInUser(registration.parentId);
  camp.setTime(-1, '21:05');
  camp.server.payments.nextMode = 'hold';
  await parent.call(createPayment, {
    registrationId: registration.registrationId,
    amountMinor: registration.balanceMinor,
  });
}

export default async function seedPayments(camp: DemoCamp): Promise<void> {
  camp.setTime(-70, '10:30');
  const admin = await camp.signInAs('admin');
  await admin.call(billingRoutes.setPaymentInstructions, { paymentInstructions: PAYMENT_INSTRUCTIONS });

  const events: LedgerEvent[] = [];
  for (const [index, registration] of (await listChargedRegistrations(camp)).entries()) {
    if (registration.balanceMinor > 0) events.push(...(await planEvents(camp, registration, index)));
  }
  // In date order, so that receipt numbers rise with time.
  for (const { dayOffset, run } of events.sort((first, second) => first.dayOffset - second.dayOffset)) {
    camp.setTime(dayOffset, '18:20');
    await run();
  }
  camp.setTime(-13, '09:00');
  const { items } = await admin.call(billingRoutes.listBalances, { filter: 'overdue' });
  await admin.call(billingRoutes.sendReminders, { registrationIds: items.map((item) => item.registrationId) });
  await seedStuckPayment(camp);
}
