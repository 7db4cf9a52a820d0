import { Asset } from 'expo-asset';

import type { FileStore } from '@/services/fileStore';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Stands in for expo-file-system, which throws in a browser. Its object URLs end with the page. */
export const browserFileStore: FileStore = {
  createFormPart: ({ uri }) => fetchBlob(uri),
  async extractClip({ pack, byteOffset, byteLength }) {
    const packBlob = await fetchBlob(Asset.fromModule(pack).uri);
    return URL.createObjectURL(packBlob.slice(byteOffset, byteOffset + byteLength, 'audio/mpeg'));
  },
  deleteFile: (uri) => URL.revokeObjectURL(uri),
  storePhoto: (temporaryUri) => temporaryUri,
  resolvePhotoUri: (storedUri) => storedUri,
  deleteTemporaryFiles: () => undefined,
  deletePhotosExcept: () => undefined,
  deleteAllPhotos: () => undefined,
};
