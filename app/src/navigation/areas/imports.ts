import { t } from 'i18next';
import type { AppArea } from '../area';

export type ImportsParamList = {
  ImportFamilies: undefined;
};

export const importsArea: AppArea<ImportsParamList> = {
  screens: {
    ImportFamilies: {
      path: 'import',
      access: ['admin'],
      load: () => import('../../screens/imports/ImportFamiliesScreen'),
      menu: {
        getLabel: () => t('imports:title'),
        icon: 'cloud-upload',
        order: 72,
        manage: { section: 'organisation', tone: 'good', getDescription: () => t('imports:menuDescription') },
      },
    },
  },
};
