import { billingRoutes } from '@bunkbell/core/billing/routes';
import { DEMO_SESSION_IDS, type DemoCamp } from '../demo-camp';

const COACH = { label: 'Coach from town', amountMinor: 1200 };
const HOODIE = { label: 'Camp hoodie', amountMinor: 2200 };
const WETSUIT = { label: 'Wetsuit hire', amountMinor: 1800 };

const SESSION_FEES = [
  { id: DEMO_SESSION_IDS.running, feeMinor: 34_000, dueOffset: -14, extras: [COACH, HOODIE] },
  { id: DEMO_SESSION_IDS.open, feeMinor: 32_000, dueOffset: 12, extras: [COACH, HOODIE] },
  { id: DEMO_SESSION_IDS.full, feeMinor: 42_000, dueOffset: 21, extras: [COACH, WETSUIT] },
  { id: DEMO_SESSION_IDS.draft, feeMinor: 29_500, dueOffset: 47, extras: [COACH] },
];

export default async function seedFees(camp: DemoCamp): Promise<void> {
  camp.setTime(-70, '10:15');
  const admin = await camp.signInAs('admin');
  for (const { dueOffset, ...fees } of SESSION_FEES) {
    await admin.call(billingRoutes.setSessionFees, {
      ...fees,
      depositMinor: 10_000,
      siblingDiscountPercent: 10,
      dueDate: camp.getDate(dueOffset),
    });
  }
}
