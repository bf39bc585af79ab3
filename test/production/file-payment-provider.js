import { appendFileSync } from 'node:fs';

/** An operator's module that logs each charge to the file CHARGE_LOG. With CHARGE_HANGS, it then never answers. */
export default {
  createPayment(registrationId, amountMinor) {
    appendFileSync(process.env.CHARGE_LOG, `${amountMinor}\n`);
    return process.env.CHARGE_HANGS ? new Promise(() => undefined) : { providerRef: registrationId, status: 'pending' };
  },
  getStatus: () => ({ status: process.env.CHARGE_STATUS ?? 'pending' }),
};
