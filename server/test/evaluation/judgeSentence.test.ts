import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { readTable } from '../../dev/readTable';
import { judgeSentence, type AnnotatedSentence } from '../../evaluation/translation/judgeSentence';
import { SERVER_DIRECTORY } from '../../src/paths';

const SENTENCE: AnnotatedSentence = {
  source_language: 'zh',
  target_language: 'kk',
  source: '阿司匹林不是25元。',
  reference: 'Аспирин жиырма бес юань емес.',
  terms: 'аспирин',
  numbers: '25',
  currency: 'CNY',
  negation: 'yes',
};

describe('judgeSentence', () => {
  it('accepts the reference translation of every evaluation sentence', async () => {
    const sentences = await readTable<AnnotatedSentence>(
      join(SERVER_DIRECTORY, 'evaluation/sentences.tsv'),
    );
    expect(
      [SENTENCE, ...sentences].filter((row) => judgeSentence(row, row.reference).length > 0),
    ).toEqual([]);
  });

  it('reads digits before 万 as tens of thousands', () => {
    const sentence = { ...SENTENCE, target_language: 'zh', terms: '元', numbers: '50000' } as const;
    expect(judgeSentence(sentence, '不是5万元。')).toEqual([]);
  });

  it.each([
    ['Дәрі 25 юань емес.', 'term'],
    ['Аспирин 250 юань емес.', 'number'],
    ['3 аспирин 25 юань емес.', 'number'],
    ['Аспирин 25 теңге емес.', 'currency'],
    ['Аспирин 25 юань.', 'negation'],
  ])('rejects %s for its %s', (translation, failure) => {
    expect(judgeSentence(SENTENCE, translation)).toEqual([failure]);
  });
});
