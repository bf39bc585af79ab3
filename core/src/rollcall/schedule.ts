import { v5 as createNameBasedUuid } from 'uuid';
import type { RollCallSlot } from '../sync/roster';
import type { RollCall } from './schemas';

const MINUTE_MS = 60_000;
const EARLY_START_MS = 30 * MINUTE_MS;
const GRACE_PERIOD_MS = 15 * MINUTE_MS;
/** After this long a roll call is history: it can no longer be started, marked or overdue. */
const ROLL_CALL_LIFETIME_MS = 12 * 60 * MINUTE_MS;

/** Every phone derives the same id, so that two that open a scheduled roll call offline land in the same one. */
export function getScheduledRollCallId(sessionId: string, groupId: string | null, slot: RollCallSlot): string {
  return createNameBasedUuid(`bunkbell:${groupId ?? sessionId}/${slot.date}/${slot.time}`, createNameBasedUuid.URL);
}

/** A scheduled roll call covers its own slot and earlier ones. One on the spot covers every slot open by its start. */
export function coversSlot({ dueAt, startedAt }: RollCall, slot: RollCallSlot): boolean {
  return dueAt ? dueAt >= slot.dueAt : Date.parse(startedAt) >= Date.parse(slot.dueAt) - EARLY_START_MS;
}

export function isWithinLifetime(startedAt: string, now: string): boolean {
  return Date.parse(now) - Date.parse(startedAt) < ROLL_CALL_LIFETIME_MS;
}

function findLatestSlot(slots: RollCallSlot[], now: string, minElapsedMs: number): RollCallSlot | undefined {
  const latestDueAt = new Date(Date.parse(now) - minElapsedMs).toISOString();
  const slot = slots.filter(({ dueAt }) => dueAt <= latestDueAt).at(-1);
  return slot && isWithinLifetime(slot.dueAt, now) ? slot : undefined;
}

/** `openSlot` is the one that can be taken now, and `lateSlot` the latest whose grace period has passed. */
export function getCurrentSlots(slots: RollCallSlot[], now: string) {
  return {
    openSlot: findLatestSlot(slots, now, -EARLY_START_MS),
    lateSlot: findLatestSlot(slots, now, GRACE_PERIOD_MS),
  };
}
