import { STAFF_ROLES } from '@bunkbell/core/accounts/roles';
import { t } from 'i18next';
import type { AppArea } from '../area';

export type BandsParamList = { BandWriter: { childId?: string } | undefined };

export const bandsArea: AppArea<BandsParamList> = {
  screens: {
    BandWriter: {
      path: 'bands',
      access: STAFF_ROLES,
      load: () => import('../../screens/bands/BandWriterScreen'),
      menu: {
        getLabel: () => t('bands:title'),
        icon: 'watch',
        order: 35,
        manage: { section: 'camp', tone: 'brand', getDescription: () => t('bands:menuDescription') },
      },
    },
  },
};
