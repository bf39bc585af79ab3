import type { RollMark } from '../rollcall/schemas';
import type { FactSet } from './facts';

/** The socket channel of `facts.stored` and `sync.changed`. */
export const SYNC_CHANNEL = 'sync';

export type SyncEvent =
  | ({ type: 'facts.stored' } & Partial<FactSet>)
  /** Sent on `emergency:{id}`. These marks are left out of `facts.stored`. */
  | { type: 'mark.safe'; emergencyId: string; marks: RollMark[] }
  /** Asks phones to pull now. */
  | { type: 'sync.changed' };
