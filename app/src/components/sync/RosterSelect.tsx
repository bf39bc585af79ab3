import { selectFieldSession, useRoster, useRosters } from '../../services/sync';
import { SessionSelect } from '../sessions/SessionSelect';

/** Chooses the session that field screens show. It renders nothing unless several are under way. */
export function RosterSelect() {
  const sessions = (useRosters().data ?? []).map(({ session }) => session);
  const selectedId = useRoster().data?.session.id ?? null;
  return sessions.length > 1 && <SessionSelect sessions={sessions} value={selectedId} onChange={selectFieldSession} />;
}
