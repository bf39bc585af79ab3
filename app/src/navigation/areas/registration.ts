import { OFFICE_ROLES } from '@bunkbell/core/accounts/roles';
import { t } from 'i18next';
import type { AppArea } from '../area';

export type RegistrationParamList = {
  Home: undefined;
  RegisterChild: { childId?: string; sessionId?: string } | undefined;
  Child: { childId: string };
  ChildContacts: { childId: string };
  ChildConsents: { childId: string; registrationId: string };
  Registrations: undefined;
  LateArrival: { sessionId: string };
  RegistrationDetail: { registrationId: string };
};

export const registrationArea: AppArea<RegistrationParamList> = {
  screens: {
    Home: {
      path: 'home',
      access: ['parent'],
      load: () => import('../../screens/registration/home/HomeScreen'),
      menu: { getLabel: () => t('registration:home.title'), icon: 'home', order: 1, tab: 'family' },
    },
    RegisterChild: {
      path: 'register',
      access: ['parent'],
      load: () => import('../../screens/registration/register/RegisterChildScreen'),
    },
    Child: {
      path: 'child/:childId',
      access: ['parent'],
      load: () => import('../../screens/registration/child/ChildScreen'),
    },
    ChildContacts: {
      path: 'child/:childId/contacts',
      access: ['parent'],
      load: () => import('../../screens/registration/child/ChildContactsScreen'),
    },
    ChildConsents: {
      path: 'child/:childId/consents/:registrationId',
      access: ['parent'],
      load: () => import('../../screens/registration/child/ChildConsentsScreen'),
    },
    Registrations: {
      path: 'registrations',
      access: OFFICE_ROLES,
      load: () => import('../../screens/registration/office/RegistrationsScreen'),
      menu: {
        getLabel: () => t('registration:office.title'),
        icon: 'clipboard',
        order: 30,
        sidebar: 'link',
        manage: { section: 'enrolment', tone: 'info', getDescription: () => t('registration:office.menuDescription') },
      },
    },
    LateArrival: {
      path: 'sessions/:sessionId/late-arrival',
      access: ['coordinator'],
      load: () => import('../../screens/registration/office/LateArrivalScreen'),
    },
    RegistrationDetail: {
      path: 'registrations/:registrationId',
      access: OFFICE_ROLES,
      load: () => import('../../screens/registration/office/RegistrationDetailScreen'),
    },
  },
};
