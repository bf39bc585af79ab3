import { billingRoutes } from '@bunkbell/core/billing/routes';
import { addCharges } from '@bunkbell/server/billing/charges';
import { createCamp } from './camp';

/** A new camp with one registration that owes `feeMinor`, and the calls that billing tests repeat. */
export async function createBilledCamp(server, feeMinor = 30_000, options = {}) {
  const { currency = 'GBP', status = 'accepted', child: childFields, ...sessionFields } = options;
  const camp = await createCamp(server, { currency });
  const dates = { startDate: camp.getDate(60), endDate: camp.getDate(66) };
  const session = await camp.addSession({ status: 'open', feeMinor, ...dates, ...sessionFields });
  const child = await camp.addChild({ session, status, firstName: 'Theo', lastName: 'Okafor', ...childFields });
  const { registrationId } = child;
  if (status !== 'waitlisted') await addCharges(server.context, [registrationId]);

  const createPayment = (amountMinor, fields) =>
    camp.parent.call(billingRoutes.createPayment, { registrationId, amountMinor, ...fields });
  return {
    ...camp,
    session,
    child,
    registrationId,
    createPayment,
    requestPayment: (amountMinor, fields) =>
      camp.parent.request(billingRoutes.createPayment, { registrationId, amountMinor, ...fields }),
    createHeldPayment(amountMinor) {
      server.payments.nextMode = 'hold';
      return createPayment(amountMinor);
    },
    getBalance: (id = registrationId) => camp.admin.call(billingRoutes.getBalance, { id }),
    /** Reads the table, because the balance route would ask the provider. */
    async listLineAmounts(id = registrationId) {
      const query = server.db.selectFrom('lineItems').select('amountMinor').where('registrationId', '=', id);
      return (await query.orderBy('sequenceNumber').execute()).map((line) => line.amountMinor);
    },
    async listMailSubjects() {
      await server.runJobs();
      return server.inbox.mails
        .filter((mail) => mail.to === camp.parent.email)
        .map((mail) => mail.subject)
        .sort();
    },
  };
}
