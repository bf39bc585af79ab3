import { billingRoutes } from '@bunkbell/core/billing/routes';
import { isFamilyRegistration } from '../platform/access/resources';
import { defineArea } from '../platform/area';
import { createAdjustment } from './create-adjustment';
import { createPayment, recordManualPayment } from './create-payment';
import { createRefund } from './create-refund';
import { exportLedger } from './export-ledger';
import { setSessionFees } from './fees';
import { getMoneyOverview, listBalances } from './money-overview';
import { moveRegistration } from './move-registration';
import { getPaymentInstructions, setPaymentInstructions } from './payment-instructions';
import { notifyPaymentOutcomeJob } from './payment-mail';
import { pollPayments } from './provider-sync';
import { getBalance, getFamilyBalance, getPayment } from './read-balances';
import { listPendingPayments } from './read-payments';
import { getReceipt } from './receipts';
import { sendReminders, sendScheduledReminders } from './reminders';
import { resolvePayment } from './resolve-payment';
import { getSiblingEligibility } from './siblings';
import { getFamilyStatement, getStatement } from './statements';

export const billingArea = defineArea({
  routes: billingRoutes,
  handlers: {
    setSessionFees,
    getSiblingEligibility,
    getFamilyBalance,
    getFamilyStatement,
    getBalance,
    getStatement,
    createPayment,
    getPayment,
    getReceipt,
    getPaymentInstructions,
    createAdjustment,
    recordManualPayment,
    createRefund,
    resolvePayment,
    moveRegistration,
    sendReminders,
    setPaymentInstructions,
    getMoneyOverview,
    listBalances,
    listPendingPayments,
    exportLedger,
  },
  resources: {
    payment: {
      table: 'payments',
      buildFamilyCondition: (userId) => isFamilyRegistration(userId, 'registrationId'),
    },
  },
  jobs: [notifyPaymentOutcomeJob],
  sweeps: { pollPayments, sendPaymentReminders: sendScheduledReminders },
});
