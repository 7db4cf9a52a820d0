import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_SENTENCE_BYTES, splitSentences } from '../../src/translation/splitSentences';

describe('splitSentences', () => {
  it.each([
    'Басым ауырады.| Дәрі бар ма?| Рақмет!',
    'басым ауырады.| дәрі бар ма',
    'Ауырады.|Көмектесіңіз',
    '他说：“别吃。”|我没吃。|好吗?|好。',
    'Take 5 mg.| Then rest.',
    'Дозасы 2 г.| Күніне бір рет.',
  ])('splits %s', (marked) => {
    const expected = marked.split('|').map((sentence) => sentence.trim());
    expect(splitSentences(marked.replaceAll('|', ''))).toEqual(expected);
  });

  it.each([
    'Мені А. Б. Омаров жіберді.',
    'Dr. Li saw 38.5 on example.com/?a=1 today.',
    'Принимайте по 1 таб. 3 раза в день.',
    '«Кел!» – деді ол.',
    '1. Дәріні ішіңіз.',
  ])('does not split %s', (sentence) => {
    expect(splitSentences(sentence)).toEqual([sentence]);
  });

  it('splits a long sentence after its commas', () => {
    const clauses = splitSentences('我今天早上没有吃药，'.repeat(40));
    expect(clauses.length).toBeGreaterThan(1);
    expect(clauses.every((clause) => clause.endsWith('，'))).toBe(true);
  });

  it('keeps numbers whole and beside their units in unpunctuated text', () => {
    const chunks = splitSentences('дәрі 12,5 мг '.repeat(150).trim());
    expect(chunks.join('|').match(/12,5 мг/g)).toHaveLength(150);
  });

  it('keeps all text, in well-formed sentences of bounded size', () => {
    const unit = fc.oneof(
      fc.constantFrom(
        '. ',
        '。',
        '?',
        ', ',
        ' ',
        '»',
        'Сөз',
        '医院',
        '3.5',
        '😀',
        'a'.repeat(300),
        '\u0301'.repeat(300),
      ),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );
    const property = fc.property(fc.string({ unit, maxLength: 80, size: 'max' }), (line) => {
      const sentences = splitSentences(line);
      expect(sentences.join('').replace(/\s/g, '')).toBe(line.replace(/\s/g, ''));
      for (const sentence of sentences) {
        expect(sentence !== '' && sentence.isWellFormed()).toBe(true);
        expect(Buffer.byteLength(sentence)).toBeLessThanOrEqual(MAX_SENTENCE_BYTES);
      }
    });
    fc.assert(property, { seed: 17 });
  });
});
