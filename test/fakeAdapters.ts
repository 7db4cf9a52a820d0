import type { Voice } from '@/services/audio/speechSynthesizer';
import type { Network } from '@/services/network';
import type { Adapters } from '@/services/ServicesProvider';

import { createFakeTranslationApi } from './fakeTranslationApi';

const KAZAKH_VOICE: Voice = { id: 'aru', name: 'Aru', language: 'kk', locale: 'kk-KZ' };
export const CHINESE_VOICE: Voice = {
  id: 'ting',
  name: 'Tingting',
  language: 'zh',
  locale: 'zh-CN',
};
export const RECORDING_URI = 'file:///cache/recording.m4a';

export type FakeAdapters = jest.MockedObjectDeep<Adapters>;

/** An online phone with microphone permission and a Kazakh and a Chinese voice. All are mocks. */
export function createFakeAdapters(): FakeAdapters {
  const network: Network = {
    isOnline: jest.fn(async () => true),
    subscribeToReconnection: jest.fn(() => () => undefined),
  };
  const adapters: Adapters = {
    network,
    api: createFakeTranslationApi(network),
    files: {
      createFormPart: jest.fn(async () => new Blob(['audio'])),
      extractClip: jest.fn(async ({ byteOffset }) => `file:///cache/clip-${byteOffset}.mp3`),
      deleteFile: jest.fn(),
      storePhoto: jest.fn((_uri, id) => `${id}.jpg`),
      resolvePhotoUri: jest.fn((storedUri) => `file:///photos/${storedUri}`),
      deleteTemporaryFiles: jest.fn(),
      deletePhotosExcept: jest.fn(),
      deleteAllPhotos: jest.fn(),
    },
    imagePicker: {
      hasCameraPermission: jest.fn(async () => true),
      requestCameraPermission: jest.fn(async () => true),
      pickImage: jest.fn(async () => ({
        uri: 'file:///cache/photo.jpg',
        width: 1600,
        height: 1200,
      })),
      recoverImage: jest.fn(async () => null),
    },
    recorder: {
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => false),
      startRecording: jest.fn(async () => undefined),
      getStatus: jest.fn(() => ({ isRecording: true, level: -20 })),
      stopRecording: jest.fn(async () => RECORDING_URI),
    },
    player: { playFile: jest.fn(async () => undefined) },
    synthesizer: {
      listVoices: jest.fn(async () => [KAZAKH_VOICE, CHINESE_VOICE]),
      speakText: jest.fn(async () => undefined),
    },
  };
  return jest.mocked(adapters);
}
