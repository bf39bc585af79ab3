import { ALL_ROLES, STAFF_ROLES } from '@bunkbell/core/accounts/roles';
import { t } from 'i18next';
import type { AppArea } from '../area';

export type EmergencyParamList = {
  Emergency: undefined;
  EmergencyStart: undefined;
  EmergencyBoard: { emergencyId: string };
  EmergencyReport: { emergencyId: string };
};

export const emergencyArea: AppArea<EmergencyParamList> = {
  screens: {
    Emergency: {
      path: 'emergency',
      access: STAFF_ROLES,
      load: () => import('../../screens/emergency/EmergencyScreen'),
      menu: { getLabel: () => t('emergency:title'), icon: 'alert-circle', order: 85, tab: 'team', sidebar: 'alarm' },
    },
    EmergencyStart: {
      path: 'emergency/start',
      access: STAFF_ROLES,
      load: () => import('../../screens/emergency/start/StartScreen'),
    },
    EmergencyBoard: {
      path: 'emergency/board/:emergencyId',
      access: STAFF_ROLES,
      load: () => import('../../screens/emergency/board/BoardScreen'),
    },
    EmergencyReport: {
      path: 'emergency/history/:emergencyId',
      access: STAFF_ROLES,
      load: () => import('../../screens/emergency/ReportScreen'),
    },
  },
  runtime: { roles: ALL_ROLES, load: () => import('../../components/emergency/NotificationRuntime') },
};
