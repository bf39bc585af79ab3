import type { NotificationChannelId } from '@bunkbell/core/emergency/notification-channels';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import { useDisplayStore } from '../store/display-store';
import type { NotificationPort, PushPort } from './alert-ports';
import { ALARM_VIBRATION_PATTERN, SINGLE_VIBRATION_MS } from './vibration-patterns';

const { AndroidAudioUsage, AndroidImportance } = Notifications;

// Android fixes a channel's sound when the channel is first created, so a change here needs a new channel id.
const CHANNELS: Record<NotificationChannelId, Omit<Notifications.NotificationChannelInput, 'name'>> = {
  alarm: {
    importance: AndroidImportance.MAX,
    sound: 'alarm.wav',
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
    vibrationPattern: ALARM_VIBRATION_PATTERN,
    bypassDnd: true,
  },
  silent: {
    importance: AndroidImportance.MAX,
    sound: null,
    vibrationPattern: [0, SINGLE_VIBRATION_MS],
    bypassDnd: true,
  },
  general: { importance: AndroidImportance.HIGH },
};
const IOS_SOUNDS: Record<NotificationChannelId, string | boolean> = {
  alarm: 'alarm.wav',
  silent: false,
  general: true,
};

/** Android shows no permission prompt until a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const channelId of Object.keys(CHANNELS) as NotificationChannelId[]) {
    const name = t(`emergency:notifications.channels.${channelId}`);
    await Notifications.setNotificationChannelAsync(channelId, { ...CHANNELS[channelId], name });
  }
}

Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // The open app plays the alarm itself, and nothing may sound during a lockdown.
    shouldPlaySound:
      (request.content.data?.channelId ?? 'general') === 'general' && !useDisplayStore.getState().isSilentMode,
    shouldSetBadge: false,
  }),
});

export const notificationPort: NotificationPort = {
  async getPermission() {
    await createChannels();
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },
  openSettings: () => Linking.openSettings(),
  async showNotification({ title, body, data }) {
    if ((await notificationPort.getPermission()) !== 'granted') return;
    const { channelId = 'general' } = data;
    const interruptionLevel = channelId === 'general' ? 'active' : 'timeSensitive';
    await Notifications.scheduleNotificationAsync({
      identifier: data.screenPath,
      content: { title, body, data, sound: IOS_SOUNDS[channelId], interruptionLevel },
      trigger: Platform.OS === 'android' ? { channelId } : null,
    });
  },
  addTapListener(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const screenPath = response?.notification.request.content.data?.screenPath;
      if (typeof screenPath !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(screenPath);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

export const pushPort: PushPort | null = {
  /** `ios:<APNs token>` or `android:<FCM token>`, so that a gateway knows where to send. */
  async getToken() {
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return `${type}:${data}`;
  },
  revokeToken: () => Notifications.unregisterForNotificationsAsync(),
};
