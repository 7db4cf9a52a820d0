import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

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
}

let extractedClipCount = 0;

async function extractClip({ pack, byteOffset, byteLength }: AudioClip): Promise<string> {
  const asset = await Asset.fromModule(pack).downloadAsync();
  const packHandle = new File(asset.localUri ?? asset.uri).open();
  try {
    packHandle.offset = byteOffset;
    const clipFile = new File(Paths.cache, `clip-${extractedClipCount++}.mp3`);
    clipFile.write(packHandle.readBytes(byteLength));
    return clipFile.uri;
  } finally {
    packHandle.close();
  }
}

function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export const expoFileStore: FileStore = {
  // React Native's FormData takes this descriptor in place of a Blob and streams the file natively.
  createFormPart: async (file) => file as unknown as Blob,
  extractClip,
  deleteFile,
};
