import { BandError } from '@bunkbell/core/bands/write-tag';
import { delay } from 'es-toolkit/promise';
import { encodeText, toTagReading, type NfcDriver, type NfcLibrary } from './ndef-tag';

// Outside reader mode, Android opens its own tag viewer for a band that is still against the phone.
const READER_MODE_EXIT_DELAY_MS = 1000;

export function createAndroidDriver(library: NfcLibrary): NfcDriver {
  const { default: manager, NfcAdapter, NfcEvents, NfcTech } = library;

  function enterReaderMode(): Promise<void> {
    return manager.registerTagEvent({
      isReaderModeEnabled: true,
      // The app gives its own feedback, and none in a lockdown.
      readerModeFlags: NfcAdapter.FLAG_READER_NFC_A | NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
    });
  }

  return {
    async scanTags({ signal, onTag }) {
      manager.setEventListener(NfcEvents.DiscoverTag, (tagEvent) => void onTag(toTagReading(library, tagEvent)));
      await enterReaderMode();
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
    },

    async requestTag() {
      await enterReaderMode();
      const technology = await manager.requestTechnology([NfcTech.Ndef, NfcTech.NdefFormatable]);
      if (!technology) throw new BandError('connectionLost');
      if (technology === NfcTech.Ndef) return;
      // A formatted tag offers NDEF only from its next tap.
      await manager.ndefFormatableHandlerAndroid.formatNdef(encodeText(library, ''));
      throw new BandError('formatted');
    },

    async makeReadOnly() {
      // Declared as void, but it resolves to a boolean. The tag's status is stale until the next tap.
      const isLocked: unknown = await manager.ndefHandler.makeReadOnly();
      return isLocked === true;
    },

    async endSession() {
      manager.setEventListener(NfcEvents.DiscoverTag, null);
      await delay(READER_MODE_EXIT_DELAY_MS);
      await Promise.all([manager.cancelTechnologyRequest(), manager.unregisterTagEvent()]);
    },
  };
}
