import { Asset } from 'expo-asset';
import { Platform } from 'react-native';

import {
  BUNDLE_URI,
  contentsByUri,
  createFiles,
  listFileUris,
  Paths,
} from '../../test/fakeFileSystem';
import { expoFileStore } from './fileStore';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fakeFileSystem'));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

/** Where a release build has a bundled asset. */
const PACK_URI = `${Platform.OS === 'ios' ? BUNDLE_URI : Paths.cache.uri}/ExponentAsset-abc.mp3`;

async function extractBytes(byteOffset: number, byteLength: number) {
  const asset = { localUri: PACK_URI, hash: 'abc' };
  jest.mocked(Asset.fromModule).mockReturnValue({ downloadAsync: async () => asset } as Asset);
  const clipUri = await expoFileStore.extractClip({ pack: 1, byteOffset, byteLength });
  return contentsByUri.get(clipUri);
}

beforeEach(() => contentsByUri.clear());

describe('clips', () => {
  beforeEach(() => {
    contentsByUri.set(PACK_URI, Uint8Array.of(10, 11, 12, 13));
  });

  test('are extracted from the pack of a release build', async () => {
    expect(await extractBytes(1, 2)).toEqual(Uint8Array.of(11, 12));
    expect(await extractBytes(3, 1)).toEqual(Uint8Array.of(13));
  });

  test('are still extracted after the temporary files were deleted', async () => {
    await extractBytes(0, 1);
    expoFileStore.deleteTemporaryFiles();
    expect(await extractBytes(0, 1)).toEqual(Uint8Array.of(10));
  });
});

test('a stored photo moves out of the cache', () => {
  createFiles('file:///cache/ImageManipulator/1.jpg');
  const storedUri = expoFileStore.storePhoto('file:///cache/ImageManipulator/1.jpg', 'job');
  expect(expoFileStore.resolvePhotoUri(storedUri)).toBe('file:///documents/photos/job.jpg');
  expect(listFileUris()).toEqual(['file:///documents/photos/job.jpg']);
});

test('deleting a file that does not exist does not throw', () => {
  expect(() => expoFileStore.deleteFile('file:///cache/absent.m4a')).not.toThrow();
});
