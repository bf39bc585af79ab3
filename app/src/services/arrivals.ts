import { arrivalsRoutes } from '@bunkbell/core/arrivals/routes';
import { create } from 'zustand';
import { useApiList, useApiQuery } from './api-hooks';

const useDeskStore = create<{ sessionId?: string }>(() => ({}));

export function selectDeskSession(sessionId: string): void {
  useDeskStore.setState({ sessionId });
}

/** The session that the desk works on. `data` is null when no session is open or running. */
export function useDeskSession() {
  const { data: sessions, error, refetch } = useApiList(arrivalsRoutes.listDeskSessions, {});
  const selectedId = useDeskStore((desk) => desk.sessionId);
  const session =
    sessions?.find(({ id }) => id === selectedId) ??
    sessions?.find(({ status }) => status === 'running') ??
    sessions?.[0];
  return { data: sessions && (session ?? null), error, refetch, sessions: sessions ?? [] };
}

export function useStay(registrationId: string) {
  const stayQuery = useApiQuery(arrivalsRoutes.getStay, { id: registrationId });
  const session = useDeskSession().sessions.find(({ id }) => id === stayQuery.data?.sessionId);
  return { stayQuery, session };
}
