import { addServerEventListener } from '@bunkbell/app/src/api/socket';
import { realAlertPorts, type AlertPorts, type LocalNotification } from '@bunkbell/app/src/device/alert-ports';

const LOCAL_PUSH_TOKEN = `local:${Date.now()}`;

// Only the dev server sends `push.local`, so the app's event types do not include it.
const addLocalPushListener = addServerEventListener as unknown as (
  type: 'push.local',
  listener: (notification: LocalNotification) => void,
) => void;

addLocalPushListener('push.local', (notification) => void realAlertPorts.notifications.showNotification(notification));

export const standInAlertPorts: AlertPorts = {
  ...realAlertPorts,
  push: { getToken: async () => LOCAL_PUSH_TOKEN, revokeToken: async () => undefined },
};
