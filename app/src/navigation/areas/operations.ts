import { OFFICE_ROLES } from '@bunkbell/core/accounts/roles';
import { t } from 'i18next';
import type { AppArea } from '../area';

export type OperationsParamList = {
  Manage: undefined;
};

export const operationsArea: AppArea<OperationsParamList> = {
  screens: {
    Manage: {
      path: 'manage',
      access: OFFICE_ROLES,
      load: () => import('../../screens/operations/ManageScreen'),
      menu: { getLabel: () => t('manage.title'), icon: 'grid', order: 80, tab: 'team' },
    },
  },
};
