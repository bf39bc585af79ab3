import { BandError, type ConnectedTag, type TagReading } from '@bunkbell/core/bands/write-tag';
import { withTimeout } from 'es-toolkit/promise';
import type * as NfcLibraryModule from 'react-native-nfc-manager';
import type { ConnectOptions, ScanOptions } from './nfc-port';

const LOCK_TIMEOUT_MS = 5000;
const COMMAND_TIMEOUT_MS = 4000;

export type NfcLibrary = typeof NfcLibraryModule;

/** The part of a session that differs between iOS and Android. */
export interface NfcDriver {
  /** Runs until `endSession` is called. */
  scanTags(options: ScanOptions): Promise<void>;
  /** Resolves once a tag is connected. */
  requestTag(options: ConnectOptions): Promise<void>;
  makeReadOnly(): Promise<boolean>;
  endSession(errorMessage?: string): Promise<void>;
}

function decodeText({ Ndef }: NfcLibrary, tagEvent: NfcLibraryModule.TagEvent | null): string | null {
  const record = tagEvent?.ndefMessage?.find((candidate) => Ndef.isType(candidate, Ndef.TNF_WELL_KNOWN, Ndef.RTD_TEXT));
  return record ? Ndef.text.decodePayload(Uint8Array.from(record.payload)) : null;
}

export function encodeText({ Ndef }: NfcLibrary, text: string): number[] {
  return Ndef.encodeMessage([Ndef.textRecord(text)]);
}

export function toTagReading(library: NfcLibrary, tagEvent: NfcLibraryModule.TagEvent | null): TagReading {
  return { uid: tagEvent?.id?.toUpperCase() ?? '', text: decodeText(library, tagEvent) };
}

async function readText(library: NfcLibrary): Promise<string | null> {
  try {
    return decodeText(
      library,
      await withTimeout(() => library.default.ndefHandler.getNdefMessage(), COMMAND_TIMEOUT_MS),
    );
  } catch (error) {
    // iOS reports a blank tag as an error.
    if (error instanceof library.NfcError.ZeroLengthMessage) return null;
    throw error;
  }
}

/** Reads the connected tag. The message of `getTag` is unusable: Android caches it, and iOS hides read errors. */
export async function readTag(library: NfcLibrary) {
  const { default: manager, NdefStatus } = library;
  const { uid } = toTagReading(library, await manager.getTag({ readNdef: false }));
  if (uid === '') throw new BandError('connectionLost');
  const { status } = await manager.ndefHandler.getNdefStatus();
  const isSupported = status !== NdefStatus.NotSupported;
  const text = isSupported ? await readText(library) : null;
  return { uid, text, isSupported, isReadOnly: status === NdefStatus.ReadOnly };
}

export async function openConnectedTag(library: NfcLibrary, driver: NfcDriver): Promise<ConnectedTag> {
  const { isSupported, ...reading } = await readTag(library);
  if (!isSupported) throw new BandError('unsupportedTag');
  return {
    ...reading,
    readText: () => readText(library),
    writeText: (text) =>
      withTimeout(
        // Without the reconnect, Android can answer the read-back from its cache.
        () => library.default.ndefHandler.writeNdefMessage(encodeText(library, text), { reconnectAfterWrite: true }),
        COMMAND_TIMEOUT_MS,
      ),
    makeReadOnly: () => withTimeout(() => driver.makeReadOnly(), LOCK_TIMEOUT_MS).catch(() => false),
  };
}
