import type { NfcPort } from '@bunkbell/app/src/device/nfc/nfc-port';
import { BandError, type ConnectedTag, type TagReading } from '@bunkbell/core/bands/write-tag';
import { delay } from 'es-toolkit/promise';
import { create } from 'zustand';

const COMMAND_DURATION_MS = 120;

export interface SimulatedTag extends TagReading {
  isReadOnly: boolean;
  fault?: 'readBack' | 'lock';
}

interface ReaderState {
  isEnabled: boolean;
  /** Set while the app waits for a tag. */
  presentTag?: (tag: SimulatedTag) => void;
  stateListener?: () => void;
}

export const useSimulatedReader = create<ReaderState>(() => ({ isEnabled: true }));

export function setNfcEnabled(isEnabled: boolean): void {
  useSimulatedReader.setState({ isEnabled });
  useSimulatedReader.getState().stateListener?.();
}

/** Passes each presented tag to `presentTag`, until `signal` aborts or the returned function is called. */
function listenForTags(signal: AbortSignal, presentTag: (tag: SimulatedTag) => void): () => void {
  function stopListening(): void {
    if (useSimulatedReader.getState().presentTag === presentTag) useSimulatedReader.setState({ presentTag: undefined });
  }
  useSimulatedReader.setState({ presentTag });
  signal.addEventListener('abort', stopListening);
  return stopListening;
}

function connectSimulatedTag({ fault, ...tag }: SimulatedTag): ConnectedTag {
  let storedText = tag.text;
  return {
    ...tag,
    async writeText(text) {
      await delay(COMMAND_DURATION_MS);
      storedText = fault === 'readBack' ? text.slice(1) : text;
    },
    readText: () => delay(COMMAND_DURATION_MS).then(() => storedText),
    makeReadOnly: () => delay(COMMAND_DURATION_MS).then(() => fault !== 'lock'),
  };
}

export const simulatedNfcPort: NfcPort = {
  hasSystemSheet: false,
  isEnabled: async () => useSimulatedReader.getState().isEnabled,
  setStateListener: (stateListener) => useSimulatedReader.setState({ stateListener }),
  openSettings: async () => setNfcEnabled(true),

  scanTags({ signal, onTag }) {
    listenForTags(signal, (tag) => void onTag(tag));
    return new Promise((resolve) => signal.addEventListener('abort', () => resolve()));
  },

  connectTag: ({ signal, onTag }) =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new BandError('cancelled')));
      const stopListening = listenForTags(signal, (tag) => {
        stopListening();
        resolve(onTag(connectSimulatedTag(tag)));
      });
    }),
};
