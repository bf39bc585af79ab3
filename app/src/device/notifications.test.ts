import * as Notifications from 'expo-notifications';
import { afterEach, expect, test, vi } from 'vitest';
import { useDisplayStore } from '../store/display-store';
import { notificationPort, pushPort } from './notifications';

vi.mock('react-native', () => ({ Platform: { OS: 'android' }, Linking: {} }));
vi.mock('expo-notifications', () => ({
  AndroidAudioUsage: {},
  AndroidImportance: {},
  setNotificationHandler: vi.fn(),
  setNotificationChannelAsync: vi.fn(),
  scheduleNotificationAsync: vi.fn(),
  getPermissionsAsync: vi.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: async () => ({ type: 'android', data: 'abc' }),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { screenPath: '/messages/1' } } } },
  }),
  clearLastNotificationResponse: vi.fn(),
  addNotificationResponseReceivedListener: vi.fn(),
}));

const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;

afterEach(() => useDisplayStore.setState({ isSilentMode: false }));

test('a lockdown notification uses an Android channel that has no sound', async () => {
  await notificationPort.showNotification({
    title: 'Lockdown',
    body: '',
    data: { screenPath: '/', channelId: 'silent' },
  });
  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    trigger.channelId,
    expect.objectContaining({ sound: null }),
  );
});

test.each([
  [false, true],
  [true, false],
])('with silent mode %s, whether a message sounds in the open app is %s', async (isSilentMode, shouldPlaySound) => {
  useDisplayStore.setState({ isSilentMode });
  expect(await handleNotification({ request: { content: { data: {} } } })).toMatchObject({ shouldPlaySound });
});

test('a permission that the system will not ask for again is denied', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  expect(await notificationPort.getPermission()).toBe('denied');
});

test('the tap that launched the app reaches a listener that is added later', () => {
  const listener = vi.fn();
  notificationPort.addTapListener(listener);
  expect(listener).toHaveBeenCalledExactlyOnceWith('/messages/1');
});

test('the push token names its platform', async () => {
  expect(await pushPort.getToken()).toBe('android:abc');
});
