import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** One whole MP3 file inside a bundled pack of concatenated files. */
export interface AudioClip {
  /** The pack's asset, as `require` returns it. */
  pack: number;
  byteOffset: number;
  byteLength: number;
}

export interface UploadFile {
  uri: string;
  name: string;
  /** A full MIME type, which Android requires. */
  type: string;
}

export interface FileStore {
  createFormPart: (file: UploadFile) => Promise<Blob>;
  /** Copies a clip to a temporary file and returns its URI. The caller deletes the file. */
  extractClip: (clip: AudioClip) => Promise<string>;
  /** Does nothing if the file does not exist. */
  deleteFile: (uri: string) => void;
  /**
   * Moves a temporary image to permanent storage. Returns a URI for `resolvePhotoUri`, which is
   * relative because iOS moves the app's directories with each update.
   */
  storePhoto: (temporaryUri: string, id: string) => string;
  resolvePhotoUri: (storedUri: string) => string;
  /** Deletes recordings and images that are left in the cache, as after a crash. */
  deleteTemporaryFiles: () => void;
  /** `ids` are those that were passed to `storePhoto`. */
  deletePhotosExcept: (ids: string[]) => void;
  deleteAllPhotos: () => void;
}

/**
 * What expo-audio, the image picker, the image manipulator and `extractClip` put in the cache. The
 * rest of it is the system's, or copies of bundled assets that are in use.
 */
const TEMPORARY_ENTRY_NAME = /^(Audio|ExpoAudio|ImagePicker|ImageManipulator|(clip|pack)-.*)$/;

let extractedClipCount = 0;

/**
 * `File.open` always asks for write access. Android extracts an asset to the cache, but iOS leaves
 * it in the read-only app bundle, so there it is copied, which APFS does by cloning.
 */
async function getWritablePack(pack: number): Promise<File> {
  const asset = await Asset.fromModule(pack).downloadAsync();
  const assetFile = new File(asset.localUri ?? asset.uri);
  if (Platform.OS !== 'ios') return assetFile;
  const packCopy = new File(Paths.cache, `pack-${asset.hash}.mp3`);
  if (!packCopy.exists) assetFile.copy(packCopy);
  return packCopy;
}

async function extractClip({ pack, byteOffset, byteLength }: AudioClip): Promise<string> {
  const packHandle = (await getWritablePack(pack)).open();
  try {
    packHandle.offset = byteOffset;
    const clipFile = new File(Paths.cache, `clip-${extractedClipCount++}.mp3`);
    clipFile.write(packHandle.readBytes(byteLength));
    return clipFile.uri;
  } finally {
    packHandle.close();
  }
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFileName(id: string): string {
  return `${id}.jpg`;
}

function storePhoto(temporaryUri: string, id: string): string {
  const fileName = getPhotoFileName(id);
  getPhotoDirectory().create({ idempotent: true });
  new File(temporaryUri).move(new File(getPhotoDirectory(), fileName));
  return fileName;
}

function deletePhotosExcept(ids: string[]): void {
  const directory = getPhotoDirectory();
  if (!directory.exists) return;
  const retainedNames = new Set(ids.map(getPhotoFileName));
  for (const entry of directory.list()) {
    if (!retainedNames.has(entry.name)) entry.delete();
  }
}

function deleteTemporaryFiles(): void {
  for (const entry of Paths.cache.list()) {
    if (TEMPORARY_ENTRY_NAME.test(entry.name)) entry.delete();
  }
}

export const expoFileStore: FileStore = {
  // React Native's FormData takes this descriptor in place of a Blob and streams the file natively.
  createFormPart: async (file) => file as unknown as Blob,
  extractClip,
  deleteFile: (uri) => deleteIfExists(new File(uri)),
  storePhoto,
  resolvePhotoUri: (storedUri) => new File(getPhotoDirectory(), storedUri).uri,
  deleteTemporaryFiles,
  deletePhotosExcept,
  deleteAllPhotos: () => deleteIfExists(getPhotoDirectory()),
};
