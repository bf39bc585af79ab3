import { billingRoutes } from '@bunkbell/core/billing/routes';
import { DEMO_SESSION_IDS } from '../../../dev/demo/demo-camp';
import { getButton, getField } from '../../support/browser-test';

async function getOwingBalance(camp) {
  const parent = await camp.signInAs('parent');
  const { items } = await parent.call(billingRoutes.getFamilyBalance, {});
  return parent.call(billingRoutes.getBalance, { id: items[0].registrationId });
}

async function getPendingPaymentPath(camp) {
  const { items } = await (await camp.signInAs('admin')).call(billingRoutes.listPendingPayments, {});
  return `/payments/${items[0].id}`;
}

const getBalancePath = async (camp) => `/balance/${(await getOwingBalance(camp)).registrationId}`;
const getLedgerPath = async (camp) => `/money/balances/${(await getOwingBalance(camp)).registrationId}`;
const getReceiptPath = async (camp) => `/payments/${(await getOwingBalance(camp)).lineItems.at(-1).paymentId}`;
const pressButton = (name) => (page) => getButton(page, name).click();

export default [
  { name: 'family', login: 'parent', path: '/balance' },
  { name: 'balance', login: 'parent', path: getBalancePath },
  { name: 'balance-pay', login: 'parent', path: getBalancePath, prepare: pressButton('Pay') },
  { name: 'receipt', login: 'parent', path: getReceiptPath },
  { name: 'return', path: async (camp) => `${await getReceiptPath(camp)}/return` },
  { name: 'money', login: 'admin', path: '/money' },
  { name: 'money-balances', login: 'admin', path: '/money/balances' },
  { name: 'fees', login: 'admin', path: `/sessions/${DEMO_SESSION_IDS.open}/fees` },
  { name: 'ledger', login: 'admin', path: getLedgerPath },
  { name: 'ledger-record', login: 'admin', path: getLedgerPath, prepare: pressButton('Record a payment') },
  {
    name: 'ledger-move',
    login: 'admin',
    path: getLedgerPath,
    async prepare(page) {
      await getButton(page, 'Move to another session').click();
      await getField(page, 'New session').selectOption(DEMO_SESSION_IDS.running);
    },
  },
  { name: 'refund', login: 'admin', path: getReceiptPath, prepare: pressButton('Refund') },
  { name: 'resolve', login: 'admin', path: getPendingPaymentPath, prepare: pressButton('Resolve') },
];
