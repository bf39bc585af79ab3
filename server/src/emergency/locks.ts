import { sql } from 'kysely';
import type { Context } from '../platform/context';

/** Serialises every decision about these sessions' emergencies, until the transaction ends. */
export async function lockSessionEmergencies(context: Context, sessionIds: string[]): Promise<void> {
  if (sessionIds.length === 0) return;
  await sql`
    select pg_advisory_xact_lock(hashtextextended('emergencies:' || id, 0))
    from unnest(${[...new Set(sessionIds)].sort()}::text[]) as id`.execute(context.db);
}
