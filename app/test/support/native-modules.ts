// Stand-ins for the native modules that jest-expo does not mock, or mocks without behaviour.
import { AppState, Dimensions, NativeModules } from 'react-native';
import { installNativeNetwork } from './native-network';

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('expo-crypto', () => {
  const { getRandomValues, randomUUID } = jest.requireActual('node:crypto');
  return { getRandomValues, randomUUID };
});

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(jest.requireActual('../../../test/support/sql-driver').createSqlDriver),
}));

jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: {},
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  getDevicePushTokenAsync: async () => ({ type: 'test', data: 'device-token' }),
  unregisterForNotificationsAsync: async () => undefined,
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => undefined,
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), pause: jest.fn(), remove: jest.fn() })),
}));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  NativeModules[name] = { open: jest.fn(), dismiss: jest.fn() };
}
// On Node 24, Jest reads every lazy global, which loads FileReader and so requires this module.
NativeModules.FileReaderModule = {};
installNativeNetwork();
AppState.currentState = 'active';
Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });
