import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import type { PickedFile } from '../api/client';

interface PickerAsset {
  uri: string;
  mimeType?: string;
  /** Present in the browser only. */
  file?: File;
}

function toPickedFile(
  { uri, mimeType = 'application/octet-stream', file }: PickerAsset,
  name: string,
  byteCount = 0,
): PickedFile {
  // React Native's FormData streams a file from a descriptor of this shape.
  return { name, mimeType, byteCount, uri, formPart: file ?? ({ uri, name, type: mimeType } as unknown as Blob) };
}

/** Resolves to an empty list when the user cancels. */
export async function pickDocuments(options: { mimeTypes?: string[]; multiple?: boolean } = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: options.mimeTypes, multiple: options.multiple, base64: false });
  return (assets ?? []).map((asset) => toPickedFile(asset, asset.name, asset.size));
}

/** Resolves to an empty list when the user cancels. */
export async function pickPhotos(options: { multiple?: boolean } = {}): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: options.multiple,
    quality: 0.8,
    // Makes iOS convert HEIC, which the server cannot decode, to JPEG.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map((asset) => toPickedFile(asset, asset.fileName ?? 'photo.jpg', asset.fileSize));
}
