import { BandError } from '@bunkbell/core/bands/write-tag';
import { TimeoutError } from 'es-toolkit/error';
import { Mutex, withTimeout } from 'es-toolkit/promise';
import { createAndroidDriver } from './android-driver';
import { createIosDriver } from './ios-driver';
import { openConnectedTag, type NfcLibrary } from './ndef-tag';
import type { ConnectOptions, NfcPort } from './nfc-port';

// On Android, a command that hangs also blocks the cancel that follows it.
const END_SESSION_TIMEOUT_MS = 5000;

type SessionOptions = Pick<ConnectOptions, 'signal'> & Partial<Pick<ConnectOptions, 'describeError'>>;

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new BandError('cancelled'))));
}

function isCancellation(error: unknown): boolean {
  return error instanceof BandError && error.failure === 'cancelled';
}

/** The NFC port of a phone. `library` is the module react-native-nfc-manager. */
export function createNfcAdapter(library: NfcLibrary, platform: 'ios' | 'android'): NfcPort {
  const { default: manager, NfcError, NfcEvents } = library;
  const driver = platform === 'ios' ? createIosDriver(library) : createAndroidDriver(library);
  // The library rejects a request that overlaps another.
  const sessionMutex = new Mutex();
  const releaseMutex = () => sessionMutex.release();

  function convertError(error: unknown): unknown {
    if (error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout) return new BandError('cancelled');
    if (error instanceof NfcError.TagNotWritable) return new BandError('locked');
    if (error instanceof NfcError.TagSizeTooSmall) return new BandError('unsupportedTag');
    if (error instanceof NfcError.NfcErrorBase || error instanceof TimeoutError) return new BandError('connectionLost');
    return error;
  }

  /** Settles without waiting for the session to end, so that the outcome shows at once. */
  async function runSession({ signal, describeError }: SessionOptions, work: () => Promise<void>): Promise<void> {
    await sessionMutex.acquire();
    let errorMessage: string | undefined;
    try {
      if (signal.aborted) throw new BandError('cancelled');
      await Promise.race([rejectOnAbort(signal), work()]);
    } catch (libraryError) {
      const error = convertError(libraryError);
      if (!isCancellation(error)) errorMessage = describeError?.(error);
      throw error;
    } finally {
      // Ending a session that the system has already closed rejects, which is harmless.
      withTimeout(() => driver.endSession(errorMessage), END_SESSION_TIMEOUT_MS).then(releaseMutex, releaseMutex);
    }
  }

  return {
    hasSystemSheet: platform === 'ios',
    isEnabled: () => manager.isEnabled(),
    setStateListener: (listener) => manager.setEventListener(NfcEvents.StateChanged, listener),
    openSettings: () => manager.goToNfcSetting(),

    scanTags: (options) =>
      runSession(options, () => driver.scanTags(options)).catch((error: unknown) => {
        if (!isCancellation(error)) throw error;
      }),

    connectTag: (options) =>
      runSession(options, async () => {
        await driver.requestTag(options);
        const tag = await openConnectedTag(library, driver);
        // Android still connects a tag during the delay that ends a cancelled session.
        if (!options.signal.aborted) await options.onTag(tag);
      }),
  };
}
