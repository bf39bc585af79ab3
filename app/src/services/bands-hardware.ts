import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import { confirmAction } from '../components/common';
import type { NfcPort } from '../device/nfc/nfc-port';
import { useDevicePorts } from '../device/ports';
import { useDisplayStore } from '../store/display-store';
import { queryClient } from './query-client';

const NFC_QUERY_KEY = ['hardware', 'nfc'];
const CAMERA_QUERY_KEY = ['hardware', 'camera'];

export const loadCameraModule = () => import('../device/camera/QrCamera');

/** `port` is undefined on a device without NFC. The state is read again whenever the app returns from settings. */
export function useNfc(): { port?: NfcPort; isEnabled: boolean; isPending: boolean } {
  const { bands } = useDevicePorts();
  const { data, isPending } = useQuery({
    queryKey: NFC_QUERY_KEY,
    async queryFn() {
      const port = await bands.loadNfcPort();
      port?.setStateListener(() => void queryClient.invalidateQueries({ queryKey: NFC_QUERY_KEY }));
      return port && { port, isEnabled: await port.isEnabled() };
    },
    staleTime: 0,
  });
  return { isEnabled: false, ...data, isPending };
}

export async function requestCameraPermission(): Promise<void> {
  queryClient.setQueryData(CAMERA_QUERY_KEY, await (await loadCameraModule()).requestCameraPermission());
}

/** What this device can scan with now. */
export function useScanHardware() {
  const nfc = useNfc();
  const isSilentMode = useDisplayStore((display) => display.isSilentMode);
  const camera = useQuery({
    queryKey: CAMERA_QUERY_KEY,
    queryFn: async () => (await loadCameraModule()).getCameraState(),
    staleTime: 0,
  });
  // A system sheet lights the screen and sounds at each tag, which a lockdown forbids.
  const nfcPort = nfc.isEnabled && !(isSilentMode && nfc.port?.hasSystemSheet) ? nfc.port : undefined;
  const disabledNfcPort = nfc.isEnabled ? undefined : nfc.port;
  const hasCamera = camera.data === 'granted' || camera.data === 'undetermined';

  async function promptForSettings(): Promise<void> {
    const isBrowser = Platform.OS === 'web' && !disabledNfcPort;
    const isConfirmed = await confirmAction({
      icon: 'scan',
      title: t('bands:settings.action'),
      text: t(isBrowser ? 'bands:settings.browserText' : 'bands:settings.phoneText'),
      confirmLabel: isBrowser ? t('tryAgain') : t('bands:settings.open'),
    });
    if (!isConfirmed) return;
    if (isBrowser) await camera.refetch();
    else await (disabledNfcPort ?? Linking).openSettings();
  }

  return {
    nfcPort,
    isNfcOff: disabledNfcPort !== undefined,
    hasCamera,
    cameraState: camera.data,
    canScan: nfcPort !== undefined || hasCamera || nfc.isPending || camera.isPending,
    promptForSettings,
  };
}

export type ScanHardware = ReturnType<typeof useScanHardware>;
