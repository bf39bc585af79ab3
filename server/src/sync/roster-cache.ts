import type { Roster } from '@bunkbell/core/sync/roster';
import { LRUCache } from 'lru-cache';
import type { Pool } from 'pg';
import { auditRosterDownload } from '../medical/audit-downloads';
import { getToday, type ActorContext } from '../platform/context';
import { loadRoster } from './load-roster';

const CACHE_OPTIONS = { max: 16, ttl: 60_000, ttlAutopurge: true };

interface CacheEntry {
  versionKey: string;
  roster: Promise<Roster>;
}

const cachesByPool = new WeakMap<Pool, LRUCache<string, CacheEntry>>();

/** Keeps one version for each session and set of roles. */
function getCachedRoster(context: ActorContext, sessionId: string, rosterVersion: number): Promise<Roster> {
  const cache = cachesByPool.get(context.pool) ?? new LRUCache<string, CacheEntry>(CACHE_OPTIONS);
  cachesByPool.set(context.pool, cache);
  const cacheKey = [sessionId, ...context.actor.roles].join();
  // The range of a medic's dose schedule moves with the date.
  const versionKey = [rosterVersion, getToday(context)].join();
  const cachedEntry = cache.get(cacheKey);
  if (cachedEntry?.versionKey === versionKey) return cachedEntry.roster;

  const roster = loadRoster(context, sessionId);
  cache.set(cacheKey, { versionKey, roster });
  roster.catch(() => cache.delete(cacheKey));
  return roster;
}

/** After a change every phone asks for the same roster at once, so those with the same roles share one object. */
export async function loadSharedRoster(
  context: ActorContext,
  sessionId: string,
  rosterVersion: number,
): Promise<Roster> {
  const roster = await getCachedRoster(context, sessionId, rosterVersion);
  await auditRosterDownload(context, roster);
  return roster;
}
