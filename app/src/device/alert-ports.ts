import type { NotificationChannelId } from '@bunkbell/core/emergency/notification-channels';
import { alarmPort } from './alarm';
import { notificationPort, pushPort } from './notifications';

/** `denied` means that only the system's settings can turn notifications on. */
export type NotificationPermissionState = 'granted' | 'undetermined' | 'denied' | 'unsupported';

export interface LocalNotification {
  title: string;
  body: string;
  data: { screenPath: string; channelId?: NotificationChannelId };
}

export interface NotificationPort {
  getPermission(): Promise<NotificationPermissionState>;
  requestPermission(): Promise<void>;
  /** Absent in the browser, where a page cannot open its own settings. */
  openSettings?: () => Promise<void>;
  /** Replaces any notification with the same `screenPath`. Does nothing without permission. */
  showNotification(notification: LocalNotification): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that removes the listener. */
  addTapListener(listener: (screenPath: string) => void): () => void;
}

export interface PushPort {
  getToken(): Promise<string>;
  /** Invalidates the token on the device, which stops pushes after a sign-out that the server never received. */
  revokeToken(): Promise<void>;
}

export interface AlarmPort {
  /** Sounds and vibrates until the returned function is called. */
  startAlarm(): () => void;
  vibrateOnce(): void;
}

export interface AlertPorts {
  notifications: NotificationPort;
  /** Null where the device cannot receive pushes. */
  push: PushPort | null;
  alarm: AlarmPort;
}

export const realAlertPorts: AlertPorts = { notifications: notificationPort, push: pushPort, alarm: alarmPort };
