import { OFFICE_ROLES } from '@bunkbell/core/accounts/roles';
import { t } from 'i18next';
import type { AppArea } from '../area';

export type OperationsParamList = {
  Manage: undefined;
  AuditLog: undefined;
  ServiceStatus: undefined;
};

export const operationsArea: AppArea<OperationsParamList> = {
  screens: {
    Manage: {
      path: 'manage',
      access: OFFICE_ROLES,
      load: () => import('../../screens/operations/ManageScreen'),
      menu: { getLabel: () => t('manage.title'), icon: 'grid', order: 80, tab: 'team' },
    },
    AuditLog: {
      path: 'audit-log',
      access: ['admin'],
      load: () => import('../../screens/operations/AuditLogScreen'),
      menu: {
        getLabel: () => t('operations:audit.title'),
        icon: 'time',
        order: 76,
        manage: { section: 'organisation', tone: 'warning', getDescription: () => t('operations:audit.description') },
      },
    },
    ServiceStatus: {
      path: 'status',
      access: ['admin'],
      load: () => import('../../screens/operations/ServiceStatusScreen'),
      menu: {
        getLabel: () => t('operations:status.title'),
        icon: 'pulse',
        order: 77,
        manage: { section: 'organisation', tone: 'good', getDescription: () => t('operations:status.description') },
      },
    },
  },
};
