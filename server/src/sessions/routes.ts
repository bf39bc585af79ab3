import { sessionsRoutes } from '@bunkbell/core/sessions/routes';
import { sql } from 'kysely';
import { defineArea } from '../platform/area';
import { getSession, listSessions } from './read-sessions';
import { createSession, deleteSession, updateSession } from './write-sessions';

export const sessionsArea = defineArea({
  routes: sessionsRoutes,
  handlers: { listSessions, getSession, createSession, updateSession, deleteSession },
  resources: { session: { table: 'sessions', buildFamilyCondition: () => sql`status <> 'draft'` } },
  constraintErrors: {
    sessions_within_capacity: {
      code: 'session_full',
      message: 'The session is full. Free a place or raise its capacity first.',
    },
    registrations_session_id_fkey: {
      code: 'session_has_registrations',
      message: 'A session with registrations can’t be deleted.',
    },
  },
});
