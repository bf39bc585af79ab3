import { LIMITS } from '@bunkbell/core/common/limits';
import { sessionsRoutes } from '@bunkbell/core/sessions/routes';
import { usePreferencesStore } from '../store/preferences-store';
import { useApiList, useApiQuery } from './api-hooks';

export function useSessions() {
  return useApiList(sessionsRoutes.listSessions, { limit: LIMITS.pageSize });
}

export function useSession(id: string | undefined) {
  return useApiQuery(sessionsRoutes.getSession, id ? { id } : null);
}

export function selectOfficeSession(officeSessionId: string): void {
  usePreferencesStore.setState({ officeSessionId });
}

/** The session that office screens work on. `data` is null when the organisation has none. */
export function useOfficeSession() {
  const { data: sessions, error, refetch } = useSessions();
  const selectedId = usePreferencesStore((preferences) => preferences.officeSessionId);
  const session =
    sessions?.find(({ id }) => id === selectedId) ??
    sessions?.find(({ status }) => status === 'open') ??
    sessions?.find(({ status }) => status === 'running') ??
    sessions?.[0];
  return { data: sessions && (session ?? null), error, refetch, sessions: sessions ?? [] };
}
