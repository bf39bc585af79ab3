import type { NotificationPort, PushPort } from './alert-ports';

const tapListeners = new Set<(screenPath: string) => void>();

// Phone browsers show notifications only from a service worker that receives Web Push.
const isSupported =
  'Notification' in globalThis &&
  !navigator.userAgent.includes('Android') &&
  !('standalone' in navigator && navigator.maxTouchPoints > 0);

export const notificationPort: NotificationPort = {
  async getPermission() {
    if (!isSupported) return 'unsupported';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },
  async requestPermission() {
    await Notification.requestPermission();
  },
  async showNotification({ title, body, data: { screenPath, channelId = 'general' } }) {
    if ((await notificationPort.getPermission()) !== 'granted') return;
    const notification = new Notification(title, {
      body,
      tag: screenPath,
      silent: channelId === 'silent',
      requireInteraction: channelId !== 'general',
    });
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      for (const listener of tapListeners) listener(screenPath);
    });
  },
  addTapListener(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};

export const pushPort: PushPort | null = null;
