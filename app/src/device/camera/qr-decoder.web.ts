import { Asset } from 'expo-asset';
import { CameraView } from 'expo-camera';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

// By default the decoder comes from a CDN, which fails offline and which our CSP forbids.
const DECODER_OVERRIDES = { locateFile: () => Asset.fromModule(decoderAsset).uri };

export async function prepareQrDecoder(): Promise<boolean> {
  if (!(await CameraView.isAvailableAsync())) return false;
  // expo-camera imports this package lazily. A static import here would move it into the app's first download.
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: DECODER_OVERRIDES });
  return true;
}
