import { useEffect } from 'react';
import { create } from 'zustand';
import { showErrorToast } from '../components/common';
import type { NotificationPermissionState, NotificationPort, PushPort } from '../device/alert-ports';
import { useDevicePorts } from '../device/ports';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { useProfile } from '../hooks/useProfile';

const usePermissionStore = create<{ permission?: NotificationPermissionState }>(() => ({}));

async function refreshPermission(notifications: NotificationPort): Promise<void> {
  usePermissionStore.setState({ permission: await notifications.getPermission() });
}

/** Null unless the device can receive pushes and the server has a gateway that sends them. */
export function usePushPort(): PushPort | null {
  const { push } = useDevicePorts().alerts;
  return useProfile().capabilities.push ? push : null;
}

/** `permission` is undefined until it has been read. It is read again on return from the system's settings. */
export function useNotificationPermission() {
  const { notifications } = useDevicePorts().alerts;
  const isAppActive = useIsAppActive();
  const permission = usePermissionStore((state) => state.permission);

  useEffect(() => {
    refreshPermission(notifications).catch(showErrorToast);
  }, [notifications, isAppActive]);

  async function requestPermission(): Promise<void> {
    await notifications.requestPermission();
    await refreshPermission(notifications);
  }
  return { permission, requestPermission };
}
