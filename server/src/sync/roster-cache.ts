import type { Roster } from '@bunkbell/core/sync/roster';
import type { Pool } from 'pg';
import type { ActorContext } from '../platform/context';
import { loadRoster } from './load-roster';

const CACHE_LIFETIME_MS = 10_000;

const cachesByPool = new WeakMap<Pool, Map<string, Promise<Roster>>>();

/** After a change every phone asks for the same roster at once, so they share one load. */
export function loadSharedRoster(context: ActorContext, sessionId: string, rosterVersion: number): Promise<Roster> {
  const { roles } = context.actor;
  // Each download of medical records is audited under its own user.
  if (roles.includes('medic')) return loadRoster(context, sessionId);

  const cache = cachesByPool.get(context.pool) ?? new Map<string, Promise<Roster>>();
  cachesByPool.set(context.pool, cache);
  const cacheKey = [sessionId, rosterVersion, ...roles].join();
  const cachedRoster = cache.get(cacheKey);
  if (cachedRoster) return cachedRoster;

  const roster = loadRoster(context, sessionId);
  const evictRoster = () => cache.delete(cacheKey);
  cache.set(cacheKey, roster);
  roster.then(() => setTimeout(evictRoster, CACHE_LIFETIME_MS).unref(), evictRoster);
  return roster;
}
