import type { SpokenLanguage } from '@tildes/domain/languages';
import { beforeAll, expect, it } from 'vitest';
import { maskText } from '../../../src/inference/translation/text/masking';
import { normalizeText } from '../../../src/inference/translation/text/normalizeText';
import { Tokenizer } from '../../../src/inference/translation/text/tokenizer';
import { getTensor, readPack } from '../../../src/inference/translation/weights/packReader';
import { dequantizeTensor } from '../../../src/inference/translation/weights/storedTensor';
import { describeWithFiles } from '../../support/describeWithFiles';
import { expectCheckpoint, getPackPath, REQUIRED_PATHS, vectors } from './vectors';

describeWithFiles('translation weight files', REQUIRED_PATHS, () => {
  const tokenizers: Record<string, Tokenizer> = {};
  beforeAll(async () => {
    for (const language of ['kk', 'zh', 'en', 'ru']) {
      const { vocabulary } = await readPack(getPackPath(`${language}.ttpack.gz`));
      tokenizers[language] = new Tokenizer(vocabulary);
    }
  });

  it.each(vectors.weights)('dequantises $name of storage type $storage_type', async (expected) => {
    const { tensors } = await readPack(getPackPath(expected.file));
    const matrix = dequantizeTensor(getTensor(tensors, expected.name));
    expect([matrix.rowCount, matrix.columnCount]).toEqual(expected.shape);
    expectCheckpoint(matrix.values, expected, vectors.tolerances.weights.error_over_rms);
  });

  it.each(vectors.tokenizer)('encodes $text', ({ language, text, ids }) => {
    expect(tokenizers[language].encodeText(text)).toEqual(ids);
  });

  it.each(vectors.tokenizer)('decodes $text', ({ language, text, ids }) => {
    expect(tokenizers[language].decodeIds(ids)).toBe(text);
  });

  it.each(vectors.preprocessing)('normalises and masks $normalized_text', (expected) => {
    const sourceLanguage = expected.source_language as SpokenLanguage;
    const sourceTokenizer = tokenizers[sourceLanguage];
    const targetTokenizer = tokenizers[expected.target_language];
    const normalizedText = normalizeText(expected.text, sourceLanguage);
    const masked = maskText(normalizedText, { sourceLanguage, sourceTokenizer, targetTokenizer });

    expect(normalizedText).toBe(expected.normalized_text);
    expect(masked).toEqual({
      text: expected.masked_text,
      placeholderValues: expected.placeholder_values,
    });
    expect(sourceTokenizer.encodeText(masked.text)).toEqual(expected.encoder_ids.slice(1, -1));
  });
});
