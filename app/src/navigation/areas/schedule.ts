import { t } from 'i18next';
import type { AppArea } from '../area';

export type ScheduleParamList = { Schedule: { sessionId?: string } | undefined };

export const scheduleArea: AppArea<ScheduleParamList> = {
  screens: {
    Schedule: {
      path: 'schedule',
      access: ['coordinator'],
      load: () => import('../../screens/schedule/ScheduleScreen'),
      menu: {
        getLabel: () => t('schedule:title'),
        icon: 'time',
        order: 42,
        manage: { section: 'camp', tone: 'info', getDescription: () => t('schedule:menuDescription') },
      },
    },
  },
};
