import { isKazakh, LANGUAGES } from '@tildes/domain/languages';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';

import {
  EVALUATION_DATA_DIRECTORY,
  MODEL_DIRECTORY,
  REFERENCE_DIRECTORY,
} from '../../../dev/environment';
import { startLoopbackServer } from '../../../dev/startLoopbackServer';
import { describeWithFiles } from '../../support/describeWithFiles';

const KAZAKH_CLIP = {
  path: join(REFERENCE_DIRECTORY, 'speech-kk.wav'),
  keywords: {
    'kk-Cyrl': /бақытты/i,
    'kk-Arab': /باقىتتى/,
    zh: /幸福|快乐|开心|高兴/,
    en: /happy/i,
    ru: /счаст/i,
  },
};

/** A clip in each language, and one of its words in every language that it is translated into. */
const CLIPS: Record<string, { path: string; keywords: Record<string, RegExp> }> = {
  'kk-Cyrl': KAZAKH_CLIP,
  'kk-Arab': KAZAKH_CLIP,
  zh: {
    path: join(REFERENCE_DIRECTORY, 'speech-zh.wav'),
    keywords: { zh: /儿童/, 'kk-Cyrl': /бала/i, 'kk-Arab': /بالا/ },
  },
  en: {
    path: join(REFERENCE_DIRECTORY, 'speech-en.wav'),
    keywords: { en: /China/, 'kk-Cyrl': /Қытай/i, 'kk-Arab': /جۇڭگو|قىتاي/ },
  },
  ru: {
    path: join(EVALUATION_DATA_DIRECTORY, 'speech/ru/06.m4a'),
    keywords: { ru: /ч[её]рный список/i, 'kk-Cyrl': /қара тізім/i, 'kk-Arab': /قارا/ },
  },
};

const DIRECTIONS = LANGUAGES.flatMap((source) =>
  LANGUAGES.filter((target) => isKazakh(source) !== isKazakh(target)).map((target) => ({
    source,
    target,
  })),
);

describeWithFiles(
  'spoken translation through HTTP',
  [MODEL_DIRECTORY, EVALUATION_DATA_DIRECTORY, REFERENCE_DIRECTORY],
  () => {
    let server: Awaited<ReturnType<typeof startLoopbackServer>>;
    beforeAll(async () => {
      server = await startLoopbackServer(['speech', 'translation']);
    });
    afterAll(() => server.close());

    it.each(DIRECTIONS)(
      'keeps a keyword from $source speech to $target text',
      async ({ source, target }) => {
        const { path, keywords } = CLIPS[source];
        const { text } = await server.client.transcribe(await readFile(path), source);
        expect(text).toMatch(keywords[source]);
        const translation = await server.client.translate({
          source,
          target,
          text,
          wantPinyin: false,
        });
        expect(translation.text).toMatch(keywords[target]);
      },
    );
  },
);
