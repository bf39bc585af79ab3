import { billingRoutes } from '@bunkbell/core/billing/routes';
import { addCharges, creditCharges } from '@bunkbell/server/billing/charges';
import { expect, test } from 'vitest';
import { createCamp } from '../support/camp';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();

test('of two siblings charged together, one gets the discount, and crediting clears both', async () => {
  const camp = await createCamp(server);
  const session = await camp.addSession({ feeMinor: 30_000, depositMinor: 5000, siblingDiscountPercent: 10 });
  const registrationIds = (await camp.addChildren(2, { session })).map((child) => child.registrationId);

  await addCharges(server.context, registrationIds);
  expect(await camp.parent.call(billingRoutes.getSiblingEligibility, {})).toEqual({ hasSibling: true });
  await creditCharges(server.context, registrationIds, camp.admin.id);

  const lines = await server.db.selectFrom('lineItems').select('amountMinor').orderBy('amountMinor').execute();
  expect(lines.map((line) => line.amountMinor)).toEqual([-30_000, -27_000, -3000, 5000, 5000, 25_000, 25_000]);
});
