import { t } from 'i18next';
import type { AppArea } from '../area';

export type AllocationParamList = {
  Allocations: undefined;
  Rooms: { sheet?: 'add' } | undefined;
  Groups: { sheet?: 'add' } | undefined;
};

export const allocationArea: AppArea<AllocationParamList> = {
  screens: {
    Allocations: {
      path: 'allocations',
      access: ['coordinator'],
      load: () => import('../../screens/allocation/AllocationsScreen'),
      menu: {
        getLabel: () => t('allocation:title'),
        icon: 'swap-vertical',
        order: 40,
        sidebar: 'link',
        manage: { section: 'camp', tone: 'brand', getDescription: () => t('allocation:menuDescription') },
      },
    },
    Rooms: {
      path: 'rooms',
      access: ['coordinator'],
      load: () => import('../../screens/allocation/RoomsScreen'),
      menu: {
        getLabel: () => t('allocation:room.title'),
        icon: 'bed',
        order: 41,
        manage: { section: 'camp', tone: 'info', getDescription: () => t('allocation:room.menuDescription') },
      },
    },
    Groups: {
      path: 'groups',
      access: ['coordinator'],
      load: () => import('../../screens/allocation/GroupsScreen'),
      menu: {
        getLabel: () => t('allocation:group.title'),
        icon: 'flag',
        order: 41,
        manage: { section: 'camp', tone: 'good', getDescription: () => t('allocation:group.menuDescription') },
      },
    },
  },
};
