import type { Language } from '@tildes/domain/languages';
import { pinyin } from 'pinyin-pro';

import type { TranslationApi } from '@/api/translationApi';
import type { Network } from '@/services/network';

import { SAMPLE_PHOTO_READINGS } from './samplePhotoReadings';

export const FAKE_TRANSCRIPTS: Record<Language, string> = {
  'kk-Arab': 'باسىم اۋىرادى',
  'kk-Cyrl': 'Басым ауырады',
  zh: '哪里不舒服',
  en: 'Where does it hurt',
  ru: 'Где болит',
};

export function reverseText(text: string) {
  return Array.from(text).reverse().join('');
}

/** Translates by reversing the text, fails on "FAIL", and hears a fixed text in each language. */
export function createFakeTranslationApi(network: Network): jest.MockedObject<TranslationApi> {
  async function respondWith<Value>(value: Value) {
    const isOnline = await network.isOnline();
    return isOnline
      ? ({ isOk: true, value } as const)
      : ({ isOk: false, failure: 'offline' } as const);
  }

  const api: TranslationApi = {
    translateText: jest.fn(async ({ text, wantPinyin }) => {
      if (text === 'FAIL') return { isOk: false, failure: 'failed' } as const;
      const result = reverseText(text);
      const syllables = wantPinyin ? pinyin(result, { nonZh: 'removed' }) : null;
      return respondWith({ text: result, pinyin: syllables, isUnverified: false });
    }),
    transcribeSpeech: jest.fn((_uri, language) =>
      respondWith({ text: FAKE_TRANSCRIPTS[language] }),
    ),
    readPhoto: jest.fn((_uri, mode) => respondWith(SAMPLE_PHOTO_READINGS[mode])),
    sendFeedback: jest.fn(({ id = 'generated' }) => respondWith({ id })),
  };
  return jest.mocked(api);
}
