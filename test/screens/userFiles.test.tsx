import { fireEvent, screen } from 'expo-router/testing-library';

import { expoFileStore } from '@/services/fileStore';
import { photoJobRepository } from '@/storage/photoJobs';

import { createFakeAdapters } from '../fakeAdapters';
import { contentsByUri, createFiles, listFileUris } from '../fakeFileSystem';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderWithProviders,
} from '../renderWithProviders';

jest.mock('expo-file-system', () => jest.requireActual('../fakeFileSystem'));

const BUNDLED_ASSET_URI = 'file:///cache/ExponentAsset-abc.ttf';
const UNREFERENCED_URIS = [
  'file:///cache/Audio/recording-1.m4a',
  'file:///cache/ExpoAudio/recording-2.m4a',
  'file:///cache/ImagePicker/1.heic',
  'file:///cache/ImageManipulator/2.jpg',
  'file:///cache/clip-0.mp3',
  'file:///cache/pack-abc.mp3',
  'file:///documents/photos/orphaned.jpg',
];

function createAdapters() {
  return { ...createFakeAdapters(), files: jest.mocked(expoFileStore) };
}

async function storePhoto() {
  await renderWithProviders({ url: '/photo', adapters: createAdapters() });
  createFiles('file:///cache/photo.jpg');
  await pressControl('Camera');
  await pressControl('Back');
}

beforeEach(() => contentsByUri.clear());

test('a launch after a crash keeps only the images of stored jobs', async () => {
  await storePhoto();
  createFiles(...UNREFERENCED_URIS);
  await relaunchApp({ adapters: createAdapters() });
  const [jobId] = await photoJobRepository.listStoredIds();
  expect(listFileUris()).toEqual([`file:///documents/photos/${jobId}.jpg`]);
});

test('clearing History deletes the photo jobs and their images', async () => {
  await storePhoto();
  await pressControl('History');
  await pressControl('Clear all');
  fireEvent.press(screen.getByText('Clear all'));
  await advanceTime();
  expect(await photoJobRepository.listStoredIds()).toEqual([]);
  expect(listFileUris()).toEqual([]);
});

test('deleting the account leaves only bundled content', async () => {
  await storePhoto();
  createFiles(BUNDLED_ASSET_URI, ...UNREFERENCED_URIS);
  await pressControl('Settings');
  await pressControl('Delete account');
  fireEvent.changeText(screen.getByLabelText('Type “delete” to confirm'), 'delete');
  await pressControl('Erase everything');
  expect(listFileUris()).toEqual([BUNDLED_ASSET_URI]);
});
