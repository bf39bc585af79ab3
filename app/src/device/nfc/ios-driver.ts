import { delay } from 'es-toolkit/promise';
import { readTag, type NfcDriver, type NfcLibrary } from './ndef-tag';
import type { ScanOptions } from './nfc-port';

const BUSY_RETRY_DELAY_MS = 500;
const MAX_BUSY_RETRIES = 10;

export function createIosDriver(library: NfcLibrary): NfcDriver {
  const { default: manager, NdefStatus, NfcError, NfcTech } = library;

  /** The system is busy until its previous sheet has finished closing. */
  async function requestTag({ prompt, signal }: Omit<ScanOptions, 'onTag'>): Promise<void> {
    for (let retryCount = 0; !signal.aborted; retryCount += 1) {
      try {
        await manager.requestTechnology(NfcTech.Ndef, { alertMessage: prompt });
        return;
      } catch (error) {
        if (!(error instanceof NfcError.SystemBusy) || retryCount === MAX_BUSY_RETRIES) throw error;
        await delay(BUSY_RETRY_DELAY_MS);
      }
    }
  }

  async function scanUntilSheetCloses(options: ScanOptions): Promise<void> {
    const { signal, onTag } = options;
    await requestTag(options);
    while (!signal.aborted) {
      // A band that moves away during the read is polled again.
      const reading = await readTag(library).catch(() => null);
      const message = reading && (await onTag(reading));
      if (signal.aborted) return;
      if (message) await manager.setAlertMessageIOS(message);
      await manager.restartTechnologyRequestIOS();
    }
  }

  return {
    requestTag,

    async scanTags(options) {
      while (!options.signal.aborted) {
        try {
          await scanUntilSheetCloses(options);
        } catch (error) {
          // The system closes its sheet after about 60 seconds.
          if (!(error instanceof NfcError.Timeout)) throw error;
        }
      }
    },

    async makeReadOnly() {
      await manager.ndefHandler.makeReadOnly();
      return (await manager.ndefHandler.getNdefStatus()).status === NdefStatus.ReadOnly;
    },

    async endSession(errorMessage) {
      try {
        // A sheet that closes without an error message shows a tick.
        if (errorMessage) await manager.invalidateSessionWithErrorIOS(errorMessage);
      } finally {
        await manager.cancelTechnologyRequest();
      }
    },
  };
}
