import { parseChildId } from './band-content';
import { findWriteRefusal, type WriteRefusal } from './band-rules';
import type { Band } from './schemas';

export interface TagReading {
  uid: string;
  /** The tag's first text record. */
  text: string | null;
}

export interface ConnectedTag extends TagReading {
  isReadOnly: boolean;
  writeText(text: string): Promise<void>;
  /** Reads from the tag itself, never from a cache. */
  readText(): Promise<string | null>;
  /** Resolves, within a time limit, to whether the tag is now read-only. */
  makeReadOnly(): Promise<boolean>;
}

export type BandFailure =
  WriteRefusal | 'cancelled' | 'connectionLost' | 'unsupportedTag' | 'formatted' | 'readBackMismatch' | 'lockFailed';

export class BandError extends Error {
  constructor(readonly failure: BandFailure) {
    super(`Band operation failed: ${failure}`);
  }
}

export const WRITE_STEPS = ['write', 'readBack', 'lock'] as const;
export type WriteStep = (typeof WRITE_STEPS)[number];

interface WriteRequest {
  childId: string;
  /** The band that is recorded under the tag's UID. */
  band: Band | undefined;
  onStep(step: WriteStep): void;
  saveChange(action: 'written' | 'locked'): Promise<unknown>;
}

/** Checks, writes, reads back and locks. The link is saved before the lock, which cannot be undone. */
export async function writeTag(tag: ConnectedTag, { childId, band, onStep, saveChange }: WriteRequest): Promise<void> {
  const refusal = findWriteRefusal(childId, { childId: parseChildId(tag.text), isReadOnly: tag.isReadOnly }, band);
  if (refusal) throw new BandError(refusal);

  onStep('write');
  // An interrupted write would erase a band that only needs its lock.
  if (parseChildId(tag.text) !== childId) await tag.writeText(childId);

  onStep('readBack');
  if (parseChildId(await tag.readText()) !== childId) throw new BandError('readBackMismatch');
  if (!band) await saveChange('written');

  onStep('lock');
  if (!tag.isReadOnly && !(await tag.makeReadOnly())) throw new BandError('lockFailed');
  await saveChange('locked');
}
