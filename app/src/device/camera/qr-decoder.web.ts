import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import { CameraView } from 'expo-camera';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

// By default the decoder comes from a CDN, which fails offline and which our CSP forbids.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri } });

export function isQrScanningSupported(): Promise<boolean> {
  return CameraView.isAvailableAsync();
}
