import type { ConnectedTag, TagReading } from '@bunkbell/core/bands/write-tag';

interface SessionOptions {
  /** The text of the system's sheet. */
  prompt: string;
  signal: AbortSignal;
}

export interface ScanOptions extends SessionOptions {
  /** Resolves to the next text of the system's sheet, or to undefined to keep the current one. */
  onTag(reading: TagReading): Promise<string | undefined>;
}

export interface ConnectOptions extends SessionOptions {
  onTag(tag: ConnectedTag): Promise<void>;
  /** The text with which the system's sheet closes after `error`. */
  describeError(error: unknown): string;
}

export interface NfcPort {
  /** True on iOS, whose sheet covers the app, and whose sound the app cannot turn off. */
  hasSystemSheet: boolean;
  isEnabled(): Promise<boolean>;
  /** Replaces the function that is called when NFC is switched on or off. */
  setStateListener(listener: () => void): void;
  openSettings(): Promise<unknown>;
  /** Reads one tag after another. Resolves when `signal` aborts or the user closes the system's sheet. */
  scanTags(options: ScanOptions): Promise<void>;
  /** Waits for one tag, and keeps it connected during `onTag`. Rejects with `BandError`, or with `onTag`'s error. */
  connectTag(options: ConnectOptions): Promise<void>;
}
