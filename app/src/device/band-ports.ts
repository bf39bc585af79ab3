import { loadNfcPort } from './nfc/load-nfc-port';
import type { NfcPort } from './nfc/nfc-port';

export interface BandPorts {
  /** Resolves to null on a device without NFC. */
  loadNfcPort(): Promise<NfcPort | null>;
}

export const realBandPorts: BandPorts = { loadNfcPort };
