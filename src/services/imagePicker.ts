import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { FileStore } from './fileStore';

export type ImageSource = 'camera' | 'library';

/** A temporary JPEG without metadata. The caller stores or deletes it. */
export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImagePicker {
  hasCameraPermission: () => Promise<boolean>;
  requestCameraPermission: () => Promise<boolean>;
  /** Resolves to null if the user cancels. The library needs no permission. */
  pickImage: (source: ImageSource) => Promise<PickedImage | null>;
  /** Returns the image that was being picked when Android stopped the app, if there is one. */
  recoverImage: () => Promise<PickedImage | null>;
}

/** The most that the server's OCR uses. A JPEG of this size is far below the 10 MB upload limit. */
const MAX_PIXEL_COUNT = 2000 * 1500;
const JPEG_QUALITY = 0.9;

// Re-encoding converts HEIC, applies the EXIF rotation and drops the location.
async function encodeForUpload(uri: string): Promise<PickedImage> {
  const context = ImageManipulator.manipulate(uri);
  // The picker may report a size of 0, so the decoded image is measured instead.
  const original = await context.renderAsync();
  const scale = Math.sqrt(MAX_PIXEL_COUNT / (original.width * original.height));
  const width = Math.floor(original.width * Math.min(1, scale));
  const resized = await context.resize({ width }).renderAsync();
  try {
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    [context, original, resized].forEach((nativeObject) => nativeObject.release());
  }
}

export function createExpoImagePicker(files: FileStore): ImagePicker {
  async function convertResult(result: ImagePickerResult): Promise<PickedImage | null> {
    if (result.canceled) return null;
    const [{ uri }] = result.assets;
    try {
      return await encodeForUpload(uri);
    } finally {
      // This is the picker's copy in the cache, not the user's original.
      files.deleteFile(uri);
    }
  }

  return {
    hasCameraPermission: async () => (await getCameraPermissionsAsync()).granted,
    requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
    async pickImage(source) {
      const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const result = await launchPicker({
        mediaTypes: 'images',
        quality: 1,
        // iOS then converts 10-bit HEIC, such as an HDR screenshot, which the manipulator rejects.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      });
      return convertResult(result);
    },
    async recoverImage() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? convertResult(result) : null;
    },
  };
}
