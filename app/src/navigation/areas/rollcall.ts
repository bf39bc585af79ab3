import { STAFF_ROLES } from '@bunkbell/core/accounts/roles';
import { t } from 'i18next';
import type { AppArea } from '../area';

export type RollcallParamList = {
  Today: undefined;
  /** `dueAt` identifies a scheduled roll call that nobody has started yet. */
  RollCall: { rollCallId: string; dueAt?: string };
  RollCalls: { date?: string } | undefined;
  Children: undefined;
  ChildCard: { childId: string };
};

export const rollcallArea: AppArea<RollcallParamList> = {
  screens: {
    Today: {
      path: 'today',
      access: STAFF_ROLES,
      load: () => import('../../screens/rollcall/TodayScreen'),
      menu: { getLabel: () => t('today'), icon: 'sunny', order: 10, tab: 'team' },
    },
    RollCalls: {
      path: 'roll-calls',
      access: STAFF_ROLES,
      load: () => import('../../screens/rollcall/RollCallsScreen'),
    },
    RollCall: {
      path: 'roll-calls/:rollCallId',
      access: STAFF_ROLES,
      load: () => import('../../screens/rollcall/RollCallScreen'),
    },
    Children: {
      path: 'children',
      access: STAFF_ROLES,
      load: () => import('../../screens/rollcall/ChildrenScreen'),
      menu: {
        getLabel: () => t('rollcall:children.title'),
        icon: 'people',
        order: 20,
        tab: 'team',
        manage: { section: 'camp', tone: 'good', getDescription: () => t('rollcall:children.menuDescription') },
      },
    },
    ChildCard: {
      path: 'children/:childId',
      access: STAFF_ROLES,
      load: () => import('../../screens/rollcall/ChildCardScreen'),
    },
  },
};
