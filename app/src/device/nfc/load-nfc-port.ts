import { once } from 'es-toolkit/function';
import { Platform, TurboModuleRegistry } from 'react-native';
import { createNfcAdapter } from './nfc-adapter';
import type { NfcPort } from './nfc-port';

const getNfcAdapter = once(createNfcAdapter);

export async function loadNfcPort(): Promise<NfcPort | null> {
  // Importing the library throws in a build without its native module, such as Expo Go.
  if (!TurboModuleRegistry.get('NfcManager')) return null;
  const library = await import('react-native-nfc-manager');
  if (!(await library.default.isSupported())) return null;
  await library.default.start();
  return getNfcAdapter(library, Platform.OS === 'ios' ? 'ios' : 'android');
}
