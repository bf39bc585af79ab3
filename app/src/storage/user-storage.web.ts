import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'bunkbell.user.';

export async function readUserValue<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await AsyncStorage.getItem(KEY_PREFIX + key)) ?? 'null') as Value | null;
}

export function writeUserValue(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify(value));
}

export function removeUserValue(key: string): Promise<void> {
  return AsyncStorage.removeItem(KEY_PREFIX + key);
}

export async function clearUserValues(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}
