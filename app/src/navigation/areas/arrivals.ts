import { STAFF_ROLES } from '@bunkbell/core/accounts/roles';
import { t } from 'i18next';
import type { AppArea } from '../area';

export type ArrivalsParamList = {
  Arrivals: undefined;
  Stay: { registrationId: string };
  GoingHome: undefined;
  CheckOut: { registrationId: string };
};

export const arrivalsArea: AppArea<ArrivalsParamList> = {
  screens: {
    Arrivals: {
      path: 'arrivals',
      access: STAFF_ROLES,
      load: () => import('../../screens/arrivals/ArrivalsScreen'),
      menu: {
        getLabel: () => t('arrivals:arrivals.title'),
        icon: 'log-in',
        order: 33,
        manage: { section: 'camp', tone: 'good', getDescription: () => t('arrivals:arrivals.menuDescription') },
      },
    },
    Stay: {
      path: 'arrivals/:registrationId',
      access: STAFF_ROLES,
      load: () => import('../../screens/arrivals/StayScreen'),
    },
    GoingHome: {
      path: 'going-home',
      access: STAFF_ROLES,
      load: () => import('../../screens/arrivals/GoingHomeScreen'),
      menu: {
        getLabel: () => t('arrivals:goingHome.title'),
        icon: 'home',
        order: 34,
        manage: { section: 'camp', tone: 'warning', getDescription: () => t('arrivals:goingHome.menuDescription') },
      },
    },
    CheckOut: {
      path: 'going-home/:registrationId',
      access: STAFF_ROLES,
      load: () => import('../../screens/arrivals/CheckOutScreen'),
    },
  },
};
