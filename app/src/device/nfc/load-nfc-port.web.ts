import type { NfcPort } from './nfc-port';

/** The browser app scans printed QR bands only. */
export function loadNfcPort(): Promise<NfcPort | null> {
  return Promise.resolve(null);
}
