import type { BalanceFilter } from '@bunkbell/core/billing/balances';
import { t } from 'i18next';
import type { AppArea } from '../area';

export type BillingParamList = {
  Balance: undefined;
  RegistrationBalance: { registrationId: string; sheet?: 'pay' };
  Payment: { paymentId: string };
  PaymentReturn: { paymentId: string };
  Money: undefined;
  Balances: { filter?: BalanceFilter; sessionId?: string } | undefined;
  RegistrationLedger: { registrationId: string };
  SessionFees: { sessionId: string };
};

export const billingArea: AppArea<BillingParamList> = {
  screens: {
    Balance: {
      path: 'balance',
      access: ['parent'],
      load: () => import('../../screens/billing/BalanceScreen'),
      menu: { getLabel: () => t('billing:title'), icon: 'wallet', order: 2, tab: 'family' },
    },
    RegistrationBalance: {
      path: 'balance/:registrationId',
      access: ['parent'],
      load: () => import('../../screens/billing/RegistrationBalanceScreen'),
    },
    Payment: {
      path: 'payments/:paymentId',
      access: ['parent', 'admin'],
      load: () => import('../../screens/billing/PaymentScreen'),
    },
    PaymentReturn: {
      path: 'payments/:paymentId/return',
      access: 'anyone',
      load: () => import('../../screens/billing/PaymentReturnScreen'),
    },
    Money: {
      path: 'money',
      access: ['admin'],
      load: () => import('../../screens/billing/MoneyScreen'),
      menu: {
        getLabel: () => t('billing:money.title'),
        icon: 'wallet',
        order: 50,
        sidebar: 'link',
        manage: { section: 'enrolment', tone: 'good', getDescription: () => t('billing:money.menuDescription') },
      },
    },
    Balances: {
      path: 'money/balances',
      access: ['admin'],
      load: () => import('../../screens/billing/BalanceListScreen'),
    },
    RegistrationLedger: {
      path: 'money/balances/:registrationId',
      access: ['admin'],
      load: () => import('../../screens/billing/RegistrationLedgerScreen'),
    },
    SessionFees: {
      path: 'sessions/:sessionId/fees',
      access: ['admin'],
      load: () => import('../../screens/billing/SessionFeesScreen'),
    },
  },
};
