import type { Language } from '@tildes/domain/languages';
import { convertScript } from '@tildes/domain/script/convertScript';
import { describe, expect, it } from 'vitest';
import { createTranslationService } from '../../src/translation/createTranslationService';
import { createPhraseTable } from '../../src/translation/phraseTable';
import { createRecordingTranslator } from './recordingTranslator';

const { signal } = new AbortController();
const phraseTable = createPhraseTable([
  ['Рақмет.', '谢谢。', 'Thank you.', 'Спасибо.'],
  ['Аурухана қайда?', '医院在哪里？', 'Where is the hospital?', 'Где больница?'],
]);

function createService() {
  const translator = createRecordingTranslator(() => ['很好。']);
  return { tasks: translator.tasks, ...createTranslationService({ translator, phraseTable }) };
}

async function translateText(source: Language, target: Language, text: string) {
  const service = createService();
  const result = await service.translateText({ source, target, text, wantPinyin: true }, signal);
  return {
    ...result,
    modelInputs: service.tasks
      .filter((task) => task.source !== 'en')
      .flatMap(({ sentences }) => sentences.map(({ text }) => text)),
  };
}

describe('createTranslationService', () => {
  it('answers from the phrase table without the model', async () => {
    expect(await translateText('en', 'ru', 'thank you')).toEqual({
      text: 'Спасибо.',
      pinyin: null,
      isUnverified: false,
      modelInputs: [],
    });
  });

  it('sends the model each unknown sentence once', async () => {
    expect(await translateText('kk-Cyrl', 'zh', 'Жақсы. Рақмет. Жақсы.')).toMatchObject({
      text: '很好。谢谢。很好。',
      modelInputs: ['Жақсы.'],
    });
  });

  it('keeps line breaks and empty lines', async () => {
    const { text } = await translateText('zh', 'en', '谢谢。谢谢。\r\n\n谢谢。');
    expect(text).toBe('Thank you. Thank you.\n\nThank you.');
  });

  it('adds pinyin to Chinese', async () => {
    expect((await translateText('kk-Cyrl', 'zh', 'Жақсы.')).pinyin).toBe('hěn hǎo');
  });

  it.each([
    ['kk-Arab', 'Аурухана қайда?'],
    ['kk-Cyrl', convertScript('Шипахана қайда?', 'kk-Arab')],
    ['kk-Cyrl', `${convertScript('Аурухана', 'kk-Arab')} қайда?`],
  ] as const)('reads text declared as %s in any script: %s', async (source, text) => {
    expect((await translateText(source, 'zh', text)).text).toBe('医院在哪里？');
  });

  it('writes Arabic script with the regional terms', async () => {
    const { text } = await translateText('zh', 'kk-Arab', '医院在哪里？');
    expect(text).toBe(convertScript('Шипахана қайда?', 'kk-Arab'));
  });

  it('only converts the script between the two Kazakh languages', async () => {
    expect(await translateText('kk-Cyrl', 'kk-Arab', 'Аурухана')).toMatchObject({
      text: convertScript('Аурухана', 'kk-Arab'),
      modelInputs: [],
    });
  });

  it.each(['120/80', '😀', 'WBC 5.2 mmol/L', '你好'])('copies %s into Chinese', async (text) => {
    expect(await translateText('kk-Cyrl', 'zh', text)).toMatchObject({
      text,
      isUnverified: false,
      modelInputs: [],
    });
  });

  it('copies and marks text in a third language', async () => {
    expect(await translateText('zh', 'kk-Cyrl', 'Good morning')).toMatchObject({
      text: 'Good morning',
      isUnverified: true,
    });
  });

  it('marks each text of a batch separately', async () => {
    const request = {
      source: 'kk-Cyrl' as const,
      target: 'zh' as const,
      texts: ['Рақмет. 5 күн.', '', 'Жақсы.'],
    };
    const results = await createService().translateTexts(request, signal);
    expect(results.map(({ isUnverified }) => isUnverified)).toEqual([true, false, false]);
  });
});
