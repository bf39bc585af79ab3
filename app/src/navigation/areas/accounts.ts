import { ALL_ROLES } from '@bunkbell/core/accounts/roles';
import { t } from 'i18next';
import type { AppArea } from '../area';

export type AccountsParamList = {
  SignIn: undefined;
  ForgotPassword: undefined;
  AcceptInvite: { token?: string } | undefined;
  ResetPassword: { token?: string } | undefined;
  Account: undefined;
  People: { invite?: 'parent' | 'staff' } | undefined;
  Person: { userId: string };
  OrganisationSettings: undefined;
};

export const accountsArea: AppArea<AccountsParamList> = {
  screens: {
    SignIn: { path: 'sign-in', access: 'signedOut', load: () => import('../../screens/accounts/SignInScreen') },
    ForgotPassword: {
      path: 'forgot-password',
      access: 'anyone',
      load: () => import('../../screens/accounts/ForgotPasswordScreen'),
    },
    AcceptInvite: { path: 'invite', access: 'anyone', load: () => import('../../screens/accounts/AcceptInviteScreen') },
    ResetPassword: {
      path: 'reset-password',
      access: 'anyone',
      load: () => import('../../screens/accounts/ResetPasswordScreen'),
    },
    Account: {
      path: 'account',
      access: ALL_ROLES,
      load: () => import('../../screens/accounts/AccountScreen'),
      menu: { getLabel: () => t('accounts:account.title'), icon: 'person', order: 90, tab: 'both' },
    },
    People: {
      path: 'people',
      access: ['admin'],
      load: () => import('../../screens/accounts/PeopleScreen'),
      menu: {
        getLabel: () => t('accounts:people.title'),
        icon: 'key',
        order: 70,
        sidebar: 'link',
        manage: { section: 'organisation', tone: 'info', getDescription: () => t('accounts:people.menuDescription') },
      },
    },
    Person: { path: 'people/:userId', access: ['admin'], load: () => import('../../screens/accounts/PersonScreen') },
    OrganisationSettings: {
      path: 'settings',
      access: ['admin'],
      load: () => import('../../screens/accounts/OrganisationSettingsScreen'),
      menu: {
        getLabel: () => t('accounts:settings.title'),
        icon: 'settings',
        order: 74,
        manage: {
          section: 'organisation',
          tone: 'brand',
          getDescription: () => t('accounts:settings.menuDescription'),
        },
      },
    },
  },
};
