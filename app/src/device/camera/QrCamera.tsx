import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { prepareQrDecoder } from './qr-decoder';

type CameraState = `${PermissionResponse['status']}` | 'unsupported';

export async function getCameraState(): Promise<CameraState> {
  return (await prepareQrDecoder()) ? (await Camera.getCameraPermissionsAsync()).status : 'unsupported';
}

export async function requestCameraPermission(): Promise<CameraState> {
  return (await Camera.requestCameraPermissionsAsync()).status;
}

interface QrCameraProps {
  isTorchOn: boolean;
  /** Called several times a second while a code is in view. */
  onRead: (text: string) => void;
  onError: () => void;
}

/** A camera preview that fills its parent. Load this module with `import()`, because it is large in the browser. */
export default function QrCamera({ isTorchOn, onRead, onError }: QrCameraProps) {
  // In the browser, expo-camera keeps calling the handler of the first render.
  const onReadRef = useRef(onRead);
  useEffect(() => {
    onReadRef.current = onRead;
  }, [onRead]);

  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onReadRef.current(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
