import { beforeAll, describe, expect, it } from 'vitest';
import { loadTranslationEngine } from '../../../src/inference/translation/translationEngine';
import type { TranslationTask, Translator } from '../../../src/inference/translation/translator';
import { createTranslationService } from '../../../src/translation/createTranslationService';
import { createPhraseTable } from '../../../src/translation/phraseTable';
import type { TranslationRequest } from '../../../src/translation/translationService';
import { describeWithFiles } from '../../support/describeWithFiles';
import { BASE_MODEL_OPTIONS, REQUIRED_PATHS } from './vectors';

const TASK = {
  source: 'zh',
  target: 'kk',
  beamWidth: 4,
  adapterScale: 0,
  isFormal: false,
} as const;

describeWithFiles('translation engine', REQUIRED_PATHS, () => {
  let translator: Translator;
  beforeAll(async () => {
    translator = await loadTranslationEngine(BASE_MODEL_OPTIONS);
  });

  async function listBestTranslations(sentences: TranslationTask['sentences']) {
    const results = await translator.translateBatch({ ...TASK, sentences });
    return results.map(([{ text }]) => text);
  }

  it('translates a sentence in a batch as it does alone', async () => {
    const sentences = [
      { text: '谢谢。' },
      { text: '我今天不去学校，因为天气很冷。' },
      { text: '请问医院在哪里？' },
    ];
    const singleResults = [];
    for (const sentence of sentences)
      singleResults.push(...(await listBestTranslations([sentence])));
    expect(await listBestTranslations(sentences)).toEqual(singleResults);
  });

  it('generates a required stem under constraints', async () => {
    const constraints = { requiredStems: [[' 50 юань']], bannedStrings: ['теңге'] };
    expect(await listBestTranslations([{ text: '这个50元。', constraints }])).toEqual([
      expect.stringMatching(/50 юан/),
    ]);
  });

  it('rejects a sentence that exceeds the position table', async () => {
    await expect(listBestTranslations([{ text: '酐'.repeat(200) }])).rejects.toThrow(/limit 512/);
  });

  describe('behind the service', () => {
    function translateText(text: string, request: Partial<TranslationRequest> = {}) {
      const service = createTranslationService({ translator, phraseTable: createPhraseTable([]) });
      return service.translateText(
        { source: 'zh', target: 'kk-Cyrl', text, wantPinyin: false, ...request },
        new AbortController().signal,
      );
    }

    it.each([
      ['这件衣服两百六十元。', /260 юан/],
      ['手术前不要吃二甲双胍。', /метформин.*[мбп][ае]ң[ыі]з/i],
      ['体温超过38.5度。', /38[.,]5/],
    ])('keeps the facts of %s', async (text, expected) => {
      expect(await translateText(text)).toMatchObject({
        text: expect.stringMatching(expected),
        isUnverified: false,
      });
    });

    it('addresses the listener politely', async () => {
      const { text } = await translateText('Where do you live?', { source: 'en', target: 'ru' });
      expect(text).toMatch(/вы жив[её]те/i);
    });

    it('passes reserved tags through as text', async () => {
      const { text } = await translateText('Please type <nl> here.', { source: 'en' });
      expect(text).toContain('<nl>');
    });

    it('translates text that contains invalid code units', async () => {
      const { text } = await translateText('谢\0谢\uD800');
      expect(text).toMatch(/ра[хқ]мет/i);
      expect(text.isWellFormed()).toBe(true);
    });
  });
});
