import { OFFICE_ROLES } from '@bunkbell/core/accounts/roles';
import { t } from 'i18next';
import type { AppArea } from '../area';

export type SessionsParamList = {
  Sessions: undefined;
  SessionCreate: { copyFromId?: string } | undefined;
  SessionDetail: { sessionId: string };
  SessionEdit: { sessionId: string };
};

export const sessionsArea: AppArea<SessionsParamList> = {
  screens: {
    Sessions: {
      path: 'sessions',
      access: OFFICE_ROLES,
      load: () => import('../../screens/sessions/SessionsScreen'),
      menu: {
        getLabel: () => t('sessions:title'),
        icon: 'calendar',
        order: 60,
        sidebar: 'link',
        manage: { section: 'enrolment', tone: 'warning', getDescription: () => t('sessions:menuDescription') },
      },
    },
    SessionCreate: {
      path: 'sessions/new',
      access: ['coordinator'],
      load: () => import('../../screens/sessions/SessionCreateScreen'),
    },
    SessionDetail: {
      path: 'sessions/:sessionId',
      access: OFFICE_ROLES,
      load: () => import('../../screens/sessions/SessionDetailScreen'),
    },
    SessionEdit: {
      path: 'sessions/:sessionId/edit',
      access: ['coordinator'],
      load: () => import('../../screens/sessions/SessionEditScreen'),
    },
  },
};
